import pytest

from tests.referrals.helpers import refer_friend


@pytest.fixture
async def referral_id(customer_client):
    return (await refer_friend(customer_client)).json()["id"]

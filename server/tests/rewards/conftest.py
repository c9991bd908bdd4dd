import pytest

from promyk.rewards.ledger import add_points_entry, lock_points_balance
from promyk.rewards.models import PointsEntryKind, PointsEntryRow
from tests.rewards.helpers import build_reward, redeem_reward


@pytest.fixture
def create_reward(staff_client):
    async def _create_reward(**overrides):
        return (await staff_client.post("/staff/rewards", json=build_reward(**overrides))).json()

    return _create_reward


@pytest.fixture
def credit_points(session_factory):
    async def _credit_points(profile, points):
        async with session_factory.begin() as session:
            entry = PointsEntryRow(kind=PointsEntryKind.REFERRAL, points=points)
            add_points_entry(session, await lock_points_balance(session, profile.id), entry)

    return _credit_points


@pytest.fixture
async def reward(create_reward):
    """Costs 500 points, with 3 in stock."""
    return await create_reward()


@pytest.fixture
async def redemption_id(customer, customer_client, credit_points, reward):
    """A pending redemption that took the customer's balance from 1200 to 700."""
    await credit_points(customer, 1200)
    return (await redeem_reward(customer_client, reward)).json()["id"]

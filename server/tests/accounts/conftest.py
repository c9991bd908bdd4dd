import pytest
from sqlalchemy import update

from promyk.accounts.models import Profile
from tests.accounts.helpers import EMAIL, get_link_token, register_account, request_magic_link


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


@pytest.fixture
async def registration(client):
    """The response body of registering EMAIL, whose address is still unverified."""
    return (await register_account(client)).json()


@pytest.fixture
async def verification_token(registration, deliver_mail):
    return get_link_token((await deliver_mail())[0])


@pytest.fixture
def fetch_magic_token(client, deliver_mail):
    async def _fetch_magic_token(email=EMAIL):
        await request_magic_link(client, email)
        return get_link_token((await deliver_mail())[0])

    return _fetch_magic_token


@pytest.fixture
def disable_account(session_factory):
    async def _disable_account():
        async with session_factory.begin() as session:
            await session.execute(
                update(Profile).where(Profile.email == EMAIL).values(is_disabled=True)
            )

    return _disable_account

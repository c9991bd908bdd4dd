"""Each test process gets a temporary database, built by the migrations.

Requests commit for real, so tests can race transactions. Every table is emptied after each test.
"""

from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from dev.broker import delete_broker_keys
from dev.mail_sink import Inbox, open_smtp_server
from dev.postgres import create_database_if_missing, drop_database, get_database_url
from dev.settings import REDIS_URL, SMTP_HOST, DevSettings
from promyk.accounts.models import Profile, Role
from promyk.accounts.sessions import start_session
from promyk.clock import get_now
from promyk.database import Base
from promyk.main import create_app
from promyk.migration import upgrade_database
from promyk.notifications.tasks import send_pending_mail
from tests.helpers import serve_application
from tests.push.gateway_stub import GatewayStub


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    """Override a value for one test with monkeypatch.setattr(settings, name, value)."""
    database_name = f"promyk_test_{uuid4().hex}"
    settings = DevSettings(
        database_url=get_database_url(database_name),
        database_pool_size=5,
        redis_url=REDIS_URL,
        redis_key_prefix=f"{database_name}:",
        secret_key=uuid4().hex,
        public_base_url="https://api.example.com",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host=SMTP_HOST,
        mail_sender="Promyk <no-reply@example.com>",
        rate_limit_multiplier=1,
    )

    create_database_if_missing(database_name)
    try:
        upgrade_database(settings)
        yield settings
    finally:
        drop_database(database_name)
        delete_broker_keys(settings)


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def session_factory(app):
    """Arrange or inspect rows with `async with session_factory.begin() as session`."""
    yield app.state.session_factory

    async with app.state.session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())


@pytest.fixture
def insert_rows(session_factory):
    """Commit model instances in the given order."""

    async def _insert_rows(*rows):
        async with session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()

    return _insert_rows


@pytest.fixture
def create_profile(insert_rows):
    """Create a verified customer without a password, unless the overrides say otherwise."""

    async def _create_profile(**overrides):
        defaults = {
            "role": Role.CUSTOMER,
            "full_name": "Jan Nowak",
            "phone": "600000000",
            "email": f"{uuid4().hex}@example.com",
            "email_verified_at": get_now(),
        }
        profile = Profile(**(defaults | overrides))
        await insert_rows(profile)
        return profile

    return _create_profile


@pytest.fixture
async def create_client(app, settings, session_factory):
    """Create an HTTP client, signed in with a new session if a profile is given."""
    async with AsyncExitStack() as exit_stack:

        async def _create_client(profile=None):
            client = AsyncClient(transport=ASGITransport(app), base_url="https://api.example.com")
            if profile is not None:
                async with session_factory.begin() as session:
                    tokens = await start_session(session, settings, profile)
                client.headers["Authorization"] = f"Bearer {tokens.access_token}"
            return await exit_stack.enter_async_context(client)

        yield _create_client


@pytest.fixture
async def deliver_mail(settings, session_factory, monkeypatch):
    """Run the mail task against an SMTP sink. Returns all messages so far, newest first."""
    inbox = Inbox()

    async def _deliver_mail():
        await send_pending_mail(settings)
        return list(inbox.messages)

    async with open_smtp_server(inbox, port=0) as server:
        monkeypatch.setattr(settings, "smtp_port", server.sockets[0].getsockname()[1])
        yield _deliver_mail


@pytest.fixture
async def push_gateway(settings, session_factory, monkeypatch):
    """`await push_gateway.deliver_pushes()` runs the push task against a recording gateway."""
    gateway = GatewayStub(settings)
    async with serve_application(gateway) as url:
        monkeypatch.setattr(settings, "push_gateway_url", url)
        yield gateway


@pytest.fixture
async def customer(create_profile):
    return await create_profile(
        full_name="Anna Kowalska", phone="600000001", email="anna@example.com"
    )


@pytest.fixture
async def other_customer(create_profile):
    return await create_profile(
        full_name="Piotr Zieliński", phone="600000002", email="piotr@example.com"
    )


@pytest.fixture
async def salesperson(create_profile):
    return await create_profile(
        role=Role.SALES, full_name="Marek Wiśniewski", phone="600000003", email="marek@example.com"
    )


@pytest.fixture
async def other_salesperson(create_profile):
    return await create_profile(
        role=Role.SALES, full_name="Ewa Lis", phone="600000004", email="ewa@example.com"
    )


@pytest.fixture
async def staff(create_profile):
    return await create_profile(
        role=Role.STAFF, full_name="Ola Sikora", phone="600000005", email="ola@example.com"
    )


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def customer_client(create_client, customer):
    return await create_client(customer)


@pytest.fixture
async def other_customer_client(create_client, other_customer):
    return await create_client(other_customer)


@pytest.fixture
async def salesperson_client(create_client, salesperson):
    return await create_client(salesperson)


@pytest.fixture
async def other_salesperson_client(create_client, other_salesperson):
    return await create_client(other_salesperson)


@pytest.fixture
async def staff_client(create_client, staff):
    return await create_client(staff)

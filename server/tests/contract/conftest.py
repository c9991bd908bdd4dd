from contextlib import asynccontextmanager

import pytest
import schemathesis
from sqlalchemy.ext.asyncio import async_sessionmaker

from tests.contract.records import create_records


@pytest.fixture(scope="session")
def api_schema(app):
    return schemathesis.openapi.from_dict(app.openapi())


@pytest.fixture(scope="session")
def operations(api_schema):
    """Every operation of the OpenAPI description, by its ID."""
    all_operations = [result.ok() for result in api_schema.get_all_operations()]
    return {operation.definition.raw["operationId"]: operation for operation in all_operations}


@pytest.fixture
def clients(
    anonymous_client,
    customer_client,
    other_customer_client,
    salesperson_client,
    other_salesperson_client,
    staff_client,
):
    return {
        "anonymous": anonymous_client,
        "customer": customer_client,
        "other_customer": other_customer_client,
        "salesperson": salesperson_client,
        "other_salesperson": other_salesperson_client,
        "staff": staff_client,
    }


@pytest.fixture
async def records(clients, customer, salesperson):
    return await create_records(clients, customer, salesperson)


@pytest.fixture
def roll_back_requests(app, session_factory):
    """Within `async with roll_back_requests()`, requests commit to a savepoint that is undone."""

    @asynccontextmanager
    async def roll_back():
        async with session_factory() as outer_session:
            app.state.session_factory = async_sessionmaker(
                await outer_session.connection(),
                expire_on_commit=False,
                join_transaction_mode="create_savepoint",
            )
            try:
                yield
            finally:
                app.state.session_factory = session_factory

    return roll_back

import pytest

from tests.installations.builders import create_installation
from tests.tickets.builders import create_ticket


@pytest.fixture
async def installation(staff_client, customer):
    return await create_installation(staff_client, customer)


@pytest.fixture
async def ticket(customer_client, installation):
    return await create_ticket(customer_client, installation)

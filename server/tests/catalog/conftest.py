import pytest

from promyk.catalog.service import seed_catalog


@pytest.fixture
async def starter_catalog(session_factory):
    async with session_factory.begin() as session:
        await seed_catalog(session)

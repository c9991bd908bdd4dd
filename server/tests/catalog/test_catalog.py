import json

from dev.catalog_fixture import FIXTURE_PATH
from promyk.catalog.service import seed_catalog


async def test_the_catalog_needs_a_session(anonymous_client):
    response = await anonymous_client.get("/catalog")

    assert response.status_code == 401


async def test_an_empty_database_serves_the_starter_energy_prices(customer_client):
    catalog = (await customer_client.get("/catalog")).json()

    assert (catalog["products"], catalog["company"]) == ([], None)
    assert catalog["energy_prices"]["g11_pln_per_kwh"] == 1.05


async def test_the_fixture_of_the_app_is_current(customer_client, starter_catalog):
    """Regenerate the fixture with `python -m dev.catalog_fixture`."""
    response = await customer_client.get("/catalog")

    assert response.json() == json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))


async def test_an_unchanged_catalog_is_not_sent_again(customer_client, starter_catalog):
    etag = (await customer_client.get("/catalog")).headers["ETag"]

    response = await customer_client.get("/catalog", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_a_client_without_gzip_gets_plain_json(customer_client):
    response = await customer_client.get("/catalog", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert response.json()["products"] == []


async def test_seeding_again_adds_nothing(session_factory, starter_catalog):
    async with session_factory.begin() as session:
        assert await seed_catalog(session) == 0

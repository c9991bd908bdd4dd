from datetime import date
from uuid import uuid4

import pytest

from promyk.catalog import management
from promyk.catalog.service import seed_catalog
from tests.catalog.builders import (
    build_company,
    build_product,
    build_program,
    get_catalog,
    save_product,
    save_program,
)


async def list_models(client, **params):
    response = await client.get("/staff/products", params=params)
    return [product["model"] for product in response.json()["items"]]


async def test_a_changed_price_reaches_a_client_with_the_old_etag(staff_client, customer_client):
    product = build_product()
    await save_product(staff_client, product)
    etag = (await customer_client.get("/catalog")).headers["ETag"]

    await save_product(staff_client, product | {"price_pln": 11_000})

    response = await customer_client.get("/catalog", headers={"If-None-Match": etag})
    assert response.json()["products"] == [product | {"price_pln": 11_000}]


async def test_a_change_dates_the_catalog(staff_client, monkeypatch):
    monkeypatch.setattr(management, "get_business_date", lambda: date(2027, 3, 1))

    await save_product(staff_client, build_product())

    assert (await get_catalog(staff_client))["updated_on"] == "2027-03-01"


async def test_an_inactive_product_is_listed_for_staff_only(staff_client):
    await save_product(staff_client, build_product(active=False))

    assert (await get_catalog(staff_client))["products"] == []
    assert await list_models(staff_client) == ["Magazyn 10"]


async def test_staff_read_one_product(staff_client):
    product = build_product()
    await save_product(staff_client, product)

    response = await staff_client.get(f"/staff/products/{product['id']}")

    assert response.json() == product


@pytest.mark.parametrize(
    "overrides",
    [
        {"specs": {"volume_l": 200}},
        {"price_pln": 0},
        {"price_pln": 10.005},
        {"category": "panel", "power_kw": 450, "specs": {"area_m2": 2}},
        {"category": "ufh", "specs": {"component": "manifold", "loop_count": None}},
    ],
)
async def test_an_invalid_product_is_refused(staff_client, overrides):
    response = await save_product(staff_client, build_product(**overrides))

    assert response.status_code == 422


async def test_the_id_in_the_body_must_match_the_path(staff_client):
    response = await staff_client.put(f"/staff/products/{uuid4()}", json=build_product())

    assert response.json()["fields"] == {"id": "Must match the path"}


async def test_a_product_that_differs_only_in_case_and_spaces_is_a_duplicate(staff_client):
    await save_product(staff_client, build_product())

    response = await save_product(staff_client, build_product(brand="żUBR", model="Magazyn  10"))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_product")


async def test_products_are_found_by_series(staff_client, starter_catalog):
    models = await list_models(staff_client, search="daikin altherma ht")

    assert models == ["EPRA18DW1 / ETBH16E(6V/9W)"]


async def test_the_products_of_a_category_are_paged(staff_client, starter_catalog):
    params = {"category": "panel", "limit": 3}
    cursor = (await staff_client.get("/staff/products", params=params)).json()["next_cursor"]

    models = await list_models(staff_client, **params, cursor=cursor)

    assert models == ["LR7-54HVH 485 W", "TSM-440NEG9R.28 440 W"]


async def test_seeding_again_keeps_the_edits_of_staff(
    staff_client, session_factory, starter_catalog
):
    catalog = await get_catalog(staff_client)
    await save_product(staff_client, catalog["products"][0] | {"model": "Renamed", "price_pln": 1})
    await save_program(staff_client, catalog["subsidy_programs"][0] | {"active": False})
    prices = catalog["energy_prices"] | {"g11_pln_per_kwh": 1.2}
    await staff_client.put("/staff/energy-prices", json=prices)
    edited_catalog = await get_catalog(staff_client)

    async with session_factory.begin() as session:
        await seed_catalog(session)

    assert await get_catalog(staff_client) == edited_catalog


async def test_a_new_programme_reaches_the_catalog(staff_client):
    await save_program(staff_client, build_program())

    [program] = (await get_catalog(staff_client))["subsidy_programs"]

    assert (program["rule"]["percent"], program["rule"]["cap_pln"]) == (40, 20_000)


async def test_a_deactivated_programme_is_listed_for_staff_only(staff_client):
    program = build_program()
    await save_program(staff_client, program)

    await save_program(staff_client, program | {"active": False})

    [listed_program] = (await staff_client.get("/staff/subsidy-programs")).json()["items"]
    assert listed_program["active"] is False
    assert (await get_catalog(staff_client))["subsidy_programs"] == []


@pytest.mark.parametrize(
    "overrides",
    [{"valid_to": "2026-12-31"}, {"rule": {"percent": 101, "cap_pln": 1}}, {"applies_to": []}],
)
async def test_an_invalid_programme_is_refused(staff_client, overrides):
    response = await save_program(staff_client, build_program(**overrides))

    assert response.status_code == 422


async def test_changed_energy_prices_reach_the_catalog(staff_client):
    prices = (await get_catalog(staff_client))["energy_prices"] | {"coal_pln_per_t": 1900}

    await staff_client.put("/staff/energy-prices", json=prices)

    assert (await get_catalog(staff_client))["energy_prices"]["coal_pln_per_t"] == 1900


async def test_company_details_reach_the_catalog_with_a_normalised_phone(staff_client):
    await staff_client.put("/staff/company", json=build_company(phone="+48 42 000-01-00"))

    assert (await get_catalog(staff_client))["company"] == build_company()


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/staff/products"),
        ("PUT", "/staff/products/16fd2706-8baf-433b-82eb-8c7fada847da"),
        ("PUT", "/staff/subsidy-programs/16fd2706-8baf-433b-82eb-8c7fada847da"),
        ("PUT", "/staff/energy-prices"),
        ("PUT", "/staff/company"),
    ],
)
async def test_a_salesperson_cannot_manage_the_catalog(salesperson_client, method, path):
    response = await salesperson_client.request(method, path, json={})

    assert response.status_code == 403

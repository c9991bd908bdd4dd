import pytest

from promyk.catalog.schemas.energy_prices import EnergyPriceOverrides, EnergyPrices
from tests.quotes.builders import (
    build_heat_pump_inputs,
    build_product_item,
    build_quote,
    build_snapshot,
    build_subsidy,
)


async def post_snapshot(client, **overrides):
    return await client.post("/quotes", json=build_quote(snapshot=build_snapshot(**overrides)))


@pytest.mark.parametrize(
    ("area_m2", "expected_status"), [(4.99, 422), (5, 201), (2000, 201), (2000.01, 422)]
)
async def test_the_area_must_be_in_range(customer_client, area_m2, expected_status):
    inputs = build_heat_pump_inputs(heated_area_m2=area_m2)

    response = await post_snapshot(customer_client, inputs=inputs)

    assert response.status_code == expected_status


async def test_a_sixth_air_conditioned_room_is_refused(customer_client):
    inputs = {"rooms": [{"name": "Salon", "area_m2": 20, "is_sunny": False}] * 6, "brand": None}

    response = await post_snapshot(customer_client, type="ac", inputs=inputs, details=None)

    assert list(response.json()["fields"]) == ["snapshot.ac.inputs.rooms"]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"gross_pln": 50_000.11}, "gross_pln is 50000.11, expected 50000.1"),
        ({"subsidy_pln": 20_000}, "subsidy_pln is 20000, expected 14080"),
        ({"net_pln": 1}, "net_pln is 1, expected 35920.1"),
        ({"items": [build_product_item(quantity=2)]}, "is not price_pln * quantity"),
        ({"individual_design_reason": "north_roof"}, "items must be empty"),
        ({"subsidies": [build_subsidy(amount_pln=7040)] * 2}, "more than once"),
        (
            {
                "subsidies": [build_subsidy(amount_pln=50_001.1)],
                "subsidy_pln": 50_001.1,
                "net_pln": -1,
            },
            "greater than or equal to 0",
        ),
    ],
)
async def test_an_inconsistent_snapshot_is_refused(customer_client, overrides, expected_message):
    response = await post_snapshot(customer_client, **overrides)

    [message] = response.json()["fields"].values()
    assert expected_message in message


async def test_a_line_may_be_rounded_to_a_grosz(customer_client):
    item = build_product_item(price_pln=49.99, quantity=12.35, total_pln=617.38)

    response = await post_snapshot(
        customer_client, items=[item], gross_pln=617.38, subsidies=[], subsidy_pln=0, net_pln=617.38
    )

    assert response.status_code == 201


async def test_a_discount_must_lower_the_price(salesperson_client):
    items = [build_product_item(), {"kind": "discount", "total_pln": 0}]

    response = await post_snapshot(salesperson_client, items=items)

    assert list(response.json()["fields"]) == ["snapshot.heat_pump.items.1.discount.total_pln"]


def test_every_energy_price_can_be_overridden():
    assert EnergyPriceOverrides.__annotations__ == EnergyPrices.__annotations__

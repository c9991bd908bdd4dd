"""Request bodies for quotes, shaped as the app sends them."""

from uuid import uuid4

from promyk.catalog.starter.loader import load_starter_energy_prices

PROGRAM_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7"


def build_heat_pump_inputs(**overrides):
    return {
        "heated_area_m2": 120.5,
        "building_standard": "modernised",
        "hot_water_user_count": 4,
        "climate_zone": "III",
        "emitter": "radiators",
        "current_fuel": "old_coal",
        "annual_fuel_use": None,
        "tariff": "g11",
        "income_tier": "basic",
        "product_id": None,
    } | overrides


def build_product_item(price_pln=50_000.1, **overrides):
    product = {
        "id": "16fd2706-8baf-433b-82eb-8c7fada847da",
        "category": "labor",
        "brand": "Promyk",
        "model": "Montaż pompy ciepła",
        "power_kw": 0,
        "price_pln": price_pln,
        "active": True,
        "specs": {"task": "heat_pump_installation"},
    }
    return {
        "kind": "product",
        "product": product,
        "quantity": 1,
        "room_name": None,
        "total_pln": price_pln,
    } | overrides


def build_subsidy(**overrides):
    return {
        "program_id": PROGRAM_ID,
        "name": "Czyste Powietrze",
        "amount_pln": 14_080,
        "percent": 40,
        "income_tier": "basic",
        "is_capped": True,
        "conditions": {"pl": "Audyt energetyczny", "en": "An energy audit"},
    } | overrides


def build_snapshot(**overrides):
    return {
        "type": "heat_pump",
        "inputs": build_heat_pump_inputs(),
        "details": {
            "space_heat_kwh": 18_108,
            "hot_water_heat_kwh": 4600,
            "electricity_kwh": 7048,
            "current_cost_pln": 9174.95,
            "heat_pump_cost_pln": 7400.4,
            "backup_heater_below_c": -15,
            "is_oversized": False,
            "fuel_use_deviation_percent": None,
            "g12w_savings_pln": 3071.38,
        },
        "individual_design_reason": None,
        "size_w": 11_500,
        "items": [build_product_item()],
        "subsidies": [build_subsidy()],
        "rejected_subsidies": [],
        "gross_pln": 50_000.1,
        "subsidy_pln": 14_080,
        "net_pln": 35_920.1,
        "annual_savings_pln": 1774.55,
        "payback_years": 20.241807782254657,
        "payback_min_years": 10,
        "payback_max_years": None,
        "tax_relief_pln": 4310.41,
        "co2_avoided_kg": 10_181,
        "energy_prices": load_starter_energy_prices().model_dump(),
        "energy_price_overrides": {"coal_pln_per_t": 1600},
        "catalog_date": "2027-01-04",
        "calculated_on": "2027-01-11",
    } | overrides


def build_discounted_snapshot():
    items = [build_product_item(), {"kind": "discount", "total_pln": -1000.1}]
    return build_snapshot(items=items, gross_pln=49_000, net_pln=34_920)


def build_quote_update(**overrides):
    return {"lead_id": None, "status": "draft", "snapshot": build_snapshot()} | overrides


def build_quote(**overrides):
    return {"id": str(uuid4())} | build_quote_update(**overrides)


async def create_quote(client, **overrides):
    response = await client.post("/quotes", json=build_quote(**overrides))
    return response.raise_for_status().json()


async def list_quote_ids(client, **params):
    response = await client.get("/quotes", params=params)
    return [quote["id"] for quote in response.raise_for_status().json()["items"]]

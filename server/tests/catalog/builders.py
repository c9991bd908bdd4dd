from uuid import uuid4


def build_product(**overrides):
    return {
        "id": str(uuid4()),
        "category": "battery",
        "brand": "Żubr",
        "model": "Magazyn 10",
        "power_kw": 0,
        "price_pln": 12_000.5,
        "active": True,
        "specs": {"capacity_kwh": 10},
    } | overrides


def build_program(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Ciepła Gmina",
        "applies_to": ["heat_pump"],
        "rule": {"percent": 40, "cap_pln": 20_000},
        "valid_from": "2027-01-01",
        "valid_to": "2027-12-31",
        "active": True,
        "conditions": None,
        "income_limit": None,
    } | overrides


def build_company(**overrides):
    return {
        "name": "Promyk Energia sp. z o.o.",
        "address": "ul. Słoneczna 12, Łódź",
        "tax_id": "1234563218",
        "phone": "420000100",
        "emergency_phone": "600000112",
        "email": "biuro@example.com",
        "service_email": "serwis@example.com",
        "privacy_notice": {"pl": "Prywatność", "en": "Privacy"},
    } | overrides


async def save_product(client, product):
    return await client.put(f"/staff/products/{product['id']}", json=product)


async def save_program(client, program):
    return await client.put(f"/staff/subsidy-programs/{program['id']}", json=program)


async def get_catalog(client):
    return (await client.get("/catalog")).raise_for_status().json()

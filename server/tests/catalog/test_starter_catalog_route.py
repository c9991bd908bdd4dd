from tests.helpers import get_error


async def test_staff_fill_an_empty_catalog_with_the_starter_products(staff_client):
    await staff_client.post("/staff/starter-catalog")

    products = (await staff_client.get("/catalog")).json()["products"]
    assert sum(product["category"] == "heat_pump" for product in products) == 41


async def test_only_staff_add_the_starter_catalog(salesperson_client):
    assert get_error(await salesperson_client.post("/staff/starter-catalog")) == (403, "forbidden")

import pytest

from tests.installations.builders import create_installation
from tests.quotes.builders import build_quote

NEW_CUSTOMER = {"email": " Zofia@Example.com", "full_name": "Zofia Mazur", "phone": "600 700 800"}


async def list_names(staff_client, search=""):
    response = await staff_client.get("/staff/customers", params={"search": search})
    return [customer["full_name"] for customer in response.json()["items"]]


@pytest.mark.usefixtures("customer", "other_customer")
@pytest.mark.parametrize("search", ["zielinski", "+48 600-000-002", "PIOTR@example.com"])
async def test_searches_by_name_phone_and_email(staff_client, search):
    assert await list_names(staff_client, search) == ["Piotr Zieliński"]


@pytest.mark.usefixtures("customer", "salesperson")
async def test_lists_active_customers_only(staff_client, create_profile):
    await create_profile(is_disabled=True)

    assert await list_names(staff_client) == ["Anna Kowalska"]


async def test_shows_the_installations_city_and_count(staff_client, customer):
    await create_installation(staff_client, customer)

    body = (await staff_client.get(f"/staff/customers/{customer.id}")).json()

    assert (body["city"], body["installation_count"]) == ("Łódź", 1)


async def test_a_salesperson_cannot_list_customers(salesperson_client):
    assert (await salesperson_client.get("/staff/customers")).status_code == 403


async def test_a_created_customer_is_unverified(staff_client):
    response = await staff_client.post("/staff/customers", json=NEW_CUSTOMER)

    assert response.json()["is_email_verified"] is False


async def test_a_created_customer_is_mailed_a_link(staff_client, deliver_mail):
    await staff_client.post("/staff/customers", json=NEW_CUSTOMER)

    assert [address for mail in await deliver_mail() for address in mail.to] == [
        "zofia@example.com"
    ]


async def test_refuses_an_address_that_has_an_account(staff_client, customer):
    body = NEW_CUSTOMER | {"email": customer.email}

    response = await staff_client.post("/staff/customers", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_lists_the_quotes_of_one_customer(
    staff_client, customer, customer_client, other_customer_client
):
    quote = build_quote()
    await customer_client.post("/quotes", json=quote)
    await other_customer_client.post("/quotes", json=build_quote())

    response = await staff_client.get(f"/staff/customers/{customer.id}/quotes")

    assert [item["id"] for item in response.json()["items"]] == [quote["id"]]

import pytest

from tests.quotes.builders import (
    build_discounted_snapshot,
    build_quote,
    build_quote_update,
    create_quote,
    list_quote_ids,
)


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "", build_quote_update()),
        ("PUT", "/status", {"status": "lost"}),
        ("DELETE", "", None),
    ],
)
async def test_another_salesperson_is_refused(
    salesperson_client, other_salesperson_client, method, path_suffix, body
):
    quote = await create_quote(salesperson_client)

    response = await other_salesperson_client.request(
        method, f"/quotes/{quote['id']}{path_suffix}", json=body
    )

    assert response.status_code == 403


async def test_posting_the_id_of_another_users_quote_is_refused(
    customer_client, other_customer_client
):
    body = build_quote()
    await customer_client.post("/quotes", json=body)

    response = await other_customer_client.post("/quotes", json=body)

    assert response.status_code == 403


async def test_a_list_holds_no_quote_of_another_user(
    customer_client, other_customer_client, salesperson_client
):
    await create_quote(customer_client)

    assert await list_quote_ids(other_customer_client) == []
    assert await list_quote_ids(salesperson_client) == []


async def test_staff_see_every_quote(customer_client, staff_client):
    quote = await create_quote(customer_client)

    assert await list_quote_ids(staff_client) == [quote["id"]]
    assert (await staff_client.get(f"/quotes/{quote['id']}")).status_code == 200


async def test_a_customer_cannot_create_a_discounted_quote(customer_client):
    body = build_quote(snapshot=build_discounted_snapshot())

    response = await customer_client.post("/quotes", json=body)

    assert response.status_code == 403


async def test_a_customer_cannot_add_a_discount_later(customer_client):
    quote = await create_quote(customer_client)
    body = build_quote_update(snapshot=build_discounted_snapshot())

    response = await customer_client.put(f"/quotes/{quote['id']}", json=body)

    assert response.status_code == 403


async def test_a_customer_cannot_create_an_accepted_quote(customer_client):
    response = await customer_client.post("/quotes", json=build_quote(status="accepted"))

    assert response.status_code == 403


async def test_a_customer_cannot_set_the_status(customer_client):
    quote = await create_quote(customer_client)

    response = await customer_client.put(f"/quotes/{quote['id']}/status", json={"status": "sent"})

    assert response.status_code == 403

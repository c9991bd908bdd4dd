import asyncio
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select

from promyk.quotes.models import QuoteSubsidy
from tests.quotes.builders import (
    PROGRAM_ID,
    build_discounted_snapshot,
    build_quote,
    build_quote_update,
    build_snapshot,
    create_quote,
    list_quote_ids,
)


async def fetch_subsidy_rows(session_factory):
    async with session_factory() as session:
        rows = await session.execute(select(QuoteSubsidy.program_id, QuoteSubsidy.amount_pln))
        return rows.all()


async def test_a_saved_quote_reopens_with_the_same_snapshot(customer_client):
    quote = await create_quote(customer_client)

    response = await customer_client.get(f"/quotes/{quote['id']}")

    assert response.json()["snapshot"] == build_snapshot()


async def test_an_individual_design_is_listed_without_a_price(customer_client):
    snapshot = build_snapshot(
        individual_design_reason="power_exceeds_catalog",
        details=None,
        items=[],
        subsidies=[],
        gross_pln=0,
        subsidy_pln=0,
        net_pln=0,
        payback_years=None,
    )
    await create_quote(customer_client, snapshot=snapshot)

    [summary] = (await customer_client.get("/quotes")).json()["items"]

    assert (summary["needs_individual_design"], summary["net_pln"]) == (True, 0)


async def test_the_list_holds_the_headline_figures(customer_client):
    await create_quote(customer_client)

    [summary] = (await customer_client.get("/quotes")).json()["items"]

    assert (summary["type"], summary["size_w"]) == ("heat_pump", 11_500)
    assert summary["net_pln"] == 35_920.1


async def test_the_list_pages_from_the_newest_quote(customer_client):
    oldest, middle, newest = [(await create_quote(customer_client))["id"] for _ in range(3)]

    first_page = (await customer_client.get("/quotes", params={"limit": 2})).json()

    assert [quote["id"] for quote in first_page["items"]] == [newest, middle]
    assert await list_quote_ids(customer_client, cursor=first_page["next_cursor"]) == [oldest]


async def test_a_subsidy_is_stored_although_its_programme_does_not_exist(
    customer_client, session_factory
):
    await create_quote(customer_client)

    assert await fetch_subsidy_rows(session_factory) == [(UUID(PROGRAM_ID), Decimal(14_080))]


async def test_an_update_replaces_the_subsidy_rows(customer_client, session_factory):
    quote = await create_quote(customer_client)
    snapshot = build_snapshot(subsidies=[], subsidy_pln=0, net_pln=50_000.1)

    await customer_client.put(f"/quotes/{quote['id']}", json=build_quote_update(snapshot=snapshot))

    assert await fetch_subsidy_rows(session_factory) == []


async def test_a_replay_does_not_undo_a_later_update(salesperson_client):
    body = build_quote()
    await salesperson_client.post("/quotes", json=body)
    update = build_quote_update(snapshot=build_discounted_snapshot())
    await salesperson_client.put(f"/quotes/{body['id']}", json=update)

    response = await salesperson_client.post("/quotes", json=body)

    assert response.json()["snapshot"]["net_pln"] == 34_920


async def test_concurrent_replays_store_one_quote(customer_client):
    body = build_quote()

    responses = await asyncio.gather(
        *(customer_client.post("/quotes", json=body) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201, 201, 201, 201]
    assert await list_quote_ids(customer_client) == [body["id"]]


async def test_a_replay_does_not_recreate_a_deleted_quote(customer_client):
    body = build_quote()
    await customer_client.post("/quotes", json=body)
    await customer_client.delete(f"/quotes/{body['id']}")

    response = await customer_client.post("/quotes", json=body)

    assert (response.status_code, response.json()["code"]) == (410, "deleted")
    assert await list_quote_ids(customer_client) == []


async def test_a_delete_that_races_the_post_leaves_no_quote(customer_client):
    body = build_quote()

    await asyncio.gather(
        customer_client.post("/quotes", json=body), customer_client.delete(f"/quotes/{body['id']}")
    )

    assert await list_quote_ids(customer_client) == []


async def test_deleting_twice_succeeds(customer_client):
    quote = await create_quote(customer_client)
    await customer_client.delete(f"/quotes/{quote['id']}")

    response = await customer_client.delete(f"/quotes/{quote['id']}")

    assert response.status_code == 204


async def test_an_update_does_not_recreate_a_deleted_quote(customer_client):
    quote = await create_quote(customer_client)
    await customer_client.delete(f"/quotes/{quote['id']}")

    response = await customer_client.put(f"/quotes/{quote['id']}", json=build_quote_update())

    assert response.status_code == 410


async def test_an_unknown_quote_is_not_found(customer_client):
    response = await customer_client.get(f"/quotes/{uuid4()}")

    assert response.status_code == 404

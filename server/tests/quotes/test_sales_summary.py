import asyncio
from datetime import date, datetime

import pytest

from promyk.quotes import queries, service
from tests.leads.builders import assign_lead, create_lead
from tests.quotes.builders import build_discounted_snapshot, build_quote_update, create_quote


async def get_summary(client):
    return (await client.get("/sales/summary")).json()


async def test_the_summary_covers_the_salespersons_own_quotes(
    salesperson_client, other_salesperson_client
):
    for status in ("sent", "sent", "draft", "accepted", "lost"):
        await create_quote(salesperson_client, status=status)
        await create_quote(other_salesperson_client, status=status)

    assert await get_summary(salesperson_client) == {
        "sent_gross_pln": 100_000.2,
        "sent_count": 2,
        "draft_count": 1,
        "accepted_this_month_count": 1,
    }


async def test_the_summary_of_no_quotes_is_zero(salesperson_client):
    assert set((await get_summary(salesperson_client)).values()) == {0}


@pytest.mark.parametrize(
    ("accepted_at", "expected_count"), [("2026-11-30T22:59:59Z", 0), ("2026-11-30T23:00:00Z", 1)]
)
async def test_the_month_starts_at_midnight_in_warsaw(
    salesperson_client, monkeypatch, accepted_at, expected_count
):
    monkeypatch.setattr(service, "get_now", lambda: datetime.fromisoformat(accepted_at))
    monkeypatch.setattr(queries, "get_business_date", lambda: date(2026, 12, 15))

    await create_quote(salesperson_client, status="accepted")

    assert (await get_summary(salesperson_client))["accepted_this_month_count"] == expected_count


async def test_editing_an_accepted_quote_does_not_count_it_again(salesperson_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(service, "get_now", lambda: datetime.fromisoformat("2020-01-15T12:00:00Z"))
        quote = await create_quote(salesperson_client, status="accepted")

    update = build_quote_update(status="accepted")
    await salesperson_client.put(f"/quotes/{quote['id']}", json=update)

    assert (await get_summary(salesperson_client))["accepted_this_month_count"] == 0


async def test_the_summary_follows_an_update(salesperson_client):
    quote = await create_quote(salesperson_client)

    update = build_quote_update(status="sent", snapshot=build_discounted_snapshot())
    await salesperson_client.put(f"/quotes/{quote['id']}", json=update)

    summary = await get_summary(salesperson_client)
    assert (summary["draft_count"], summary["sent_gross_pln"]) == (0, 49_000)


async def test_the_summary_drops_a_deleted_quote(salesperson_client):
    quote = await create_quote(salesperson_client, status="sent")

    await salesperson_client.delete(f"/quotes/{quote['id']}")

    assert set((await get_summary(salesperson_client)).values()) == {0}


async def test_the_summary_counts_concurrent_saves(salesperson_client):
    await asyncio.gather(*(create_quote(salesperson_client) for _ in range(4)))

    assert (await get_summary(salesperson_client))["draft_count"] == 4


async def test_a_reassigned_lead_moves_its_quotes_between_summaries(
    salesperson_client, other_salesperson_client, other_salesperson, staff_client
):
    lead = await create_lead(salesperson_client)
    await create_quote(salesperson_client, lead_id=lead["id"], status="sent")

    await assign_lead(staff_client, lead["id"], other_salesperson)

    assert (await get_summary(salesperson_client))["sent_count"] == 0
    assert (await get_summary(other_salesperson_client))["sent_count"] == 1

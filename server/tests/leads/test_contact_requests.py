import asyncio

import pytest
from sqlalchemy import delete

from promyk.accounts.models import Profile
from tests.catalog.builders import build_company
from tests.leads.builders import assign_lead, create_lead, list_leads
from tests.quotes.builders import (
    build_quote_update,
    build_snapshot,
    create_quote,
    list_quote_ids,
)


async def request_contact(client, quote, **body):
    return await client.post(f"/quotes/{quote['id']}/contact-request", json=body)


async def delete_profile(session_factory, profile):
    async with session_factory.begin() as session:
        await session.execute(delete(Profile).where(Profile.id == profile.id))


async def set_status(client, quote, status):
    response = await client.put(f"/quotes/{quote['id']}/status", json={"status": status})
    response.raise_for_status()


async def resize_quote(client, quote):
    body = build_quote_update(snapshot=build_snapshot(size_w=9000))
    return await client.put(f"/quotes/{quote['id']}", json=body)


@pytest.fixture
async def quote(customer_client):
    return await create_quote(customer_client)


@pytest.fixture
async def assigned_quote(customer_client, staff_client, salesperson, quote):
    requested_quote = (await request_contact(customer_client, quote)).json()
    await assign_lead(staff_client, requested_quote["lead_id"], salesperson)
    return requested_quote


async def test_a_request_creates_an_unassigned_lead_from_the_profile(
    customer_client, staff_client, salesperson_client, quote
):
    await create_lead(salesperson_client)

    await request_contact(customer_client, quote, city="Radom")

    [lead] = await list_leads(staff_client, filter="unassigned")
    assert (lead["name"], lead["phone"], lead["city"]) == ("Anna Kowalska", "600000001", "Radom")
    assert (lead["is_contact_request"], lead["quote_count"]) == (True, 1)


async def test_the_customer_sees_the_request_but_not_the_lead(customer_client, quote):
    await request_contact(customer_client, quote)

    [summary] = (await customer_client.get("/quotes")).json()["items"]

    assert summary["contact_requested_at"] is not None
    assert summary["lead_name"] is None


async def test_concurrent_replays_create_one_lead_and_one_mail(
    customer_client, staff_client, quote, deliver_mail
):
    await staff_client.put("/staff/company", json=build_company())

    await asyncio.gather(*(request_contact(customer_client, quote) for _ in range(4)))

    [mail] = await deliver_mail()
    assert (mail.to, mail.subject) == (["biuro@example.com"], "Prośba o kontakt: Anna Kowalska")
    assert len(await list_leads(staff_client, filter="contact_requests")) == 1


async def test_a_request_for_another_customers_quote_is_refused(other_customer_client, quote):
    response = await request_contact(other_customer_client, quote)

    assert response.status_code == 403


async def test_the_eleventh_request_in_an_hour_is_rate_limited(customer_client, quote):
    for _ in range(10):
        await request_contact(customer_client, await create_quote(customer_client))

    response = await request_contact(customer_client, quote)

    assert response.status_code == 429


async def test_an_unassigned_request_is_hidden_from_salespeople(
    customer_client, salesperson_client, quote
):
    await request_contact(customer_client, quote)

    assert await list_leads(salesperson_client, filter="unassigned") == []
    assert (await salesperson_client.get(f"/quotes/{quote['id']}")).status_code == 403


async def test_the_assignee_lists_the_request_and_its_quote(salesperson_client, assigned_quote):
    [lead] = await list_leads(salesperson_client, filter="contact_requests")

    assert await list_quote_ids(salesperson_client, lead_id=lead["id"]) == [assigned_quote["id"]]


async def test_the_assignee_sets_the_status(salesperson_client, assigned_quote):
    path = f"/quotes/{assigned_quote['id']}"

    await salesperson_client.put(f"{path}/status", json={"status": "sent"})

    assert (await salesperson_client.get(path)).json()["status"] == "sent"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_the_assignee_cannot_change_the_quote(salesperson_client, assigned_quote, method):
    response = await salesperson_client.request(
        method, f"/quotes/{assigned_quote['id']}", json=build_quote_update()
    )

    assert response.status_code == 403


async def test_the_customers_update_keeps_the_lead_and_the_status(
    customer_client, salesperson_client, assigned_quote
):
    path = f"/quotes/{assigned_quote['id']}"
    await salesperson_client.put(f"{path}/status", json={"status": "sent"})

    updated_quote = (await customer_client.put(path, json=build_quote_update())).json()

    assert updated_quote["lead_id"] == assigned_quote["lead_id"]
    assert updated_quote["status"] == "sent"


@pytest.mark.parametrize("status", ["sent", "accepted", "lost"])
async def test_the_customer_cannot_edit_a_quote_that_left_draft(
    customer_client, salesperson_client, assigned_quote, status
):
    await set_status(salesperson_client, assigned_quote, status)

    response = await resize_quote(customer_client, assigned_quote)

    assert (response.status_code, response.json()["code"]) == (409, "quote_locked")


async def test_the_customer_cannot_delete_a_quote_that_left_draft(
    customer_client, salesperson_client, assigned_quote
):
    await set_status(salesperson_client, assigned_quote, "accepted")

    response = await customer_client.delete(f"/quotes/{assigned_quote['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "quote_locked")


async def test_a_replayed_edit_succeeds_after_the_quote_left_draft(
    customer_client, salesperson_client, assigned_quote
):
    await resize_quote(customer_client, assigned_quote)
    await set_status(salesperson_client, assigned_quote, "accepted")

    response = await resize_quote(customer_client, assigned_quote)

    assert (response.status_code, response.json()["status"]) == (200, "accepted")


async def test_the_customer_edits_a_quote_that_returned_to_draft(
    customer_client, salesperson_client, assigned_quote
):
    await set_status(salesperson_client, assigned_quote, "sent")
    await set_status(salesperson_client, assigned_quote, "draft")

    response = await resize_quote(customer_client, assigned_quote)

    assert response.json()["snapshot"]["size_w"] == 9000


async def test_deleting_a_customer_removes_their_accepted_quote(
    session_factory, customer, salesperson_client, assigned_quote
):
    await set_status(salesperson_client, assigned_quote, "accepted")

    await delete_profile(session_factory, customer)

    assert await list_quote_ids(salesperson_client) == []


@pytest.mark.parametrize(("status", "expected"), [("draft", True), ("sent", False)])
async def test_a_request_awaits_contact_while_its_quote_is_a_draft(
    salesperson_client, assigned_quote, status, expected
):
    await set_status(salesperson_client, assigned_quote, status)

    [lead] = await list_leads(salesperson_client)

    assert lead["is_awaiting_contact"] is expected


async def test_the_assignees_own_sent_quote_handles_the_request(salesperson_client, assigned_quote):
    await create_quote(salesperson_client, lead_id=assigned_quote["lead_id"], status="sent")

    [lead] = await list_leads(salesperson_client)

    assert lead["is_awaiting_contact"] is False


async def test_a_lead_that_a_salesperson_entered_does_not_await_contact(salesperson_client):
    lead = await create_lead(salesperson_client)

    assert lead["is_awaiting_contact"] is False


async def test_deleting_the_lead_ends_the_assignees_access(salesperson_client, assigned_quote):
    await salesperson_client.delete(f"/leads/{assigned_quote['lead_id']}")

    response = await salesperson_client.get(f"/quotes/{assigned_quote['id']}")

    assert response.status_code == 403


async def test_a_replay_does_not_recreate_a_deleted_request(
    customer_client, staff_client, assigned_quote
):
    await staff_client.delete(f"/leads/{assigned_quote['lead_id']}")

    await request_contact(customer_client, assigned_quote)

    assert await list_leads(staff_client) == []


async def test_deleting_a_salesperson_removes_their_leads_and_unassigns_requests(
    session_factory, salesperson, salesperson_client, staff_client, assigned_quote
):
    lead = await create_lead(salesperson_client)
    await create_quote(salesperson_client, lead_id=lead["id"])

    await delete_profile(session_factory, salesperson)

    [remaining_lead] = await list_leads(staff_client)
    assert (remaining_lead["name"], remaining_lead["sales_id"]) == ("Anna Kowalska", None)
    assert await list_quote_ids(staff_client) == [assigned_quote["id"]]


async def test_deleting_a_customer_removes_their_request_and_quote(
    session_factory, customer, staff_client, assigned_quote
):
    await delete_profile(session_factory, customer)

    assert await list_leads(staff_client) == []
    assert await list_quote_ids(staff_client) == []


async def test_deleting_a_customer_updates_the_assignees_summary(
    session_factory, customer, salesperson_client, assigned_quote
):
    await delete_profile(session_factory, customer)

    assert (await salesperson_client.get("/sales/summary")).json()["draft_count"] == 0

import asyncio
from uuid import uuid4

import pytest

from tests.installations.builders import create_installation
from tests.media.files import upload_file
from tests.tickets.builders import (
    create_ticket,
    post_attachment,
    post_message,
    post_ticket,
    set_status,
)


async def list_ticket_ids(client, **params):
    return [item["id"] for item in (await client.get("/tickets", params=params)).json()["items"]]


async def test_a_report_starts_as_new(ticket):
    assert (ticket["status"], [event["status"] for event in ticket["events"]]) == ("new", ["new"])


async def test_a_description_needs_10_characters_besides_spaces(customer_client, installation):
    response = await post_ticket(customer_client, installation, description="  123456789  ")

    assert list(response.json()["fields"]) == ["description"]


async def test_concurrent_replays_create_one_ticket(customer_client, installation):
    ticket_id = str(uuid4())

    await asyncio.gather(
        *(create_ticket(customer_client, installation, id=ticket_id) for _ in range(3))
    )

    assert await list_ticket_ids(customer_client) == [ticket_id]


async def test_a_replay_does_not_reveal_another_customers_ticket(
    staff_client, other_customer, other_customer_client, ticket
):
    own_installation = await create_installation(staff_client, other_customer)

    response = await post_ticket(other_customer_client, own_installation, id=ticket["id"])

    assert response.status_code == 403


async def test_a_customer_cannot_report_on_another_installation(
    other_customer_client, installation
):
    assert (await post_ticket(other_customer_client, installation)).status_code == 403


async def test_staff_report_on_a_callers_behalf(staff_client, customer_client, installation):
    ticket = await create_ticket(staff_client, installation)

    assert await list_ticket_ids(customer_client) == [ticket["id"]]


async def test_open_tickets_are_listed_first(customer_client, staff_client, installation, ticket):
    newer_ticket = await create_ticket(customer_client, installation)
    await set_status(staff_client, newer_ticket, "resolved")

    assert await list_ticket_ids(customer_client) == [ticket["id"], newer_ticket["id"]]


async def test_another_customer_lists_nothing(other_customer_client, ticket):
    assert await list_ticket_ids(other_customer_client, customer_id=ticket["customer"]["id"]) == []


async def test_only_the_customer_and_staff_open_a_ticket(
    customer_client, staff_client, other_customer_client, salesperson_client, ticket
):
    clients = [customer_client, staff_client, other_customer_client, salesperson_client]

    responses = [await client.get(f"/tickets/{ticket['id']}") for client in clients]

    assert [response.status_code for response in responses] == [200, 200, 403, 403]


async def test_an_unverified_account_is_served_no_ticket(
    staff_client, create_profile, create_client
):
    customer = await create_profile(email_verified_at=None)
    ticket = await create_ticket(staff_client, await create_installation(staff_client, customer))
    client = await create_client(customer)

    assert await list_ticket_ids(client) == []
    assert (await client.get(f"/tickets/{ticket['id']}")).status_code == 403


async def test_a_sixth_file_is_refused_even_if_all_arrive_at_once(customer_client, ticket):
    responses = await asyncio.gather(*(post_attachment(customer_client, ticket) for _ in range(6)))

    assert [response.json()["code"] for response in responses if response.is_error] == [
        "too_many_files"
    ]


async def test_a_replay_attaches_one_file(customer_client, ticket):
    attachment_id = str(uuid4())
    await post_attachment(customer_client, ticket, id=attachment_id)

    response = await post_attachment(customer_client, ticket, id=attachment_id)

    assert len(response.json()["attachments"]) == 1


async def test_another_customers_file_cannot_be_attached(
    customer_client, other_customer_client, ticket
):
    file_key = await upload_file(other_customer_client)

    assert (await post_attachment(customer_client, ticket, file_key=file_key)).status_code == 403


async def test_access_to_a_file_follows_its_ticket(
    staff_client, customer_client, other_customer_client, ticket
):
    [attachment] = (await post_attachment(staff_client, ticket)).json()["attachments"]
    path = f"/media/{attachment['file']['file_key']}"

    assert (await customer_client.get(path)).status_code == 200
    assert (await other_customer_client.get(path)).status_code == 403


@pytest.mark.parametrize("post", [post_message, post_attachment])
async def test_another_customer_cannot_add_to_a_ticket(other_customer_client, ticket, post):
    assert (await post(other_customer_client, ticket)).status_code == 403


async def test_the_thread_is_in_order(customer_client, staff_client, ticket):
    await post_message(customer_client, ticket, "First")

    response = await post_message(staff_client, ticket, "Second")

    assert [(event["author_role"], event["body"]) for event in response.json()["events"][1:]] == [
        ("customer", "First"),
        ("staff", "Second"),
    ]


async def test_a_replay_adds_one_message(customer_client, ticket):
    message_id = str(uuid4())
    await post_message(customer_client, ticket, id=message_id)

    response = await post_message(customer_client, ticket, id=message_id)

    assert [event["kind"] for event in response.json()["events"]] == ["status", "message"]


async def test_a_closed_ticket_takes_no_message(customer_client, staff_client, ticket):
    await set_status(staff_client, ticket, "closed")

    response = await post_message(customer_client, ticket)

    assert (response.status_code, response.json()["code"]) == (409, "ticket_closed")

import pytest

from promyk.tickets import queue
from tests.installations.builders import build_installation_details, create_installation
from tests.tickets.builders import create_ticket, post_message, set_status


@pytest.fixture
async def other_ticket(staff_client, other_customer):
    installation = await create_installation(staff_client, other_customer, city="Radom")
    return await create_ticket(staff_client, installation, category="leak")


async def list_queue(client, **params):
    return (await client.get("/staff/tickets", params=params)).json()["items"]


async def list_ids(client, **params):
    return [item["id"] for item in await list_queue(client, **params)]


async def get_counts(client, **params):
    return (await client.get("/staff/tickets/counts", params=params)).json()


@pytest.mark.parametrize("path", ["/staff/tickets", "/staff/tickets/counts"])
async def test_the_queue_is_for_staff(customer_client, path):
    assert (await customer_client.get(path)).status_code == 403


async def test_pages_list_urgent_tickets_first_then_the_newest(staff_client, installation):
    for category in ["no_heat", "noise", "leak", "other"]:
        await create_ticket(staff_client, installation, category=category)

    first_page = (await staff_client.get("/staff/tickets", params={"limit": 3})).json()
    items = first_page["items"] + await list_queue(staff_client, cursor=first_page["next_cursor"])

    assert [item["category"] for item in items] == ["leak", "no_heat", "other", "noise"]


async def test_a_resolved_ticket_leaves_the_open_view(staff_client, ticket, other_ticket):
    await set_status(staff_client, other_ticket, "resolved")

    assert await list_ids(staff_client) == [ticket["id"]]
    assert await list_ids(staff_client, view="resolved") == [other_ticket["id"]]


@pytest.mark.usefixtures("other_ticket")
async def test_filters_by_category(staff_client, ticket):
    assert await list_ids(staff_client, category="noise") == [ticket["id"]]


@pytest.mark.usefixtures("other_ticket")
@pytest.mark.parametrize("search", ["KOWALSKA", "+48 600 000 001", "lodz", "anna łódź"])
async def test_searches_by_name_phone_and_city(staff_client, ticket, search):
    assert await list_ids(staff_client, search=search) == [ticket["id"]]


async def test_a_number_finds_its_ticket_and_not_a_phone_that_contains_it(
    staff_client, other_customer_client, ticket, other_ticket
):
    await other_customer_client.patch("/me", json={"phone": f"{ticket['number']:0<9}"})

    assert await list_ids(staff_client, search=str(ticket["number"])) == [ticket["id"]]


async def test_search_follows_a_changed_name(staff_client, customer_client, ticket):
    await customer_client.patch("/me", json={"full_name": "Anna Wójcik"})

    assert await list_ids(staff_client, search="wojcik") == [ticket["id"]]


async def test_search_follows_a_changed_city(staff_client, installation, ticket):
    details = build_installation_details(city="Zgierz")
    await staff_client.put(f"/staff/installations/{installation['id']}", json=details)

    assert await list_ids(staff_client, search="zgierz") == [ticket["id"]]


@pytest.mark.usefixtures("ticket")
async def test_the_preview_starts_as_the_description(staff_client):
    [item] = await list_queue(staff_client)

    assert item["preview"] == "The outdoor unit rattles at night."


async def test_a_customers_message_is_flagged_and_previewed(staff_client, customer_client, ticket):
    await post_message(customer_client, ticket, "It shows CH14 again.")

    [item] = await list_queue(staff_client, view="customer_replied")

    assert (item["has_customer_reply"], item["preview"]) == (True, "It shows CH14 again.")


async def test_an_answer_clears_the_flag(staff_client, customer_client, ticket):
    await post_message(customer_client, ticket)
    await post_message(staff_client, ticket)

    [item] = await list_queue(staff_client)

    assert (item["has_customer_reply"], item["is_preview_from_staff"]) == (False, True)


@pytest.fixture
async def reopened_ticket(staff_client, customer_client, ticket):
    resolved = await set_status(staff_client, ticket, "resolved")
    return await set_status(customer_client, resolved, "assigned")


@pytest.mark.usefixtures("reopened_ticket")
async def test_a_reopening_is_flagged(staff_client):
    [item] = await list_queue(staff_client)

    assert item["is_reopened"] is True


@pytest.mark.usefixtures("ticket")
async def test_a_new_ticket_is_not_flagged_as_reopened(staff_client):
    [item] = await list_queue(staff_client)

    assert item["is_reopened"] is False


async def test_a_message_clears_the_reopened_flag(staff_client, customer_client, reopened_ticket):
    await post_message(customer_client, reopened_ticket)

    [item] = await list_queue(staff_client)

    assert item["is_reopened"] is False


async def test_a_reply_moves_a_ticket_up(staff_client, customer_client, installation, ticket):
    newer_ticket = await create_ticket(customer_client, installation)

    await post_message(customer_client, ticket)

    assert await list_ids(staff_client) == [ticket["id"], newer_ticket["id"]]


@pytest.mark.usefixtures("other_ticket")
async def test_each_count_respects_the_other_filter(staff_client, ticket):
    await set_status(staff_client, ticket, "assigned")

    counts = await get_counts(staff_client, view="new", category="noise")

    assert counts["urgent"] == 1
    assert {name for name, count in counts["by_view"].items() if count} == {
        "open",
        "assigned",
        "all",
    }
    assert {name for name, count in counts["by_category"].items() if count} == {"leak"}


@pytest.mark.usefixtures("ticket", "other_ticket")
async def test_counting_stops_at_the_limit(staff_client, monkeypatch):
    monkeypatch.setattr(queue, "MAX_QUEUE_COUNT", 1)
    monkeypatch.setattr(queue, "select_counts", queue.select_counts.__wrapped__)

    assert (await get_counts(staff_client))["by_view"]["open"] == 1

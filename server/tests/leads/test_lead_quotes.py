from uuid import uuid4

import pytest

from promyk.accounts.models import Role
from tests.leads.builders import assign_lead, create_lead, list_leads
from tests.quotes.builders import build_quote, build_quote_update, create_quote, list_quote_ids


@pytest.fixture
async def lead(salesperson_client):
    return await create_lead(salesperson_client)


async def test_an_assigned_quote_shows_its_lead(salesperson_client, lead):
    quote = await create_quote(salesperson_client)

    update = build_quote_update(lead_id=lead["id"])
    await salesperson_client.put(f"/quotes/{quote['id']}", json=update)

    [summary] = (await salesperson_client.get("/quotes")).json()["items"]
    assert (summary["lead_name"], summary["lead_city"]) == ("Ewa Żółkiewska", "Łódź")


async def test_a_lead_counts_and_lists_its_own_quotes(salesperson_client, lead):
    quote = await create_quote(salesperson_client, lead_id=lead["id"])
    await create_quote(salesperson_client)

    assert (await list_leads(salesperson_client))[0]["quote_count"] == 1
    assert await list_quote_ids(salesperson_client, lead_id=lead["id"]) == [quote["id"]]


async def test_deleting_a_lead_keeps_its_quotes(salesperson_client, lead):
    await create_quote(salesperson_client, lead_id=lead["id"])

    await salesperson_client.delete(f"/leads/{lead['id']}")

    [summary] = (await salesperson_client.get("/quotes")).json()["items"]
    assert summary["lead_id"] is None


async def test_a_quote_for_a_deleted_lead_is_saved_without_it(salesperson_client, lead):
    await salesperson_client.delete(f"/leads/{lead['id']}")

    quote = await create_quote(salesperson_client, lead_id=lead["id"])

    assert quote["lead_id"] is None


async def test_a_quote_for_an_unknown_lead_is_refused(salesperson_client):
    response = await salesperson_client.post("/quotes", json=build_quote(lead_id=str(uuid4())))

    assert response.status_code == 404


async def test_another_salesperson_cannot_create_a_quote_for_the_lead(
    other_salesperson_client, lead
):
    response = await other_salesperson_client.post("/quotes", json=build_quote(lead_id=lead["id"]))

    assert response.status_code == 403


async def test_another_salesperson_cannot_move_a_quote_to_the_lead(other_salesperson_client, lead):
    quote = await create_quote(other_salesperson_client)

    response = await other_salesperson_client.put(
        f"/quotes/{quote['id']}", json=build_quote_update(lead_id=lead["id"])
    )

    assert response.status_code == 403


async def test_another_salesperson_cannot_list_the_leads_quotes(other_salesperson_client, lead):
    response = await other_salesperson_client.get("/quotes", params={"lead_id": lead["id"]})

    assert response.status_code == 403


async def test_a_customer_cannot_create_a_quote_for_a_lead(customer_client, lead):
    response = await customer_client.post("/quotes", json=build_quote(lead_id=lead["id"]))

    assert response.status_code == 403


async def test_reassigning_a_lead_hands_over_its_quotes(
    salesperson_client, other_salesperson_client, other_salesperson, staff_client, lead
):
    quote = await create_quote(salesperson_client, lead_id=lead["id"])

    await assign_lead(staff_client, lead["id"], other_salesperson)

    assert await list_quote_ids(other_salesperson_client) == [quote["id"]]
    assert (await salesperson_client.get(f"/quotes/{quote['id']}")).status_code == 403


@pytest.mark.parametrize(
    "fields", [{"role": Role.STAFF}, {"role": Role.SALES, "is_disabled": True}]
)
async def test_only_an_active_salesperson_can_be_assigned(
    staff_client, create_profile, lead, fields
):
    response = await assign_lead(staff_client, lead["id"], await create_profile(**fields))

    assert response.status_code == 422


async def test_a_salesperson_cannot_assign_a_lead(salesperson_client, other_salesperson, lead):
    response = await assign_lead(salesperson_client, lead["id"], other_salesperson)

    assert response.status_code == 403


async def test_staff_list_salespeople_by_name(staff_client, salesperson, other_salesperson):
    items = (await staff_client.get("/staff/salespeople")).json()["items"]

    assert [item["full_name"] for item in items] == ["Ewa Lis", "Marek Wiśniewski"]

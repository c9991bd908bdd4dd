import asyncio

import pytest

from tests.leads.builders import build_lead, build_lead_update, create_lead, list_leads


async def test_contact_details_are_normalised(salesperson_client):
    lead = await create_lead(salesperson_client, phone="+48 601-234-567", email="Ewa@Example.com")

    assert (lead["phone"], lead["email"]) == ("601234567", "ewa@example.com")


async def test_invalid_fields_are_named(salesperson_client):
    response = await salesperson_client.post("/leads", json=build_lead(name=" ", phone="6012"))

    assert set(response.json()["fields"]) == {"name", "phone"}


async def test_concurrent_replays_store_one_lead(salesperson_client):
    body = build_lead()

    responses = await asyncio.gather(
        *(salesperson_client.post("/leads", json=body) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201, 201, 201, 201]
    assert len(await list_leads(salesperson_client)) == 1


async def test_a_replay_does_not_recreate_a_deleted_lead(salesperson_client):
    body = build_lead()
    await salesperson_client.post("/leads", json=body)
    await salesperson_client.delete(f"/leads/{body['id']}")

    response = await salesperson_client.post("/leads", json=body)

    assert response.status_code == 410
    assert await list_leads(salesperson_client) == []


async def test_an_edited_lead_is_found_by_its_new_city(salesperson_client):
    lead = await create_lead(salesperson_client)

    await salesperson_client.put(f"/leads/{lead['id']}", json=build_lead_update(city="Płock"))

    [found_lead] = await list_leads(salesperson_client, search="plock")
    assert found_lead["city"] == "Płock"


@pytest.mark.parametrize(
    "search",
    [
        "lodz",
        "ŁÓDŹ",
        "zolk",
        "żó",
        "e",
        "ewa ka",
        "Z\u0307ółkiewska",
        " lodz,  ewa ",
        "601 234",
        "+48 601",
        "0048601234567",
        "601-234-567",
    ],
)
async def test_search_finds_a_lead_however_it_is_typed(salesperson_client, search):
    await create_lead(salesperson_client)
    await create_lead(salesperson_client, name="Jan Lis", phone="700000000", city="Radom")

    leads = await list_leads(salesperson_client, search=search)

    assert [lead["name"] for lead in leads] == ["Ewa Żółkiewska"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "\uff05", "ewa radom"])
async def test_search_has_no_wildcards_and_needs_every_term(salesperson_client, search):
    await create_lead(salesperson_client)

    assert await list_leads(salesperson_client, search=search) == []


async def test_two_letters_alone_match_only_the_start_of_a_word(salesperson_client):
    await create_lead(salesperson_client, name="Ewa Kania")
    await create_lead(salesperson_client, name="Ewa Żółkiewska")

    leads = await list_leads(salesperson_client, search="ka")

    assert [lead["name"] for lead in leads] == ["Ewa Kania"]


async def test_search_refuses_a_nul_character(salesperson_client):
    response = await salesperson_client.get("/leads", params={"search": "a\x00"})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("method", "body"), [("GET", None), ("PUT", build_lead_update()), ("DELETE", None)]
)
async def test_another_salesperson_is_refused(
    salesperson_client, other_salesperson_client, method, body
):
    lead = await create_lead(salesperson_client)

    response = await other_salesperson_client.request(method, f"/leads/{lead['id']}", json=body)

    assert response.status_code == 403


async def test_posting_the_id_of_another_salespersons_lead_is_refused(
    salesperson_client, other_salesperson_client
):
    lead = await create_lead(salesperson_client)

    response = await other_salesperson_client.post("/leads", json=build_lead(id=lead["id"]))

    assert response.status_code == 403


async def test_a_list_holds_no_lead_of_another_salesperson(
    salesperson_client, other_salesperson_client
):
    await create_lead(salesperson_client)

    assert await list_leads(other_salesperson_client) == []


async def test_staff_see_every_lead_with_its_salesperson(salesperson_client, staff_client):
    await create_lead(salesperson_client)

    [lead] = await list_leads(staff_client)

    assert lead["sales_name"] == "Marek Wiśniewski"


async def test_a_customer_cannot_list_leads(customer_client):
    response = await customer_client.get("/leads")

    assert response.status_code == 403

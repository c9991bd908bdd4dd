from uuid import uuid4

import pytest

from tests.installations.builders import (
    build_installation_details,
    create_document,
    create_installation,
    post_installation,
)


@pytest.fixture
async def installation(staff_client, customer):
    return await create_installation(staff_client, customer)


@pytest.fixture
async def document(staff_client, installation):
    return await create_document(staff_client, installation)


async def list_installations(client, **params):
    return (await client.get("/installations", params=params)).json()["items"]


async def download_document(client, document):
    return await client.get(f"/media/{document['file']['file_key']}")


async def test_a_customer_lists_their_installation_with_its_documents(customer_client, document):
    [listed] = await list_installations(customer_client)

    assert (listed["city"], listed["documents"]) == ("Łódź", [document])


async def test_another_customer_lists_nothing(other_customer_client, installation):
    customer_id = installation["customer_id"]

    assert await list_installations(other_customer_client, customer_id=customer_id) == []


async def test_staff_list_one_customers_installations(staff_client, installation, other_customer):
    await create_installation(staff_client, other_customer)

    listed = await list_installations(staff_client, customer_id=installation["customer_id"])

    assert listed == [installation]


async def test_another_customer_cannot_open_an_installation(other_customer_client, installation):
    response = await other_customer_client.get(f"/installations/{installation['id']}")

    assert response.status_code == 403


async def test_the_owner_downloads_a_document(customer_client, document):
    assert (await download_document(customer_client, document)).status_code == 200


async def test_another_customer_is_refused_a_document(other_customer_client, document):
    assert (await download_document(other_customer_client, document)).status_code == 403


async def test_a_salesperson_is_refused_a_document(salesperson_client, document):
    assert (await download_document(salesperson_client, document)).status_code == 403


async def test_an_unverified_account_is_served_nothing(staff_client, create_profile, create_client):
    customer = await create_profile(email_verified_at=None)
    installation = await create_installation(staff_client, customer)
    document = await create_document(staff_client, installation)
    client = await create_client(customer)

    assert await list_installations(client) == []
    assert (await client.get(f"/installations/{installation['id']}")).status_code == 403
    assert (await download_document(client, document)).status_code == 403


async def test_a_customer_cannot_create_an_installation(customer_client, customer):
    assert (await post_installation(customer_client, customer)).status_code == 403


async def test_an_installation_needs_a_customer(staff_client, salesperson):
    assert (await post_installation(staff_client, salesperson)).status_code == 404


async def test_the_warranty_cannot_end_before_the_installation(staff_client, customer):
    response = await post_installation(staff_client, customer, warranty_until="2025-05-13")

    assert list(response.json()["fields"]) == ["warranty_until"]


async def test_a_replay_creates_one_installation(staff_client, customer, installation):
    await create_installation(staff_client, customer, id=installation["id"])

    assert await list_installations(staff_client) == [installation]


async def test_the_customer_sees_an_edit(staff_client, customer_client, installation):
    details = build_installation_details(city="Zgierz")

    await staff_client.put(f"/staff/installations/{installation['id']}", json=details)

    assert (await list_installations(customer_client))[0]["city"] == "Zgierz"


async def test_a_replay_adds_one_document(staff_client, installation, document):
    body = {"id": document["id"], "title": "Karta", "file_key": document["file"]["file_key"]}

    response = await staff_client.post(
        f"/staff/installations/{installation['id']}/documents", json=body
    )

    assert response.json()["documents"] == [document]


async def test_removing_a_document_removes_its_file(
    staff_client, customer_client, installation, document
):
    await staff_client.delete(
        f"/staff/installations/{installation['id']}/documents/{document['id']}"
    )

    assert (await list_installations(customer_client))[0]["documents"] == []
    assert (await download_document(customer_client, document)).status_code == 404


async def test_removing_an_unknown_document_changes_nothing(staff_client, installation, document):
    response = await staff_client.delete(
        f"/staff/installations/{installation['id']}/documents/{uuid4()}"
    )

    assert response.json()["documents"] == [document]

from uuid import uuid4

from tests.media.files import PDF_CONTENT, upload_file


def build_installation_details(**overrides):
    return {
        "type": "heat_pump",
        "address": "ul. Lipowa 7",
        "city": "Łódź",
        "equipment": [
            {"category": "heat_pump", "name": "LG Therma V", "quantity": 1, "serial_number": "A1"}
        ],
        "installed_on": "2025-05-14",
        "warranty_until": "2030-05-14",
    } | overrides


async def post_installation(client, customer, **overrides):
    identifiers = {"id": str(uuid4()), "customer_id": str(customer.id)}
    body = build_installation_details(**(identifiers | overrides))
    return await client.post("/staff/installations", json=body)


async def create_installation(staff_client, customer, **overrides):
    return (await post_installation(staff_client, customer, **overrides)).raise_for_status().json()


async def create_document(staff_client, installation):
    body = {
        "id": str(uuid4()),
        "title": "Karta gwarancyjna",
        "file_key": await upload_file(staff_client, PDF_CONTENT, "document"),
    }
    response = await staff_client.post(
        f"/staff/installations/{installation['id']}/documents", json=body
    )
    return response.raise_for_status().json()["documents"][0]

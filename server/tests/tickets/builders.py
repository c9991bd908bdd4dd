from uuid import uuid4

from tests.media.files import upload_file


async def post_ticket(client, installation, **overrides):
    body = {
        "id": str(uuid4()),
        "installation_id": installation["id"],
        "category": "noise",
        "description": "The outdoor unit rattles at night.",
    }
    return await client.post("/tickets", json=body | overrides)


async def create_ticket(client, installation, **overrides):
    return (await post_ticket(client, installation, **overrides)).raise_for_status().json()


async def post_status(client, ticket, status, **fields):
    body = {"expected_status": ticket["status"], "status": status, **fields}
    return await client.post(f"/tickets/{ticket['id']}/status", json=body)


async def set_status(client, ticket, status, **fields):
    return (await post_status(client, ticket, status, **fields)).raise_for_status().json()


async def post_message(client, ticket, body="It shows CH14 again.", **overrides):
    message = {"id": str(uuid4()), "body": body} | overrides
    return await client.post(f"/tickets/{ticket['id']}/messages", json=message)


async def post_attachment(client, ticket, **overrides):
    attachment = {"id": str(uuid4()), "file_key": await upload_file(client)} | overrides
    return await client.post(f"/tickets/{ticket['id']}/attachments", json=attachment)

from uuid import uuid4


def build_lead_update(**overrides):
    return {
        "name": "Ewa Żółkiewska",
        "phone": "601234567",
        "email": None,
        "city": "Łódź",
        "notes": "",
    } | overrides


def build_lead(**overrides):
    return {"id": str(uuid4())} | build_lead_update(**overrides)


async def create_lead(client, **overrides):
    response = await client.post("/leads", json=build_lead(**overrides))
    return response.raise_for_status().json()


async def list_leads(client, **params):
    return (await client.get("/leads", params=params)).raise_for_status().json()["items"]


async def assign_lead(client, lead_id, salesperson):
    body = {"sales_id": str(salesperson.id)}
    return await client.put(f"/staff/leads/{lead_id}/assignment", json=body)

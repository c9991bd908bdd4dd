from uuid import uuid4


def build_reward(**overrides):
    return {
        "id": str(uuid4()),
        "name": {"pl": "Inteligentne gniazdko", "en": "Smart plug"},
        "description": {"pl": "", "en": ""},
        "image_key": None,
        "points_cost": 500,
        "stock": 3,
        "active": True,
    } | overrides


async def update_reward(staff_client, reward, **overrides):
    body = {name: value for name, value in reward.items() if name != "id"}
    return await staff_client.put(f"/staff/rewards/{reward['id']}", json=body | overrides)


async def redeem_reward(client, reward, **overrides):
    body = {
        "id": str(uuid4()),
        "reward_id": reward["id"],
        "points": reward["points_cost"],
        "address": "Słoneczna 12\n90-001 Łódź",
    }
    return await client.post("/redemptions", json=body | overrides)


async def get_stock(client, reward):
    return (await client.get(f"/rewards/{reward['id']}")).json()["stock"]


async def get_points_balance(client):
    return (await client.get("/me")).json()["points_balance"]


async def get_ledger_points(client):
    """Oldest first."""
    entries = (await client.get("/points/history?limit=100")).json()["items"]
    return [entry["points"] for entry in reversed(entries)]

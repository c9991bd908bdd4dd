async def refer_friend(client, **overrides):
    body = {"friend_name": "Ewa Nowak", "friend_phone": "700000001", "consent": True}
    return await client.post("/referrals", json=body | overrides)


async def set_referral_status(staff_client, referral_id, status):
    return await staff_client.put(f"/staff/referrals/{referral_id}/status", json={"status": status})


async def list_referrals(client):
    return (await client.get("/referrals")).json()["items"]

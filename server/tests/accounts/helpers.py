"""Calls to the account routes, with valid defaults."""

from httpx import URL

EMAIL = "zofia@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


async def register_account(client, **overrides):
    body = {
        "email": EMAIL,
        "password": PASSWORD,
        "full_name": "Zofia Żak",
        "phone": "600000009",
        "role": "customer",
    }
    return await client.post("/auth/register", json=body | overrides)


async def log_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


async def request_magic_link(client, email=EMAIL):
    return await client.post("/auth/magic", json={"email": email})


async def consume_link(client, token, headers=None):
    return await client.post("/auth/link", json={"token": token}, headers=headers)


async def get_profile(client, tokens):
    return await client.get("/me", headers=build_headers(tokens))


async def set_password(client, tokens, **overrides):
    body = {"new_password": NEW_PASSWORD} | overrides
    return await client.put("/me/password", json=body, headers=build_headers(tokens))


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['access_token']}"}


def get_link_token(message):
    return URL(message.links[0]).params["token"]

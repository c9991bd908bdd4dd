from uuid import uuid4

import pytest


@pytest.fixture
def post_content(staff_client):
    async def post(**overrides):
        body = {
            "id": str(uuid4()),
            "kind": "article",
            "language": "pl",
            "title": "Artykuł",
            "summary": "",
            "body": "Treść.",
            "cover": "heat_pump",
            "tags": [],
            "is_published": True,
        }
        return await staff_client.post("/staff/content", json=body | overrides)

    return post


@pytest.fixture
def list_titles(customer_client):
    async def list_for_customer(**params):
        response = await customer_client.get("/content", params=params)
        return [item["title"] for item in response.json()["items"]]

    return list_for_customer

import pytest

from tests.content.builders import build_content


@pytest.fixture
def post_content(staff_client):
    async def _post_content(**overrides):
        return await staff_client.post("/staff/content", json=build_content(**overrides))

    return _post_content


@pytest.fixture
def list_titles(customer_client):
    async def list_for_customer(**params):
        response = await customer_client.get("/content", params=params)
        return [item["title"] for item in response.json()["items"]]

    return list_for_customer

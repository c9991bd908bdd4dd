import pytest
from httpx import ASGITransport, AsyncClient

from dev.push_gateway import create_gateway_app

NOTIFICATION = {"tokens": ["phone-a"], "platform": 2, "title": "Report 1042", "message": "Resolved"}


@pytest.fixture
async def gateway():
    transport = ASGITransport(create_gateway_app())
    async with AsyncClient(transport=transport, base_url="http://gateway") as client:
        yield client


async def collect_titles(gateway, token):
    response = await gateway.post(f"/devices/{token}/deliveries")
    return [notification["title"] for notification in response.json()]


async def test_a_notification_is_delivered_once(gateway):
    await gateway.post("/api/push", json={"notifications": [NOTIFICATION]})

    assert await collect_titles(gateway, "phone-a") == ["Report 1042"]
    assert await collect_titles(gateway, "phone-a") == []


async def test_another_device_receives_nothing(gateway):
    await gateway.post("/api/push", json={"notifications": [NOTIFICATION]})

    assert await collect_titles(gateway, "phone-b") == []


async def test_a_batch_of_101_notifications_is_refused(gateway):
    response = await gateway.post("/api/push", json={"notifications": [NOTIFICATION] * 101})

    assert response.is_client_error

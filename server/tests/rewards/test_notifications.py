import pytest

from tests.push.gateway_stub import register_token
from tests.referrals.helpers import refer_friend, set_referral_status


@pytest.fixture(autouse=True)
async def customer_device(customer_client):
    await register_token(customer_client)


async def test_points_are_announced_once(customer_client, staff_client, push_gateway):
    referral_id = (await refer_friend(customer_client)).json()["id"]
    await set_referral_status(staff_client, referral_id, "contracted")
    await set_referral_status(staff_client, referral_id, "contracted")

    [push] = await push_gateway.deliver_pushes()

    assert (push["title"], push["data"]) == ("Masz 500 pkt więcej", {"event": "points.awarded"})


async def test_shipping_is_announced(staff_client, redemption_id, push_gateway):
    await staff_client.post(f"/staff/redemptions/{redemption_id}/ship")

    [push] = await push_gateway.deliver_pushes()

    assert push["data"] == {"event": "redemption.status", "redemption_id": redemption_id}


async def test_a_cancellation_by_staff_is_announced(staff_client, redemption_id, push_gateway):
    await staff_client.post(f"/redemptions/{redemption_id}/cancel")

    [push] = await push_gateway.deliver_pushes()

    assert push["title"] == "Anulowaliśmy zamówienie"


async def test_the_customers_own_cancellation_is_not_announced(
    customer_client, redemption_id, push_gateway
):
    await customer_client.post(f"/redemptions/{redemption_id}/cancel")

    assert await push_gateway.deliver_pushes() == []

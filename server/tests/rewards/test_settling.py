import asyncio

from promyk.rewards.redemptions import cancel_pending_redemptions
from tests.rewards.helpers import (
    get_ledger_points,
    get_points_balance,
    get_stock,
    redeem_reward,
    update_reward,
)


async def cancel_redemption(client, redemption_id):
    return await client.post(f"/redemptions/{redemption_id}/cancel")


async def ship_redemption(client, redemption_id):
    return await client.post(f"/staff/redemptions/{redemption_id}/ship")


async def test_concurrent_cancellations_return_points_and_stock_once(
    customer_client, staff_client, reward, redemption_id
):
    clients = [customer_client, staff_client] * 10

    await asyncio.gather(*(cancel_redemption(client, redemption_id) for client in clients))

    assert await get_ledger_points(customer_client) == [1200, -500, 500]
    assert await get_points_balance(customer_client) == 1200
    assert await get_stock(customer_client, reward) == 3


async def test_a_refund_is_the_cost_that_was_paid(
    customer_client, staff_client, reward, redemption_id
):
    await update_reward(staff_client, reward, points_cost=900)

    await cancel_redemption(customer_client, redemption_id)

    assert await get_points_balance(customer_client) == 1200


async def test_a_shipped_redemption_cannot_be_cancelled(
    customer_client, staff_client, redemption_id
):
    await ship_redemption(staff_client, redemption_id)

    response = await cancel_redemption(customer_client, redemption_id)

    assert (response.status_code, response.json()["code"]) == (409, "already_settled")


async def test_cancel_racing_ship_gives_one_outcome(
    customer, customer_client, staff_client, credit_points, create_reward
):
    await credit_points(customer, 5000)
    reward = await create_reward(stock=10)
    shipped_count = 0

    for _ in range(10):
        redemption_id = (await redeem_reward(customer_client, reward)).json()["id"]
        cancellation, shipment = await asyncio.gather(
            cancel_redemption(customer_client, redemption_id),
            ship_redemption(staff_client, redemption_id),
        )
        assert {cancellation.status_code, shipment.status_code} == {200, 409}
        shipped_count += shipment.is_success

    assert await get_points_balance(customer_client) == 5000 - 500 * shipped_count
    assert await get_stock(customer_client, reward) == 10 - shipped_count


async def test_the_ledger_sums_to_the_balance_after_concurrent_changes(
    customer, customer_client, credit_points, create_reward
):
    await credit_points(customer, 5000)
    reward = await create_reward(stock=20)
    pending_ids = [(await redeem_reward(customer_client, reward)).json()["id"] for _ in range(5)]

    await asyncio.gather(
        *(cancel_redemption(customer_client, redemption_id) for redemption_id in pending_ids),
        *(redeem_reward(customer_client, reward) for _ in range(4)),
        *(credit_points(customer, 500) for _ in range(3)),
    )

    assert sum(await get_ledger_points(customer_client)) == 4500
    assert await get_points_balance(customer_client) == 4500


async def test_another_customer_cannot_cancel(other_customer_client, redemption_id):
    assert (await cancel_redemption(other_customer_client, redemption_id)).status_code == 403


async def test_a_customer_cannot_ship(customer_client, redemption_id):
    assert (await ship_redemption(customer_client, redemption_id)).status_code == 403


async def test_a_shipped_redemption_leaves_the_staff_queue(staff_client, redemption_id):
    await ship_redemption(staff_client, redemption_id)

    assert (await staff_client.get("/staff/redemptions")).json()["items"] == []


async def test_cancelling_all_pending_redemptions_keeps_shipped_ones(
    customer, customer_client, staff_client, session_factory, reward, redemption_id
):
    await ship_redemption(staff_client, redemption_id)
    await redeem_reward(customer_client, reward)

    async with session_factory.begin() as session:
        await cancel_pending_redemptions(session, customer.id)

    redemptions = (await customer_client.get("/redemptions")).json()["items"]
    assert [item["status"] for item in redemptions] == ["cancelled", "shipped"]

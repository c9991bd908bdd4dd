import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.rewards.helpers import (
    get_ledger_points,
    get_points_balance,
    get_stock,
    redeem_reward,
    update_reward,
)


def count_outcomes(responses):
    return Counter(response.json().get("code", "redeemed") for response in responses)


async def test_redeeming_deducts_points_and_stock(customer_client, reward, redemption_id):
    assert await get_points_balance(customer_client) == 700
    assert await get_stock(customer_client, reward) == 2


async def test_insufficient_points_change_nothing(customer, customer_client, credit_points, reward):
    await credit_points(customer, 300)

    response = await redeem_reward(customer_client, reward)

    assert (response.status_code, response.json()["code"]) == (409, "insufficient_points")
    assert await get_stock(customer_client, reward) == 3


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        ({"points_cost": 600}, "cost_changed"),
        ({"points_cost": 400}, "cost_changed"),
        ({"stock": 0}, "out_of_stock"),
        ({"active": False}, "out_of_stock"),
    ],
)
async def test_a_reward_changed_since_it_was_shown_is_refused(
    customer, customer_client, staff_client, credit_points, reward, change, expected_code
):
    await credit_points(customer, 1000)
    await update_reward(staff_client, reward, **change)

    response = await redeem_reward(customer_client, reward)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_20_customers_racing_for_the_last_item_yield_one_redemption(
    create_profile, create_client, credit_points, create_reward
):
    reward = await create_reward(stock=1)
    clients = []
    for _ in range(20):
        profile = await create_profile()
        await credit_points(profile, 500)
        clients.append(await create_client(profile))

    responses = await asyncio.gather(*(redeem_reward(client, reward) for client in clients))

    assert count_outcomes(responses) == {"redeemed": 1, "out_of_stock": 19}
    assert sorted([await get_points_balance(client) for client in clients]) == [0] + [500] * 19


async def test_20_concurrent_redemptions_never_overdraw_one_balance(
    customer, customer_client, credit_points, create_reward
):
    await credit_points(customer, 1700)
    rewards = [await create_reward() for _ in range(20)]

    responses = await asyncio.gather(*(redeem_reward(customer_client, item) for item in rewards))

    assert count_outcomes(responses) == {"redeemed": 3, "insufficient_points": 17}
    assert await get_points_balance(customer_client) == 200
    assert await get_ledger_points(customer_client) == [1700, -500, -500, -500]


async def test_a_retried_redemption_deducts_once(customer, customer_client, credit_points, reward):
    await credit_points(customer, 1000)
    redemption_id = str(uuid4())

    responses = await asyncio.gather(
        *(redeem_reward(customer_client, reward, id=redemption_id) for _ in range(20))
    )

    assert count_outcomes(responses) == {"redeemed": 20}
    assert await get_ledger_points(customer_client) == [1000, -500]
    assert await get_stock(customer_client, reward) == 2


async def test_a_retried_redemption_takes_the_corrected_address(
    customer_client, reward, redemption_id
):
    response = await redeem_reward(
        customer_client, reward, id=redemption_id, address="Polna 3\n26-600 Radom"
    )

    assert response.json()["address"] == "Polna 3\n26-600 Radom"


async def test_replaying_another_customers_id_is_forbidden(
    other_customer_client, reward, redemption_id
):
    response = await redeem_reward(other_customer_client, reward, id=redemption_id)

    assert response.status_code == 403


async def test_a_customer_cannot_read_another_customers_redemption(
    other_customer_client, redemption_id
):
    assert (await other_customer_client.get(f"/redemptions/{redemption_id}")).status_code == 403
    assert (await other_customer_client.get("/redemptions")).json()["items"] == []

import pytest

from tests.media.files import upload_file
from tests.rewards.helpers import build_reward, get_stock, update_reward


async def list_costs(client, path):
    return [reward["points_cost"] for reward in (await client.get(path)).json()["items"]]


async def test_the_store_lists_active_rewards_cheapest_first(create_reward, customer_client):
    await create_reward(points_cost=900)
    await create_reward(points_cost=500)
    await create_reward(points_cost=700, active=False)

    assert await list_costs(customer_client, "/rewards") == [500, 900]


async def test_staff_list_inactive_rewards_too(create_reward, staff_client):
    await create_reward(points_cost=700, active=False)

    assert await list_costs(staff_client, "/staff/rewards") == [700]


async def test_a_replayed_creation_adds_one_reward(staff_client):
    body = build_reward(image_key=await upload_file(staff_client, purpose="reward_image"))
    await staff_client.post("/staff/rewards", json=body)

    response = await staff_client.post("/staff/rewards", json=body)

    assert response.status_code == 201
    assert await list_costs(staff_client, "/staff/rewards") == [500]


async def test_an_edit_without_stock_keeps_a_concurrent_deduction(
    staff_client, reward, redemption_id
):
    await update_reward(staff_client, reward, points_cost=600, stock=None)

    assert await get_stock(staff_client, reward) == 2


async def test_a_new_image_replaces_the_old_one(create_reward, staff_client, customer_client):
    old_key = await upload_file(staff_client, purpose="reward_image")
    new_key = await upload_file(staff_client, purpose="reward_image")
    reward = await create_reward(image_key=old_key)

    await update_reward(staff_client, reward, image_key=new_key)

    assert (await customer_client.get(f"/media/{new_key}")).status_code == 200
    assert (await customer_client.get(f"/media/{old_key}")).status_code == 404


@pytest.mark.parametrize(("field_name", "value"), [("points_cost", 0), ("stock", -1)])
async def test_an_invalid_number_is_named(create_reward, field_name, value):
    error = await create_reward(**{field_name: value})

    assert list(error["fields"]) == [field_name]


async def test_a_customer_cannot_edit_a_reward(customer_client, reward):
    assert (await update_reward(customer_client, reward, points_cost=1)).status_code == 403

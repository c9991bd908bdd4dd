import asyncio

import pytest

from tests.referrals.helpers import list_referrals, refer_friend, set_referral_status


async def test_a_referral_starts_as_submitted(customer_client):
    await refer_friend(customer_client, friend_phone="+48 700-000-001")

    [referral] = await list_referrals(customer_client)

    assert (referral["status"], referral["friend_phone"]) == ("submitted", "700000001")


async def test_a_duplicate_in_another_format_is_refused(other_customer_client):
    await refer_friend(other_customer_client, friend_phone="600000001")

    response = await refer_friend(other_customer_client, friend_phone="+48 600-000-001")

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_referral")
    assert len(await list_referrals(other_customer_client)) == 1


async def test_a_number_referred_by_someone_else_is_refused(referral_id, other_customer_client):
    response = await refer_friend(other_customer_client)

    assert response.status_code == 409


async def test_concurrent_referrals_of_one_number_create_one(customer_client):
    responses = await asyncio.gather(*(refer_friend(customer_client) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


async def test_a_rejected_number_can_be_referred_again(referral_id, customer_client, staff_client):
    await set_referral_status(staff_client, referral_id, "rejected")

    response = await refer_friend(customer_client)

    assert response.status_code == 201


async def test_the_own_number_is_refused(customer_client):
    response = await refer_friend(customer_client, friend_phone="+48 600 000 001")

    assert (response.status_code, response.json()["code"]) == (422, "own_phone_number")


@pytest.mark.parametrize(
    ("field_name", "value"), [("consent", False), ("friend_phone", "1234"), ("friend_name", " ")]
)
async def test_an_invalid_field_is_named(customer_client, field_name, value):
    response = await refer_friend(customer_client, **{field_name: value})

    assert list(response.json()["fields"]) == [field_name]


async def test_a_customer_sees_only_their_own_referrals(referral_id, other_customer_client):
    assert await list_referrals(other_customer_client) == []


async def test_a_salesperson_cannot_refer(salesperson_client):
    assert (await refer_friend(salesperson_client)).status_code == 403


async def test_the_21st_referral_of_a_day_is_rate_limited(customer_client):
    for index in range(20):
        await refer_friend(customer_client, friend_phone=f"7000001{index:02}")

    assert (await refer_friend(customer_client)).status_code == 429

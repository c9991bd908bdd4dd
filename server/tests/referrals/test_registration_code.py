import pytest

from tests.referrals.helpers import list_referrals


@pytest.fixture
def register_friend(anonymous_client, customer):
    async def _register_friend(**overrides):
        body = {
            "email": "ewa.nowak@example.com",
            "password": "long-enough",
            "full_name": "Ewa Nowak",
            "phone": "700000001",
            "role": "customer",
            "referral_code": f" {customer.referral_code.lower()} ",
            "referral_consent": True,
        }
        return await anonymous_client.post("/auth/register", json=body | overrides)

    return _register_friend


async def test_the_referrer_sees_the_name_but_not_the_phone(register_friend, customer_client):
    await register_friend()

    [referral] = await list_referrals(customer_client)

    assert (referral["friend_name"], referral["friend_phone"]) == ("Ewa Nowak", None)


async def test_staff_see_the_phone(register_friend, staff_client):
    await register_friend()

    [referral] = (await staff_client.get("/staff/referrals")).json()["items"]

    assert referral["friend_phone"] == "700000001"


async def test_registration_succeeds_if_the_phone_is_already_referred(
    register_friend, customer_client, referral_id
):
    response = await register_friend()

    assert response.status_code == 201
    assert len(await list_referrals(customer_client)) == 1


async def test_the_referrers_own_phone_creates_no_referral(register_friend, customer_client):
    response = await register_friend(phone="600000001")

    assert response.status_code == 201
    assert await list_referrals(customer_client) == []


async def test_an_unknown_code_is_refused(register_friend):
    response = await register_friend(referral_code="UNKNOWN1")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_referral_code")


async def test_a_refused_code_leaves_the_email_free(register_friend):
    await register_friend(referral_code="UNKNOWN1")

    assert (await register_friend()).status_code == 201


async def test_a_code_needs_consent(register_friend):
    response = await register_friend(referral_consent=False)

    assert list(response.json()["fields"]) == ["referral_consent"]


async def test_a_blank_code_needs_no_consent(register_friend):
    response = await register_friend(referral_code=" ", referral_consent=False)

    assert response.status_code == 201

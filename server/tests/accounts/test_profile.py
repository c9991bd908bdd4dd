import pytest


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("full_name", " Anna Nowak ", "Anna Nowak"),
        ("phone", "+48 700 800 900", "700800900"),
        ("language", "en", "en"),
        ("push_notifications_enabled", False, False),
        ("email_notifications_enabled", False, False),
    ],
)
async def test_an_update_is_stored(customer_client, field_name, value, expected):
    await customer_client.patch("/me", json={field_name: value})

    assert (await customer_client.get("/me")).json()[field_name] == expected


async def test_absent_and_null_fields_keep_their_values(customer_client):
    profile = (await customer_client.patch("/me", json={"phone": None})).json()

    assert (profile["full_name"], profile["phone"]) == ("Anna Kowalska", "600000001")


@pytest.mark.parametrize(
    "update", [{"role": "staff"}, {"points_balance": 500}, {"email": "other@example.com"}]
)
async def test_role_balance_and_email_cannot_be_updated(customer_client, update):
    assert (await customer_client.patch("/me", json=update)).status_code == 422


async def test_the_profile_holds_no_password_hash(registration):
    assert "argon2" not in str(registration)

import pytest

from tests.accounts.helpers import PASSWORD, get_profile, log_in, register_account
from tests.helpers import get_error


async def test_login_returns_a_working_access_token(client, registration):
    tokens = (await log_in(client, email=" ZOFIA@example.com")).json()

    assert (await get_profile(client, tokens)).json()["full_name"] == "Zofia Żak"


async def test_a_wrong_password_is_refused(client, registration):
    response = await log_in(client, password="wrong password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_an_unknown_email_gets_the_answer_of_a_wrong_password(client, registration):
    unknown_email = await log_in(client, email="nobody@example.com")
    wrong_password = await log_in(client, password="wrong password")

    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize("password", ["", PASSWORD])
async def test_an_account_without_a_password_accepts_none(client, customer, password):
    response = await log_in(client, customer.email, password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_composed_and_decomposed_letters_are_the_same_password(client):
    await register_account(client, password="kr\u00f3lewna")

    assert (await log_in(client, password="kro\u0301lewna")).status_code == 200


async def test_a_disabled_account_cannot_log_in(client, registration, disable_account):
    await disable_account()

    assert get_error(await log_in(client)) == (403, "account_disabled")

import asyncio
import re

import pytest

from promyk.accounts.invites import issue_invite
from tests.accounts.helpers import EMAIL, get_profile, register_account
from tests.helpers import advance_clock, get_error


@pytest.fixture
async def invite_code(session_factory):
    async with session_factory.begin() as session:
        return issue_invite(session).code


async def test_registration_signs_in_an_unverified_customer(client, registration):
    profile = (await get_profile(client, registration)).json()

    assert (profile["role"], profile["is_email_verified"]) == ("customer", False)


async def test_registration_normalizes_typed_details(client):
    response = await register_account(
        client, email=" Zofia@Example.com ", phone="+48 600-000-009", full_name=" Zofia Żak "
    )

    profile = response.json()["profile"]
    assert profile["email"] == "zofia@example.com"
    assert profile["phone"] == "600000009"
    assert profile["full_name"] == "Zofia Żak"


async def test_a_new_profile_has_a_referral_code(registration):
    assert re.fullmatch("[2-9A-Z]{8}", registration["profile"]["referral_code"])


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("pl", "Potwierdź swój adres e-mail"), ("en", "Confirm your email address")],
)
async def test_registration_mails_a_link_in_the_chosen_language(
    client, deliver_mail, language, expected_subject
):
    await register_account(client, language=language)

    [message] = await deliver_mail()
    assert (message.to, message.subject) == ([EMAIL], expected_subject)


async def test_a_taken_email_is_refused_in_any_case(client, registration):
    response = await register_account(client, email=EMAIL.upper())

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_registrations_of_one_email_create_one_account(client):
    responses = await asyncio.gather(register_account(client), register_account(client))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("role", "staff"),
        ("points_balance", 500),
        ("email", "zofia"),
        ("password", "7 chars"),
        ("password", "x" * 129),
        ("phone", "60000000"),
        ("full_name", " "),
    ],
)
async def test_an_invalid_field_is_named(client, field_name, value):
    response = await register_account(client, **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_an_invite_ignores_case_and_surrounding_spaces(client, invite_code):
    response = await register_account(client, role="sales", invite_code=f" {invite_code.lower()} ")

    assert response.json()["profile"]["role"] == "sales"


@pytest.mark.parametrize("code", [None, "", "UNKNOWN23456"])
async def test_a_salesperson_needs_a_valid_invite(client, invite_code, code):
    response = await register_account(client, role="sales", invite_code=code)

    assert get_error(response) == (422, "invalid_invite")


async def test_an_invite_expires_after_seven_days(client, invite_code):
    with advance_clock(days=7):
        response = await register_account(client, role="sales", invite_code=invite_code)

    assert get_error(response) == (422, "invalid_invite")


async def test_an_invite_admits_one_of_two_concurrent_registrations(client, invite_code):
    responses = await asyncio.gather(
        register_account(client, role="sales", invite_code=invite_code, email="first@example.com"),
        register_account(client, role="sales", invite_code=invite_code, email="second@example.com"),
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_a_failed_registration_leaves_the_invite_unused(client, invite_code, customer):
    await register_account(client, role="sales", invite_code=invite_code, email=customer.email)

    response = await register_account(client, role="sales", invite_code=invite_code)

    assert response.status_code == 201

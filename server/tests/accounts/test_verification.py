import asyncio

import pytest

from tests.accounts.helpers import (
    NEW_PASSWORD,
    PASSWORD,
    build_headers,
    consume_link,
    get_link_token,
    get_profile,
    log_in,
    refresh_tokens,
    set_password,
)
from tests.helpers import advance_clock


async def test_a_link_verifies_the_address(client, verification_token):
    result = (await consume_link(client, verification_token)).json()

    assert result["is_first_verification"] is True
    assert (await get_profile(client, result)).json()["is_email_verified"] is True


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 200), (24, 410)])
async def test_a_verification_link_lasts_24_hours(
    client, verification_token, hours, expected_status
):
    with advance_clock(hours=hours):
        response = await consume_link(client, verification_token)

    assert response.status_code == expected_status


async def test_verifying_while_signed_in_keeps_the_password(
    client, registration, verification_token
):
    response = await consume_link(client, verification_token, build_headers(registration))

    assert response.json()["is_new_password_required"] is False
    assert (await log_in(client)).status_code == 200


async def test_verifying_while_signed_in_survives_a_lost_response(
    client, registration, verification_token
):
    await consume_link(client, verification_token, build_headers(registration))

    assert (await refresh_tokens(client, registration)).status_code == 200


async def test_verifying_while_signed_out_removes_the_password(client, verification_token):
    response = await consume_link(client, verification_token)

    assert response.json()["is_new_password_required"] is True
    assert (await log_in(client)).status_code == 401


async def test_verifying_while_signed_out_revokes_other_sessions(
    client, registration, verification_token
):
    await consume_link(client, verification_token)

    assert (await get_profile(client, registration)).status_code == 401


async def test_a_magic_link_is_a_first_verification_too(
    client, verification_token, fetch_magic_token
):
    response = await consume_link(client, await fetch_magic_token())

    assert response.json()["is_new_password_required"] is True


async def test_a_session_of_another_account_counts_as_signed_out(
    customer_client, verification_token
):
    response = await consume_link(customer_client, verification_token)

    assert response.json()["is_new_password_required"] is True


async def test_an_expired_access_token_leaves_the_link_usable(
    client, registration, verification_token
):
    with advance_clock(hours=1):
        stale = await consume_link(client, verification_token, build_headers(registration))
        tokens = (await refresh_tokens(client, registration)).json()
        retried = await consume_link(client, verification_token, build_headers(tokens))

    assert (stale.status_code, retried.status_code) == (401, 200)


async def test_a_login_concurrent_with_the_verification_keeps_no_access(client, verification_token):
    login, _ = await asyncio.gather(log_in(client), consume_link(client, verification_token))

    final_response = await get_profile(client, login.json()) if login.is_success else login
    assert final_response.status_code == 401


async def test_a_password_change_concurrent_with_the_verification_keeps_no_access(
    client, registration, verification_token
):
    await asyncio.gather(
        set_password(client, registration, current_password=PASSWORD),
        consume_link(client, verification_token),
    )

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 401


async def test_a_resent_link_verifies_the_address(client, registration, deliver_mail):
    await client.post("/me/verification", headers=build_headers(registration))

    resent_message, _ = await deliver_mail()
    response = await consume_link(client, get_link_token(resent_message))

    assert response.json()["profile"]["is_email_verified"] is True


async def test_a_verified_address_gets_no_further_link(customer_client, deliver_mail):
    await customer_client.post("/me/verification")

    assert await deliver_mail() == []

import pytest

from tests.accounts.helpers import (
    NEW_PASSWORD,
    PASSWORD,
    build_headers,
    consume_link,
    get_profile,
    log_in,
    refresh_tokens,
    set_password,
)
from tests.helpers import advance_clock, get_error


@pytest.fixture
async def link_tokens(client, registration, verification_token, fetch_magic_token):
    """A session started by magic link, for a verified account that has a password."""
    await consume_link(client, verification_token, build_headers(registration))
    return (await consume_link(client, await fetch_magic_token())).json()


async def test_a_changed_password_replaces_the_old_one(client, registration):
    await set_password(client, registration, current_password=PASSWORD)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(client, password=PASSWORD)).status_code == 401


@pytest.mark.parametrize("current_password", [None, "wrong password"])
async def test_a_change_needs_the_current_password(client, registration, current_password):
    response = await set_password(client, registration, current_password=current_password)

    assert get_error(response) == (422, "wrong_password")


async def test_a_change_revokes_only_the_other_sessions(client, registration):
    other_device = (await log_in(client)).json()

    await set_password(client, registration, current_password=PASSWORD)

    assert (await get_profile(client, other_device)).status_code == 401
    assert (await get_profile(client, registration)).status_code == 200


async def test_a_link_allows_a_reset_without_the_current_password(client, link_tokens):
    await set_password(client, link_tokens)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_a_link_allows_only_one_reset(client, link_tokens):
    await set_password(client, link_tokens)

    assert get_error(await set_password(client, link_tokens)) == (422, "wrong_password")


async def test_a_link_allows_no_reset_after_15_minutes(client, link_tokens):
    with advance_clock(minutes=15):
        tokens = (await refresh_tokens(client, link_tokens)).json()
        response = await set_password(client, tokens)

    assert get_error(response) == (422, "wrong_password")


async def test_an_account_without_a_password_can_set_one(client, customer, customer_client):
    await customer_client.put("/me/password", json={"new_password": NEW_PASSWORD})

    assert (await log_in(client, customer.email, NEW_PASSWORD)).status_code == 200

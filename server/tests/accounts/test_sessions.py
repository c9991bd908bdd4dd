import asyncio

import jwt
import pytest

from promyk.accounts.dependencies import require_role
from promyk.accounts.models import AuthSession, EmailLink, Role
from promyk.accounts.tasks import delete_expired_credentials
from promyk.accounts.tokens import load_signing_key
from promyk.errors import ForbiddenError
from tests.accounts.helpers import get_profile, log_in, refresh_tokens
from tests.helpers import advance_clock, count_rows, get_error


async def log_out(client, tokens):
    return await client.post("/auth/logout", json={"refresh_token": tokens["refresh_token"]})


def read_claims(tokens):
    return jwt.decode(tokens["access_token"], options={"verify_signature": False})


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer text", "Basic YTpi"])
async def test_a_request_without_a_valid_token_is_refused(client, header):
    response = await client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_an_access_token_lasts_15_minutes(client, registration, minutes, expected_status):
    with advance_clock(minutes=minutes):
        response = await get_profile(client, registration)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_a_token_not_signed_by_the_server_is_refused(client, registration, key, algorithm):
    access_token = jwt.encode(read_claims(registration), key, algorithm)

    assert (await get_profile(client, {"access_token": access_token})).status_code == 401


async def test_a_token_without_an_expiry_is_refused(client, registration, settings):
    claims = read_claims(registration)
    del claims["exp"]
    access_token = jwt.encode(claims, load_signing_key(settings))

    assert (await get_profile(client, {"access_token": access_token})).status_code == 401


async def test_refresh_replaces_an_expired_access_token(client, registration):
    with advance_clock(hours=1):
        tokens = (await refresh_tokens(client, registration)).json()
        response = await get_profile(client, tokens)

    assert response.status_code == 200


async def test_a_refresh_token_survives_a_lost_response(client, registration):
    await refresh_tokens(client, registration)

    assert (await refresh_tokens(client, registration)).status_code == 200


async def test_a_refresh_token_is_refused_once_its_successor_is_used(client, registration):
    successor = (await refresh_tokens(client, registration)).json()
    await refresh_tokens(client, successor)

    assert get_error(await refresh_tokens(client, registration)) == (401, "unauthenticated")


async def test_concurrent_refreshes_return_the_same_successor(client, registration):
    first, second = await asyncio.gather(
        refresh_tokens(client, registration), refresh_tokens(client, registration)
    )

    assert first.json()["refresh_token"] == second.json()["refresh_token"]


async def test_a_session_expires_after_90_idle_days(client, registration):
    with advance_clock(days=90):
        assert (await refresh_tokens(client, registration)).status_code == 401


async def test_refreshing_extends_the_session(client, registration):
    with advance_clock(days=60):
        tokens = (await refresh_tokens(client, registration)).json()

    with advance_clock(days=120):
        assert (await refresh_tokens(client, tokens)).status_code == 200


@pytest.mark.parametrize("use_tokens", [get_profile, refresh_tokens])
async def test_logout_revokes_both_tokens(client, registration, use_tokens):
    await log_out(client, registration)

    assert (await use_tokens(client, registration)).status_code == 401


async def test_logout_keeps_other_devices_signed_in(client, registration):
    other_device = (await log_in(client)).json()

    await log_out(client, registration)

    assert (await get_profile(client, other_device)).status_code == 200


async def test_logout_is_idempotent(client, registration):
    await log_out(client, registration)

    assert (await log_out(client, registration)).status_code == 204


@pytest.mark.parametrize("use_tokens", [get_profile, refresh_tokens])
async def test_disabling_an_account_ends_its_access(
    client, registration, disable_account, use_tokens
):
    await disable_account()

    assert (await use_tokens(client, registration)).status_code == 401


async def test_a_role_dependency_admits_a_listed_role(staff):
    get_user = require_role(Role.SALES, Role.STAFF)

    assert await get_user(AuthSession(profile=staff)) is staff


async def test_a_role_dependency_refuses_another_role(customer):
    get_user = require_role(Role.SALES, Role.STAFF)

    with pytest.raises(ForbiddenError, match="role must be sales or staff, not customer"):
        await get_user(AuthSession(profile=customer))


async def test_cleanup_deletes_only_expired_credentials(registration, settings, session_factory):
    with advance_clock(days=2):
        await delete_expired_credentials(settings)

    assert await count_rows(session_factory, EmailLink) == 0
    assert await count_rows(session_factory, AuthSession) == 1

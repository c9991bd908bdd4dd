import asyncio
from datetime import timedelta

import pytest

from promyk.errors import RateLimitedError
from promyk.rate_limits.limiter import RateLimit, open_rate_limiter
from promyk.rate_limits.models import RateLimitCounter
from promyk.rate_limits.tasks import delete_expired_counters
from tests.accounts.helpers import log_in, register_account, request_magic_link
from tests.helpers import advance_clock, count_rows, get_error

ONE_PER_HOUR = RateLimit("test", 1, timedelta(hours=1))


async def fail_logins(client, attempt_count):
    attempts = (log_in(client, password="wrong password") for _ in range(attempt_count))
    return await asyncio.gather(*attempts)


@pytest.fixture
async def client(anonymous_client):
    await register_account(anonymous_client)
    return anonymous_client


@pytest.fixture
def limiter(app, session_factory):
    return app.state.rate_limiter


async def test_ten_failed_logins_block_the_correct_password(client):
    await fail_logins(client, 10)

    assert get_error(await log_in(client)) == (429, "rate_limited")


async def test_concurrent_attempts_cannot_exceed_the_limit(client):
    responses = await fail_logins(client, 15)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


async def test_a_login_is_accepted_after_retry_after_seconds(client):
    await fail_logins(client, 10)
    retry_after_seconds = int((await log_in(client)).headers["Retry-After"])

    with advance_clock(seconds=retry_after_seconds):
        assert (await log_in(client)).status_code == 200


async def test_a_successful_login_clears_the_failures(client):
    await fail_logins(client, 9)
    await log_in(client)

    assert (await log_in(client)).status_code == 200


@pytest.mark.parametrize("email", ["zofia@example.com", "nobody@example.com"])
async def test_the_sixth_magic_link_is_refused_for_any_address(client, email):
    responses = [await request_magic_link(client, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_the_21st_registration_from_one_ip_address_is_refused(client):
    await asyncio.gather(*(register_account(client) for _ in range(19)))

    assert (await register_account(client, email="new@example.com")).status_code == 429


async def test_subjects_are_counted_separately(limiter, session_factory):
    await limiter.count_attempt(ONE_PER_HOUR, "first")
    await limiter.count_attempt(ONE_PER_HOUR, "second")

    assert await count_rows(session_factory, RateLimitCounter) == 2


async def test_api_processes_share_the_counters(limiter, settings):
    await limiter.count_attempt(ONE_PER_HOUR, "subject")

    async with open_rate_limiter(settings) as other_limiter:
        with pytest.raises(RateLimitedError):
            await other_limiter.count_attempt(ONE_PER_HOUR, "subject")


async def test_the_multiplier_raises_a_limit(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_multiplier", 2)

    responses = [await request_magic_link(client) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


@pytest.mark.parametrize(("minutes", "expected_row_count"), [(59, 1), (60, 0)])
async def test_cleanup_deletes_only_expired_counters(
    limiter, settings, session_factory, minutes, expected_row_count
):
    await limiter.count_attempt(ONE_PER_HOUR, "subject")

    with advance_clock(minutes=minutes):
        await delete_expired_counters(settings)

    assert await count_rows(session_factory, RateLimitCounter) == expected_row_count

import asyncio

import pytest

from tests.accounts.helpers import consume_link, get_profile, request_magic_link
from tests.helpers import advance_clock, get_error


@pytest.fixture
async def token(customer, fetch_magic_token):
    return await fetch_magic_token(customer.email)


async def test_a_magic_link_signs_in(client, token):
    tokens = (await consume_link(client, token)).json()

    assert (await get_profile(client, tokens)).json()["email"] == "anna@example.com"


async def test_known_and_unknown_addresses_get_the_same_answer(client, customer):
    known = await request_magic_link(client, customer.email)
    unknown = await request_magic_link(client, "nobody@example.com")

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text) == (204, "")


async def test_an_unknown_address_gets_no_mail(client, deliver_mail):
    await request_magic_link(client, "nobody@example.com")

    assert await deliver_mail() == []


async def test_a_used_link_is_refused(client, token):
    await consume_link(client, token)

    assert get_error(await consume_link(client, token)) == (410, "invalid_link")


async def test_a_link_admits_one_of_three_concurrent_requests(client, token):
    responses = await asyncio.gather(*(consume_link(client, token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 410)])
async def test_a_magic_link_lasts_15_minutes(client, token, minutes, expected_status):
    with advance_clock(minutes=minutes):
        response = await consume_link(client, token)

    assert response.status_code == expected_status


async def test_using_a_link_invalidates_the_others(client, customer, token, fetch_magic_token):
    await consume_link(client, await fetch_magic_token(customer.email))

    assert (await consume_link(client, token)).status_code == 410


async def test_a_link_keeps_other_sessions_of_a_verified_account(client, customer_client, token):
    await consume_link(client, token)

    assert (await customer_client.get("/me")).status_code == 200


async def test_a_disabled_account_cannot_use_a_link(client, verification_token, disable_account):
    await disable_account()

    assert get_error(await consume_link(client, verification_token)) == (403, "account_disabled")


async def test_the_mailed_url_serves_a_page_that_opens_the_app(client, token, deliver_mail):
    [message] = await deliver_mail()

    page = await client.get(message.links[0])

    assert f'href="promyk://auth/link?token={token}"' in page.text


async def test_opening_the_page_does_not_consume_the_link(client, token):
    await client.get("/auth/link", params={"token": token})

    assert (await consume_link(client, token)).status_code == 200


async def test_the_page_encodes_its_token(client):
    page = await client.get("/auth/link", params={"token": '"><b>'})

    assert 'href="promyk://auth/link?token=%22%3E%3Cb%3E"' in page.text

from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr

from promyk.accounts.sessions import revoke_sessions
from promyk.clock import get_now
from promyk.push.service import PushContent, queue_push
from tests.push.gateway_stub import register_token

CONTENT = PushContent("Title", "Message", {"event": "test"})


@pytest.fixture
def notify_customer(session_factory, customer):
    async def _notify_customer(push_count=1):
        async with session_factory.begin() as session:
            for _ in range(push_count):
                await queue_push(session, customer, CONTENT)

    return _notify_customer


@pytest.fixture
async def pending_push(customer_client, notify_customer):
    await register_token(customer_client)
    await notify_customer()


async def deliver_after(push_gateway, delay):
    with time_machine.travel(get_now() + delay):
        return await push_gateway.deliver_pushes()


async def test_each_device_gets_its_platforms_format(
    create_client, customer, notify_customer, push_gateway
):
    await register_token(await create_client(customer), "iphone", "ios")
    await register_token(await create_client(customer), "pixel", "android")
    await notify_customer()

    pushes = await push_gateway.deliver_pushes()

    assert sorted((push["tokens"], push["platform"], push.get("topic")) for push in pushes) == [
        (["iphone"], 1, "pl.promyk.app"),
        (["pixel"], 2, None),
    ]


@pytest.mark.usefixtures("pending_push")
async def test_a_push_is_sent_once(push_gateway):
    await push_gateway.deliver_pushes()

    assert len(await deliver_after(push_gateway, timedelta(minutes=1))) == 1


@pytest.mark.usefixtures("pending_push")
async def test_sends_the_gateway_token(settings, monkeypatch, push_gateway):
    monkeypatch.setattr(settings, "push_gateway_token", SecretStr("secret"))

    await push_gateway.deliver_pushes()

    assert push_gateway.authorization == "Bearer secret"


async def test_a_batch_holds_at_most_100(customer_client, notify_customer, push_gateway):
    await register_token(customer_client)
    await notify_customer(push_count=101)

    await push_gateway.deliver_pushes()

    assert [len(batch) for batch in push_gateway.batches] == [100, 1]


@pytest.mark.usefixtures("pending_push")
async def test_retries_after_a_gateway_failure(push_gateway):
    push_gateway.status_code = 503
    await push_gateway.deliver_pushes()
    push_gateway.status_code = 200

    assert len(await deliver_after(push_gateway, timedelta(minutes=1))) == 1


@pytest.mark.usefixtures("pending_push")
async def test_a_day_old_push_is_dropped(push_gateway):
    assert await deliver_after(push_gateway, timedelta(hours=25)) == []


@pytest.mark.usefixtures("pending_push")
async def test_forgets_a_token_that_the_network_revoked(notify_customer, push_gateway):
    push_gateway.logs = [{"type": "failed-push", "token": "device-a", "error": "Unregistered"}]
    await push_gateway.deliver_pushes()

    await notify_customer()

    assert len(await push_gateway.deliver_pushes()) == 1


@pytest.mark.usefixtures("pending_push")
async def test_ending_the_session_revokes_the_token(session_factory, customer, push_gateway):
    async with session_factory.begin() as session:
        await revoke_sessions(session, customer.id)

    assert await push_gateway.deliver_pushes() == []


@pytest.mark.usefixtures("pending_push")
async def test_the_next_account_on_a_phone_gets_nothing_of_the_previous_one(
    other_customer_client, notify_customer, push_gateway
):
    await register_token(other_customer_client)

    await notify_customer()

    assert await push_gateway.deliver_pushes() == []


@pytest.mark.usefixtures("pending_push")
async def test_a_new_token_replaces_the_sessions_old_one(customer_client, push_gateway):
    await register_token(customer_client, "device-b")

    assert [push["tokens"] for push in await push_gateway.deliver_pushes()] == [["device-b"]]

"""Sockets connect to a second API process, while changes are made through this one."""

import asyncio
import json
import socket
import subprocess
import sys
from contextlib import AsyncExitStack, suppress
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from dev.environment import build_environment
from promyk.accounts.sessions import revoke_sessions
from promyk.tickets.live.frames import CloseCode
from promyk.tickets.live.hub import LISTENER_APPLICATION_NAME, Subscription
from tests.tickets.builders import create_ticket, post_attachment, post_message, set_status

TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def live_url(settings):
    environment = build_environment(settings)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        command = [sys.executable, "-m", "uvicorn", "promyk.asgi:app", "--fd", str(descriptor)]
        with subprocess.Popen(command, env=environment, pass_fds=[descriptor]) as process:
            yield f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
            process.terminate()


@pytest.fixture
async def open_socket(live_url):
    async with AsyncExitStack() as exit_stack:

        async def send_first_frame(frame):
            websocket = await exit_stack.enter_async_context(
                connect(live_url, open_timeout=TIMEOUT_SECONDS, proxy=None)
            )
            await websocket.send(frame)
            return websocket

        yield send_first_frame


@pytest.fixture
def subscribe_to_ticket(open_socket):
    async def subscribe_to_ticket(client, ticket):
        websocket = await open_socket(build_subscribe_frame(client, ticket["id"]))
        assert (await receive_frame(websocket))["event"] == "subscribed"
        return websocket

    return subscribe_to_ticket


def build_subscribe_frame(client, ticket_id):
    token = client.headers.get("Authorization", "").removeprefix("Bearer ")
    return json.dumps({"channel": f"ticket:{ticket_id}", "token": token})


async def receive_frame(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def read_until_closed(websocket):
    """Return the remaining frames and the close code."""
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    frames = []
    with suppress(ConnectionClosed):
        async for frame in websocket:
            frames.append(frame)
    return frames, websocket.close_code


async def test_a_status_change_reaches_another_process(
    subscribe_to_ticket, customer_client, staff_client, ticket
):
    websocket = await subscribe_to_ticket(customer_client, ticket)

    await set_status(staff_client, ticket, "scheduled")

    frame = await receive_frame(websocket)
    assert (frame["event"], frame["data"]["status"]) == ("status", "scheduled")


async def test_the_longest_message_arrives_whole(
    subscribe_to_ticket, customer_client, staff_client, ticket
):
    websocket = await subscribe_to_ticket(staff_client, ticket)

    await post_message(customer_client, ticket, "🔥" * 2000)

    frame = await receive_frame(websocket)
    assert (frame["event"], frame["data"]["body"]) == ("message", "🔥" * 2000)


async def test_a_late_attachment_is_announced(
    subscribe_to_ticket, customer_client, staff_client, ticket
):
    websocket = await subscribe_to_ticket(staff_client, ticket)

    await post_attachment(customer_client, ticket)

    assert (await receive_frame(websocket))["event"] == "attachment"


async def test_a_socket_gets_only_its_own_ticket(
    subscribe_to_ticket, customer_client, installation, ticket
):
    websocket = await subscribe_to_ticket(customer_client, ticket)

    await post_message(customer_client, await create_ticket(customer_client, installation), "Other")
    await post_message(customer_client, ticket, "Own")

    assert (await receive_frame(websocket))["data"]["body"] == "Own"


async def test_another_customer_cannot_subscribe(open_socket, other_customer_client, ticket):
    websocket = await open_socket(build_subscribe_frame(other_customer_client, ticket["id"]))

    assert await read_until_closed(websocket) == ([], 4403)


async def test_subscribing_needs_a_session(open_socket, anonymous_client, ticket):
    websocket = await open_socket(build_subscribe_frame(anonymous_client, ticket["id"]))

    assert await read_until_closed(websocket) == ([], 4401)


async def test_an_unknown_ticket_is_refused(open_socket, customer_client):
    websocket = await open_socket(build_subscribe_frame(customer_client, uuid4()))

    assert await read_until_closed(websocket) == ([], 4404)


@pytest.mark.parametrize("frame", ["hello", b"\x00", '{"channel": "ticket:1", "token": ""}'])
async def test_a_malformed_first_frame_is_refused(open_socket, frame):
    assert await read_until_closed(await open_socket(frame)) == ([], 4422)


async def test_an_ended_session_is_closed_and_told_nothing_more(
    subscribe_to_ticket, session_factory, customer, customer_client, staff_client, ticket
):
    websocket = await subscribe_to_ticket(customer_client, ticket)
    async with session_factory.begin() as session:
        await revoke_sessions(session, customer.id)

    await post_message(staff_client, ticket)

    assert await read_until_closed(websocket) == ([], 4401)


async def test_an_event_sent_while_disconnected_is_in_the_refetched_ticket(
    subscribe_to_ticket, customer_client, staff_client, ticket
):
    await (await subscribe_to_ticket(customer_client, ticket)).close()
    await post_message(staff_client, ticket, "Missed")

    await subscribe_to_ticket(customer_client, ticket)

    refetched = (await customer_client.get(f"/tickets/{ticket['id']}")).json()
    assert refetched["events"][-1]["body"] == "Missed"


async def test_the_channel_recovers_from_a_lost_database_connection(
    subscribe_to_ticket, session_factory, customer_client, staff_client, ticket
):
    interrupted_socket = await subscribe_to_ticket(customer_client, ticket)
    async with session_factory() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": LISTENER_APPLICATION_NAME},
        )
    assert await read_until_closed(interrupted_socket) == ([], 1013)

    websocket = await subscribe_to_ticket(customer_client, ticket)
    await post_message(staff_client, ticket, "After the restart")

    assert (await receive_frame(websocket))["data"]["body"] == "After the restart"


def test_a_client_that_stops_reading_is_disconnected():
    subscription = Subscription(auth_session_id=uuid4())

    for _ in range(200):
        subscription.send("frame")

    backlog = [subscription.outgoing.get_nowait() for _ in range(subscription.outgoing.qsize())]
    assert backlog == ["frame"] * 100 + [CloseCode.TRY_AGAIN_LATER]

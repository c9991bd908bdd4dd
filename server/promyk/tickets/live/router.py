"""The WebSocket endpoint. One socket follows one `ticket:{id}` channel."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from promyk.accounts.sessions import authenticate_token
from promyk.errors import ApiError
from promyk.settings import AppSettings, Settings
from promyk.tickets.live.frames import CloseCode, EventFrame, SubscribeFrame
from promyk.tickets.live.hub import LiveHub, Subscription
from promyk.tickets.models import TicketRow
from promyk.tickets.queries import check_ticket_access

SUBSCRIBE_TIMEOUT_SECONDS = 10

router = APIRouter()


async def authorize_subscription(hub: LiveHub, settings: Settings, frame: SubscribeFrame) -> UUID:
    """Return the session's ID. The database connection is released before the socket idles."""
    async with hub.session_factory() as session:
        auth_session = await authenticate_token(session, settings, frame.token)
        check_ticket_access(auth_session.profile, await session.get(TicketRow, frame.ticket_id))
        return auth_session.id


async def receive_subscription(
    websocket: WebSocket, hub: LiveHub, settings: Settings
) -> tuple[SubscribeFrame, UUID]:
    try:
        async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
            message = await websocket.receive()
            if message["type"] == "websocket.disconnect":
                raise WebSocketDisconnect

            frame = SubscribeFrame.model_validate_json(message.get("text") or "")
            auth_session_id = await authorize_subscription(hub, settings, frame)
            await hub.is_listening.wait()
    except ValidationError as error:
        raise WebSocketException(CloseCode.INVALID_REQUEST, "Expected channel and token") from error
    except ApiError as error:
        close_code = CloseCode.REFUSAL_BASE + error.status_code
        raise WebSocketException(close_code, error.body.code) from error
    except (TimeoutError, SQLAlchemyError) as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from error
    return frame, auth_session_id


async def forward_frames(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(outgoing := await subscription.outgoing.get(), str):
            await websocket.send_text(outgoing)
        await websocket.close(outgoing)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/live")
async def stream_ticket_events(websocket: WebSocket, settings: AppSettings) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    await websocket.accept()
    try:
        frame, auth_session_id = await receive_subscription(websocket, hub, settings)
    except WebSocketDisconnect:
        return

    with hub.subscribe(frame.ticket_id, auth_session_id) as subscription:
        subscription.send(EventFrame(channel=frame.channel, event="subscribed").model_dump_json())

        async with asyncio.TaskGroup() as tasks:
            forwarder = tasks.create_task(forward_frames(websocket, subscription))
            await wait_for_disconnect(websocket)
            forwarder.cancel()

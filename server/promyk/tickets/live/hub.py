"""Fans ticket changes out from the process's one LISTEN connection to its subscribers."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import aclosing, asynccontextmanager, contextmanager
from dataclasses import dataclass, field
from itertools import chain
from uuid import UUID

import structlog
from psycopg import AsyncConnection
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import AuthSession, Profile
from promyk.database import CONNECT_TIMEOUT_SECONDS, SessionFactory, get_conninfo
from promyk.settings import Settings
from promyk.tickets.live.frames import (
    CHANNEL_PREFIX,
    POSTGRES_CHANNEL,
    CloseCode,
    EventFrame,
    TicketChange,
)
from promyk.tickets.models import TicketEventRow
from promyk.tickets.schemas import TicketEvent

LISTENER_APPLICATION_NAME = "promyk-live"
RECONNECT_DELAY_SECONDS = 1
CHECK_INTERVAL_SECONDS = 10
MAX_BACKLOG_FRAME_COUNT = 100

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscription:
    auth_session_id: UUID
    # Frames to send, ending with the code to close the socket with.
    outgoing: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closed: bool = False

    def send(self, frame: str) -> None:
        if self.outgoing.qsize() >= MAX_BACKLOG_FRAME_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)
        elif not self.is_closed:
            self.outgoing.put_nowait(frame)

    def close(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            self.outgoing.put_nowait(code)


async def close_ended_sessions(session: AsyncSession, subscriptions: list[Subscription]) -> None:
    session_ids = list({subscription.auth_session_id for subscription in subscriptions})
    active_ids = set(
        await session.scalars(
            select(AuthSession.id)
            .join(AuthSession.profile)
            .where(AuthSession.id == any_(literal(session_ids, ARRAY(Uuid))), ~Profile.is_disabled)
        )
    )

    for subscription in subscriptions:
        if subscription.auth_session_id not in active_ids:
            subscription.close(CloseCode.SESSION_ENDED)


class LiveHub:
    def __init__(self, settings: Settings, session_factory: SessionFactory) -> None:
        self.conninfo = get_conninfo(settings)
        self.session_factory = session_factory
        self.subscriptions: dict[UUID, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, ticket_id: UUID, auth_session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(auth_session_id)
        self.subscriptions.setdefault(ticket_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[ticket_id].remove(subscription)
            if not self.subscriptions[ticket_id]:
                del self.subscriptions[ticket_id]

    def get_all_subscriptions(self) -> list[Subscription]:
        return list(chain.from_iterable(self.subscriptions.values()))

    async def deliver_change(self, change: TicketChange) -> None:
        subscriptions = list(self.subscriptions.get(change.ticket_id, ()))
        if not subscriptions:
            return

        async with self.session_factory() as session:
            await close_ended_sessions(session, subscriptions)
            event = await session.get(TicketEventRow, change.event_id) if change.event_id else None

        frame = EventFrame(
            channel=f"{CHANNEL_PREFIX}{change.ticket_id}",
            event=change.kind,
            data=TicketEvent.model_validate(event) if event else None,
        ).model_dump_json()
        for subscription in subscriptions:
            subscription.send(frame)

    async def check_sessions(self) -> None:
        if subscriptions := self.get_all_subscriptions():
            async with self.session_factory() as session:
                await close_ended_sessions(session, subscriptions)

    async def listen_until_disconnected(self) -> None:
        async with await AsyncConnection.connect(
            self.conninfo,
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # An idle connection would never notice a peer that vanished without closing it.
            keepalives_idle=CHECK_INTERVAL_SECONDS,
            keepalives_interval=CHECK_INTERVAL_SECONDS,
            keepalives_count=2,
        ) as connection:
            await connection.execute(f"LISTEN {POSTGRES_CHANNEL}")
            self.is_listening.set()

            while True:
                async with aclosing(connection.notifies(timeout=CHECK_INTERVAL_SECONDS)) as notices:
                    async for notice in notices:
                        await self.deliver_change(TicketChange.model_validate_json(notice.payload))
                await self.check_sessions()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:
                logger.warning("live_listener_failed", error_type=type(error).__name__)

            # Changes are missed from here on. Clients refetch when they subscribe again.
            self.is_listening.clear()
            for subscription in self.get_all_subscriptions():
                subscription.close(CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_live_hub(
    settings: Settings, session_factory: SessionFactory
) -> AsyncIterator[LiveHub]:
    hub = LiveHub(settings, session_factory)
    listener = asyncio.create_task(hub.listen_forever())
    try:
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])

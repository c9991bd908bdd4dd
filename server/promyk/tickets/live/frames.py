"""What travels between API processes, and between a process and its WebSocket clients."""

from enum import IntEnum, StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.schemas import Schema
from promyk.tickets.schemas import TicketEvent

POSTGRES_CHANNEL = "ticket_changes"
CHANNEL_PREFIX = "ticket:"


class ChangeKind(StrEnum):
    STATUS = auto()
    MESSAGE = auto()
    ATTACHMENT = auto()


class CloseCode(IntEnum):
    """A refusal closes with REFUSAL_BASE plus the HTTP status of the matching REST read."""

    TRY_AGAIN_LATER = 1013
    REFUSAL_BASE = 4000
    SESSION_ENDED = 4401
    INVALID_REQUEST = 4422


class TicketChange(Schema):
    """The NOTIFY payload. It holds IDs only, because PostgreSQL limits it to 8000 bytes."""

    kind: ChangeKind
    ticket_id: UUID
    event_id: UUID | None


class SubscribeFrame(Schema):
    """The client's first frame. A token in the URL would end up in access logs."""

    channel: str = Field(
        pattern=rf"^{CHANNEL_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{4}}[0-9a-f]{{8}}$"
    )
    token: str = Field(max_length=2000)

    @property
    def ticket_id(self) -> UUID:
        return UUID(self.channel.removeprefix(CHANNEL_PREFIX))


class EventFrame(Schema):
    channel: str
    event: ChangeKind | Literal["subscribed"]
    data: TicketEvent | None = None


async def publish_change(
    session: AsyncSession, kind: ChangeKind, ticket_id: UUID, event_id: UUID | None
) -> None:
    """PostgreSQL delivers the change to every API process if and when the transaction commits."""
    change = TicketChange(kind=kind, ticket_id=ticket_id, event_id=event_id)
    await session.execute(select(func.pg_notify(POSTGRES_CHANNEL, change.model_dump_json())))

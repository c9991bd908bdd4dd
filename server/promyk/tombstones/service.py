"""Replay-safe access to rows whose IDs the app generates."""

from typing import NoReturn, TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.database import Base
from promyk.errors import GoneError, NotFoundError
from promyk.tombstones.models import Tombstone

RowT = TypeVar("RowT", bound=Base)


async def lock_row(session: AsyncSession, model: type[RowT], row_id: UUID) -> RowT | None:
    """Lock the ID until the transaction ends, even if no row has it yet, and return the row."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(row_id.hex, 0))))
    return await session.get(model, row_id, with_for_update=True)


async def is_deleted(session: AsyncSession, model: type[Base], row_id: UUID) -> bool:
    return await session.get(Tombstone, (model.__tablename__, row_id)) is not None


async def check_not_deleted(session: AsyncSession, model: type[Base], row_id: UUID) -> None:
    if await is_deleted(session, model, row_id):
        raise GoneError(f"{model.__name__} {row_id} was deleted")


async def raise_missing_row(session: AsyncSession, model: type[Base], row_id: UUID) -> NoReturn:
    await check_not_deleted(session, model, row_id)
    raise NotFoundError(f"{model.__name__} {row_id} does not exist")


async def lock_existing_row(session: AsyncSession, model: type[RowT], row_id: UUID) -> RowT:
    return await lock_row(session, model, row_id) or await raise_missing_row(session, model, row_id)


async def add_tombstone(session: AsyncSession, model: type[Base], row_id: UUID) -> None:
    tombstone = insert(Tombstone).values(table_name=model.__tablename__, row_id=row_id)
    await session.execute(tombstone.on_conflict_do_nothing())

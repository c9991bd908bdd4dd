"""The declarative base, the engine and the transaction of a request."""

import enum
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID, uuid4

from fastapi import Depends
from fastapi.requests import HTTPConnection
from psycopg.conninfo import make_conninfo
from psycopg.errors import UniqueViolation
from sqlalchemy import URL, DateTime, Enum, MetaData, Numeric, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from promyk.clock import get_now
from promyk.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

SessionFactory = async_sessionmaker[AsyncSession]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]
UpdatedAt = Annotated[datetime, mapped_column(default=get_now, onupdate=get_now)]


def get_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(12, 2),
            dict[str, Any]: JSONB(),
            # Stored as text, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=32, values_callable=get_enum_values
            ),
        },
    )


def is_unique_violation(error: IntegrityError, constraint_name: str) -> bool:
    cause = error.orig
    return isinstance(cause, UniqueViolation) and cause.diag.constraint_name == constraint_name


def get_engine_url(settings: DatabaseSettings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def get_conninfo(settings: DatabaseSettings) -> str:
    """For a direct connection: libpq rejects SQLAlchemy's rendering of a URL with spaces."""
    url = get_engine_url(settings)
    parameters = url.translate_connect_args(username="user", database="dbname")
    parameters.update(url.query)
    return make_conninfo(**parameters)


@asynccontextmanager
async def open_engine(settings: DatabaseSettings, *, pool_size: int) -> AsyncIterator[AsyncEngine]:
    engine = create_async_engine(
        get_engine_url(settings),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )
    try:
        yield engine
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_session_factory(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    async with open_engine(settings, pool_size=settings.database_pool_size) as engine:
        yield async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Run one transaction outside the API process, for a command or a task."""
    async with open_session_factory(settings) as factory, factory.begin() as session:
        yield session


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = connection.app.state.session_factory
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]

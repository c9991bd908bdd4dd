"""Create a revision with `alembic revision --autogenerate --rev-id TOPIC -m SUMMARY`."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import promyk
from promyk.database import Base, get_engine_url
from promyk.settings import DatabaseSettings


def import_models() -> None:
    for path in Path(promyk.__file__).parent.glob("*/models.py"):
        import_module(f"promyk.{path.parent.name}.models")


def run_migrations() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    with create_engine(get_engine_url(settings), poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()

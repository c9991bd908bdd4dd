"""Runs Alembic from Python."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from promyk.settings import DatabaseSettings

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"settings": settings})


def upgrade_database(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")

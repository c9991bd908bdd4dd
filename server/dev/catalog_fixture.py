"""Writes the starter catalog, as GET /catalog serves it, for the app's tests and benchmarks.

Run `python -m dev.catalog_fixture` after changing the starter catalog or its schemas.
"""

import asyncio
from pathlib import Path
from uuid import uuid4

from dev.postgres import create_database_if_missing, drop_database, get_database_url
from promyk.catalog.service import fetch_catalog, seed_catalog
from promyk.database import open_transaction
from promyk.migration import upgrade_database
from promyk.settings import DatabaseSettings

FIXTURE_PATH = Path(__file__).parents[2] / "src" / "core" / "testing" / "starter-catalog.json"


async def serialize_starter_catalog(settings: DatabaseSettings) -> str:
    async with open_transaction(settings) as session:
        await seed_catalog(session)
        return (await fetch_catalog(session)).model_dump_json(indent=2)


def write_fixture() -> None:
    database_name = f"promyk_fixture_{uuid4().hex}"
    settings = DatabaseSettings(database_url=get_database_url(database_name))

    create_database_if_missing(database_name)
    try:
        upgrade_database(settings)
        catalog_json = asyncio.run(serialize_starter_catalog(settings))
    finally:
        drop_database(database_name)

    FIXTURE_PATH.write_text(f"{catalog_json}\n", encoding="utf-8")


if __name__ == "__main__":
    write_fixture()

"""Prepares the database DATABASE_NAME, and checks that PostgreSQL and Redis answer.

python -m dev.database              create it if missing, migrate it, load demo data once
python -m dev.database --recreate   the same, after deleting it with its media and queue
python -m dev.database --drop       only delete it
"""

import asyncio
import shutil

import psycopg
import redis
import typer

from dev.broker import delete_broker_keys
from dev.demo.loader import load_demo_data_once
from dev.postgres import connect_to_server, create_database_if_missing, drop_database
from dev.settings import DATABASE_NAME, load_dev_settings
from promyk.cli import exit_with_error, report_errors
from promyk.migration import upgrade_database


@report_errors()
def prepare_database(recreate: bool = False, drop: bool = False) -> None:
    try:
        connect_to_server().close()
    except psycopg.Error:
        exit_with_error("Cannot connect to PostgreSQL: start it, or set DATABASE_URL")

    settings = load_dev_settings()
    try:
        delete_broker_keys(settings)
    except redis.RedisError:
        exit_with_error("Cannot connect to Redis: start it, or set REDIS_URL")

    if recreate or drop:
        drop_database(DATABASE_NAME)
        shutil.rmtree(settings.media_directory.parent, ignore_errors=True)

    if not drop:
        create_database_if_missing(DATABASE_NAME)
        upgrade_database(settings)
        asyncio.run(load_demo_data_once(settings))


if __name__ == "__main__":
    typer.run(prepare_database)

"""Creates and drops whole databases, for development and tests."""

import os
from urllib.parse import urlsplit

import psycopg
from psycopg.sql import SQL, Identifier

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/postgres"
CONNECT_TIMEOUT_SECONDS = 5


def get_server_url() -> str:
    """DATABASE_URL locates the server. The database that it names is never modified."""
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_database_url(database_name: str) -> str:
    url = urlsplit(get_server_url())
    query = f"?{url.query}" if url.query else ""
    return f"{url.scheme}://{url.netloc}/{database_name}{query}"


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(
        get_server_url(), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_name: str) -> None:
    with connect_to_server() as connection:
        existing = connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        if existing.rowcount > 0:
            return

        name = Identifier(database_name)
        connection.execute(SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING UTF8").format(name))
        connection.execute(SQL("ALTER DATABASE {} SET synchronous_commit = off").format(name))


def drop_database(database_name: str) -> None:
    with connect_to_server() as connection:
        name = Identifier(database_name)
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))

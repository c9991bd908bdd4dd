"""Runs the commands of docs/deployment.md on an empty database, with the production entry."""

import asyncio
import os
import shlex
import socket
import subprocess
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import uuid4

import pytest
from httpx import AsyncClient, TransportError

from dev.postgres import create_database_if_missing, drop_database, get_database_url
from dev.settings import REDIS_URL
from tests.accounts.helpers import PASSWORD, build_headers, log_in, register_account
from tests.helpers import wait_until
from tests.media.files import upload_file
from tests.quotes.builders import create_quote, list_quote_ids

SERVER_DIRECTORY = Path(__file__).parents[1]
PAGE_LINES = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text().splitlines()

STAFF_EMAIL = "owner@example.com"
STAFF_ANSWERS = f"{STAFF_EMAIL}\nOla Sikora\n600 100 200\n{PASSWORD}\n{PASSWORD}\n"


def find_command(text):
    """The first command on the page that contains `text`."""
    line = next(line for line in PAGE_LINES if text in line and "`" not in line)
    return line.replace("poetry run", f"poetry -C {shlex.quote(str(SERVER_DIRECTORY))} run")


def run_command(environment, text, answers=""):
    return subprocess.run(
        ["/bin/bash", "-c", find_command(text)],
        env=environment,
        cwd=Path(environment["MEDIA_DIRECTORY"]).parent,
        input=answers,
        stdout=subprocess.PIPE,
        text=True,
        check=True,
        # Without a terminal the password prompt reads stdin.
        start_new_session=True,
    ).stdout.strip()


@pytest.fixture
def create_environment(settings, tmp_path):
    """Create an empty database and media directory, and return the settings that name them."""
    database_names = []

    def _create_environment():
        name = f"promyk_test_{uuid4().hex}"
        database_names.append(name)
        create_database_if_missing(name)
        (tmp_path / name).mkdir()
        return os.environ | {
            "DATABASE_URL": get_database_url(name),
            "REDIS_URL": REDIS_URL,
            "REDIS_KEY_PREFIX": f"{settings.redis_key_prefix}{name}:",
            "SECRET_KEY": uuid4().hex,
            "PUBLIC_BASE_URL": "https://api.example.com",
            "MEDIA_DIRECTORY": str(tmp_path / name),
            "SMTP_HOST": "localhost",
            "MAIL_SENDER": "no-reply@example.com",
        }

    yield _create_environment

    for name in database_names:
        drop_database(name)


@asynccontextmanager
async def serve_api(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

    arguments = [*shlex.split(find_command("uvicorn")), "--port", str(port), "--workers", "1"]
    process = await asyncio.create_subprocess_exec(*arguments, env=environment)

    async def is_healthy():
        with suppress(TransportError):
            return (await client.get("/health")).is_success

    try:
        async with AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30) as client:
            await wait_until(is_healthy)
            yield client
    finally:
        process.terminate()
        await process.wait()


async def sign_in(client, **credentials):
    client.headers.update(build_headers((await log_in(client, **credentials)).json()))


async def test_an_empty_database_becomes_a_company_that_survives_a_restore(create_environment):
    original, restored = create_environment(), create_environment()
    run_command(original, "promyk migrate")
    run_command(original, "promyk create-staff", STAFF_ANSWERS)
    run_command(original, "promyk seed-catalog")
    run_command(original, "promyk seed-content")
    invite_code = run_command(original, "promyk create-invite")
    async with serve_api(original) as client:
        await sign_in(client, email=STAFF_EMAIL)
        file_key = await upload_file(client, purpose="reward_image")
        await register_account(client, role="sales", invite_code=invite_code)
        await sign_in(client)
        quote = await create_quote(client)

    for command in ("pg_dump", "tar --create"):
        run_command(original, command)
    for command in ("pg_restore", "tar --extract", "promyk migrate"):
        run_command(restored, command)

    async with serve_api(restored) as client:
        await sign_in(client)
        assert await list_quote_ids(client) == [quote["id"]]
        assert "EDLA08E3V3" in (await client.get("/catalog")).text
        assert len((await client.get("/content")).json()["items"]) == 8
        await sign_in(client, email=STAFF_EMAIL)
        assert (await client.get(f"/media/{file_key}")).headers["Content-Type"] == "image/jpeg"

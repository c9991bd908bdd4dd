import asyncio
import json

import pytest
from typer.testing import CliRunner

from promyk.cli import app as cli_app
from tests.accounts.helpers import EMAIL, PASSWORD, log_in, register_account

STAFF_ARGUMENTS = ["--email", EMAIL, "--full-name", "Zofia Żak", "--phone", "600 000 009"]


@pytest.fixture
def run_command(settings, session_factory):
    runner = CliRunner(env={"DATABASE_URL": str(settings.database_url)})

    async def _run_command(*arguments):
        # A command starts its own event loop.
        return await asyncio.to_thread(runner.invoke, cli_app, arguments)

    return _run_command


def test_export_openapi_needs_no_settings():
    result = CliRunner(env={"DATABASE_URL": None}).invoke(cli_app, ["export-openapi"])

    assert json.loads(result.stdout)["paths"]["/me"]["get"]["operationId"] == "get_profile"


async def test_create_staff_makes_a_verified_staff_account(run_command, anonymous_client):
    await run_command("create-staff", *STAFF_ARGUMENTS, "--password", PASSWORD)

    profile = (await log_in(anonymous_client)).json()["profile"]
    assert (profile["role"], profile["is_email_verified"]) == ("staff", True)


async def test_create_staff_refuses_a_taken_email(run_command, anonymous_client):
    await register_account(anonymous_client)

    result = await run_command("create-staff", *STAFF_ARGUMENTS, "--password", PASSWORD)

    assert (result.exit_code, result.stderr) == (1, "email belongs to an existing account\n")


async def test_create_staff_names_an_invalid_argument(run_command):
    result = await run_command("create-staff", *STAFF_ARGUMENTS, "--password", "short")

    assert result.stderr == "password: String should have at least 8 characters\n"


async def test_create_invite_prints_a_code_that_admits_a_salesperson(run_command, anonymous_client):
    invite_code = (await run_command("create-invite")).stdout.strip()

    response = await register_account(anonymous_client, role="sales", invite_code=invite_code)

    assert response.status_code == 201

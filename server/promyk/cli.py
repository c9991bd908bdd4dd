"""The `promyk` command."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from structlog.processors import JSONRenderer

from promyk.accounts.invites import DEFAULT_INVITE_VALID_DAYS, issue_invite
from promyk.accounts.models import Language, Role
from promyk.accounts.schemas import AccountDetails
from promyk.accounts.service import create_verified_profile
from promyk.catalog import service as catalog_service
from promyk.content import service as content_service
from promyk.database import open_transaction
from promyk.errors import ApiError
from promyk.logs import configure_logging
from promyk.main import create_api
from promyk.migration import upgrade_database
from promyk.settings import DatabaseSettings, Settings
from promyk.worker import start_worker

app = typer.Typer(
    help="Administer the Promyk server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Replace the traceback of a bad argument or setting with one line for each cause."""
    try:
        yield
    except ValidationError as error:
        exit_with_error("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except ApiError as error:
        exit_with_error(str(error))
    except OperationalError:
        exit_with_error("Cannot connect to the database at DATABASE_URL")


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI description of the API."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@app.command()
@report_errors()
def migrate() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    upgrade_database(DatabaseSettings())


@app.command()
@report_errors()
def run_worker() -> None:
    """Run the Celery worker and its periodic schedule."""
    configure_logging(JSONRenderer())
    start_worker(Settings())


@app.command()
@report_errors()
def create_staff(
    email: Annotated[str, typer.Option(prompt=True)],
    full_name: Annotated[str, typer.Option(prompt=True)],
    phone: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
    language: Language = Language.PL,
) -> None:
    """Create a staff account with a verified address."""
    details = AccountDetails(
        email=email, full_name=full_name, phone=phone, password=password, language=language
    )

    async def store_profile() -> None:
        async with open_transaction(DatabaseSettings()) as session:
            await create_verified_profile(session, details, Role.STAFF)

    asyncio.run(store_profile())
    typer.echo(f"Created staff account {details.email}")


@app.command()
@report_errors()
def create_invite(
    valid_days: Annotated[int, typer.Option(min=1, max=365)] = DEFAULT_INVITE_VALID_DAYS,
) -> None:
    """Print a single-use code with which a salesperson can register."""

    async def store_invite() -> str:
        async with open_transaction(DatabaseSettings()) as session:
            return issue_invite(session, valid_days).code

    typer.echo(asyncio.run(store_invite()))


@app.command()
@report_errors()
def seed_catalog() -> None:
    """Add the starter products and subsidy programmes that are missing. Changes nothing else."""

    async def add_missing_entries() -> int:
        async with open_transaction(DatabaseSettings()) as session:
            return await catalog_service.seed_catalog(session)

    typer.echo(f"Added {asyncio.run(add_missing_entries())} catalog entries.")


@app.command()
@report_errors()
def seed_content() -> None:
    """Publish the starter articles that are missing. Keeps edits and deletions."""

    async def add_missing_articles() -> int:
        async with open_transaction(DatabaseSettings()) as session:
            return await content_service.seed_content(session)

    typer.echo(f"Added {asyncio.run(add_missing_articles())} articles.")

"""The `promyk` command."""

import json

import typer

from promyk.main import create_api
from promyk.migration import upgrade_database
from promyk.settings import DatabaseSettings

app = typer.Typer(
    help="Administer the Promyk server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI description of the API."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@app.command()
def migrate() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    upgrade_database(DatabaseSettings())

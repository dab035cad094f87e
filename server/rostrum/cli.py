"""The production commands: `python -m rostrum migrate | bootstrap | serve`."""

import asyncio
import sys
from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import ValidationError

from rostrum.app import create_production_services
from rostrum.config import DatabaseSettings, Settings
from rostrum.context import Runtime
from rostrum.database import CONNECTION_ERRORS, open_connection
from rostrum.errors import ApiError
from rostrum.migration import upgrade_database
from rostrum.serving import UVICORN_OPTIONS
from rostrum.workflows.bootstrap import BootstrapInput, create_federation

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)
PromptedText = Annotated[str, typer.Option(prompt=True)]


async def check_database(database_url: str) -> None:
    """Exit with one line if `database_url` is unreachable."""
    try:
        connection = await open_connection(database_url)
    except CONNECTION_ERRORS as error:
        sys.exit(f"Cannot connect to the PostgreSQL server in DATABASE_URL: {error!r}")
    await connection.close()


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        settings = settings_class()
    except ValidationError as error:
        sys.exit(
            "\n".join(f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors())
        )
    asyncio.run(check_database(settings.database_url))
    return settings


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    asyncio.run(upgrade_database(load_settings(DatabaseSettings)))
    typer.echo("The database schema is up to date.")


async def store_federation(settings: Settings, bootstrap_input: BootstrapInput) -> None:
    await upgrade_database(settings)
    runtime = Runtime(settings, create_production_services(settings))
    try:
        async with runtime.open_context() as context:
            await create_federation(context, bootstrap_input)
    finally:
        await runtime.close()


@cli.command("bootstrap")
def bootstrap_federation(
    federation_name: PromptedText,
    time_zone: Annotated[str, typer.Option(prompt="Time zone (such as America/Chicago)")],
    chapter_name: PromptedText,
    campus: PromptedText,
    officer_name: PromptedText,
    officer_email: PromptedText,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create the federation, its first chapter and its first state officer."""
    settings = load_settings(Settings)
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Officer password", hide_input=True, confirmation_prompt=True)
    try:
        bootstrap_input = BootstrapInput(
            federation_name=federation_name,
            time_zone=time_zone,
            chapter_name=chapter_name,
            campus=campus,
            officer_name=officer_name,
            officer_email=officer_email,
            password=password,
        )
        asyncio.run(store_federation(settings, bootstrap_input))
    except ValidationError as error:
        sys.exit("\n".join(f"{issue['loc'][0]}: {issue['msg']}" for issue in error.errors()))
    except ApiError as error:
        sys.exit(error.message)
    typer.echo(f"Created {federation_name}. Sign in at {settings.build_app_url('')}")


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API, the WebSocket and the laptop client."""
    load_settings(Settings)
    uvicorn.run(
        "rostrum.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **UVICORN_OPTIONS,
    )

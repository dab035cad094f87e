"""The development server: creates, migrates and seeds its database, then serves with fakes."""

import asyncio
import signal
import tempfile
from contextlib import AsyncExitStack
from pathlib import Path
from typing import Annotated

import structlog
import typer
import uvicorn

from dev.app import create_dev_app
from dev.fakes import FakeMailer
from dev.seed.federation import seed_federation
from dev.settings import (
    create_missing_database,
    create_settings,
    create_temporary_database,
    get_database_url,
)
from rostrum.config import SERVER_DIRECTORY
from rostrum.migration import upgrade_database
from rostrum.serving import UVICORN_OPTIONS

VITE_URL = "http://localhost:5173"


async def serve_app(
    host: str, port: int, is_temporary: bool, web_directory: Path | None, public_url: str
) -> None:
    async with AsyncExitStack() as stack:
        if is_temporary:
            database_url = await stack.enter_async_context(create_temporary_database())
            media_directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        else:
            database_url = get_database_url()
            media_directory = SERVER_DIRECTORY / "var" / "media"
            await create_missing_database(database_url)
        settings = create_settings(database_url, public_url, media_directory)
        settings.web_directory = web_directory or settings.web_directory
        await upgrade_database(settings)

        mailer = FakeMailer()
        app = create_dev_app(settings, mailer)
        await seed_federation(app.state.runtime)
        mailer.is_printing = not is_temporary

        print(f"API: http://{host}:{port}\nLaptop client: {settings.build_app_url('')}", flush=True)
        # uvicorn raises the signal again after shutdown, which would skip the cleanup above.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, signal.SIG_IGN)
        config = uvicorn.Config(app, host=host, port=port, log_level="warning", **UVICORN_OPTIONS)
        await uvicorn.Server(config).serve()


def main(
    host: Annotated[str, typer.Option(envvar="DEV_HOST")] = "127.0.0.1",
    port: int = 8000,
    temporary: Annotated[
        bool, typer.Option(help="Use a new database and media directory, deleted on exit.")
    ] = False,
    web_directory: Annotated[
        Path | None, typer.Option(help="Serve this build of the laptop client under /app/.")
    ] = None,
) -> None:
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger("warning"),
        processors=[
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        ],
    )
    public_url = f"http://{host}:{port}" if web_directory else VITE_URL
    asyncio.run(serve_app(host, port, temporary, web_directory, public_url))


if __name__ == "__main__":
    typer.run(main)

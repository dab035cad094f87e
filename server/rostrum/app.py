"""The application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.responses import RedirectResponse

from rostrum.config import Settings
from rostrum.context import Runtime
from rostrum.error_handlers import add_error_handlers
from rostrum.jobs import create_scheduler
from rostrum.logs import configure_json_logs
from rostrum.mail.smtp import SmtpMailer
from rostrum.middleware import BodyLimitMiddleware, ResponseMiddleware
from rostrum.previews.web_client import InternetClient
from rostrum.realtime.hub import Hub
from rostrum.realtime.listener import run_listener
from rostrum.routes import add_routes
from rostrum.schemas import ErrorResponse
from rostrum.services import Services

# At Python's default of 700, one batch of messages triggers several collections.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    scheduler = create_scheduler(runtime)
    async with run_listener(runtime, app.state.hub):
        scheduler.start()
        yield
        scheduler.shutdown(wait=False)
    await runtime.close()


async def redirect_to_client() -> RedirectResponse:
    return RedirectResponse("/app/")


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = FastAPI(
        title="Rostrum",
        version="0.1.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        openapi_url=None,
    )
    app.state.runtime = Runtime(settings, services)
    app.state.hub = Hub()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseMiddleware)
    add_error_handlers(app)
    add_routes(app)
    if settings.web_directory.is_dir():
        app.add_api_route("/", redirect_to_client, include_in_schema=False)
        app.frontend("/app", directory=settings.web_directory, fallback="index.html")
    return app


def create_production_services(settings: Settings) -> Services:
    return Services(mailer=SmtpMailer(settings.smtp_url), web_client=InternetClient())


def create_production_app() -> FastAPI:
    configure_json_logs()
    settings = Settings()
    app = create_app(settings, create_production_services(settings))
    # These objects live as long as the process. Scanning them would pause every full collection.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app

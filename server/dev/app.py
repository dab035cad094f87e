from fastapi import FastAPI

from dev.fakes import FakeMailer, FakePushSender
from dev.router import create_dev_router
from rostrum.app import create_app
from rostrum.config import Settings
from rostrum.services import Services


def create_dev_app(settings: Settings, mailer: FakeMailer) -> FastAPI:
    push_sender = FakePushSender()
    app = create_app(settings, Services(mailer=mailer, push_sender=push_sender))
    app.include_router(create_dev_router(mailer, push_sender))
    return app

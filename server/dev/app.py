from fastapi import FastAPI

from dev.fake_web import FakeWebClient
from dev.fakes import FakeMailer, FakePaymentGateway, FakePushSender
from dev.router import create_dev_router
from rostrum.app import create_app
from rostrum.config import Settings
from rostrum.services import Services


def create_dev_app(settings: Settings, mailer: FakeMailer) -> FastAPI:
    push_sender = FakePushSender()
    services = Services(
        mailer=mailer,
        push_sender=push_sender,
        payment_gateway=FakePaymentGateway(),
        web_client=FakeWebClient(),
    )
    app = create_app(settings, services)
    app.include_router(create_dev_router(mailer, push_sender))
    return app

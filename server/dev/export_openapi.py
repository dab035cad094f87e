"""Writes `openapi.json`, from which the app's schemas are generated."""

import json

from dev.fakes import FakeMailer
from dev.settings import DEFAULT_DATABASE_URL, create_settings
from rostrum.app import create_app
from rostrum.config import SERVER_DIRECTORY
from rostrum.services import Services
from rostrum.websocket.openapi import build_openapi_document


def main() -> None:
    settings = create_settings(DEFAULT_DATABASE_URL, "http://localhost", SERVER_DIRECTORY)
    document = build_openapi_document(create_app(settings, Services(mailer=FakeMailer())))
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()

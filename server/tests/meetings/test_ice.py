from datetime import UTC, datetime
from uuid import UUID

import pytest
import time_machine
from pydantic import ValidationError

from rostrum.config import Settings
from rostrum.meetings.ice import build_rtc_configuration

PARTICIPANT_ID = UUID(int=1)


def load_settings(monkeypatch, settings, **variables):
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return Settings(_env_file=None, **settings.model_dump(exclude_defaults=True))


def test_no_ice_server_is_a_default(monkeypatch, settings):
    settings = load_settings(monkeypatch, settings, ICE_SERVER_URLS="")

    assert build_rtc_configuration(settings, PARTICIPANT_ID).ice_servers == []


@time_machine.travel(datetime(2027, 1, 1, tzinfo=UTC), tick=False)
def test_turn_credential_is_signed_and_expires_after_twelve_hours(monkeypatch, settings):
    urls = "stun:turn.example, turns:turn.example:5349"
    settings = load_settings(monkeypatch, settings, ICE_SERVER_URLS=urls, TURN_SECRET="secret")

    [server] = build_rtc_configuration(settings, PARTICIPANT_ID).ice_servers

    assert server.model_dump() == {
        "urls": ["stun:turn.example", "turns:turn.example:5349"],
        "username": f"1798804800:{PARTICIPANT_ID}",
        # printf %s "$username" | openssl dgst -sha1 -hmac secret -binary | base64
        "credential": "DFLYdFAdrhI6d4R2F6P6QD6ntrA=",
    }


@pytest.mark.parametrize(
    ("variables", "message"),
    [
        ({"ICE_SERVER_URLS": "turn:turn.example"}, "TURN_SECRET is required"),
        ({"ICE_TRANSPORT_POLICY": "relay"}, "requires a turn: URL"),
        ({"ICE_SERVER_URLS": "https://turn.example"}, "ice_server_urls"),
    ],
)
def test_unusable_ice_settings_are_refused(monkeypatch, settings, variables, message):
    with pytest.raises(ValidationError, match=message):
        load_settings(monkeypatch, settings, **variables)

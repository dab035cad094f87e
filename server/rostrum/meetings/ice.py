"""ICE server settings for clients, with credentials in coturn's `use-auth-secret` format."""

import base64
import hmac
from datetime import timedelta
from uuid import UUID

from rostrum.clock import get_current_time
from rostrum.config import Settings
from rostrum.meetings.schemas import IceServer, RtcConfiguration

CREDENTIAL_LIFETIME = timedelta(hours=12)


def build_ice_server(settings: Settings, participant_id: UUID) -> IceServer:
    expires_at = get_current_time() + CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{participant_id}"
    secret = settings.turn_secret.get_secret_value()
    signature = hmac.digest(secret.encode(), username.encode(), "sha1")
    return IceServer(
        urls=settings.ice_server_urls,
        username=username,
        credential=base64.b64encode(signature).decode(),
    )


def build_rtc_configuration(settings: Settings, participant_id: UUID) -> RtcConfiguration:
    ice_servers = [build_ice_server(settings, participant_id)] if settings.ice_server_urls else []
    return RtcConfiguration(
        ice_servers=ice_servers, ice_transport_policy=settings.ice_transport_policy
    )

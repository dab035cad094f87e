"""Signed, expiring media URLs, relative to the API address."""

import hmac
from uuid import UUID

from rostrum.clock import get_current_time
from rostrum.config import Settings

SECONDS_PER_DAY = 86_400
URL_LIFETIME_DAYS = 8


def compute_signature(settings: Settings, media_id: UUID, expires: int, for_review: bool) -> str:
    key = settings.secret_key.get_secret_value().encode()
    scope = "media-review" if for_review else "media"
    return hmac.digest(key, f"{scope}:{media_id}:{expires}".encode(), "sha256")[:16].hex()


def sign_media_url(settings: Settings, media_id: UUID, *, for_review: bool = False) -> str:
    """The expiry is rounded to a day, so that the URL is stable and image caches hit.

    A URL `for_review` also serves hidden and deleted content, to the leaders who handle a report.
    """
    day_index = int(get_current_time().timestamp()) // SECONDS_PER_DAY
    expires = (day_index + URL_LIFETIME_DAYS) * SECONDS_PER_DAY
    signature = compute_signature(settings, media_id, expires, for_review)
    url = f"/media/{media_id}?expires={expires}&signature={signature}"
    return f"{url}&review=true" if for_review else url


def sign_thumbnail_url(settings: Settings, media_id: UUID, *, for_review: bool = False) -> str:
    return f"{sign_media_url(settings, media_id, for_review=for_review)}&thumbnail=true"

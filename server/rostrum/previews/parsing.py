"""Reads the title, description and image of an HTML page. Blocks."""

import re
from dataclasses import dataclass
from itertools import islice
from urllib.parse import urljoin

from bs4 import BeautifulSoup

from rostrum.previews.fetching import Download

MAX_TITLE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 300
MAX_TAG_COUNT = 200
# html.parser takes quadratic time on unclosed markup, so it receives only these tags.
METADATA_TAG = re.compile(
    rb"<meta\s[^<]{1,4000}>|<title[^<>]{0,200}>[^<]{0,4000}</title>", re.IGNORECASE
)


@dataclass(frozen=True)
class PageMetadata:
    title: str
    description: str
    image_url: str | None


def normalize_text(text: str, max_length: int) -> str:
    text = " ".join(text.replace("\x00", "").split())
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def resolve_image_url(page: Download, reference: str) -> str | None:
    try:
        return urljoin(str(page.url), reference) if reference else None
    except ValueError:
        return None


def parse_page(page: Download) -> PageMetadata:
    tags = [match[0] for match in islice(METADATA_TAG.finditer(page.content), MAX_TAG_COUNT)]
    document = BeautifulSoup(b"\n".join(tags), "html.parser", from_encoding=page.charset)
    # Reversed, so that the first of several tags with one name remains.
    values = {
        str(tag.get("property") or tag.get("name")).lower(): str(tag.get("content", "")).strip()
        for tag in reversed(document.find_all("meta"))
    }
    title_text = document.title.get_text() if document.title else ""
    title = values.get("og:title") or values.get("twitter:title") or title_text
    description = values.get("og:description") or values.get("description", "")
    image_reference = values.get("og:image") or values.get("twitter:image", "")
    return PageMetadata(
        title=normalize_text(title, MAX_TITLE_LENGTH),
        description=normalize_text(description, MAX_DESCRIPTION_LENGTH),
        image_url=resolve_image_url(page, image_reference),
    )

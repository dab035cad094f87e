"""Downloads one untrusted URL, within limits on time, size and redirects."""

import asyncio
from contextlib import aclosing
from dataclasses import dataclass

import httpx

from rostrum.previews.address_guard import FetchError, resolve_public_address
from rostrum.previews.web_client import WebClient

FETCH_TIMEOUT_SECONDS = 5
MAX_REDIRECT_COUNT = 5
USER_AGENT = "Mozilla/5.0 (compatible; Rostrum link preview bot)"
# OSError includes TimeoutError; ValueError includes malformed host names and headers.
TRANSFER_ERRORS = (OSError, ValueError, httpx.HTTPError, httpx.InvalidURL)


@dataclass(frozen=True)
class Download:
    # The URL after redirects.
    url: httpx.URL
    content: bytes
    charset: str | None


async def send_guarded_request(client: WebClient, url: httpx.URL) -> httpx.Response:
    """Connect to the address that was checked, so that a second DNS answer cannot replace it."""
    address = await resolve_public_address(client, url)
    headers = {
        "Host": url.netloc.decode(),
        "User-Agent": USER_AGENT,
        "Accept": "text/html,image/*",
        "Accept-Encoding": "identity",
    }
    extensions = {"sni_hostname": url.raw_host.decode()}
    return await client.send_request(
        httpx.Request("GET", url.copy_with(host=address), headers=headers, extensions=extensions)
    )


async def read_body(response: httpx.Response, type_prefix: str, max_bytes: int) -> bytes:
    content_type = response.headers.get("content-type", "").lower()
    if not response.is_success or not content_type.startswith(type_prefix):
        raise FetchError(f"Unexpected response: {response.status_code}, {content_type!r}")
    # One compressed chunk could expand far beyond `max_bytes`.
    if response.headers.get("content-encoding", "identity") != "identity":
        raise FetchError("The response is compressed, although Accept-Encoding is identity")
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > max_bytes:
            raise FetchError(f"The response exceeds {max_bytes} bytes")
    return bytes(content)


async def download_url(client: WebClient, url: str, type_prefix: str, max_bytes: int) -> Download:
    """Raise `FetchError` unless `url` gives a body whose Content-Type starts with `type_prefix`."""
    try:
        async with asyncio.timeout(FETCH_TIMEOUT_SECONDS):
            current_url = httpx.URL(url)
            for _ in range(MAX_REDIRECT_COUNT + 1):
                async with aclosing(await send_guarded_request(client, current_url)) as response:
                    if not response.has_redirect_location:
                        content = await read_body(response, type_prefix, max_bytes)
                        return Download(current_url, content, response.charset_encoding)
                    current_url = current_url.join(response.headers["location"])
    except TRANSFER_ERRORS as error:
        raise FetchError(f"The transfer failed with {type(error).__name__}") from error
    raise FetchError(f"More than {MAX_REDIRECT_COUNT} redirects")

import time

import structlog
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rostrum.error_handlers import build_error_response
from rostrum.errors import TooLargeError

logger = structlog.get_logger()

MAX_JSON_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BYTES_BY_PATH_PREFIX = {
    "/media": 20 * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES,
    "/roster/import": 5 * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES,
}

# react-native-web writes inline styles. Uploads are previewed from blob: URLs.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)
# A response keeps its own value of any of these.
DEFAULT_HEADERS = {
    b"cache-control": b"no-store",
    b"content-security-policy": CONTENT_SECURITY_POLICY.encode(),
    b"referrer-policy": b"no-referrer",
    b"strict-transport-security": b"max-age=31536000",
    b"x-content-type-options": b"nosniff",
}
# Vite puts a content hash in these file names.
ASSET_PATH_PREFIX = "/app/assets/"
ASSET_HEADERS = {**DEFAULT_HEADERS, b"cache-control": b"public, max-age=31536000, immutable"}


def get_body_limit(path: str) -> int:
    for prefix, max_bytes in MAX_UPLOAD_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return max_bytes
    return MAX_JSON_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body from its Content-Length, or while it streams if it has none."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        max_bytes = get_body_limit(scope["path"])
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            error = TooLargeError("too_large", f"The request body exceeds {max_bytes} bytes")
            return await build_error_response(error)(scope, receive, send)
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)


class ResponseMiddleware:
    """Adds the security headers to each response, and logs it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = time.perf_counter()
        is_asset = scope["path"].startswith(ASSET_PATH_PREFIX)

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                defaults = (
                    ASSET_HEADERS if is_asset and message["status"] < 400 else DEFAULT_HEADERS
                )
                message["headers"] = list({**defaults, **dict(message["headers"])}.items())
                # The route's name, because a path or query can hold a token or a search text.
                logger.info(
                    "request",
                    operation=getattr(scope.get("route"), "name", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, send_with_headers)

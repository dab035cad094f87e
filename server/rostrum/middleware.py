from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from rostrum.error_handlers import build_error_response
from rostrum.errors import TooLargeError

MAX_JSON_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BYTES_BY_PATH_PREFIX = {
    "/media": 20 * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES,
    "/roster/import": 5 * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES,
}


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

"""Outbound HTTP for link previews. `address_guard.py` decides where it may connect."""

import asyncio
import socket
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol

import httpx

# A lookup cannot be cancelled, so slow name servers must not fill the default executor.
resolver_executor = ThreadPoolExecutor(max_workers=8, thread_name_prefix="dns")


class WebClient(Protocol):
    async def resolve_host(self, host: str) -> list[str]:
        """Return the IP addresses of `host`, or raise `OSError`."""

    async def send_request(self, request: httpx.Request) -> httpx.Response:
        """Send one request without following redirects. The caller closes the response."""


class InternetClient:
    def __init__(self) -> None:
        # A reused connection would skip certificate verification for another host on its address.
        limits = httpx.Limits(max_connections=20, max_keepalive_connections=0)
        self.transport = httpx.AsyncHTTPTransport(limits=limits)

    async def resolve_host(self, host: str) -> list[str]:
        records = await asyncio.get_running_loop().run_in_executor(
            resolver_executor, lambda: socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
        )
        return [str(socket_address[0]) for *_, socket_address in records]

    async def send_request(self, request: httpx.Request) -> httpx.Response:
        return await self.transport.handle_async_request(request)

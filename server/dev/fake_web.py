"""A fake `WebClient`: a fixed resolver and a mock transport. It never opens a connection."""

from collections.abc import Callable

import httpx

from dev.artwork import draw_poster

# Any public address passes the address guard. Nothing connects to it.
PUBLIC_ADDRESS = "93.184.216.34"
DEMO_PAGE = """<title>Voter drive checklist</title>
<meta name="description" content="Forms, deadlines and ID rules">
<meta property="og:image" content="/cover.png">"""

RequestHandler = Callable[[httpx.Request], httpx.Response]


def serve_demo_site(request: httpx.Request) -> httpx.Response:
    if request.headers["host"] != "campusvotes.example":
        return httpx.Response(404)
    if request.url.path == "/cover.png":
        cover = draw_poster("teal", 2, 2).getvalue()
        return httpx.Response(200, content=cover, headers={"Content-Type": "image/png"})
    return httpx.Response(200, html=DEMO_PAGE)


class FakeWebClient:
    """By default, only the pages of https://campusvotes.example exist."""

    def __init__(self, handle_request: RequestHandler = serve_demo_site) -> None:
        self.transport = httpx.MockTransport(handle_request)
        self.addresses_by_host: dict[str, list[str]] = {}
        self.requests: list[httpx.Request] = []

    async def resolve_host(self, host: str) -> list[str]:
        return self.addresses_by_host.get(host, [PUBLIC_ADDRESS])

    async def send_request(self, request: httpx.Request) -> httpx.Response:
        self.requests.append(request)
        return await self.transport.handle_async_request(request)

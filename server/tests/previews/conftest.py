import dataclasses

import httpx
import pytest

from dev.fake_web import FakeWebClient


@pytest.fixture
def routes():
    """Maps "host/path" to the arguments of a response. Every other address gives 404."""
    return {}


@pytest.fixture
def web(runtime, routes, monkeypatch):
    def handle_request(request):
        route = routes.get(request.headers["host"] + request.url.path, {"status_code": 404})
        return httpx.Response(**{"status_code": 200, **route})

    client = FakeWebClient(handle_request)
    services = dataclasses.replace(runtime.services, web_client=client)
    monkeypatch.setattr(runtime, "services", services)
    return client


@pytest.fixture
def get_preview(member, web):
    async def request_preview(url="https://news.example/"):
        return (await member.get_json("/preview", url=url))["preview"]

    return request_preview

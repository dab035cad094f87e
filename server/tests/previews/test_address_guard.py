"""The `web` fixture is a fake resolver and a mock transport, so no test opens a connection."""

import pytest

from dev.fake_web import PUBLIC_ADDRESS

REFUSED_ADDRESSES = [
    "127.0.0.1",
    "0.0.0.0",
    "10.0.0.5",
    "172.16.0.5",
    "192.168.1.1",
    "169.254.10.20",
    "100.64.0.1",
    "192.0.0.8",
    "224.0.0.1",
    "::1",
    "fe80::1",
    "fd00::1",
    "::ffff:127.0.0.1",
    "64:ff9b::a00:5",
    "2002:a00:5::",
]
PAGE = {"html": "<title>Voter guide</title>"}


def build_url(address):
    return f"http://[{address}]/" if ":" in address else f"http://{address}/"


@pytest.mark.parametrize("address", REFUSED_ADDRESSES)
async def test_internal_address_in_the_url_is_refused(web, get_preview, address):
    assert await get_preview(build_url(address)) is None
    assert web.requests == []


@pytest.mark.parametrize("address", REFUSED_ADDRESSES)
async def test_one_internal_dns_answer_refuses_the_host(web, get_preview, address):
    web.addresses_by_host["news.example"] = [PUBLIC_ADDRESS, address]

    assert await get_preview() is None
    assert web.requests == []


@pytest.mark.parametrize("location", ["http://10.0.0.5/", "//intranet.example/", "file:///notes"])
async def test_redirect_to_an_internal_location_is_refused(routes, web, get_preview, location):
    web.addresses_by_host["intranet.example"] = ["192.168.1.1"]
    routes["news.example/"] = {"status_code": 302, "headers": {"Location": location}}

    assert await get_preview() is None
    assert len(web.requests) == 1


async def test_image_on_an_internal_address_is_refused(routes, web, get_preview):
    image_tag = '<meta property="og:image" content="http://10.0.0.5/p.jpg">'
    routes["news.example/"] = {"html": PAGE["html"] + image_tag}

    assert (await get_preview())["image"] is None
    assert len(web.requests) == 1


@pytest.mark.parametrize("url", ["https://news.example:5432/", "https://user:secret@news.example/"])
async def test_other_ports_and_credentials_are_refused(web, get_preview, url):
    assert await get_preview(url) is None
    assert web.requests == []


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2606:2800:220:1::1"])
async def test_request_goes_to_the_checked_address(routes, web, get_preview, address):
    web.addresses_by_host["news.example"] = [address]
    routes["news.example/"] = PAGE

    await get_preview()

    [request] = web.requests
    assert request.url.host == address
    assert request.headers["host"] == request.extensions["sni_hostname"] == "news.example"

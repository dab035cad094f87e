import asyncio
import gzip
from datetime import timedelta

import pytest
import time_machine

from rostrum.clock import get_current_time
from rostrum.jobs import run_job
from rostrum.previews import fetching
from rostrum.previews.models import LinkPreview
from rostrum.previews.service import MAX_PAGE_BYTES, delete_expired_previews
from tests.support.clients import get_error
from tests.support.uploads import create_png, download_image

HTML_HEADERS = {"Content-Type": "text/html"}
TITLE = b"<title>Voter guide</title>"


def build_redirect(location):
    return {"status_code": 302, "headers": {"Location": location}}


def build_page(content, **headers):
    return {"content": content, "headers": HTML_HEADERS | headers}


async def stream_without_end():
    yield TITLE
    await asyncio.Event().wait()


async def test_open_graph_tags_take_precedence(routes, get_preview):
    routes["www.news.example/"] = build_page(
        TITLE
        + b'<meta name="description" content="Generic">'
        + b'<meta property="og:title" content=" Q&amp;A >\n ballots">'
        + b"<META content='Deadlines' property='og:description'/>"
    )

    assert await get_preview("https://www.news.example/") == {
        "url": "https://www.news.example/",
        "host": "news.example",
        "title": "Q&A > ballots",
        "description": "Deadlines",
        "image": None,
    }


async def test_charset_is_read_from_a_meta_tag(routes, get_preview):
    html = '<meta charset="windows-1252"><title>Café débat – José’s €5 menu</title>'
    routes["news.example/"] = build_page(html.encode("cp1252"))

    assert (await get_preview())["title"] == "Café débat – José’s €5 menu"


async def test_charset_is_read_from_the_header(routes, get_preview):
    headers = {"Content-Type": "text/html; charset=koi8-r"}
    routes["news.example/"] = build_page("<title>Выборы</title>".encode("koi8-r"), **headers)

    assert (await get_preview())["title"] == "Выборы"


async def test_image_is_resolved_after_redirects_and_copied(routes, web, get_preview, member):
    routes["news.example/s"] = build_redirect("/news/a/")
    routes["news.example/news/a/"] = build_page(TITLE + b'<meta property=og:image content="p.jpg">')
    routes["news.example/news/a/p.jpg"] = {
        "content": create_png((30, 10)),
        "headers": {"Content-Type": "image/png"},
    }

    image = (await get_preview("https://news.example/s"))["image"]

    assert web.requests[-1].url.path == "/news/a/p.jpg"
    assert image["url"].startswith("/media/")
    assert (await download_image(member, image["url"])).size == (30, 10)


@pytest.mark.parametrize("reference", [b"/corrupt.png", b"/missing.png", b"http://[", b"data:,"])
async def test_unusable_image_leaves_the_text(routes, get_preview, reference):
    routes["news.example/"] = build_page(TITLE + b'<meta name="og:image" content="%s">' % reference)
    routes["news.example/corrupt.png"] = {"content": b"?", "headers": {"Content-Type": "image/png"}}

    preview = await get_preview()

    assert (preview["title"], preview["image"]) == ("Voter guide", None)


async def test_long_title_is_truncated(routes, get_preview):
    routes["news.example/"] = build_page(b"<title>\x00%s</title>" % (b"a" * 500))

    assert (await get_preview())["title"] == "a" * 199 + "…"


async def test_unclosed_markup_does_not_stall_the_parser(routes, get_preview):
    routes["news.example/"] = build_page(TITLE + b"<meta <a <!--" * 150_000)

    assert (await get_preview())["title"] == "Voter guide"


async def test_endless_page_gives_a_plain_link(routes, get_preview, monkeypatch):
    monkeypatch.setattr(fetching, "FETCH_TIMEOUT_SECONDS", 0.05)
    routes["news.example/"] = build_page(stream_without_end())

    assert await get_preview() is None


async def test_50_mb_page_is_abandoned_at_the_size_limit(routes, get_preview):
    chunk = TITLE.ljust(1024 * 1024)
    sent_chunks = []

    async def stream_chunks():
        for _ in range(50):
            sent_chunks.append(chunk)
            yield chunk

    routes["news.example/"] = build_page(stream_chunks())

    assert await get_preview() is None
    assert len(sent_chunks) == MAX_PAGE_BYTES // len(chunk) + 1


async def test_redirect_loop_gives_a_plain_link(routes, web, get_preview):
    routes["news.example/"] = build_redirect("/")

    assert await get_preview() is None
    assert len(web.requests) == fetching.MAX_REDIRECT_COUNT + 1


@pytest.mark.parametrize(
    "response",
    [
        {**build_page(TITLE), "status_code": 500},
        {"content": TITLE, "headers": {"Content-Type": "application/pdf"}},
        build_page(gzip.compress(TITLE), **{"Content-Encoding": "gzip"}),
        build_page(b"<p>No title</p>"),
        build_redirect("http://[malformed"),
    ],
    ids=["error status", "not HTML", "compressed", "untitled", "malformed redirect"],
)
async def test_unusable_response_gives_a_plain_link(routes, get_preview, response):
    routes["news.example/"] = response

    assert await get_preview() is None


async def test_message_is_delivered_while_its_page_is_pending(routes, web, member, runtime):
    is_released = asyncio.Event()

    async def stream_after_release():
        await is_released.wait()
        yield TITLE

    routes["news.example/"] = build_page(stream_after_release())
    channel = await member.find_channel("chapter")
    socket = await member.connect_socket()

    await socket.send_message(channel["id"], "https://news.example/")
    delivered = await socket.wait_for_event("message.new")
    is_released.set()
    updated = await socket.wait_for_event("message.updated")

    assert "Voter guide" not in str(delivered)
    assert "Voter guide" in str(updated)


@pytest.mark.parametrize(
    ("status_code", "delay", "expected_request_count"),
    [
        (200, timedelta(hours=23), 1),
        (200, timedelta(hours=25), 2),
        (500, timedelta(minutes=9), 1),
        (500, timedelta(minutes=11), 2),
    ],
)
async def test_result_is_cached_for_its_lifetime(
    routes, web, get_preview, status_code, delay, expected_request_count
):
    routes["news.example/"] = {**build_page(TITLE), "status_code": status_code}
    await get_preview()

    with time_machine.travel(get_current_time() + delay):
        await get_preview()

    assert len(web.requests) == expected_request_count


async def test_expiry_keeps_only_the_previews_of_messages(factory, runtime, member, routes, web):
    routes["news.example/sent"] = routes["news.example/unsent"] = build_page(TITLE)
    await member.get_json("/preview", url="https://news.example/unsent")
    socket = await member.connect_socket()
    channel = await member.find_channel("chapter")
    await socket.send_message(channel["id"], "https://news.example/sent")
    await socket.wait_for_event("message.updated")

    with time_machine.travel(get_current_time() + timedelta(days=3)):
        await run_job(runtime, delete_expired_previews)

    remaining_urls = [preview.url for preview in await factory.list_rows(LinkPreview)]
    assert remaining_urls == ["https://news.example/sent"]


@pytest.mark.parametrize("url", ["", "ftp://news.example/", "https://news.example/" + "a" * 2000])
async def test_url_must_be_http_and_short(member, web, url):
    response = await member.get("/preview", params={"url": url})

    assert get_error(response) == (422, "invalid_input")

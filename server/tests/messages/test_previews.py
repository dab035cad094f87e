import asyncio

import pytest

from rostrum.chat.message_text import find_first_link

URL = "https://campusvotes.example/checklist"


@pytest.fixture
def page_released(runtime, monkeypatch):
    """Hold every outbound request until the returned event is set."""
    released = asyncio.Event()
    web_client = runtime.services.web_client
    send_request = web_client.send_request

    async def send_delayed_request(request):
        await released.wait()
        return await send_request(request)

    monkeypatch.setattr(web_client, "send_request", send_delayed_request)
    return released


async def get_preview(runtime, participant):
    await runtime.wait_for_background_tasks()
    return (await participant.get_page())["items"][-1]["linkPreview"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("See https://a.example/b.", "https://a.example/b"),
        ("(see https://a.example/b).", "https://a.example/b"),
        ("https://a.example/Vote_(film)", "https://a.example/Vote_(film)"),
        ("http://a.example, https://b.example", "http://a.example"),
        ("ftp://a.example", None),
    ],
)
def test_first_link_excludes_sentence_punctuation(text, expected):
    assert find_first_link(text) == expected


async def test_preview_is_broadcast_as_an_update(sender, reader):
    await sender.send_message(f"Read {URL}")

    updated = (await reader.socket.wait_for_event("message.updated"))["message"]

    assert updated["linkPreview"]["title"] == "Voter drive checklist"


async def test_slow_page_delays_no_message(sender, page_released):
    await sender.send_message(URL)
    await sender.send_message("Next")

    texts = await sender.list_texts()

    page_released.set()
    assert texts == [URL, "Next"]


async def test_missing_page_leaves_a_plain_link(runtime, sender):
    await sender.send_message("https://missing.example/")

    assert await get_preview(runtime, sender) is None


async def test_message_deleted_during_the_fetch_gets_no_preview(runtime, sender, page_released):
    await sender.change_message("message.delete", await sender.send_message(URL))

    page_released.set()

    assert await get_preview(runtime, sender) is None


async def test_deletion_erases_the_preview(runtime, sender):
    message = await sender.send_message(URL)
    await runtime.wait_for_background_tasks()

    await sender.change_message("message.delete", message)

    assert await get_preview(runtime, sender) is None


async def test_edit_that_removes_the_link_removes_the_preview(runtime, sender):
    message = await sender.send_message(URL)
    await runtime.wait_for_background_tasks()

    await sender.change_message("message.edit", message, text="Never mind")

    assert await get_preview(runtime, sender) is None


async def test_edit_that_adds_a_link_adds_a_preview(runtime, sender, message):
    await sender.change_message("message.edit", message, text=URL)

    assert (await get_preview(runtime, sender))["url"] == URL

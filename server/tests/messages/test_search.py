import pytest

from rostrum.chat.message_search import MIN_FREQUENT_MATCH_COUNT
from tests.support.messages import connect_participant, file_report


async def search_texts(participant, query, **params):
    items = await participant.client.list_items("/messages", query=query, **params)
    return [message["text"] for message in items]


@pytest.mark.parametrize("query", ["cafe", "CAFÉ", "jose cafe", "caf"])
async def test_search_ignores_case_accents_and_order(sender, query):
    await sender.send_message("Café with José")

    assert await search_texts(sender, query) == ["Café with José"]


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Bring pizza/drinks", "drinks"),
        ("Doors at six.Bring ID", "bring"),
        ("The voter-registration drive", "voter-reg"),
        ("See https://votes.example/guides/tabling", "tabling"),
        ("Meet at <Hollis Hall>", "hollis"),
        ("Maya’s banner", "maya's"),
    ],
)
async def test_search_finds_a_word_beside_punctuation(sender, text, query):
    await sender.send_message(text)

    assert await search_texts(sender, query) == [text]


async def test_search_requires_every_word(sender):
    await sender.send_message("Debate night")

    assert await search_texts(sender, "debate morning") == []


@pytest.mark.parametrize("query", ["", " ", "%", "!a | b", "'", "\\", "a:*&(", "\x00", "🎉"])
async def test_operators_are_plain_text(sender, message, query):
    assert await search_texts(sender, query) == []


async def test_search_omits_channels_that_the_member_cannot_read(outsider, message):
    assert await search_texts(outsider, "hello") == []


async def test_search_can_be_limited_to_one_channel(sender, message):
    channel_id = (await sender.client.find_channel("statewide"))["id"]
    await (await connect_participant(sender.client, channel_id)).send_message("Hello, state")

    assert await search_texts(sender, "hello", channelId=channel_id) == ["Hello, state"]


async def test_search_follows_an_edit(sender, message):
    await sender.change_message("message.edit", message, text="Goodbye")

    results = [await search_texts(sender, query) for query in ("hello", "goodbye")]

    assert results == [[], ["Goodbye"]]


async def test_search_omits_a_message_that_the_member_reported(runtime, reader, message):
    await file_report(runtime, reader.client, message)

    assert await search_texts(reader, "hello") == []


async def test_search_does_not_match_inside_a_mention(sender):
    await sender.send_message("Hi <@face0000-0000-4000-8000-000000000000>")

    assert await search_texts(sender, "face") == []


@pytest.mark.parametrize("query", ["nunez", "li núñez", "nun", "nunez banner"])
async def test_search_finds_a_mention_by_name(factory, sender, query):
    mentioned = await factory.create_member(name="Li Núñez")
    text = f"<@{mentioned.id}> has the banner"
    await sender.send_message(text)

    assert await search_texts(sender, query) == [text]


@pytest.mark.parametrize("query", ["unez", "nunez pizza", "ana nunez"])
async def test_mention_matches_only_the_words_of_the_name(factory, sender, query):
    mentioned = await factory.create_member(name="Li Núñez")
    await sender.send_message(f"<@{mentioned.id}> has the banner")

    assert await search_texts(sender, query) == []


async def test_search_does_not_disclose_the_name_of_an_applicant(factory, sender):
    applicant = await factory.create_member(name="Li Núñez", status="pending")
    await sender.send_message(f"<@{applicant.id}>")

    assert await search_texts(sender, "nunez") == []


async def test_search_pages_newest_first(sender):
    for text in ("vote one", "vote two", "vote three"):
        await sender.send_message(text)

    page = await sender.client.get_json("/messages", query="vote", limit=2)

    first_texts = [message["text"] for message in page["items"]]
    next_texts = await search_texts(sender, "vote", cursor=page["nextCursor"])
    assert first_texts + next_texts == ["vote three", "vote two", "vote one"]


async def test_search_for_a_frequent_word_pages_newest_first(sender):
    texts = [f"vote {index}" for index in range(MIN_FREQUENT_MATCH_COUNT)]
    for text in texts:
        await sender.send_message(text)

    page = await sender.client.get_json("/messages", query="vote", limit=2)

    first_texts = [message["text"] for message in page["items"]]
    next_texts = await search_texts(sender, "vote", cursor=page["nextCursor"])
    assert first_texts + next_texts == texts[::-1]

import pytest

from tests.support.messages import connect_participant

ENGLAND_FLAG = "🏴\U000e0067\U000e0062\U000e0065\U000e006e\U000e0067\U000e007f"


async def test_reactions_are_counted_in_order_of_first_use(sender, reader, message):
    await sender.change_message("react", message, emoji="🙌")
    await sender.change_message("react", message, emoji="🎉")

    reply = await reader.change_message("react", message, emoji="🎉")

    assert reply["result"]["reactions"] == [
        {"emoji": "🙌", "count": 1},
        {"emoji": "🎉", "count": 2},
    ]


async def test_repeated_reaction_counts_once(sender, message):
    await sender.change_message("react", message, emoji="🎉")

    reply = await sender.change_message("react", message, emoji="🎉")

    assert reply["result"]["reactions"] == [{"emoji": "🎉", "count": 1}]


async def test_reaction_can_be_removed(sender, message):
    await sender.change_message("react", message, emoji="🎉")

    reply = await sender.change_message("react", message, emoji="🎉", active=False)

    assert reply["result"]["reactions"] == []


async def test_page_lists_only_the_own_reactions_of_the_viewer(sender, reader, message):
    await sender.change_message("react", message, emoji="🎉")
    await reader.change_message("react", message, emoji="🙌")

    (state,) = (await reader.get_page())["viewerStates"]

    assert state["reactions"] == ["🙌"]


async def test_own_reaction_reaches_a_second_device(factory, sender, message):
    second_socket = await (await factory.log_in_again(sender.client)).connect_socket()

    await sender.change_message("react", message, emoji="🎉")

    assert (await second_socket.wait_for_event("message.viewer"))["state"]["reactions"] == ["🎉"]


async def test_own_state_is_not_broadcast(sender, reader, message):
    await sender.change_message("react", message, emoji="🎉")

    await reader.socket.wait_for_event("message.updated")

    assert "message.viewer" not in {event["type"] for event in reader.socket.unread_events}


@pytest.mark.parametrize("emoji", ["👍️", "👍🏽", "❤️", "🇺🇸", "1️⃣", "👩🏽‍🎓", "🏳️‍🌈", ENGLAND_FLAG])
async def test_emoji_sequence_is_accepted(sender, message, emoji):
    reply = await sender.change_message("react", message, emoji=emoji)

    assert reply["result"]["reactions"] == [{"emoji": emoji, "count": 1}]


@pytest.mark.parametrize("emoji", ["hello", "1", "🎉🎉", "🎉\n", ":missing:"])
async def test_other_text_is_refused(sender, message, emoji):
    assert (await sender.change_message("react", message, emoji=emoji))["code"] == "unknown_emoji"


async def test_21st_emoji_is_refused(sender, message):
    for offset in range(20):
        await sender.change_message("react", message, emoji=chr(ord("😀") + offset))

    reply = await sender.change_message("react", message, emoji="🎉")

    assert reply["code"] == "too_many_reactions"


async def test_member_can_react_in_the_state_board(officer, member):
    channel_id = (await member.find_channel("state_board"))["id"]
    message = await (await connect_participant(officer, channel_id)).send_message()
    board = await connect_participant(member, channel_id)

    assert (await board.change_message("react", message, emoji="🎉"))["type"] == "ack"


async def test_reactors_are_listed_with_their_emoji(sender, reader, message):
    await reader.change_message("react", message, emoji="🎉")

    (reactor,) = await sender.client.list_items(f"/messages/{message['id']}/reactions")

    assert (reactor["emoji"], reactor["profile"]["name"]) == ("🎉", "Noor Haddad")

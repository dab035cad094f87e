async def get_unread_count(participant):
    return (await participant.client.find_channel("chapter"))["unreadCount"]


async def test_own_messages_are_not_unread(sender, reader, message):
    assert [await get_unread_count(sender), await get_unread_count(reader)] == [0, 1]


async def test_deleted_messages_are_not_unread(sender, reader, message):
    await sender.change_message("message.delete", message)

    assert await get_unread_count(reader) == 0


async def test_read_position_only_moves_forward(reader, message):
    await reader.socket.send_event("read", channelId=reader.channel_id, sequence=1)
    await reader.socket.send_event("read", channelId=reader.channel_id, sequence=0)

    assert await get_unread_count(reader) == 0


async def test_read_position_cannot_pass_the_newest_message(sender, reader):
    await reader.socket.send_event("read", channelId=reader.channel_id, sequence=500)

    await sender.send_message()

    assert await get_unread_count(reader) == 1


async def test_reading_reaches_a_second_device(factory, reader, message):
    second_socket = await (await factory.log_in_again(reader.client)).connect_socket()

    await reader.socket.send_event("read", channelId=reader.channel_id, sequence=1)

    assert (await second_socket.wait_for_event("unread"))["unreadCount"] == 0

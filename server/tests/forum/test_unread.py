from tests.support.community import create_reply, create_thread, hide_target


async def get_unread_count(client):
    return (await client.get_json("/forum/unread-count"))["count"]


async def list_unread_titles(client):
    threads = await client.list_items("/forum/threads")
    return [thread["title"] for thread in threads if thread["unread"]]


async def test_thread_with_several_replies_counts_once(member, officer):
    thread = await create_thread(officer)
    await create_reply(officer, thread)
    await create_reply(officer, thread)

    assert await get_unread_count(member) == 1


async def test_own_writing_is_never_unread(member):
    await create_reply(member, await create_thread(member))

    assert (await get_unread_count(member), await list_unread_titles(member)) == (0, [])


async def test_threads_from_before_approval_are_not_unread(factory, officer):
    await create_thread(officer)

    new_member = await factory.create_member()

    assert (await get_unread_count(new_member), await list_unread_titles(new_member)) == (0, [])


async def test_forum_visit_clears_the_count_and_leaves_threads_unread(member, officer):
    await create_thread(officer, "Unopened")

    await member.post("/forum/visit")

    assert (await get_unread_count(member), await list_unread_titles(member)) == (0, ["Unopened"])


async def test_thread_visit_marks_only_that_thread_as_read(member, officer):
    thread = await create_thread(officer, "Opened")
    await create_thread(officer, "Unopened")

    await member.post(f"/forum/threads/{thread['id']}/visit")

    assert (await get_unread_count(member), await list_unread_titles(member)) == (1, ["Unopened"])


async def test_reply_after_a_visit_is_unread(member, officer):
    thread = await create_thread(officer, "Opened")
    await member.post("/forum/visit")
    await member.post(f"/forum/threads/{thread['id']}/visit")

    await create_reply(officer, thread)

    assert (await get_unread_count(member), await list_unread_titles(member)) == (1, ["Opened"])


async def test_visit_to_one_thread_does_not_cover_replies_in_another(member, officer):
    own_thread = await create_thread(member, "Answered")
    await create_reply(officer, own_thread)
    other_thread = await create_thread(officer, "Opened")

    await member.post(f"/forum/threads/{other_thread['id']}/visit")

    assert await list_unread_titles(member) == ["Answered"]


async def test_hidden_thread_is_not_counted(factory, member, officer):
    await hide_target(factory, "thread", (await create_thread(officer))["id"])

    assert await get_unread_count(member) == 0


async def test_hidden_reply_is_not_counted(factory, member, officer):
    reply = await create_reply(officer, await create_thread(member))

    await hide_target(factory, "reply", reply["id"])

    assert await get_unread_count(member) == 0


async def test_thread_visit_marks_its_notifications_as_read(member, officer):
    thread = await create_thread(member)
    await create_reply(officer, thread)

    await member.post(f"/forum/threads/{thread['id']}/visit")

    notifications = await member.list_items("/notifications")
    assert [item["read"] for item in notifications if item["refId"] == thread["id"]] == [True]

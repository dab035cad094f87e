"""Creates posts, forum threads and their uploads through the API."""

from uuid import UUID

from rostrum.moderation.models import ReportCase


async def create_post(client, scope="chapter", text="Meeting on Thursday", **fields):
    return await client.post_json("/posts", {"scope": scope, "text": text, **fields})


async def create_comment(client, post, text="See you there"):
    return await client.post_json(f"/posts/{post['id']}/comments", {"text": text})


async def create_thread(client, title="Tabling tips", body="Candy works.", category_index=0):
    category = (await client.list_items("/forum/categories"))[category_index]
    values = {"categoryId": category["id"], "title": title, "body": body}
    return await client.post_json("/forum/threads", values)


async def create_reply(client, thread, body="So do polls."):
    return await client.post_json(f"/forum/threads/{thread['id']}/replies", {"body": body})


async def hide_target(factory, target_type, target_id):
    """Store the case that three reports on the target would leave."""
    async with factory.runtime.open_context() as context:
        case = ReportCase(target_type=target_type, target_id=UUID(target_id), hidden=True)
        context.session.add(case)


async def list_notification_subjects(client, notification_type):
    notifications = await client.list_items("/notifications")
    return [item["subject"] for item in notifications if item["type"] == notification_type]


async def wait_for_invalidation(socket, resource):
    return await socket.take_event(lambda event: resource in event.get("resources", []))

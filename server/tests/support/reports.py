"""Creates each type of reportable content, and calls the report routes."""

from tests.support.messages import connect_participant

# Appears in the reported content and nowhere else.
MARKER = "zanzibar"
TARGET_TYPES = ["message", "post", "comment", "thread", "reply", "profile"]


async def create_post(author, text=MARKER, **fields):
    post = await author.post_json("/posts", {"scope": "profile", "text": text, **fields})
    return {"targetType": "post", "targetId": post["id"]}


async def create_thread(author, title):
    category_id = (await author.list_items("/forum/categories"))[0]["id"]
    values = {"categoryId": category_id, "title": title, "body": title}
    return await author.post_json("/forum/threads", values)


async def create_target(target_type, author, reader):
    """Create content with `MARKER` in it that addresses `reader`, and return its report fields."""
    match target_type:
        case "message":
            participant = await connect_participant(author)
            content = await participant.send_message(f"<@{reader.id}> {MARKER}")
        case "post":
            return await create_post(author)
        case "comment":
            post_id = (await create_post(reader, "Hello"))["targetId"]
            content = await author.post_json(f"/posts/{post_id}/comments", {"text": MARKER})
        case "thread":
            content = await create_thread(author, MARKER)
        case "reply":
            path = f"/forum/threads/{(await create_thread(reader, 'Hello'))['id']}/replies"
            content = await author.post_json(path, {"body": MARKER})
        case "profile":
            content = (await author.patch("/me", json={"bio": MARKER})).json()
    return {"targetType": target_type, "targetId": content["id"]}


def post_report(reporter, target, **fields):
    return reporter.post("/reports", json={"reason": "spam", **target, **fields})


async def create_report(reporter, target, **fields):
    return (await post_report(reporter, target, **fields)).raise_for_status().json()


async def report_three_times(factory, target):
    for _ in range(3):
        await create_report(await factory.create_member(), target)


async def get_only_case(leader, **params):
    [case] = await leader.list_items("/report-cases", **params)
    return case


def decide_case(leader, case, action, **fields):
    return leader.post(f"/report-cases/{case['id']}/decision", json={"action": action, **fields})


async def decide_only_case(leader, action, **fields):
    response = await decide_case(leader, await get_only_case(leader), action, **fields)
    return response.raise_for_status().json()

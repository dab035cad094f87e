import asyncio

import pytest

from rostrum.members.models import Role
from tests.support.clients import get_error
from tests.support.community import wait_for_invalidation
from tests.support.uploads import PDF_CONTENT, upload_file

NOTE = {"title": "General meeting", "meetingDate": "2027-02-04", "body": "The motion carried."}
LINK = {"title": "Checklist", "linkUrl": "https://campusvotes.example/checklist"}
ITEM_ROUTES = [
    ("PUT", "/notes/{note_id}"),
    ("DELETE", "/notes/{note_id}"),
    ("POST", "/chapters/{chapter_id}/notes"),
    ("PUT", "/resources/{resource_id}"),
    ("DELETE", "/resources/{resource_id}"),
    ("POST", "/chapters/{chapter_id}/resources"),
]
READ_ROUTES = [
    ("GET", "/notes/{note_id}"),
    ("GET", "/chapters/{chapter_id}/notes"),
    ("GET", "/resources/{resource_id}"),
    ("GET", "/chapters/{chapter_id}/resources"),
]


def get_hub_path(client, section):
    return f"/chapters/{client.profile['chapterId']}/{section}"


async def create_note(client, **fields):
    return await client.post_json(get_hub_path(client, "notes"), {**NOTE, **fields})


async def create_file_resource(client):
    values = {"title": "Bylaws", "fileId": (await upload_file(client, PDF_CONTENT))["id"]}
    return await client.post_json(get_hub_path(client, "resources"), values)


async def list_titles(client, section, **params):
    items = await client.list_items(get_hub_path(client, section), **params)
    return [item["title"] for item in items]


@pytest.fixture
async def send_hub_request(president, chapter):
    """Return a function that sends a valid request about the president's note or resource."""
    ids = {
        "chapter_id": chapter.id,
        "note_id": (await create_note(president))["id"],
        "resource_id": (await create_file_resource(president))["id"],
    }
    body = {**NOTE, **LINK, "revision": 1}
    return lambda client, method, path: client.request(method, path.format(**ids), json=body)


@pytest.mark.parametrize(("method", "path"), READ_ROUTES + ITEM_ROUTES)
async def test_another_chapters_leader_reaches_nothing_by_id(
    factory, send_hub_request, method, path
):
    other_chapter = await factory.create_chapter()
    outsider = await factory.create_member(other_chapter, role=Role.CHAPTER_PRESIDENT)

    assert get_error(await send_hub_request(outsider, method, path)) == (404, "not_found")


@pytest.mark.parametrize(("method", "path"), ITEM_ROUTES)
async def test_member_cannot_change_the_hub(member, send_hub_request, method, path):
    assert get_error(await send_hub_request(member, method, path)) == (403, "forbidden")


@pytest.mark.parametrize(("method", "path"), READ_ROUTES + ITEM_ROUTES)
async def test_state_officer_maintains_any_hub(officer, send_hub_request, method, path):
    assert (await send_hub_request(officer, method, path)).is_success


async def test_notes_are_sorted_by_latest_meeting_date(president, member):
    await create_note(president, title="March", meetingDate="2027-03-04")
    await create_note(president, title="January", meetingDate="2027-01-07")

    assert await list_titles(member, "notes") == ["March", "January"]


async def test_note_search_reads_the_body_and_ignores_accents(president):
    await create_note(president, title="Elections", body="José was elected treasurer.")
    await create_note(president, title="Budget")

    assert await list_titles(president, "notes", query="JOSE treasurer") == ["Elections"]


async def test_simultaneous_edits_of_one_revision_keep_one(president, officer):
    note = await create_note(president)

    responses = await asyncio.gather(
        *(
            client.put(f"/notes/{note['id']}", json={**NOTE, "revision": note["revision"]})
            for client in (president, officer)
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_deleted_note_leaves_the_list(president):
    note = await create_note(president)

    await president.delete(f"/notes/{note['id']}")

    assert await list_titles(president, "notes") == []


async def test_note_outlives_its_author(president, member):
    note = await create_note(president)

    (await president.delete("/me")).raise_for_status()

    assert (await member.get_json(f"/notes/{note['id']}"))["author"] is None


async def test_new_note_refreshes_a_connected_member(president, member):
    socket = await member.connect_socket()

    await create_note(president)

    assert (await wait_for_invalidation(socket, "notes"))["type"] == "invalidate"


async def test_member_downloads_a_resource(president, member):
    await create_file_resource(president)

    [resource] = await member.list_items(get_hub_path(member, "resources"))

    assert (await member.get(resource["fileUrl"])).content == PDF_CONTENT


async def test_file_is_not_served_by_its_id_alone(president, officer):
    resource = await create_file_resource(president)

    response = await officer.get(f"/media/{resource['fileId']}")

    assert response.is_client_error


async def test_resource_outlives_its_uploader(president, member):
    resource = await create_file_resource(president)

    (await president.delete("/me")).raise_for_status()

    assert (await member.get(resource["fileUrl"])).content == PDF_CONTENT


async def test_renaming_keeps_another_leaders_file(president, officer):
    resource = await create_file_resource(president)

    values = {"title": "Constitution", "fileId": resource["fileId"]}
    response = await officer.put(f"/resources/{resource['id']}", json=values)

    assert response.json() == {**resource, "title": "Constitution"}


async def test_another_chapters_file_cannot_be_attached(factory, president):
    resource = await create_file_resource(president)
    other_chapter = await factory.create_chapter()
    outsider = await factory.create_member(other_chapter, role=Role.CHAPTER_OFFICER)

    values = {"title": "Copy", "fileId": resource["fileId"]}
    response = await outsider.post(get_hub_path(outsider, "resources"), json=values)

    assert get_error(response) == (422, "upload_not_found")


@pytest.mark.parametrize("link_url", [None, "", "campusvotes", "javascript:void(0)"])
async def test_resource_needs_a_file_or_a_web_address(president, link_url):
    values = {**LINK, "linkUrl": link_url}

    response = await president.post(get_hub_path(president, "resources"), json=values)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("section", "create_item"), [("notes", create_note), ("resources", create_file_resource)]
)
async def test_list_query_count_does_not_grow(factory, member, count_queries, section, create_item):
    initial_count = await count_queries(member.get(get_hub_path(member, section)))
    for _ in range(4):
        await create_item(await factory.create_member(role=Role.CHAPTER_OFFICER))

    assert await count_queries(member.get(get_hub_path(member, section))) == initial_count

from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from rostrum.clock import get_current_time
from rostrum.foreign_keys import list_foreign_keys
from rostrum.jobs import run_job
from rostrum.media.cleanup import delete_member_uploads, delete_unreferenced_media
from rostrum.media.models import Media
from rostrum.media.urls import sign_media_url
from rostrum.members.models import Profile
from rostrum.moderation.models import ReportCase, TargetType
from tests.support.uploads import upload_file


async def upload_avatar(client):
    upload = await upload_file(client)
    (await client.patch("/me", json={"avatarId": upload["id"]})).raise_for_status()
    return upload


async def hide_profile(runtime, client):
    async with runtime.open_context() as context:
        case = ReportCase(target_type=TargetType.PROFILE, target_id=client.uuid, hidden=True)
        context.session.add(case)


async def run_cleanup(runtime, days_later=0):
    with time_machine.travel(get_current_time() + timedelta(days=days_later)):
        await run_job(runtime, delete_unreferenced_media)
    await runtime.wait_for_background_tasks()


def count_files(settings, upload):
    return len(list(settings.media_directory.glob(f"*/{UUID(upload['id']).hex}*")))


async def test_signed_url_needs_no_session(member, visitor):
    response = await visitor.get((await upload_avatar(member))["url"])

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


@pytest.mark.parametrize(
    ("old", "new"),
    [("expires=", "expires=1"), ("signature=", "signature=é"), ("?", "?review=true&")],
)
async def test_altered_url_is_refused(member, old, new):
    url = (await upload_avatar(member))["url"]

    assert (await member.get(url.replace(old, new))).status_code == 404


@pytest.mark.parametrize(("days_later", "expected_status"), [(6, 200), (8, 404)])
async def test_url_expires_after_a_week(member, days_later, expected_status):
    url = (await upload_avatar(member))["url"]

    with time_machine.travel(get_current_time() + timedelta(days=days_later)):
        assert (await member.get(url)).status_code == expected_status


async def test_detached_image_is_no_longer_served(member):
    upload = await upload_avatar(member)

    await member.patch("/me", json={"avatarId": None})

    assert (await member.get(upload["url"])).status_code == 404


async def test_image_of_hidden_content_is_not_served(runtime, member):
    upload = await upload_avatar(member)

    await hide_profile(runtime, member)

    assert (await member.get(upload["thumbnailUrl"])).status_code == 404


async def test_review_url_serves_hidden_content(runtime, settings, member):
    upload = await upload_avatar(member)
    await hide_profile(runtime, member)

    response = await member.get(sign_media_url(settings, upload["id"], for_review=True))

    assert response.status_code == 200


async def test_cleanup_deletes_a_replaced_image(runtime, settings, member):
    replaced, current = await upload_avatar(member), await upload_avatar(member)

    await run_cleanup(runtime)

    assert [count_files(settings, replaced), count_files(settings, current)] == [0, 2]


@pytest.mark.parametrize(("days_later", "expected_file_count"), [(6, 2), (8, 0)])
async def test_unattached_upload_is_kept_for_a_week(
    runtime, settings, member, days_later, expected_file_count
):
    upload = await upload_file(member)

    await run_cleanup(runtime, days_later)

    assert count_files(settings, upload) == expected_file_count


async def test_member_uploads_are_deleted_except_federation_property(runtime, settings, officer):
    avatar = await upload_avatar(officer)
    emoji = await upload_file(officer, purpose="emoji")
    await officer.post_json("/emoji", {"shortcode": "gavel", "imageId": emoji["id"]})

    async with runtime.open_context() as context:
        await delete_member_uploads(context, await context.session.get(Profile, officer.uuid))
    await runtime.wait_for_background_tasks()

    assert [count_files(settings, avatar), count_files(settings, emoji)] == [0, 2]


def test_every_foreign_key_to_media_is_indexed():
    columns = [key.parent for key in list_foreign_keys(Media)]

    unindexed = [
        str(column)
        for column in columns
        if not any(index.expressions[0] is column for index in column.table.indexes)
    ]

    assert unindexed == []


async def test_report_copy_keeps_a_deleted_image_without_serving_it(
    runtime, settings, member, president
):
    upload = await upload_file(member)
    post = await member.post_json(
        "/posts", {"scope": "profile", "text": "Hi", "imageId": upload["id"]}
    )
    report = {"targetType": "post", "targetId": post["id"], "reason": "spam"}
    (await president.post("/reports", json=report)).raise_for_status()

    await member.delete(f"/posts/{post['id']}")
    await run_cleanup(runtime)

    assert count_files(settings, upload) == 2
    assert (await member.get(upload["url"])).status_code == 404

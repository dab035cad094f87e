import pytest
from PIL import Image

from rostrum.emoji import service
from tests.support.clients import get_error
from tests.support.uploads import download_image, encode_image, upload_file


async def post_emoji(client, shortcode="gavel", purpose="emoji"):
    content = encode_image(Image.new("RGBA", (512, 256)))
    upload = await upload_file(client, content, purpose=purpose)
    return await client.post("/emoji", json={"shortcode": shortcode, "imageId": upload["id"]})


async def test_emoji_is_served_as_a_small_transparent_png(officer, member):
    await post_emoji(officer)

    [emoji] = await member.list_items("/emoji")

    image = await download_image(member, emoji["imageUrl"])
    assert (image.format, image.size, image.getpixel((0, 0))[3]) == ("PNG", (128, 64), 0)


async def test_new_emoji_refreshes_connected_members(officer, member):
    socket = await member.connect_socket()

    await post_emoji(officer)

    assert (await socket.wait_for_event("invalidate"))["resources"] == ["emoji"]


@pytest.mark.parametrize("shortcode", ["a", "a" * 33, "Gavel", "ga vel", "gavél", "gavel\n"])
async def test_invalid_shortcode_is_refused(officer, shortcode):
    assert get_error(await post_emoji(officer, shortcode)) == (422, "invalid_input")


async def test_duplicate_shortcode_is_refused(officer):
    await post_emoji(officer)

    assert get_error(await post_emoji(officer)) == (409, "shortcode_taken")


async def test_jpeg_upload_is_refused(officer):
    assert get_error(await post_emoji(officer, purpose="image")) == (422, "unsupported_media")


async def test_emoji_count_is_limited(officer, monkeypatch):
    monkeypatch.setattr(service, "MAX_EMOJI_COUNT", 1)
    await post_emoji(officer, "first")

    assert get_error(await post_emoji(officer, "second")) == (409, "emoji_limit")


async def test_chapter_president_cannot_create_an_emoji(president):
    assert get_error(await post_emoji(president)) == (403, "forbidden")


async def test_chapter_president_cannot_delete_an_emoji(officer, president):
    emoji = (await post_emoji(officer)).json()

    assert get_error(await president.delete(f"/emoji/{emoji['id']}")) == (403, "forbidden")


async def test_deleted_emoji_is_neither_listed_nor_served(officer):
    emoji = (await post_emoji(officer)).json()

    await officer.delete(f"/emoji/{emoji['id']}")

    assert await officer.list_items("/emoji") == []
    assert (await officer.get(emoji["imageUrl"])).status_code == 404

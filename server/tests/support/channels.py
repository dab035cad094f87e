"""Creates conversations through the API."""


async def open_dm(client, other):
    return await client.post_json("/direct-messages", {"profileId": other.id})


async def create_group(client, *others, name=""):
    profile_ids = [other.id for other in others]
    return await client.post_json("/groups", {"name": name, "profileIds": profile_ids})


async def create_committee(officer, name="debate"):
    return await officer.post_json("/channels", {"name": name})


async def join_channel(client, channel):
    return (await client.put(f"/channels/{channel['id']}/membership")).raise_for_status().json()


async def get_listed_channel(client, channel):
    """Return the entry for `channel` in the client's channel list, or None."""
    channels = await client.list_items("/channels")
    return next((listed for listed in channels if listed["id"] == channel["id"]), None)


async def list_names(client, path, **params):
    return [item["name"] for item in await client.list_items(path, **params)]


async def block_member(client, other):
    (await client.put(f"/blocks/{other.id}")).raise_for_status()

"""Builds event request bodies, and calls the event routes."""

from datetime import timedelta

from rostrum.clock import get_current_time

# Read once, so that the times of a test that runs across midnight stay on one day.
START_OF_DAY = get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)


def get_time(hour, day_offset=2):
    """Return `hour` UTC on the day that is `day_offset` days after `START_OF_DAY`."""
    return (START_OF_DAY + timedelta(days=day_offset, hours=hour)).isoformat()


def build_slot(start_hour, end_hour, max_volunteers=2):
    times = {"startsAt": get_time(start_hour), "endsAt": get_time(end_hour)}
    return {**times, "maxVolunteers": max_volunteers}


def post_event(leader, **fields):
    defaults = {
        "kind": "chapter",
        "title": "Debate night",
        "location": "Hollis Hall",
        "startsAt": get_time(10),
        "endsAt": get_time(16),
    }
    return leader.post("/events", json=defaults | fields)


async def create_event(leader, **fields):
    return (await post_event(leader, **fields)).raise_for_status().json()


async def create_tabling(leader, *slots, **fields):
    return await create_event(leader, kind="tabling", slots=list(slots), **fields)


def update_event(leader, event, **fields):
    return leader.put(f"/events/{event['id']}", json=event | fields)


def cancel_event(leader, event, **fields):
    return leader.post(f"/events/{event['id']}/cancel", json=fields)


def get_event(client, event):
    return client.get_json(f"/events/{event['id']}")


def add_rsvp(client, event):
    return client.put(f"/events/{event['id']}/rsvp")


def get_signup_path(event, slot_index=0):
    return f"/events/{event['id']}/slots/{event['slots'][slot_index]['id']}/signup"


def sign_up(client, event, slot_index=0):
    return client.put(get_signup_path(event, slot_index))


async def list_titles(client, **params):
    return [event["title"] for event in await client.list_items("/events", **params)]

"""Publishes to sockets on every server process.

NOTIFY is issued inside the caller's transaction, so nothing is delivered unless it commits.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

import orjson
from sqlalchemy import delete, insert, text

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.realtime import topics
from rostrum.realtime.models import RealtimeEvent
from rostrum.realtime.protocol import (
    NOTIFY_CHANNEL,
    STORED_PAYLOAD_PREFIX,
    Action,
    CloseCode,
    InvalidateEvent,
)
from rostrum.schemas import Schema

MAX_NOTIFY_BYTES = 7999
STORED_PAYLOAD_LIFETIME = timedelta(minutes=1)
NOTIFY_STATEMENT = text(f"SELECT pg_notify('{NOTIFY_CHANNEL}', unnest(CAST(:payloads AS text[])))")


def encode_payload(
    topic_names: Sequence[str], action: Action, argument: str, excluded_topics: Sequence[str] = ()
) -> str:
    """Return a JSON header line followed by `argument`, which is not encoded again."""
    return f"{orjson.dumps([action, topic_names, excluded_topics]).decode()}\n{argument}"


async def store_payload(context: Context, payload: str) -> str:
    event_id = uuid4()
    await context.session.execute(insert(RealtimeEvent).values(id=event_id, payload=payload))
    return f"{STORED_PAYLOAD_PREFIX}{event_id}"


async def publish_payloads(context: Context, payloads: Sequence[str]) -> None:
    short_payloads = [
        await store_payload(context, payload)
        if len(payload.encode()) > MAX_NOTIFY_BYTES
        else payload
        for payload in payloads
    ]
    if short_payloads:
        await context.session.execute(NOTIFY_STATEMENT, {"payloads": short_payloads})


async def publish_action(
    context: Context, topic_names: Sequence[str], action: Action, argument: str
) -> None:
    if topic_names:
        await publish_payloads(context, [encode_payload(topic_names, action, argument)])


async def publish_events(
    context: Context, publications: Sequence[tuple[Sequence[str], Schema]]
) -> None:
    """Publish each event to its topics, in order."""
    payloads = [
        encode_payload(topic_names, Action.SEND, event.model_dump_json())
        for topic_names, event in publications
        if topic_names
    ]
    await publish_payloads(context, payloads)


async def publish_event(context: Context, topic_names: Sequence[str], event: Schema) -> None:
    await publish_events(context, [(topic_names, event)])


async def publish_event_excluding(
    context: Context, topic_name: str, excluded_topics: Sequence[str], event: Schema
) -> None:
    """Publish to the subscribers of `topic_name` that subscribe to none of `excluded_topics`."""
    payload = encode_payload([topic_name], Action.SEND, event.model_dump_json(), excluded_topics)
    await publish_payloads(context, [payload])


async def publish_invalidation(
    context: Context, topic_names: Sequence[str], *resources: str
) -> None:
    await publish_event(context, topic_names, InvalidateEvent(resources=list(resources)))


async def subscribe_profiles(context: Context, profile_ids: Sequence[UUID], topic: str) -> None:
    profile_topics = [topics.get_profile_topic(profile_id) for profile_id in profile_ids]
    await publish_action(context, profile_topics, Action.SUBSCRIBE, topic)


async def unsubscribe_profiles(context: Context, profile_ids: Sequence[UUID], topic: str) -> None:
    profile_topics = [topics.get_profile_topic(profile_id) for profile_id in profile_ids]
    await publish_action(context, profile_topics, Action.UNSUBSCRIBE, topic)


async def close_sockets(context: Context, topic_names: Sequence[str], code: CloseCode) -> None:
    await publish_action(context, topic_names, Action.CLOSE, str(code))


async def publish_access_change(context: Context, profile_id: UUID) -> None:
    """Reconnect a member's sockets. Required after a change of status, role or chapter."""
    await close_sockets(context, [topics.get_profile_topic(profile_id)], CloseCode.RESYNCHRONIZE)


async def delete_delivered_events(context: Context) -> None:
    cutoff = get_current_time() - STORED_PAYLOAD_LIFETIME
    await context.session.execute(delete(RealtimeEvent).where(RealtimeEvent.created_at < cutoff))

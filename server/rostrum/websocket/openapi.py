"""Adds the socket events to the OpenAPI document, so the app's schemas cover them."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from rostrum.chat import events as chat
from rostrum.meetings import events as meetings
from rostrum.members.schemas import ProfileUpdatedEvent
from rostrum.notifications.schemas import NotificationEvent
from rostrum.realtime import protocol
from rostrum.schemas import Schema
from rostrum.websocket.dispatch import HANDLERS

SERVER_EVENTS: list[type[Schema]] = [
    protocol.AcknowledgementEvent,
    protocol.ErrorEvent,
    protocol.InvalidateEvent,
    NotificationEvent,
    ProfileUpdatedEvent,
    *chat.SERVER_EVENTS,
    *meetings.SERVER_EVENTS,
]
CLIENT_EVENTS: list[type[Schema]] = [
    protocol.AuthenticateEvent,
    protocol.PingEvent,
    *(event_class for event_class, _ in HANDLERS.values()),
]


def build_union_schemas(
    union_name: str, event_classes: list[type[Schema]], mode: JsonSchemaMode
) -> dict[str, Any]:
    references, definitions = models_json_schema(
        [(event_class, mode) for event_class in event_classes],
        ref_template="#/components/schemas/{model}",
    )
    return {**definitions["$defs"], union_name: {"oneOf": list(references.values())}}


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    document["components"]["schemas"] = {
        **build_union_schemas("ServerEvent", SERVER_EVENTS, "serialization"),
        **build_union_schemas("ClientEvent", CLIENT_EVENTS, "validation"),
        **build_union_schemas(
            "AcknowledgementResult", meetings.ACKNOWLEDGEMENT_RESULTS, "serialization"
        ),
        **document["components"]["schemas"],
    }
    return document

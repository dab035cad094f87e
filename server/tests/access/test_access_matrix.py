"""Calls every HTTP route and socket event as every role, status and chapter."""

import asyncio
import json
from dataclasses import dataclass

import pytest

from rostrum.app import create_app
from rostrum.websocket.dispatch import HANDLERS
from tests.access.all_rules import RULES
from tests.access.callers import ACTIVE, EVERYONE, READERS_BY_TEXT
from tests.access.rule import fill_template
from tests.access.snapshot import restore_snapshot

REFUSAL_STATUSES = {401, 403, 404}
SOCKET_REFUSAL_CODES = {"unauthorized", "inactive_account", "forbidden", "not_found"}


@dataclass
class Reply:
    text: str
    error_code: str | None = None
    is_refusal: bool = False


async def send_socket_event(client, event_type, fields):
    socket = await (client.connect_socket() if client.token else client.open_socket())
    if client.token is None:
        await socket.connection.send(json.dumps({"type": event_type, "requestId": 0, **fields}))
        await socket.wait_for_close()
        return Reply(json.dumps(socket.unread_events), "unauthorized", not socket.unread_events)
    event = await socket.send_event(event_type, **fields)
    await socket.connection.close()
    return Reply(json.dumps(event), event.get("code"), event.get("code") in SOCKET_REFUSAL_CODES)


async def send_request(scenario, rule, caller_name):
    values = rule.get_values(scenario, caller_name)
    client = scenario.clients[caller_name]
    method, path = fill_template(rule.route, values).split()
    body = fill_template(rule.body, values)
    if method == "SOCKET":
        return await send_socket_event(client, path, body or {})
    response = await client.request(
        method,
        path,
        json=body,
        params=fill_template(rule.query, values),
        files=rule.file and {"file": rule.file},
    )
    if response.is_success:
        return Reply(response.text)
    return Reply(response.text, response.json()["code"], response.status_code in REFUSAL_STATUSES)


def describe_outcome(rule, caller_name, reply):
    for text, reader_names in READERS_BY_TEXT.items():
        if text in reply.text and caller_name not in reader_names:
            return f"disclosed {text}"
    if reply.error_code in (None, rule.accepted_error):
        return "allowed"
    if reply.is_refusal or reply.error_code == rule.refusal_error:
        return "refused"
    return reply.text


def group_callers(rule):
    """Group the callers who cannot affect each other's result, to be sent concurrently."""
    is_independent = rule.allowed >= ACTIVE and not rule.has_shared_effect
    if is_independent or rule.route.startswith("GET") or not rule.allowed:
        return [sorted(EVERYONE)]
    return [sorted(EVERYONE - rule.allowed), *([name] for name in sorted(rule.allowed))]


def test_every_route_and_socket_event_has_a_rule(settings, runtime):
    paths = create_app(settings, runtime.services).openapi()["paths"]
    http_routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}
    socket_events = {f"SOCKET {event_type}" for event_type in ["ping", *HANDLERS]}

    assert {rule.route for rule in RULES} == http_routes | socket_events


@pytest.mark.parametrize("rule", RULES, ids=lambda rule: rule.name)
async def test_only_the_listed_callers_are_allowed(scenario, runtime, rule):
    outcomes = {}
    for caller_names in group_callers(rule):
        replies = await asyncio.gather(
            *(send_request(scenario, rule, name) for name in caller_names)
        )
        for name, reply in zip(caller_names, replies, strict=True):
            outcomes[name] = describe_outcome(rule, name, reply)
        if not rule.route.startswith("GET"):
            await restore_snapshot(runtime)

    assert outcomes == {name: "allowed" if name in rule.allowed else "refused" for name in EVERYONE}

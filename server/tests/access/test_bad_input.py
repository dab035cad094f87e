"""Mutates the valid request of every HTTP route and socket event, as a caller who is allowed."""

import base64
from datetime import date, datetime
from random import Random
from unittest.mock import patch
from urllib.parse import quote, urlencode
from uuid import UUID

import pytest
import websockets
from structlog.testing import capture_logs

from rostrum import pagination
from rostrum.realtime.protocol import CloseCode
from tests.access.all_rules import RULES
from tests.access.mutations import (
    BAD_TEXTS,
    BAD_VALUES_BY_TYPE,
    DOCUMENT,
    SAMPLES_BY_TYPE,
    encode_json,
    generate_field_mutations,
    generate_mutations,
    list_variants,
)
from tests.access.rule import fill_template
from tests.access.snapshot import restore_snapshot

# One rule per route: the last of those with the most allowed callers.
RULES_BY_ROUTE = {rule.route: rule for rule in sorted(RULES, key=lambda rule: len(rule.allowed))}
SOCKET_RULES = [rule for route, rule in RULES_BY_ROUTE.items() if route.startswith("SOCKET")]
HTTP_RULES = [rule for rule in RULES_BY_ROUTE.values() if rule not in SOCKET_RULES]
EVENT_SCHEMAS = {
    schema["properties"]["type"]["const"]: schema
    for schema in list_variants({"$ref": "ClientEvent"})
}
TYPE_NAMES = {
    str: "string",
    int: "integer",
    bool: "boolean",
    UUID: "uuid",
    date: "date",
    datetime: "date-time",
}
BAD_SEGMENTS = [*BAD_TEXTS, SAMPLES_BY_TYPE["uuid"], "-1", str(2**31), str(10**30)]
BAD_FILES = [b"", b"\x00" * 64, b"\xff\xfe\x00\xd8", b"Name,Email\na\x00b,a\x00@birch.example\n"]


def get_operation(rule):
    method, path = rule.route.split()
    return DOCUMENT["paths"][path][method.lower()]


def select_rules(predicate):
    rules = [rule for rule in HTTP_RULES if predicate(get_operation(rule))]
    return pytest.mark.parametrize("rule", rules, ids=lambda rule: rule.route)


def get_parameter_schemas(operation, location):
    schemas = {}
    for parameter in operation.get("parameters", []):
        if parameter["in"] == location:
            # A model's fields are separate parameters.
            fields = list_variants(parameter["schema"])[0].get("properties")
            schemas |= fields or {parameter["name"]: parameter["schema"]}
    return schemas


def get_body_schema(operation):
    content = operation.get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def encode_cursor(values):
    return base64.urlsafe_b64encode(encode_json(values).encode()).decode()


class RuleClient:
    """Sends variations of one rule's request, each against the scenario's original rows."""

    def __init__(self, scenario, runtime, rule):
        caller_name = "state_officer" if "state_officer" in rule.allowed else None
        caller_name = caller_name or min(rule.allowed, default="owner")
        self.client = scenario.clients[caller_name]
        self.runtime = runtime
        self.rule = rule
        self.values = rule.get_values(scenario, caller_name)
        self.body = fill_template(rule.body, self.values)
        self.query = fill_template(rule.query, self.values)
        self.random = Random(rule.route)
        self.socket = None
        self.failures = []

    async def send_request(self, *, segments=None, query=None, body=None, file=None, headers=None):
        method, path = self.rule.route.format(**self.values | (segments or {})).split()
        parameters = {
            name: value for name, value in (query or self.query).items() if value is not None
        }
        url = f"{path}?{urlencode(parameters, doseq=True, errors='surrogatepass')}"
        if self.rule.file:
            options = {"files": {"file": self.rule.file if file is None else file}}
        else:
            headers = {"Content-Type": "application/json", **(headers or {})}
            options = {"content": body or encode_json(self.body), "headers": headers}

        response = await self.client.request(method, url, **options)
        if response.status_code == 429:
            await restore_snapshot(self.runtime)
            response = await self.client.request(method, url, **options)
        if response.is_server_error:
            self.failures.append(ascii([url[:300], body and body[:300], file, headers]))
        if response.is_success and method != "GET":
            await restore_snapshot(self.runtime)

    async def send_frame(self, text):
        self.socket = self.socket or await self.client.connect_socket()
        await self.socket.connection.send(text)
        try:
            reply = await self.socket.take_event(lambda event: "requestId" in event)
        except websockets.ConnectionClosed as error:
            self.socket = None
            if error.rcvd.code != CloseCode.PROTOCOL_ERROR:
                self.failures.append(text[:300])
            return
        if reply["type"] == "ack":
            await restore_snapshot(self.runtime)
        elif reply["code"] == "server_error":
            self.failures.append(text[:300])


@pytest.fixture
async def rule_client(scenario, runtime, rule):
    """Also fails on an error that only the log shows, such as one after the commit."""
    with capture_logs() as logs:
        yield RuleClient(scenario, runtime, rule)
        await runtime.wait_for_background_tasks()
    assert {repr(entry["exc_info"])[:300] for entry in logs if "exc_info" in entry} == set()


@select_rules(get_body_schema)
async def test_bad_body_gives_no_server_error(rule_client, rule):
    schema = get_body_schema(get_operation(rule))
    for body in generate_mutations(schema, rule_client.body, rule_client.random):
        await rule_client.send_request(body=encode_json(body))
    await rule_client.send_request(body=b'{"\xff')

    assert rule_client.failures == []


@select_rules(lambda operation: get_parameter_schemas(operation, "query"))
async def test_bad_query_parameter_gives_no_server_error(rule_client, rule):
    schema = {"properties": get_parameter_schemas(get_operation(rule), "query")}
    for query in generate_field_mutations(schema, rule_client.query, rule_client.random):
        await rule_client.send_request(query=query)

    assert rule_client.failures == []


@select_rules(lambda operation: "cursor" in get_parameter_schemas(operation, "query"))
async def test_bad_value_in_cursor_gives_no_server_error(rule_client):
    with patch.object(pagination, "decode_cursor", wraps=pagination.decode_cursor) as decode_cursor:
        await rule_client.send_request(query=rule_client.query | {"cursor": "0"})
    sort_columns = decode_cursor.call_args.args[1] if decode_cursor.called else []
    type_names = [TYPE_NAMES[column.type.python_type] for column in sort_columns]
    sort_key = [SAMPLES_BY_TYPE[name] for name in type_names]

    for index, type_name in enumerate(type_names):
        for value in [None, *BAD_VALUES_BY_TYPE.get(type_name, [])]:
            cursor = encode_cursor([*sort_key[:index], value, *sort_key[index + 1 :]])
            await rule_client.send_request(query=rule_client.query | {"cursor": cursor})

    assert rule_client.failures == []


@select_rules(lambda operation: get_parameter_schemas(operation, "path"))
async def test_bad_path_segment_gives_no_server_error(rule_client, rule):
    for name, schema in get_parameter_schemas(get_operation(rule), "path").items():
        is_uuid = schema.get("format") == "uuid"
        uuid_segments = [SAMPLES_BY_TYPE["uuid"], rule_client.random.choice(BAD_TEXTS)]
        for segment in uuid_segments if is_uuid else BAD_SEGMENTS:
            await rule_client.send_request(segments={name: quote(segment, errors="surrogatepass")})

    assert rule_client.failures == []


@select_rules(lambda operation: get_parameter_schemas(operation, "header"))
async def test_bad_header_gives_no_server_error(rule_client, rule):
    for name in get_parameter_schemas(get_operation(rule), "header"):
        for text in BAD_TEXTS:
            await rule_client.send_request(headers={name: quote(text, errors="surrogatepass")})

    assert rule_client.failures == []


@select_rules(lambda operation: "requestBody" in operation and not get_body_schema(operation))
async def test_bad_file_gives_no_server_error(rule_client, rule):
    for content in [*BAD_FILES, rule.file[: len(rule.file) // 2]]:
        await rule_client.send_request(file=content)

    assert rule_client.failures == []


@pytest.mark.parametrize("rule", SOCKET_RULES, ids=lambda rule: rule.route)
async def test_bad_socket_event_gives_no_server_error(rule_client, rule):
    event_type = rule.route.split()[1]
    event = {"type": event_type, "requestId": 1, **(rule_client.body or {})}
    for frame in generate_mutations(EVENT_SCHEMAS[event_type], event, rule_client.random):
        await rule_client.send_frame(encode_json(frame))

    assert rule_client.failures == []


@pytest.mark.parametrize("rule", [RULES_BY_ROUTE["SOCKET ping"]], ids=["authenticate"])
async def test_bad_authentication_event_closes_the_socket(rule_client):
    event = {"type": "authenticate", "requestId": 1, "token": "unknown"}
    close_codes = set()
    for frame in generate_mutations(EVENT_SCHEMAS["authenticate"], event, rule_client.random):
        socket = await rule_client.client.open_socket()
        await socket.connection.send(encode_json(frame))
        close_codes.add(await socket.wait_for_close())

    assert close_codes == {CloseCode.PROTOCOL_ERROR, CloseCode.UNAUTHORIZED}


@pytest.mark.parametrize("rule", [RULES_BY_ROUTE["SOCKET message.send"]], ids=["message.send"])
async def test_message_with_lone_surrogate_is_refused_without_closing_the_socket(rule_client):
    socket = await rule_client.client.connect_socket()
    event = {"type": "message.send", "requestId": 1, **rule_client.body, "text": "a\ud800"}

    await socket.connection.send(encode_json(event))

    assert (await socket.wait_for_event("error"))["code"] == "invalid_input"

"""Derives bad values from a valid value and its JSON schema."""

import json

from rostrum.config import SERVER_DIRECTORY
from tests.access.scenario import TIMES

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
NESTED_LIST = "<nested list>"
HUGE_INTEGER = "<huge integer>"
# Values that `json.dumps` cannot write. `encode_json` substitutes them.
JSON_BY_PLACEHOLDER = {NESTED_LIST: "[" * 5000 + "]" * 5000, HUGE_INTEGER: "9" * 5000}

# U+FDFA normalizes to 18 characters.
SPECIAL_CHARACTERS = "%_\\'\"&|!(:*\r\n\u202e\uffff" + "\ufdfa" * 20
BAD_TEXTS = ["a\x00b", "a\ud800", " ", SPECIAL_CHARACTERS, "a" * 3000]
# By `format`, or else by `type`. Many pass validation, and so reach the service and the database.
BAD_VALUES_BY_TYPE = {
    "string": BAD_TEXTS,
    "integer": [-1, 0, 2**31 - 1, 2**31, 2**63, 10**30],
    "uuid": [UNKNOWN_ID],
    "email": ["a\x00@birch.example", "\ud800@birch.example", "é" * 60 + "@xn--a.example"],
    "uri": ["https://[", "https://campusvotes.example/\x00", "https://campusvotes.example/\ud800"],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "0001-01-01T00:00:00Z",
        "9999-12-31T23:59:59-23:59",
        "9999-12-31T23:59:59Z",
        "2027-01-01T00:00:00",
    ],
    "array": [[]],
    "object": [{}, {"\ud800\x00": 1}],
}
EXTREME_RANGES = [
    (f"{day}T00:00:00{offset}", f"{day}T23:00:00{offset}")
    for day, offset in [("0001-01-01", "+14:00"), ("2100-12-31", "Z"), ("9999-12-31", "-14:00")]
]
WRONG_TYPES = [True, -1.5, 1e308, float("nan"), "text", "\ud800", [None], {"a": {}}]
SAMPLES_BY_TYPE = {
    "string": "000000",
    "integer": 1,
    "boolean": True,
    "uuid": UNKNOWN_ID,
    "email": "sample@birch.example",
    "date": "2027-01-01",
    "date-time": TIMES["startsAt"],
}


def encode_json(value):
    text = json.dumps(value)
    for placeholder, replacement in JSON_BY_PLACEHOLDER.items():
        text = text.replace(f'"{placeholder}"', replacement)
    return text


def list_variants(schema):
    """Resolve `$ref`, and flatten unions without their null."""
    if "$ref" in schema:
        return list_variants(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if options := schema.get("anyOf") or schema.get("oneOf"):
        return [variant for option in options for variant in list_variants(option)]
    return [] if schema.get("type") == "null" else [schema]


def get_type_name(variant):
    return variant.get("format", variant.get("type"))


def list_choices(variant):
    return [variant["const"]] if "const" in variant else variant.get("enum", [])


def build_sample(schema):
    """Return a value for a field that the valid request leaves out."""
    variant = list_variants(schema)[0]
    return next(iter(list_choices(variant)), SAMPLES_BY_TYPE.get(get_type_name(variant)))


def generate_field_mutations(variant, value, random):
    required = {
        name: build_sample(variant["properties"][name]) for name in variant.get("required", [])
    }
    base = required | (value if isinstance(value, dict) else {})
    for name, schema in variant.get("properties", {}).items():
        for mutation in generate_mutations(schema, base.get(name), random):
            yield base | {name: mutation}
    # A range whose ends are both extreme passes the check that it is short.
    if "startsAt" in base:
        for start_time, end_time in EXTREME_RANGES:
            yield base | {"startsAt": start_time, "endsAt": end_time}


def generate_mutations(schema, value, random):
    """Yield copies of `value` with one part replaced, at any depth, optional fields included."""
    yield None
    yield from random.sample([*WRONG_TYPES, *JSON_BY_PLACEHOLDER], 2)
    for variant in list_variants(schema):
        yield from list_choices(variant) or BAD_VALUES_BY_TYPE.get(get_type_name(variant), [])
        yield from generate_field_mutations(variant, value, random)
        if "items" in variant:
            items = value or [build_sample(variant["items"])]
            yield items * 2
            for mutation in generate_mutations(variant["items"], items[0], random):
                yield [mutation, *items[1:]]

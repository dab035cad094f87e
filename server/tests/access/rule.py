import re
from dataclasses import dataclass, field
from typing import Any


@dataclass(frozen=True)
class Rule:
    """Who may use `route`: "METHOD /path" as in the OpenAPI file, or "SOCKET event.type".

    `{name}` in any string stands for a value of the scenario; `ids` substitutes another value for
    a name. Every caller outside `allowed` must be refused.
    """

    route: str
    allowed: set[str]
    body: Any = None
    query: dict[str, Any] = field(default_factory=dict)
    ids: dict[str, str] = field(default_factory=dict)
    file: bytes | None = None
    # The error that shows an allowed caller was authorized, where the request cannot succeed.
    accepted_error: str | None = None
    # An error that counts as a refusal, beside 401, 403 and 404.
    refusal_error: str | None = None
    # A route that every member may use is called concurrently, unless the calls interact.
    has_shared_effect: bool = False

    @property
    def name(self):
        return " ".join([self.route, *self.ids.values(), *map(str, self.query.values())])

    def get_values(self, scenario, caller_name):
        substitutions = {name: scenario.values[other] for name, other in self.ids.items()}
        return scenario.values | substitutions | {"caller_name": caller_name}


def fill_template(template, values):
    if isinstance(template, dict):
        return {key: fill_template(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [fill_template(item, values) for item in template]
    if isinstance(template, str):
        placeholder = re.fullmatch(r"\{(\w+)\}", template)
        return values[placeholder[1]] if placeholder else template.format(**values)
    return template

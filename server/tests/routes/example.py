"""A request whose strings may name records: `{invoice}` or `{invoice.lines.0}` stands for an id."""

import json
import re
from copy import deepcopy
from dataclasses import dataclass, field, replace
from functools import cached_property
from urllib.parse import urlencode
from uuid import uuid4

from dhuri.core.access import WriteRule, find_access_rule
from dhuri.core.runtime import list_routes
from dhuri.domains import DOMAINS

PLACEHOLDER_PATTERN = re.compile(r"{([\w.]+)}")
ROUTES = {f"{min(route.methods)} {route.path}": route for route in list_routes(DOMAINS)}


def resolve_placeholder(records, placeholder):
    value = records
    for key in placeholder.split("."):
        value = value[int(key) if key.isdigit() else key]
    return value["id"] if isinstance(value, dict) else value


@dataclass(frozen=True)
class Example:
    method: str
    path: str
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)
    file_content: bytes | None = field(default=None, repr=False)

    @cached_property
    def route_name(self):
        return next(
            name
            for name, route in ROUTES.items()
            if self.method in route.methods and route.path_regex.match(self.path)
        )

    @property
    def access_rule(self):
        return find_access_rule(ROUTES[self.route_name])

    @property
    def is_queueable(self):
        return isinstance(self.access_rule, WriteRule) and self.file_content is None

    @cached_property
    def text(self):
        return json.dumps({"path": self.path, "query": self.query, "body": self.body})

    def list_placeholders(self):
        return PLACEHOLDER_PATTERN.findall(self.text)

    def fill_placeholders(self, values):
        """`values` has one string for each of `list_placeholders()`."""
        iterator = iter(values)
        return replace(
            self, **json.loads(PLACEHOLDER_PATTERN.sub(lambda _: next(iterator), self.text))
        )

    def resolve_records(self, records):
        placeholders = self.list_placeholders()
        return self.fill_placeholders(resolve_placeholder(records, name) for name in placeholders)

    def override_body(self, **fields):
        return replace(self, body=self.body | fields)

    def get_value(self, location):
        value = vars(self)
        for key in location:
            value = value and (value[key] if isinstance(key, int) else value.get(key))
        return value

    def override_value(self, location, value):
        parts = deepcopy({"query": self.query, "body": self.body})
        return replace(self, **insert_value(parts, location, value))

    def send_directly(self, client):
        if self.file_content is not None:
            options = {"data": self.body, "files": {"file": ("upload", self.file_content)}}
            return client.request(self.method, self.path, **options)
        return client.http.request(
            self.method,
            # httpx's own encoders refuse NaN and lone surrogates, which other clients do send.
            f"{self.path}?{urlencode(self.query, errors='surrogatepass')}",
            content=None if self.method == "GET" else json.dumps(self.body),
            headers=client.headers | {"Content-Type": "application/json"},
        )

    def send_as_operation(self, client):
        body = {"client_op_id": str(uuid4()), "method": self.method, "path": self.path}
        return Example("POST", "/ops", body=body | {"body": self.body}).send_directly(client)

    def send_direct_and_queued(self, client):
        responses = [self.send_directly(client)]
        return [*responses, self.send_as_operation(client)] if self.is_queueable else responses


def insert_value(container, location, value):
    """Return `container` with `value` at `location`, whose missing levels are created."""
    if not location:
        return value
    key, *rest = location
    if isinstance(key, int):
        first, *others = container if isinstance(container, list) and container else [None]
        return [insert_value(first, rest, value), *others]
    fields = container if isinstance(container, dict) else {}
    return fields | {key: insert_value(fields.get(key), rest, value)}


def build_example(request_line, /, file_content=None, **fields):
    method, path = request_line.split()
    if method == "GET":
        return Example(method, path, query=fields)
    return Example(method, path, body=fields, file_content=file_content)

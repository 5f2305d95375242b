"""Forwards a queued operation, in process, to the entity route that a direct call would reach."""

import json
from collections.abc import Sequence

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.datastructures import MutableHeaders
from starlette.types import Message, Receive, Scope, Send

from dhuri.core.access import JSON_MEDIA_TYPE, WriteRule, find_access_rule
from dhuri.core.errors import InvalidInputError
from dhuri.core.request_logging import REQUEST_ID_HEADER, current_request_id
from dhuri.core.runtime import Domain, list_routes
from dhuri.sync.schemas import PendingOp

FORWARDED_HEADERS = ("authorization", "x-company-id", "x-device-id")
CONNECTION_SCOPE_KEYS = ("type", "asgi", "http_version", "scheme", "server", "client")


class ReplayResponse(Response):
    """Answers a request to `/ops` by running the application again, on `operation`'s request."""

    def __init__(self, operation: PendingOp) -> None:
        super().__init__()
        self.operation = operation

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await forward_operation(Request(scope, receive), self.operation, send)


def replay_operation(domains: Sequence[Domain], operation: PendingOp) -> Response:
    if not targets_write_route(domains, operation):
        raise InvalidInputError(
            "The server does not accept this kind of change.",
            code="unknown_operation",
            field="path",
        )
    return ReplayResponse(operation)


def targets_write_route(domains: Sequence[Domain], operation: PendingOp) -> bool:
    route = find_route(domains, operation.method, operation.path)
    return route is not None and isinstance(find_access_rule(route), WriteRule)


async def forward_operation(request: Request, operation: PendingOp, send: Send) -> None:
    body = json.dumps(operation.body or {}).encode()
    unread_messages: list[Message] = [{"type": "http.request", "body": body}]

    async def receive_operation() -> Message:
        return unread_messages.pop() if unread_messages else await request.receive()

    await request.app(build_scope(request, operation), receive_operation, send)


def build_scope(request: Request, operation: PendingOp) -> Scope:
    headers = {name: request.headers[name] for name in FORWARDED_HEADERS if name in request.headers}
    headers |= {"content-type": JSON_MEDIA_TYPE, "idempotency-key": str(operation.client_op_id)}
    if operation.attempt:
        headers["x-attempt"] = str(operation.attempt)
    headers[REQUEST_ID_HEADER] = current_request_id.get()
    return {key: value for key, value in request.scope.items() if key in CONNECTION_SCOPE_KEYS} | {
        "method": operation.method,
        "path": operation.path,
        "query_string": b"",
        "headers": MutableHeaders(headers).raw,
    }


def find_route(domains: Sequence[Domain], method: str, path: str) -> APIRoute | None:
    for route in list_routes(domains):
        if method in (route.methods or ()) and route.path_regex.match(path):
            return route
    return None

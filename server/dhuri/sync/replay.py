"""Forwards a queued operation, in process, to the entity route that a direct call would reach."""

import json
from collections.abc import Iterator, Sequence

import httpx
from fastapi import Request, Response
from fastapi.routing import APIRoute

from dhuri.core.access import JSON_MEDIA_TYPE, WriteRule, find_access_rule
from dhuri.core.errors import InvalidInputError
from dhuri.core.request_logging import REQUEST_ID_HEADER, current_request_id
from dhuri.core.runtime import Domain
from dhuri.sync.schemas import PendingOp

FORWARDED_HEADERS = ("authorization", "x-company-id", "x-device-id")


async def replay_operation(
    request: Request, domains: Sequence[Domain], operation: PendingOp
) -> Response:
    route = find_route(domains, operation.method, operation.path)
    if route is None or not isinstance(find_access_rule(route), WriteRule):
        raise InvalidInputError(
            "The server does not accept this kind of change.",
            code="unknown_operation",
            field="path",
        )

    headers = {name: request.headers[name] for name in FORWARDED_HEADERS if name in request.headers}
    headers |= {"content-type": JSON_MEDIA_TYPE, "idempotency-key": str(operation.client_op_id)}
    headers[REQUEST_ID_HEADER] = current_request_id.get()
    forwarded_request = httpx.Request(
        operation.method,
        f"http://localhost{operation.path}",
        headers=httpx.Headers(headers, encoding="latin-1"),
        content=json.dumps(operation.body or {}),
    )
    response = await httpx.ASGITransport(request.app).handle_async_request(forwarded_request)
    return Response(await response.aread(), response.status_code, media_type=JSON_MEDIA_TYPE)


def list_routes(domains: Sequence[Domain]) -> Iterator[APIRoute]:
    for domain in domains:
        for router in domain.routers:
            yield from (route for route in router.routes if isinstance(route, APIRoute))


def find_route(domains: Sequence[Domain], method: str, path: str) -> APIRoute | None:
    for route in list_routes(domains):
        if method in (route.methods or ()) and route.path_regex.match(path):
            return route
    return None

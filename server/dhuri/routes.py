"""Every route of the API, and their OpenAPI description."""

from functools import cache
from typing import Any

from fastapi import APIRouter, Depends, FastAPI
from fastapi.routing import APIRoute

from dhuri import health
from dhuri.core.access import WriteRule, find_access_rule
from dhuri.core.errors import ErrorBody
from dhuri.core.request_headers import declare_company_headers, declare_write_headers
from dhuri.core.runtime import Domain, list_routes
from dhuri.domains import DOMAINS

ROUTES = list(list_routes([Domain(routers=[health.router]), *DOMAINS]))


@cache
def build_openapi() -> dict[str, Any]:
    api = FastAPI(
        title="Dhuri",
        version="0.1.0",
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
        generate_unique_id_function=lambda route: route.name,
    )
    for route in ROUTES:
        router = APIRouter()
        router.routes.append(route)
        api.include_router(router, dependencies=list_header_dependencies(route))
    return api.openapi()


def list_header_dependencies(route: APIRoute) -> list[Any]:
    rule = find_access_rule(route)
    if isinstance(rule, WriteRule):
        return [Depends(declare_write_headers)]
    return [Depends(declare_company_headers)] if rule else []

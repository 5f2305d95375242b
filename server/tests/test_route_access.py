"""Tries every company route as each kind of caller who must be refused."""

import re
from dataclasses import replace
from uuid import uuid4

import pytest

from dhuri.companies.roles import list_default_permission_keys
from dhuri.core.access import WriteRule, find_access_rule
from dhuri.core.permissions import RoleKey
from dhuri.domains import DOMAINS
from dhuri.sync.replay import list_routes
from tests.support.clients import add_user, create_company

COMPANY_ROUTES = [route for route in list_routes(DOMAINS) if find_access_rule(route)]


def list_routes_needing_more_than(permission_keys):
    return [
        route
        for route in COMPANY_ROUTES
        if (permissions := find_access_rule(route).permissions)
        and not any(permission.key in permission_keys for permission in permissions)
    ]


def find_other_answers(client, routes, expected_code):
    """Call each route directly and, if it writes, through /ops. Return the unexpected answers."""
    answers = {}
    for route in routes:
        [method] = route.methods
        path = re.sub(r"{\w+}", str(uuid4()), route.path)
        answers[f"{method} {route.path}"] = client.request(method, path)
        if isinstance(find_access_rule(route), WriteRule):
            answers[f"/ops {method} {route.path}"] = client.send_operation(method, path)
    assert answers
    return {
        name: response.status_code
        for name, response in answers.items()
        if response.json().get("code") != expected_code
    }


def test_every_route_refuses_an_invalid_token(owner):
    anonymous = replace(owner, access_token="invalid")

    assert find_other_answers(anonymous, COMPANY_ROUTES, "not_authenticated") == {}


def test_every_route_refuses_a_user_of_another_company(owner):
    stranger = replace(create_company(owner.http), company_id=owner.company_id)

    assert find_other_answers(stranger, COMPANY_ROUTES, "company_access_denied") == {}


@pytest.mark.parametrize("role_key", [key for key in RoleKey if key != RoleKey.OWNER])
def test_every_route_refuses_a_role_without_its_permission(owner, role_key):
    routes = list_routes_needing_more_than(list_default_permission_keys(role_key))

    assert find_other_answers(add_user(owner, role_key), routes, "permission_denied") == {}

from fastapi.testclient import TestClient

from dhuri.core.dispatch import get_first_segment
from dhuri.routes import ROUTES


def test_every_route_starts_with_a_literal_segment():
    assert [route.path for route in ROUTES if "{" in get_first_segment(route.path)] == []


def test_unknown_first_segment_gets_the_same_error_as_an_unknown_later_one(owner):
    response = owner.get("/unknown")

    assert response.status_code == 404
    assert response.json() == owner.get("/health/unknown").json()


def test_unknown_method_of_a_known_path_is_not_allowed(owner):
    assert owner.delete("/items").status_code == 405


def test_trailing_slash_redirects_to_the_route(owner):
    response = owner.request("GET", "/items/", follow_redirects=False)

    assert response.next_request.url.path == "/items"


def test_route_is_found_below_a_root_path(owner):
    http = TestClient(owner.http.app, root_path="/api")

    assert http.get("/api/health").status_code == 200

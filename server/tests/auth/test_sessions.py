from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.accounts import get_profile, join_company, sign_in
from tests.support.clients import read_success


@pytest.fixture
def tokens(owner):
    _, email = join_company(owner)
    return sign_in(owner.http, email).json()


def refresh_tokens(http, tokens):
    return http.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


def test_access_token_expires_after_15_minutes(http, tokens):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert get_profile(http, tokens).status_code == 401


def test_access_token_that_has_been_used_still_expires(http, tokens):
    read_success(get_profile(http, tokens))

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert get_profile(http, tokens).status_code == 401


def test_refresh_tolerates_a_lost_response(http, tokens):
    read_success(refresh_tokens(http, tokens))

    assert refresh_tokens(http, tokens).status_code == 200


def test_late_copy_of_a_refresh_does_not_void_the_token_in_use(http, tokens):
    received_tokens = refresh_tokens(http, tokens).json()
    read_success(refresh_tokens(http, tokens))

    assert refresh_tokens(http, received_tokens).status_code == 200


def test_using_one_successor_voids_the_others(http, tokens):
    successors = [refresh_tokens(http, tokens).json() for _ in range(2)]
    read_success(refresh_tokens(http, successors[0]))

    assert refresh_tokens(http, successors[1]).status_code == 401


def test_refresh_token_is_void_once_its_successor_is_used(http, tokens):
    read_success(refresh_tokens(http, refresh_tokens(http, tokens).json()))

    assert refresh_tokens(http, tokens).status_code == 401


def test_logout_voids_both_tokens(http, tokens):
    read_success(
        http.post("/auth/logout", headers={"Authorization": f"Bearer {tokens['access_token']}"})
    )

    assert get_profile(http, tokens).status_code == 401
    assert refresh_tokens(http, tokens).status_code == 401

import pytest
from sqlalchemy import delete

from dhuri.auth.models import Identity
from dhuri.core.database import create_database_engine
from dhuri.core.tenancy import DeviceSession
from tests.support.accounts import (
    PASSWORD,
    generate_email,
    generate_phone,
    get_profile,
    override_runtime,
    override_settings,
    request_code,
)
from tests.support.database import create_temporary_database
from tests.support.factories import run_concurrently


def register_identity(http, email=None, **overrides):
    body = {"name": "Asha", "email": email or generate_email(), "password": PASSWORD}
    return http.post("/auth/register", json=body | overrides)


@pytest.fixture(scope="module")
def empty_engine():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        yield engine
        engine.dispose()


@pytest.fixture
def empty_http(http, empty_engine):
    with override_runtime(http, engine=empty_engine):
        yield http
    with empty_engine.begin() as connection:
        connection.execute(delete(DeviceSession))
        connection.execute(delete(Identity))


@pytest.fixture
def signup_http(owner):
    with override_settings(owner.http, allow_signup=True):
        yield owner.http


def test_first_registration_needs_no_code_and_may_create_a_company(empty_http):
    tokens = register_identity(empty_http).json()

    assert get_profile(empty_http, tokens).json()["can_create_company"] is True


def test_only_one_of_concurrent_first_registrations_succeeds(empty_http):
    responses = run_concurrently(lambda: register_identity(empty_http), 6)

    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403, 403, 403]


def test_later_registration_needs_an_invitation(owner):
    assert register_identity(owner.http).status_code == 403


def test_signup_without_a_code_is_refused(signup_http):
    assert register_identity(signup_http).json()["field_errors"] == {
        "code": "Enter the code that was sent to you."
    }


def test_signup_with_the_code_of_another_address_is_refused(signup_http):
    code = request_code(signup_http, generate_email())

    assert register_identity(signup_http, code=code).status_code == 401


def test_signup_stores_only_the_identifier_that_the_code_proves(signup_http):
    email = generate_email()
    code = request_code(signup_http, email)

    tokens = register_identity(signup_http, email, code=code, phone=generate_phone()).json()

    profile = get_profile(signup_http, tokens).json()
    assert (profile["email"], profile["phone"]) == (email, None)


def test_short_password_is_refused(http):
    assert register_identity(http, password="short").json()["field_errors"] == {
        "password": "Use at least 8 characters."
    }

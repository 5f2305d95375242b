"""Servers with recorded messages, and the sign-in steps that several test modules share."""

import re
import secrets
from contextlib import contextmanager
from dataclasses import dataclass, field, replace
from uuid import uuid4

from tests.support.clients import read_success

PASSWORD = "first-password"
NEW_PASSWORD = "second-password"


@dataclass
class MessageRecorder:
    """Implements MailSender and SmsGateway, and keeps the last body for each recipient."""

    bodies: dict[str, str] = field(default_factory=dict)

    def send_mail(self, recipient, _subject, body):
        self.bodies[recipient] = body

    def send_sms(self, phone, body):
        self.bodies[phone] = body


@contextmanager
def override_runtime(http, **fields):
    runtime = http.app.state.runtime
    http.app.state.runtime = replace(runtime, **fields)
    try:
        yield
    finally:
        http.app.state.runtime = runtime


def override_settings(http, **fields):
    return override_runtime(
        http, settings=http.app.state.runtime.settings.model_copy(update=fields)
    )


@contextmanager
def record_messages(http):
    recorder = MessageRecorder()
    with override_runtime(http, mail_sender=recorder, sms_gateway=recorder):
        yield recorder.bodies


def generate_email():
    return f"{uuid4().hex}@example.com"


def generate_phone():
    return f"+919{secrets.randbelow(10**9):09}"


def request_code(http, identifier):
    with record_messages(http) as bodies:
        read_success(http.post("/auth/otp/request", json={"identifier": identifier}))
    return re.search(r"\d{6}", bodies[identifier])[0]


def verify_code(http, identifier, code):
    return http.post("/auth/otp/verify", json={"identifier": identifier, "code": code})


def sign_in(http, identifier, password=PASSWORD):
    return http.post("/auth/login", json={"identifier": identifier, "password": password})


def get_profile(http, tokens):
    return http.get("/auth/profile", headers={"Authorization": f"Bearer {tokens['access_token']}"})


def get_role_id(client, role_key):
    return next(role["id"] for role in client.list_records("/roles") if role["key"] == role_key)


def build_user(admin, role_key="store_keeper", **overrides):
    body = {"name": "Meena", "email": generate_email(), "role_ids": [get_role_id(admin, role_key)]}
    return body | overrides


def issue_access_code(admin, user_id):
    return admin.post_json(f"/users/{user_id}/access-code")["code"]


def invite_user(admin, role_key="store_keeper", **overrides):
    """Return the new user's record and their invitation code."""
    user = admin.post_json("/users", build_user(admin, role_key, **overrides))
    return user, issue_access_code(admin, user["id"])


def redeem_code(http, identifier, code, password=PASSWORD):
    return http.post(
        "/auth/join", json={"identifier": identifier, "code": code, "password": password}
    )


def join_company(admin, role_key="store_keeper", **overrides):
    """Invite a person who joins with PASSWORD, and return their client and identifier."""
    user, code = invite_user(admin, role_key, **overrides)
    identifier = user["phone"] or user["email"]
    tokens = read_success(redeem_code(admin.http, identifier, code))
    return replace(admin, access_token=tokens["access_token"], user_id=user["id"]), identifier

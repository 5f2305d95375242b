"""HTTP clients that act as one user of one company."""

from dataclasses import dataclass, replace
from functools import cache
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from pydantic_core import from_json

from dhuri.auth.models import Identity
from dhuri.auth.sessions import start_session
from dhuri.companies.roles import get_default_role
from dhuri.core.caller import build_system_caller
from dhuri.core.database import open_session
from dhuri.core.identifiers import generate_id
from dhuri.core.tenancy import Company, Role, User
from dhuri.core.transaction import open_read_context, open_write_context
from dhuri.invariants import find_invariant_violations
from tests.support.company_template import build_company_template, replace_id_suffix


@dataclass(frozen=True)
class CompanyClient:
    http: TestClient
    access_token: str
    company_id: str
    branch_id: str
    location_id: str
    user_id: str = ""

    @property
    def runtime(self):
        return self.http.app.state.runtime

    @property
    def engine(self):
        return self.runtime.engine

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}", "X-Company-Id": self.company_id}

    def request(self, method, path, body=None, **options):
        return self.http.request(method, path, json=body, headers=self.headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None):
        return self.request("POST", path, body)

    def patch(self, path, body):
        return self.request("PATCH", path, body)

    def delete(self, path):
        return self.request("DELETE", path)

    def get_json(self, path, **params):
        return read_success(self.get(path, **params))

    def post_json(self, path, body=None):
        return read_success(self.post(path, body))

    def patch_json(self, path, body):
        return read_success(self.patch(path, body))

    def delete_json(self, path):
        return read_success(self.delete(path))

    def list_records(self, path, **params):
        return self.get_json(path, **params)["items"]

    def send_operation(self, method, path, body=None, client_op_id=None):
        operation = {"method": method, "path": path, "body": body}
        return self.post("/ops", {"client_op_id": client_op_id or str(uuid4()), **operation})

    def get_revision(self):
        """Return the company's revision, which every committed change raises."""
        with open_session(self.engine) as session:
            return session.get_one(Company, UUID(self.company_id)).latest_revision

    def open_read_context(self):
        return open_read_context(self.engine, build_system_caller(UUID(self.company_id)))

    def open_write_context(self):
        return open_write_context(self.engine, build_system_caller(UUID(self.company_id)))

    def find_invariant_violations(self):
        return find_invariant_violations(self.engine, UUID(self.company_id))


def read_success(response):
    assert response.is_success, response.text
    return from_json(response.content)


def issue_access_token(http, session, auth_subject):
    return start_session(session, http.app.state.runtime.settings, auth_subject, "").access_token


def create_signed_in_identity(http):
    """Return (auth_subject, access_token), without the cost of hashing a password."""
    identity = Identity(name="Test User", is_self_registered=True)
    # A copy of the identity gets another id, and with it another address.
    identity.email = f"{identity.id.hex}@example.com"
    with open_session(http.app.state.runtime.engine) as session, session.begin():
        session.add(identity)
        return identity.id, issue_access_token(http, session, identity.id)


def register_company(http, **overrides):
    """Post a Gujarat company with one branch and one store, and return its owner's client."""
    _, access_token = create_signed_in_identity(http)
    owner = CompanyClient(http, access_token, *(str(generate_id()) for _ in range(3)))
    body = {
        "id": owner.company_id,
        "name": "Test Engineering",
        "gstin": "24AAACT2727Q1Z2",
        "state_code": "24",
        "fy_start": "2026-04-01",
        "valuation": "FIFO",
        "branch": {"id": owner.branch_id, "name": "Rajkot plant"},
        "location": {"id": owner.location_id, "name": "Main store", "type": "warehouse"},
    }
    owner.post_json("/companies", body | overrides)
    return replace(owner, user_id=owner.list_records("/users")[0]["id"])


@cache
def load_template(http):
    """Return (owner, auth_subject, template) of the company that `create_company` copies."""
    owner = register_company(http)
    with owner.open_read_context() as context:
        auth_subject = context.get_row(User, UUID(owner.user_id)).auth_subject
    template = build_company_template(owner.engine, UUID(owner.company_id), auth_subject)
    return owner, auth_subject, template


def create_company(http):
    """Return the owner's client of a new company, equal to that of `register_company(http)`."""
    source, source_subject, template = load_template(http)
    with open_session(source.engine) as session, session.begin():
        id_suffix = template.insert_copy(session.connection())
        auth_subject = UUID(replace_id_suffix(source_subject, id_suffix))
        access_token = issue_access_token(http, session, auth_subject)
    source_ids = (source.company_id, source.branch_id, source.location_id, source.user_id)
    copied_ids = (replace_id_suffix(row_id, id_suffix) for row_id in source_ids)
    return CompanyClient(http, access_token, *copied_ids)


def add_user(owner, role_key=None, permissions=(), branch_ids=None):
    """Add a user with a default role or with exactly `permissions`, and return their client."""
    auth_subject, access_token = create_signed_in_identity(owner.http)
    with owner.open_write_context() as context:
        if role_key:
            role = get_default_role(context, role_key)
        else:
            role = context.add_row(Role(name=uuid4().hex, permissions=list(permissions)))
        user = User(
            auth_subject=auth_subject, name="Member", role_ids=[str(role.id)], branch_ids=branch_ids
        )
        context.add_row(user)
    return replace(owner, access_token=access_token, user_id=str(user.id))

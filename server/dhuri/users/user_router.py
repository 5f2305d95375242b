from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.auth.messages import CurrentMessageQueue
from dhuri.auth.rate_limits import CurrentRateLimiter
from dhuri.companies.entities import USERS
from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.permissions import USER_MANAGE
from dhuri.core.records import get_record
from dhuri.users import access_codes, users
from dhuri.users.schemas import AccessCode, UserCreate, UserUpdate

router = APIRouter(prefix="/users", tags=["Users"])

UserReader = Annotated[Reader, allow_view(USERS)]
UserWriter = Annotated[Writer, allow_write(USER_MANAGE)]


@router.get("", response_model=USERS.page_schema)
def list_users(query: Annotated[PageQuery, Query()], reader: UserReader) -> Response:
    return reader.run_query(list_page, USERS, query)


@router.get("/{user_id}", response_model=USERS.read_schema)
def get_user(user_id: UUID, reader: UserReader) -> Response:
    return reader.run_query(get_record, USERS, user_id)


@router.post("", status_code=201, response_model=USERS.read_schema)
def create_user(body: UserCreate, writer: UserWriter) -> Response:
    return writer.run_service(users.create_user, body)


@router.patch("/{user_id}", response_model=USERS.read_schema)
def update_user(user_id: UUID, body: UserUpdate, writer: UserWriter) -> Response:
    return writer.run_service(users.update_user, user_id, body)


@router.post("/{user_id}/sign-out", response_model=USERS.read_schema)
def sign_out_user(user_id: UUID, writer: UserWriter) -> Response:
    """End the person's sessions on every device."""
    return writer.run_service(users.sign_out_user, user_id)


@router.post("/{user_id}/access-code", response_model=AccessCode)
def issue_access_code(
    user_id: UUID, writer: UserWriter, limiter: CurrentRateLimiter, messages: CurrentMessageQueue
) -> Response:
    """Return a code for `POST /auth/join`: an invitation, or a password reset after joining."""
    limiter.count_message(str(user_id))
    return writer.run_service(
        access_codes.issue_access_code, writer.runtime.settings, messages, user_id
    )

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.auth.schemas import Identifier, NewPassword, SignInRequest, TypedCode
from dhuri.core.identifier_types import OptionalEmail, OptionalPhone
from dhuri.core.schemas import OMITTED, CreateModel, Name, RequestModel

IdSet = Annotated[set[UUID], Field(min_length=1, max_length=100)]


class UserUpdate(RequestModel):
    name: Name = OMITTED
    phone: OptionalPhone = None
    email: OptionalEmail = None
    role_ids: IdSet = OMITTED
    branch_ids: IdSet | None = Field(None, description="Null grants every branch.")
    active: bool = True


class UserCreate(UserUpdate, CreateModel):
    name: Name
    role_ids: IdSet


class AccessCode(BaseModel):
    code: str
    expires_at: datetime


class InvitationAcceptance(RequestModel):
    code: TypedCode


class AccessCodeLogin(InvitationAcceptance, SignInRequest):
    identifier: Identifier
    password: NewPassword = Field(
        description="The new password. To join with an existing identity, its current password."
    )


class RoleUpdate(RequestModel):
    name: Name = OMITTED
    permissions: set[Name] = Field(set(), max_length=500)


class RoleCreate(RoleUpdate, CreateModel):
    name: Name


class PermissionRead(BaseModel):
    key: str
    label: str
    section: str


class PermissionPage(BaseModel):
    items: list[PermissionRead]
    next_cursor: None = None

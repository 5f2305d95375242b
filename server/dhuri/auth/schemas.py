import re
from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, StringConstraints, model_validator

from dhuri.core.identifier_types import (
    OptionalEmail,
    OptionalPhone,
    normalize_email,
    normalize_phone,
)
from dhuri.core.schemas import Name, RequestModel, ShortText


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(text: str) -> str:
    return normalize_email(text) if is_email(text) else normalize_phone(text)


def normalize_code(text: str) -> str:
    return re.sub(r"[\s-]", "", text).upper()


Identifier = Annotated[str, Field(max_length=254), AfterValidator(normalize_identifier)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=200)]
NewPassword = Annotated[Password, Field(min_length=8)]
TypedCode = Annotated[str, Field(min_length=1, max_length=40), AfterValidator(normalize_code)]


class SignInRequest(RequestModel):
    device_name: ShortText = Field("", description="Shown in the person's list of devices.")


class Registration(SignInRequest):
    name: Name
    email: OptionalEmail = None
    phone: OptionalPhone = None
    password: NewPassword
    code: TypedCode | None = Field(
        None, description="The one-time code for `email`, or else `phone`. The first needs none."
    )

    @model_validator(mode="after")
    def require_identifier(self) -> Self:
        if not self.email and not self.phone:
            raise ValueError("Enter a phone number or an e-mail address.")
        return self


class PasswordLogin(SignInRequest):
    identifier: Identifier
    password: Password


class CodeRequest(RequestModel):
    identifier: Identifier


class CodeLogin(CodeRequest, SignInRequest):
    code: TypedCode


class PasswordReset(CodeLogin):
    password: NewPassword


class PasswordChange(RequestModel):
    current_password: Password = Field("", description="Empty for an identity without a password.")
    password: NewPassword


class ContactChange(CodeRequest):
    current_password: Password = Field("", description="Empty for an identity without a password.")
    code: TypedCode | None = Field(None, description="From `POST /auth/contact/code`.")


class ContactCodeReceipt(BaseModel):
    is_sent: bool = Field(
        description="False if the server lacks the channel, and so needs no code."
    )


class SignedInDevice(BaseModel):
    id: UUID
    device_name: str
    last_active_at: datetime
    is_current: bool


class SignedInDeviceList(BaseModel):
    items: list[SignedInDevice]


class CodeReceipt(BaseModel):
    """The same whether or not an account exists."""

    expires_in_seconds: int


class SignInOptions(BaseModel):
    registration: Literal["first", "code", "invitation"]


class TokenRefresh(RequestModel):
    refresh_token: str = Field(max_length=1000)


class TokenPair(BaseModel):
    access_token: str
    refresh_token: str


class Membership(BaseModel):
    company_id: UUID
    company_name: str
    user_id: UUID


class Profile(BaseModel):
    auth_subject: UUID
    name: str
    email: str | None
    phone: str | None
    has_password: bool
    can_create_company: bool
    memberships: list[Membership]

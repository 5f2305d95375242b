from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, StringConstraints, model_validator

from dhuri.core.identifier_types import (
    OptionalEmail,
    OptionalPhone,
    normalize_email,
    normalize_phone,
)
from dhuri.core.schemas import Name, RequestModel


def normalize_identifier(text: str) -> str:
    return normalize_email(text) if "@" in text else normalize_phone(text)


Identifier = Annotated[str, Field(max_length=254), AfterValidator(normalize_identifier)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=200)]
NewPassword = Annotated[Password, Field(min_length=8)]


class Registration(RequestModel):
    name: Name
    email: OptionalEmail = None
    phone: OptionalPhone = None
    password: NewPassword

    @model_validator(mode="after")
    def require_identifier(self) -> Self:
        if not self.email and not self.phone:
            raise ValueError("Enter a phone number or an e-mail address.")
        return self


class PasswordLogin(RequestModel):
    identifier: Identifier
    password: Password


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
    memberships: list[Membership]

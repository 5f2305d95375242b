"""The headers of company routes.

FastAPI builds a validator for each declared parameter of each route. For headers that hundreds of
routes share, that costs a worker megabytes, so dependencies call `parse_headers`, and only the
OpenAPI file declares the same models as parameters.
"""

from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.exceptions import RequestValidationError
from fastapi.security import HTTPBearer
from pydantic import BaseModel, Field, ValidationError

HeadersT = TypeVar("HeadersT", bound=BaseModel)

BEARER_SCHEME = HTTPBearer(auto_error=False)

DeclaredToken = Annotated[object, Depends(BEARER_SCHEME)]
DeviceId = Annotated[str, Header(alias="X-Device-Id", max_length=100)]
Attempt = Annotated[
    int, Field(ge=1, lt=2**31, description="Grows with each send of one operation.")
]


class CompanyHeaders(BaseModel):
    company_id: UUID = Field(alias="X-Company-Id")
    device_id: DeviceId = ""


class WriteHeaders(CompanyHeaders):
    client_op_id: UUID | None = Field(None, alias="Idempotency-Key")
    attempt: Attempt | None = Field(None, alias="X-Attempt")


def parse_headers(model: type[HeadersT], request: Request) -> HeadersT:
    try:
        return model.model_validate(request.headers)
    except ValidationError as error:
        details = [{**detail, "loc": ("header", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error


def declare_company_headers(
    headers: Annotated[CompanyHeaders, Header()], token: DeclaredToken
) -> None:
    """A dependency whose signature describes a company route in the OpenAPI file."""


def declare_write_headers(headers: Annotated[WriteHeaders, Header()], token: DeclaredToken) -> None:
    """A dependency whose signature describes a write route in the OpenAPI file."""

"""Errors that reach the client as `{code, message, field_errors}`. `message` is user-facing."""

from pydantic import BaseModel


class ErrorBody(BaseModel):
    code: str
    message: str
    field_errors: dict[str, str]


class ApiError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None, field: str | None = None) -> None:
        """`field` is the dotted path of the offending request field, such as `lines.0.qty`."""
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.field_errors = {field: message} if field else {}


class AuthenticationError(ApiError):
    status_code = 401
    code = "not_authenticated"


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    """The request is well formed, but the current state of the data forbids it."""

    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

"""Converts exceptions into the API's one error body."""

from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from dhuri.core.database_errors import is_transient_database_error
from dhuri.core.errors import ApiError, ErrorBody
from dhuri.core.idempotency import AlreadyAppliedError
from dhuri.core.request_logging import REQUEST_ID_HEADER, current_request_id

# Keys are pydantic error types; placeholders come from each error's `ctx`.
VALIDATION_MESSAGES = {
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Use at most {max_length} entries.",
    "greater_than": "Enter a value above {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than": "Enter a value below {lt}.",
    "less_than_equal": "Enter {le} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_max_digits": "This number has too many digits.",
    "decimal_whole_digits": "This number is too large.",
    "decimal_parsing": "Enter a number.",
    "decimal_type": "Enter a number.",
    "finite_number": "Enter a number.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "enum": "Choose one of {expected}.",
    "literal_error": "Choose one of {expected}.",
    "date_from_datetime_parsing": "Enter a valid date.",
    "value_error": "{error}",
}


def describe_validation_error(error: Mapping[str, Any]) -> str:
    details = error.get("ctx", {})
    if error["type"] == "string_too_short" and details["min_length"] == 1:
        return VALIDATION_MESSAGES["missing"]
    template = VALIDATION_MESSAGES.get(error["type"], "This value is not valid.")
    return template.format_map({"error": error["msg"], **details})


def build_error_response(
    status_code: int, code: str, message: str, field_errors: dict[str, str] | None = None
) -> JSONResponse:
    body = ErrorBody(code=code, message=message, field_errors=field_errors or {})
    # The response to an unexpected error is sent from outside RequestLoggingMiddleware.
    headers = {REQUEST_ID_HEADER: current_request_id.get()}
    return JSONResponse(body.model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(
            error.status_code, error.code, error.message, error.field_errors
        )

    @app.exception_handler(AlreadyAppliedError)
    async def handle_repeated_operation(request: Request, repeat: AlreadyAppliedError) -> Response:
        status_code = request.scope["route"].status_code or 200
        return Response(repeat.response_body, status_code, media_type=JSONResponse.media_type)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first element of `loc` is the request part: body, query, path or header.
        field_errors = {
            ".".join(map(str, detail["loc"][1:])): describe_validation_error(detail)
            for detail in error.errors()
        }
        message = field_errors.pop("", "Some details need correcting.")
        return build_error_response(422, "invalid_input", message, field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, f"http_{error.status_code}", error.detail)

    # Starlette re-raises after this handler returns, so the traceback is still logged.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        if is_transient_database_error(error):
            return build_error_response(503, "unavailable", "The server is busy. Try again soon.")
        return build_error_response(500, "server_error", "Something went wrong on the server.")

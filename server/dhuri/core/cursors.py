"""Opaque pagination cursors: a pydantic model as URL-safe base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import TypeVar

from pydantic import BaseModel

from dhuri.core.errors import InvalidInputError

CursorT = TypeVar("CursorT", bound=BaseModel)


def encode_cursor(cursor: BaseModel) -> str:
    return urlsafe_b64encode(cursor.model_dump_json(exclude_defaults=True).encode()).decode()


def decode_cursor(cursor_type: type[CursorT], text: str) -> CursorT:
    try:
        return cursor_type.model_validate_json(urlsafe_b64decode(text))
    except ValueError as error:
        raise build_invalid_cursor_error() from error


def build_invalid_cursor_error() -> InvalidInputError:
    return InvalidInputError("This list has changed. Load it again.", code="invalid_cursor")

"""Refuses an oversized request body before it is buffered.

Starlette's own limit answers in plain text, which is not the API's error body.
"""

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dhuri.core.limits import MAX_FILE_BYTES, MAX_JSON_BYTES, MEGABYTE

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def build_too_large_error(max_bytes: int) -> HTTPException:
    return HTTPException(413, f"This is too large. The limit is {max_bytes // MEGABYTE} MB.")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(headers.get("content-length", 0)) > max_bytes:
                raise build_too_large_error(max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise build_too_large_error(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

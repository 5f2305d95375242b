"""Gzips responses with ISA-L, which is several times faster than the zlib that Starlette uses."""

from fastapi.concurrency import run_in_threadpool
from isal import igzip
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

COMPRESSION_LEVEL = 1
MIN_COMPRESSED_BYTES = 4096
# A larger body would block the event loop for more than a millisecond.
MAX_INLINE_BYTES = 512 * 1024


class CompressionMiddleware:
    """Streamed bodies, which are events, attachments and ZIP files, pass unchanged."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or "gzip" not in Headers(scope=scope).get("accept-encoding", ""):
            await self.app(scope, receive, send)
            return

        start_message: Message | None = None

        async def send_compressed(message: Message) -> None:
            nonlocal start_message
            if message["type"] == "http.response.start" and is_compressible(Headers(scope=message)):
                start_message = message
                return
            if start_message:
                if not message.get("more_body"):
                    await compress_response(start_message, message)
                await send(start_message)
                start_message = None
            await send(message)

        await self.app(scope, receive, send_compressed)


def is_compressible(headers: Headers) -> bool:
    is_json = headers.get("content-type") == "application/json"
    return is_json and int(headers.get("content-length", 0)) >= MIN_COMPRESSED_BYTES


async def compress_response(start_message: Message, body_message: Message) -> None:
    body = body_message["body"]
    if len(body) > MAX_INLINE_BYTES:
        body_message["body"] = await run_in_threadpool(igzip.compress, body, COMPRESSION_LEVEL)
    else:
        body_message["body"] = igzip.compress(body, COMPRESSION_LEVEL)
    headers = MutableHeaders(scope=start_message)
    headers["Content-Encoding"] = "gzip"
    headers["Content-Length"] = str(len(body_message["body"]))
    headers.add_vary_header("Accept-Encoding")

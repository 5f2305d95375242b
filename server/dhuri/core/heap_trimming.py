"""Returns the heap pages that a bulk request has freed to the operating system."""

import ctypes
import sys
import time

from starlette.types import ASGIApp, Receive, Scope, Send

# A shorter request allocates too little for a trim to be worth its page faults.
MIN_DURATION_SECONDS = 0.5
# By itself, glibc returns only the free pages at the end of the heap. Other C libraries lack this.
malloc_trim = getattr(ctypes.CDLL(None), "malloc_trim", None) if sys.platform == "linux" else None


class HeapTrimMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()
        await self.app(scope, receive, send)
        if malloc_trim and time.perf_counter() - started_at >= MIN_DURATION_SECONDS:
            malloc_trim(0)

"""Replays several queued operations in one request, each in its own transaction."""

import logging
import time
from collections.abc import Sequence
from http import HTTPStatus

from fastapi import Request
from starlette.types import Message

from dhuri.core.runtime import Domain
from dhuri.sync.replay import forward_operation, targets_write_route
from dhuri.sync.schemas import BatchResult, PendingOp

# No operation starts after this, so that the response arrives within the app's request timeout.
TIME_LIMIT_SECONDS = 2

logger = logging.getLogger(__name__)


async def replay_batch(
    request: Request, domains: Sequence[Domain], operations: Sequence[PendingOp]
) -> BatchResult:
    deadline = time.monotonic() + TIME_LIMIT_SECONDS
    applied_count = 0
    for operation in operations:
        if not (
            targets_write_route(domains, operation) and await try_operation(request, operation)
        ):
            return BatchResult(applied_count=applied_count, has_failed=True)
        applied_count += 1
        if time.monotonic() >= deadline:
            break
    return BatchResult(applied_count=applied_count, has_failed=False)


async def try_operation(request: Request, operation: PendingOp) -> bool:
    """Return whether the route of `operation` answered with success."""
    messages: list[Message] = []

    async def collect_message(message: Message) -> None:
        messages.append(message)

    try:
        await forward_operation(request, operation, collect_message)
    except Exception:
        logger.exception("operation %s failed", operation.client_op_id)
        return False
    status_code: int = messages[0]["status"]
    return status_code < HTTPStatus.MULTIPLE_CHOICES

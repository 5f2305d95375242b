"""Applies a write at most once per `client_op_id`."""

import hashlib
import json
from dataclasses import dataclass
from uuid import UUID

from fastapi import Request
from sqlalchemy import insert

from dhuri.core.context import WriteContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.models import Operation


@dataclass(frozen=True)
class OperationKey:
    client_op_id: UUID
    request_hash: str


class AlreadyAppliedError(Exception):
    """Rolls back the transaction of a repeated operation, and carries the stored result."""

    def __init__(self, response_body: bytes) -> None:
        self.response_body = response_body


async def build_operation_key(request: Request, client_op_id: UUID) -> OperationKey:
    """Hash the method, the path and the JSON body, whatever its key order and whitespace."""
    has_json = "json" in request.headers.get("content-type", "") and await request.body()
    try:
        body = await request.json() if has_json else {}
    except ValueError as error:
        raise InvalidInputError("The request could not be read.") from error
    canonical_request = json.dumps([request.method, request.url.path, body], sort_keys=True)
    return OperationKey(client_op_id, hashlib.sha256(canonical_request.encode()).hexdigest())


def require_unapplied_operation(context: WriteContext, key: OperationKey) -> None:
    operation = context.session.get(Operation, (context.company.id, key.client_op_id))
    if operation is None:
        return
    if (operation.user_id, operation.request_hash) != (context.caller.user_id, key.request_hash):
        raise InvalidInputError(
            "This change was already sent with different details.", code="operation_id_reused"
        )
    raise AlreadyAppliedError(operation.response_body)


def store_operation(context: WriteContext, key: OperationKey, response_body: bytes) -> None:
    values = {
        "company_id": context.company.id,
        "client_op_id": key.client_op_id,
        "user_id": context.caller.user_id,
        "revision": context.revision,
        "request_hash": key.request_hash,
        "response_body": response_body,
    }
    context.session.connection().execute(insert(Operation), values)

"""Applies a write at most once per `client_op_id`, and never after its sender saw it rejected."""

import hashlib
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Connection, Engine, and_, bindparam, delete, insert, select
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.context import WriteContext
from dhuri.core.database import open_session
from dhuri.core.database_errors import is_transient_database_error
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.models import Operation
from dhuri.core.request_headers import WriteHeaders, parse_headers
from dhuri.core.tables import Record
from dhuri.core.tenancy import Company

# Every queued write runs these, so they are built once.
KEY_FILTER = and_(
    col(Operation.company_id) == bindparam("company_id"),
    col(Operation.client_op_id) == bindparam("client_op_id"),
)
SELECT_OPERATION = select(Operation).where(KEY_FILTER)
INSERT_OPERATION = insert(Operation)


@dataclass(frozen=True)
class OperationKey:
    client_op_id: UUID
    request_hash: str
    attempt: int | None = None
    """Grows with each send. Without it, a rejection is not recorded."""


class AlreadyAppliedError(Exception):
    """Rolls back the transaction of a repeated operation, and carries the stored result."""

    def __init__(self, response_body: bytes) -> None:
        self.response_body = response_body


def hash_request(method: str, path: str, body: object) -> str:
    """Hash the method, the path and the JSON body, whatever its key order and whitespace."""
    return hashlib.sha256(json.dumps([method, path, body], sort_keys=True).encode()).hexdigest()


async def build_operation_key(request: Request) -> OperationKey | None:
    headers = parse_headers(WriteHeaders, request)
    if headers.client_op_id is None:
        return None
    has_json = "json" in request.headers.get("content-type", "") and await request.body()
    try:
        body = await request.json() if has_json else {}
    except ValueError as error:
        raise InvalidInputError("The request could not be read.") from error
    request_hash = hash_request(request.method, request.url.path, body)
    return OperationKey(headers.client_op_id, request_hash, headers.attempt)


def claim_operation(connection: Connection, caller: Caller, key: OperationKey) -> None:
    """Raise if `key` is applied or superseded. Otherwise delete any earlier rejection of it."""
    parameters = {"company_id": caller.company_id, "client_op_id": key.client_op_id}
    operation = connection.execute(SELECT_OPERATION, parameters).first()
    if operation is None:
        return
    if operation.revision == 0:
        if key.attempt and key.attempt <= operation.rejected_attempt:
            raise ConflictError("This change has to be sent again.", code="attempt_superseded")
        connection.execute(delete(Operation).where(KEY_FILTER), parameters)
        return
    if (operation.user_id, operation.request_hash) != (caller.user_id, key.request_hash):
        raise InvalidInputError(
            "This change was already sent with different details.", code="operation_id_reused"
        )
    raise AlreadyAppliedError(operation.response_body)


def build_unapplied_row(caller: Caller, key: OperationKey) -> Record:
    return {
        "company_id": caller.company_id,
        "client_op_id": key.client_op_id,
        "user_id": caller.user_id,
        "request_hash": key.request_hash,
        "revision": 0,
        "response_body": b"",
        "rejected_attempt": 0,
    }


def store_operation(context: WriteContext, key: OperationKey, response_body: bytes) -> None:
    result = {"revision": context.revision, "response_body": response_body}
    row = build_unapplied_row(context.caller, key) | result
    context.execute_bulk(INSERT_OPERATION, [row])


def store_rejection(engine: Engine, caller: Caller, key: OperationKey) -> None:
    """Raise AlreadyAppliedError instead if another copy of the request has been applied."""
    with open_session(engine) as session, session.begin():
        session.get_one(Company, caller.company_id, with_for_update=True)
        claim_operation(session.connection(), caller, key)
        row = build_unapplied_row(caller, key) | {"rejected_attempt": key.attempt}
        session.connection().execute(INSERT_OPERATION, row)


@asynccontextmanager
async def record_rejection(
    engine: Engine, caller: Caller, key: OperationKey | None
) -> AsyncIterator[None]:
    """Make an error of the block final for `key.attempt` and for every earlier attempt.

    A user may edit or discard a rejected operation while the network still holds a copy of it.
    """
    try:
        yield
    except Exception as error:
        if key and key.attempt and not is_transient_database_error(error):
            await run_in_threadpool(store_rejection, engine, caller, key)
        raise

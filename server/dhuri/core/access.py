"""How a company route declares its permission and runs its service.

def create_item(body: ItemCreate, writer: Annotated[Writer, allow_write(ITEM_CREATE)]):
    return writer.run_service(items.create_item, body)
"""

from asyncio import Lock
from collections.abc import AsyncIterator, Callable, Sequence
from dataclasses import dataclass, replace
from typing import Any, Concatenate, ParamSpec

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from pydantic_core import to_json

from dhuri.core.authentication import CurrentCaller
from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.entities import ENTITIES_BY_MODEL, Entity
from dhuri.core.errors import PermissionDeniedError
from dhuri.core.idempotency import (
    AlreadyAppliedError,
    OperationKey,
    build_operation_key,
    claim_operation,
    record_rejection,
    store_operation,
)
from dhuri.core.permissions import Permission
from dhuri.core.preloading import Preloader
from dhuri.core.records import encode_written_record, fetch_written_records
from dhuri.core.runtime import Runtime, get_runtime
from dhuri.core.tables import CompanyRow
from dhuri.core.transaction import open_read_context, open_write_context

P = ParamSpec("P")
JSON_MEDIA_TYPE = "application/json"


@dataclass(frozen=True)
class Reader:
    runtime: Runtime
    caller: Caller

    def run_query(
        self,
        query_function: Callable[Concatenate[ReadContext, P], object],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> Response:
        """Run `query_function` on one snapshot, and respond with its result as JSON."""
        with open_read_context(self.runtime.engine, self.caller) as context:
            body = serialize_result(context, query_function(context, *args, **kwargs))
        return Response(body, media_type=JSON_MEDIA_TYPE)

    def run_report(
        self,
        query_function: Callable[Concatenate[ReadContext, P], object],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> Response:
        """As `run_query`, without the statement cache, where reports would hold tens of MB."""

        def run_uncached(context: ReadContext) -> object:
            context.session.connection().execution_options(compiled_cache=None)
            return query_function(context, *args, **kwargs)

        return self.run_query(run_uncached)


@dataclass(frozen=True)
class Writer:
    runtime: Runtime
    caller: Caller
    operation_key: OperationKey | None
    status_code: int
    preloader: Preloader | None = None

    def with_preloader(self, preloader: Preloader) -> "Writer":
        return replace(self, preloader=preloader)

    def run_service(
        self,
        service: Callable[Concatenate[WriteContext, P], object],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> Response:
        """Run `service` in one write transaction, and respond with its result after the commit.

        The whole transaction stays on the calling thread, so the request that holds the company
        lock never waits for a worker thread or a pooled connection.
        """
        try:
            with open_write_context(self.runtime.engine, self.caller, self.preloader) as context:
                if self.operation_key:
                    claim_operation(context.session.connection(), self.caller, self.operation_key)
                    context.client_op_id = self.operation_key.client_op_id
                result = service(context, *args, **kwargs)
                # The entries are encoded while the database runs the service's last statement.
                context.tracker.write_audit_entries(context.session)
                body = serialize_result(context, result)
                if self.operation_key:
                    store_operation(context, self.operation_key, body)
        except AlreadyAppliedError as repeat:
            body = repeat.response_body
        return Response(body, self.status_code, media_type=JSON_MEDIA_TYPE)


def serialize_result(context: ReadContext, result: object) -> bytes:
    """Encode a row as its record, and a list of rows of one model as a page of records.

    Bytes are already JSON. Any other result is encoded as it is, so it must not contain table rows.
    """
    if isinstance(result, bytes):
        return result
    if isinstance(result, CompanyRow):
        return encode_written_record(context, ENTITIES_BY_MODEL[type(result)], result.id)
    if isinstance(result, list):
        row_ids = [row.id for row in result]
        records = row_ids and fetch_written_records(
            context, ENTITIES_BY_MODEL[type(result[0])], row_ids
        )
        return to_json({"items": records, "next_cursor": None})
    return to_json(result)


@dataclass(frozen=True)
class AccessRule:
    permissions: Sequence[Permission]
    """The caller needs any one of these. Empty admits every active user of the company."""

    def check_caller(self, caller: Caller) -> None:
        if self.permissions:
            caller.require_permission(*self.permissions)


class ReadRule(AccessRule):
    async def __call__(self, request: Request, caller: CurrentCaller) -> Reader:
        self.check_caller(caller)
        return Reader(await get_runtime(request), caller)


class OwnerReadRule(ReadRule):
    def check_caller(self, caller: Caller) -> None:
        if not caller.is_owner:
            raise PermissionDeniedError("Only an owner can do this.")


class WriteRule(AccessRule):
    async def __call__(self, request: Request, caller: CurrentCaller) -> AsyncIterator[Writer]:
        runtime = await get_runtime(request)
        operation_key = await build_operation_key(request)
        # Writers of one company queue here, on the event loop, so that a busy company occupies
        # one thread and one connection per worker instead of all of them.
        async with (
            runtime.write_locks.setdefault(caller.company_id, Lock()),
            record_rejection(runtime.engine, caller, operation_key),
        ):
            self.check_caller(caller)
            yield Writer(runtime, caller, operation_key, request.scope["route"].status_code or 200)


def find_access_rule(route: APIRoute) -> AccessRule | None:
    calls: list[object] = [dependency.call for dependency in route.dependant.dependencies]
    return next((call for call in calls if isinstance(call, AccessRule)), None)


def allow_read(permission: Permission, *alternatives: Permission) -> Any:
    return Depends(ReadRule((permission, *alternatives)))


def allow_view(entity: Entity) -> Any:
    """Admit the callers to whom `GET /sync` sends `entity`."""
    return Depends(ReadRule(tuple(entity.view_permissions)))


def allow_member_read() -> Any:
    """Admit every active user. The route's query must apply permissions itself."""
    return Depends(ReadRule(()))


def allow_owner_read() -> Any:
    """Admit only owners, for data that bypasses every scope. No role can be granted this."""
    return Depends(OwnerReadRule(()))


def allow_write(permission: Permission, *alternatives: Permission) -> Any:
    return Depends(WriteRule((permission, *alternatives)), scope="function")


def allow_member_write() -> Any:
    """Admit every active user, for a service that changes only the caller's own rows."""
    return Depends(WriteRule(()), scope="function")

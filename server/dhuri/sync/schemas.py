from datetime import datetime
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, RootModel

from dhuri.core.limits import MAX_BATCH_OPERATION_COUNT, MAX_PAGE_SIZE
from dhuri.core.request_headers import Attempt
from dhuri.core.tables import Record

MAX_LOOKAHEAD = 100


class PendingOp(BaseModel):
    client_op_id: UUID
    attempt: Attempt | None = None
    method: Literal["POST", "PUT", "PATCH", "DELETE"]
    path: str = Field(max_length=200, pattern=r"^(/[A-Za-z0-9_-]+)+$")
    body: dict[str, Any] | None = None


class OperationResult(RootModel[Record]):
    """The body of the entity route's response."""


class OperationBatch(BaseModel):
    operations: list[PendingOp] = Field(max_length=MAX_BATCH_OPERATION_COUNT)


class BatchResult(BaseModel):
    applied_count: int = Field(description="This many operations, from the first, are applied.")
    has_failed: bool = Field(
        description="The next operation failed. Send it to `POST /ops` for its error."
    )


class CallerAccess(BaseModel):
    user_id: UUID | None
    is_owner: bool
    role_ids: list[UUID]
    permissions: list[str]
    branch_ids: list[UUID] | None = Field(description="Null grants every branch.")


class PageFormat(StrEnum):
    RECORDS = "records"
    COLUMNAR = "columnar"


class SyncQuery(BaseModel):
    since: str | None = Field(None, max_length=2000)
    limit: int = Field(MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    format: PageFormat = Field(
        PageFormat.RECORDS, description="`columnar` moves the records from `changes` to `blocks`."
    )
    lookahead: int = Field(
        0, ge=0, le=MAX_LOOKAHEAD, description="The most `predicted_cursors` to return."
    )


class BlockColumn(BaseModel):
    values: list[Any] = Field(description="Each row's value, or with `indexes` each distinct one.")
    indexes: list[int] | None = Field(None, description="Each row's index in `values`.")


class ColumnarTable(BaseModel):
    row_count: int
    template: Record = Field(description="Every field. Those not in `columns` have this value.")
    columns: dict[str, BlockColumn] = Field(description="The fields that vary among the rows.")


class ChildTable(BaseModel):
    row_counts: list[int] = Field(description="How many rows of `table` each record has, in order.")
    table: ColumnarTable


class RecordBlock(BaseModel):
    """Records that have the same fields and the same `history_group`."""

    table: ColumnarTable
    children: dict[str, ChildTable] = Field(description="By field name, such as `lines`.")


class SyncPage(BaseModel):
    changes: dict[str, list[Record]] = Field(
        description="Records by entity name, as their entity routes return them. A closed record "
        "also has `history_group`; a cache may drop the oldest records of each group."
    )
    deletions: dict[str, list[UUID]]
    applied_op_ids: list[UUID] = Field(description="The caller's operations that this pull covers.")
    cursor: str
    has_more: bool
    is_reset: bool = Field(description="The first page of a full pull: discard the cache.")
    revision: int
    access: CallerAccess
    server_time: datetime
    blocks: dict[str, list[RecordBlock]] | None = Field(
        None, description="Only with `format=columnar`: the records, by entity name."
    )
    predicted_cursors: list[str] | None = Field(
        None,
        description="Only with `lookahead`: the `cursor` that each of the next pages is expected "
        "to return. Request them in parallel, and use a response only if the previous page did "
        "return its cursor.",
    )

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, RootModel

from dhuri.core.limits import MAX_BATCH_OPERATION_COUNT
from dhuri.core.request_headers import Attempt
from dhuri.core.tables import Record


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

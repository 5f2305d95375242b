"""The position of a device in the change feed."""

import hashlib
from collections.abc import Sequence
from functools import cache

from pydantic import BaseModel, Field

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES, Entity
from dhuri.core.permissions import PERMISSIONS
from dhuri.sync.history import HistoryBounds, RowPosition
from dhuri.sync.schemas import CallerAccess

MAX_REVISION = 2**62


class SyncCursor(BaseModel):
    """A pull sends the revisions in (`since`, `until`], one table after another."""

    fingerprint: str
    since: int = Field(0, ge=0, le=MAX_REVISION)
    until: int | None = Field(None, ge=0, le=MAX_REVISION)
    """None between pulls. The first page fixes it, so that later pages continue the same range."""
    table_name: str = ""
    last_row: RowPosition | None = None
    """The last row sent from `table_name`."""
    history_bounds: HistoryBounds = {}
    """Of `table_name`. Its first page finds them, which can take longer than the page itself."""


@cache
def list_synced_entities() -> Sequence[Entity]:
    return [entity for _, entity in sorted(ENTITIES.items()) if entity.is_synced]


def describe_access(caller: Caller) -> CallerAccess:
    return CallerAccess(
        user_id=caller.user_id,
        is_owner=caller.is_owner,
        role_ids=sorted(caller.role_ids),
        permissions=sorted(PERMISSIONS if caller.is_owner else caller.permission_keys),
        branch_ids=None if caller.branch_ids is None else sorted(caller.branch_ids),
    )


def calculate_fingerprint(context: ReadContext, access: CallerAccess) -> str:
    """Hash everything whose change invalidates a cache: the epoch, the access and the schema."""
    epoch = f"{context.company.sync_epoch}{context.caller.scope_version}"
    text = f"{epoch}{access.model_dump_json()}{calculate_schema_hash()}"
    return hashlib.sha256(text.encode()).hexdigest()[:16]


@cache
def calculate_schema_hash() -> str:
    column_names = [
        str(column)
        for entity in list_synced_entities()
        for model in (entity.model, *entity.children.values())
        for column in model.__table__.c
        if column.name not in model.unsent_fields
    ]
    return hashlib.sha256(" ".join(column_names).encode()).hexdigest()

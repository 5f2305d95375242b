"""Builds one page of `GET /sync` from one database snapshot."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from pydantic_core import from_json, to_json
from sqlalchemy import bindparam, select

from dhuri.core.context import ReadContext
from dhuri.core.cursors import decode_cursor, encode_cursor
from dhuri.core.dates import get_current_time
from dhuri.core.entities import ENTITIES
from dhuri.core.limits import MAX_PAGE_SIZE
from dhuri.core.models import Operation
from dhuri.core.records import fetch_encoded_records
from dhuri.core.tables import Record
from dhuri.sync.cursor import (
    SyncCursor,
    calculate_fingerprint,
    describe_access,
    list_synced_entities,
)
from dhuri.sync.history import (
    HistoryBounds,
    find_history_bounds,
)
from dhuri.sync.page_queries import (
    apply_page_range,
    build_page_range,
    list_position_filters,
    select_page_records,
)
from dhuri.sync.schemas import SyncPage
from dhuri.sync.tombstones import TOMBSTONES, list_deletions, select_tombstones

operations = Operation.__table__.c

SELECT_APPLIED_OP_IDS = (
    select(operations.client_op_id)
    .where(
        operations.user_id == bindparam("user_id"),
        operations.revision > bindparam("since"),
        operations.revision <= bindparam("until"),
    )
    .order_by(operations.revision.desc())
    .limit(MAX_PAGE_SIZE)
)


@dataclass
class ChangedRows:
    encoded_records: dict[str, Sequence[bytes]] = field(default_factory=dict)
    """By entity name, the JSON text of each record."""
    tombstones: list[Record] = field(default_factory=list)


def pull_changes(context: ReadContext, cursor_text: str | None, limit: int) -> bytes:
    """Return the JSON text of a SyncPage."""
    access = describe_access(context.caller)
    fingerprint = calculate_fingerprint(context, access)
    latest_revision = context.company.latest_revision
    cursor = decode_cursor(SyncCursor, cursor_text) if cursor_text else SyncCursor(fingerprint="")
    # A cursor ahead of the company means that the database was rolled back to a copy.
    is_reset = cursor.fingerprint != fingerprint or cursor.since > latest_revision
    if is_reset:
        cursor = SyncCursor(fingerprint=fingerprint)
    until = cursor.until = cursor.until or latest_revision

    rows, next_cursor = fetch_changed_rows(context, cursor, limit)
    is_range_complete = next_cursor is None
    covers_operations = is_range_complete and until > cursor.since
    page = SyncPage.model_construct(
        changes={},
        deletions=list_deletions(context, rows.tombstones),
        applied_op_ids=list_applied_op_ids(context, cursor) if covers_operations else [],
        cursor=encode_cursor(next_cursor or SyncCursor(fingerprint=fingerprint, since=until)),
        # A row that changed between two pages left the range, and the next range delivers it.
        has_more=not is_range_complete or until < latest_revision,
        is_reset=is_reset,
        revision=until,
        access=access,
        server_time=get_current_time(),
    )
    return encode_page(page, rows.encoded_records)


def encode_page(page: SyncPage, records_by_name: Mapping[str, Sequence[bytes]]) -> bytes:
    """Put `records_by_name` in `changes`. A page can have megabytes, so they are copied once."""
    chunks: list[bytes] = []
    for name, records in records_by_name.items():
        if records:
            chunks.append(b'%b"%b":[' % (b"," if chunks else b"", name.encode()))
            chunks += (chunk for record in records for chunk in (record, b","))
            chunks[-1] = b"]"
    other_members = to_json(page, exclude={"changes"})[1:-1]
    return b"".join([b'{"changes":{', *chunks, b"},", other_members, b"}"])


def fetch_changed_rows(
    context: ReadContext, cursor: SyncCursor, limit: int
) -> tuple[ChangedRows, SyncCursor | None]:
    """Return up to `limit` rows, and the cursor to continue from if any remain."""
    rows = ChangedRows()
    remaining_count = limit
    for table_name in list_pending_table_names(context, cursor):
        history_bounds = get_history_bounds(context, cursor, table_name)
        page_range = build_page_range(context, cursor, remaining_count)
        if table_name == TOMBSTONES.name:
            statement = apply_page_range(select_tombstones(context), TOMBSTONES)
            statement = statement.where(*list_position_filters(TOMBSTONES, cursor))
            rows.tombstones = context.fetch_rows(statement, **page_range)
            remaining_count -= len(rows.tombstones)
        else:
            entity = ENTITIES[table_name]
            statement = select_page_records(context, entity, cursor, history_bounds)
            records = fetch_encoded_records(context, entity, statement, **page_range)
            rows.encoded_records[table_name] = records
            remaining_count -= len(records)

        if remaining_count == 0:
            # Tombstones are the last table of a page.
            last_row = rows.tombstones[-1] if rows.tombstones else from_json(records[-1])
            position = {
                "table_name": table_name,
                "last_row": (last_row["revision"], UUID(str(last_row["id"]))),
                "history_bounds": history_bounds,
            }
            return rows, cursor.model_copy(update=position)
    return rows, None


def get_history_bounds(context: ReadContext, cursor: SyncCursor, table_name: str) -> HistoryBounds:
    if cursor.since:
        return {}
    if table_name == cursor.table_name:
        return cursor.history_bounds
    return find_history_bounds(context, ENTITIES[table_name])


def list_pending_table_names(context: ReadContext, cursor: SyncCursor) -> list[str]:
    """Return the tables that changed after `cursor.since`, from the cursor's own table onward."""
    names = [entity.name for entity in list_synced_entities()]
    if cursor.since:
        names.append(TOMBSTONES.name)
    if cursor.table_name in names:
        names = names[names.index(cursor.table_name) :]
    revisions = context.company.entity_revisions
    return [
        name
        for name in names
        if revisions.get(name, 0) > cursor.since
        and (name == TOMBSTONES.name or ENTITIES[name].is_viewable_by(context.caller))
    ]


def list_applied_op_ids(context: ReadContext, cursor: SyncCursor) -> list[UUID]:
    """Return the newest MAX_PAGE_SIZE ids. A device learns of older ones by sending them again."""
    result = context.execute_query(
        SELECT_APPLIED_OP_IDS,
        user_id=context.caller.user_id,
        since=cursor.since,
        until=cursor.until,
    )
    return list(result.scalars().all())

"""Builds one page of `GET /sync` from one database snapshot."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, select

from dhuri.core.context import ReadContext
from dhuri.core.cursors import decode_cursor, encode_cursor
from dhuri.core.dates import get_current_time
from dhuri.core.entities import ENTITIES
from dhuri.core.limits import MAX_PAGE_SIZE
from dhuri.core.models import Operation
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
from dhuri.sync.lookahead import predict_cursors
from dhuri.sync.page_formats import PAGE_PREFIXES, ROW_FETCHERS
from dhuri.sync.page_queries import (
    apply_page_range,
    build_page_range,
    filter_pending_rows,
    list_position_filters,
    select_page_rows,
)
from dhuri.sync.schemas import PageFormat, SyncPage, SyncQuery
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
    encoded_changes: dict[str, Sequence[bytes]] = field(default_factory=dict)
    """By entity name, the JSON text of each record or of each block."""
    tombstones: list[Record] = field(default_factory=list)


def pull_changes(context: ReadContext, query: SyncQuery) -> bytes:
    """Return the JSON text of a SyncPage."""
    access = describe_access(context.caller)
    fingerprint = calculate_fingerprint(context, access)
    latest_revision = context.company.latest_revision
    cursor = decode_cursor(SyncCursor, query.since) if query.since else SyncCursor(fingerprint="")
    # A cursor ahead of the company means that the database was rolled back to a copy.
    is_reset = cursor.fingerprint != fingerprint or cursor.since > latest_revision
    if is_reset:
        cursor = SyncCursor(fingerprint=fingerprint)
    until = cursor.until = cursor.until or latest_revision

    rows, next_cursor = fetch_changed_rows(context, cursor, query)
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
    if query.lookahead:
        page.predicted_cursors = predict_cursors(context, next_cursor, query) if next_cursor else []
    return encode_page(page, rows.encoded_changes, query.format)


def encode_page(
    page: SyncPage, encoded_changes: Mapping[str, Sequence[bytes]], page_format: PageFormat
) -> bytes:
    """Add `encoded_changes` to `page`. They can be megabytes, so they are copied once."""
    chunks: list[bytes] = []
    for name, texts in encoded_changes.items():
        if texts:
            chunks.append(b'%b"%b":[' % (b"," if chunks else b"", name.encode()))
            chunks += (chunk for text in texts for chunk in (text, b","))
            chunks[-1] = b"]"
    other_members = page.model_dump_json(exclude={"changes"}, exclude_unset=True)[1:].encode()
    return b"".join([PAGE_PREFIXES[page_format], *chunks, b"},", other_members])


def fetch_changed_rows(
    context: ReadContext, cursor: SyncCursor, query: SyncQuery
) -> tuple[ChangedRows, SyncCursor | None]:
    """Return up to `query.limit` rows, and the cursor to continue from if any remain."""
    rows = ChangedRows()
    remaining_count = query.limit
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
            statement = select_page_rows(entity, context.caller, query.format)
            statement = filter_pending_rows(context, entity, statement, cursor, history_bounds)
            encoded_rows = ROW_FETCHERS[query.format](context, entity, statement, page_range)
            rows.encoded_changes[table_name] = encoded_rows.texts
            remaining_count -= encoded_rows.row_count

        if remaining_count == 0:
            # Tombstones are the last table of a page.
            last_row = rows.tombstones[-1] if rows.tombstones else encoded_rows.last_row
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

"""Keyset pagination for entity list routes."""

from datetime import UTC, datetime
from functools import cache
from typing import Any, NewType
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter, ValidationError
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Table, UniqueConstraint, and_, or_, true

from dhuri.core.context import ReadContext
from dhuri.core.cursors import build_invalid_cursor_error, decode_cursor, encode_cursor
from dhuri.core.entities import Entity
from dhuri.core.index_hints import force_order_index
from dhuri.core.limits import MAX_PAGE_SIZE
from dhuri.core.records import fetch_encoded_records, select_records


class PageQuery(BaseModel):
    """Query parameters of a list. A subclass field named after a column filters on equality."""

    cursor: str | None = Field(None, max_length=2000)
    limit: int = Field(100, ge=1, le=MAX_PAGE_SIZE)


Page = NewType("Page", bytes)
"""The JSON text of `{items, next_cursor}`."""


class PageCursor(BaseModel):
    sort_value: Any
    id: UUID


def list_page(
    context: ReadContext,
    entity: Entity,
    query: PageQuery,
    *conditions: ColumnElement[bool],
    sort_field: str = "id",
    is_descending: bool = False,
) -> Page:
    """Return one page of `entity`, ordered by the non-nullable `sort_field` and then by id."""
    columns = entity.table.c
    sort_columns = list_sort_columns(entity.table, sort_field)
    equality_filters = [
        columns[name] == value for name, value in query if name in columns and value is not None
    ]
    statement = (
        select_records(context, entity)
        .where(*equality_filters, *conditions)
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(query.limit + 1)
    )
    if not (equality_filters or conditions) and entity.build_row_scope(context.caller) is true():
        statement = force_order_index(statement, entity.table, sort_field)
    if query.cursor:
        statement = statement.where(
            build_cursor_filter(entity, query.cursor, sort_field, is_descending)
        )

    records = fetch_encoded_records(context, entity, statement)
    next_cursor = None
    if len(records) > query.limit:
        last_record = from_json(records[query.limit - 1])
        cursor = PageCursor(sort_value=last_record[sort_field], id=last_record["id"])
        next_cursor = encode_cursor(cursor)
    items = b",".join(records[: query.limit])
    return Page(b'{"items":[%b],"next_cursor":%b}' % (items, to_json(next_cursor)))


def list_sort_columns(table: Table, sort_field: str) -> list[ColumnElement[Any]]:
    """With `id` after a unique field, MariaDB would sort the rows instead of using the index."""
    is_unique = sort_field == "id" or any(
        isinstance(key, UniqueConstraint) and key.columns.keys() == ["company_id", sort_field]
        for key in table.constraints
    )
    return [table.c[sort_field]] if is_unique else [table.c[sort_field], table.c.id]


@cache
def get_type_adapter(value_type: Any) -> TypeAdapter[Any]:
    return TypeAdapter(value_type)


def build_cursor_filter(
    entity: Entity, cursor_text: str, sort_field: str, is_descending: bool
) -> ColumnElement[bool]:
    cursor = decode_cursor(PageCursor, cursor_text)
    sort_type: Any = entity.model.model_fields[sort_field].annotation
    try:
        value = get_type_adapter(sort_type).validate_python(cursor.sort_value)
        if isinstance(value, datetime):
            value = get_type_adapter(AwareDatetime).validate_python(value).astimezone(UTC)
    except (ValidationError, OverflowError) as error:
        raise build_invalid_cursor_error() from error
    column, id_column = entity.table.c[sort_field], entity.table.c.id
    if is_descending:
        return or_(column < value, and_(column == value, id_column < cursor.id))
    return or_(column > value, and_(column == value, id_column > cursor.id))

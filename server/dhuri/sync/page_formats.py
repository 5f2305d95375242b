"""Fetches one entity's part of a page of `GET /sync`, in each PageFormat."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from pydantic_core import from_json
from sqlalchemy import Select

from dhuri.core.context import ReadContext
from dhuri.core.entities import Entity
from dhuri.core.records import fetch_encoded_records
from dhuri.core.tables import Record
from dhuri.sync.blocks import encode_blocks, list_array_columns
from dhuri.sync.schemas import PageFormat


class EncodedRows(NamedTuple):
    texts: Sequence[bytes]
    """The JSON text of each record or of each block."""
    row_count: int
    last_row: Record
    """Empty if `row_count` is 0."""


def fetch_as_records(
    context: ReadContext, entity: Entity, statement: Select[Any], page_range: Record
) -> EncodedRows:
    records = fetch_encoded_records(context, entity, statement, **page_range)
    return EncodedRows(records, len(records), from_json(records[-1]) if records else {})


def fetch_as_blocks(
    context: ReadContext, entity: Entity, statement: Select[Any], page_range: Record
) -> EncodedRows:
    rows = context.execute_query(statement, **page_range).all()
    names = [column.name for column in list_array_columns(entity.model, context.caller)]
    last_row = dict(zip(names, from_json(rows[-1].record), strict=False)) if rows else {}
    return EncodedRows(encode_blocks(entity, context.caller, rows), len(rows), last_row)


ROW_FETCHERS = {PageFormat.RECORDS: fetch_as_records, PageFormat.COLUMNAR: fetch_as_blocks}

PAGE_PREFIXES = {
    PageFormat.RECORDS: b'{"changes":{',
    PageFormat.COLUMNAR: b'{"changes":{},"blocks":{',
}
"""The JSON text that precedes the first entity."""

"""Encodes rows as the RecordBlocks of `GET /sync?format=columnar`."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import chain
from typing import Any

from pydantic_core import from_json, to_json
from sqlalchemy import JSON, Column, Row

from dhuri.core.caller import Caller
from dhuri.core.entities import Entity
from dhuri.core.records import list_hidden_fields, list_visible_columns
from dhuri.core.tables import Record, TenantRow

# With these limits, a block usually fits in one shard of the app's cache.
MAX_BLOCK_ROW_COUNT = 250
MAX_BLOCK_INPUT_BYTES = 250_000

Columns = Sequence[Column[Any]]


def list_array_columns(model: type[TenantRow], caller: Caller) -> Columns:
    """Return the columns of a row's JSON array. The arrays of its children follow them."""
    return list_visible_columns(model, frozenset(list_hidden_fields(model, caller)))


def encode_blocks(entity: Entity, caller: Caller, rows: Iterable[Row[Any]]) -> list[bytes]:
    """Return the JSON text of each block, given `rows` of `select_changed_arrays`."""
    columns = list_array_columns(entity.model, caller)
    child_columns = {
        name: list_array_columns(model, caller) for name, model in entity.children.items()
    }
    blocks = []
    for (history_group, redacted_fields), arrays in group_arrays(entity, caller, rows).items():
        for batch in split_into_batches(arrays):
            block = build_block(columns, child_columns, batch, redacted_fields)
            if entity.history:
                table = block["table"]
                table["template"] = {"history_group": history_group} | table["template"]
            blocks.append(to_json(block))
    return blocks


def group_arrays(
    entity: Entity, caller: Caller, rows: Iterable[Row[Any]]
) -> Mapping[tuple[str | None, frozenset[str]], list[bytes]]:
    """Group the JSON arrays of `rows` by their history group and their redacted fields."""
    restriction, groups = entity.row_restriction, defaultdict(list)
    for array, history_group, selector_value in rows:
        redacted_fields = (
            restriction.get_redacted_fields(caller, selector_value) if restriction else frozenset()
        )
        groups[history_group, redacted_fields].append(array)
    return groups


def split_into_batches(arrays: Iterable[bytes]) -> Iterator[list[bytes]]:
    batch: list[bytes] = []
    byte_count = 0
    for array in arrays:
        if len(batch) == MAX_BLOCK_ROW_COUNT or byte_count >= MAX_BLOCK_INPUT_BYTES:
            yield batch
            batch, byte_count = [], 0
        batch.append(array)
        byte_count += len(array)
    yield batch


def build_block(
    columns: Columns,
    child_columns: Mapping[str, Columns],
    arrays: Iterable[bytes],
    redacted_fields: frozenset[str],
) -> Record:
    rows = from_json(b"[%b]" % b",".join(arrays))
    children = {}
    for index, name in enumerate(child_columns, start=len(columns)):
        row_lists = [row[index] for row in rows]
        child_rows = list(chain.from_iterable(row_lists))
        children[name] = {
            "row_counts": list(map(len, row_lists)),
            "table": build_table(child_columns[name], child_rows, redacted_fields),
        }
    return {"table": build_table(columns, rows, redacted_fields), "children": children}


def build_table(
    columns: Columns, rows: Sequence[Sequence[Any]], redacted_fields: frozenset[str]
) -> Record:
    template, varying_columns = {}, {}
    for column, values in zip(columns, zip(*rows, strict=True), strict=False):
        if column.name in redacted_fields:
            continue
        # A JSON value can be unhashable, and in Python 1 equals True.
        keys = tuple(map(to_json, values)) if isinstance(column.type, JSON) else values
        if keys[0] == keys[-1] and keys.count(keys[0]) == len(keys):
            template[column.name] = values[0]
        else:
            template[column.name] = None
            varying_columns[column.name] = build_column(keys, values)
    return {"row_count": len(rows), "template": template, "columns": varying_columns}


def build_column(keys: Sequence[Any], values: Sequence[Any]) -> Record:
    """Return a BlockColumn. Two of `values` are equal if their `keys` are."""
    value_by_key = dict(zip(keys, values, strict=True))
    if len(value_by_key) > len(values) / 2:
        return {"values": values}
    index_by_key = {key: index for index, key in enumerate(value_by_key)}
    return {"values": list(value_by_key.values()), "indexes": [index_by_key[key] for key in keys]}

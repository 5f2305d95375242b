"""Statements that write many rows at once.

They go to the driver as SQL with positional parameters, because SQLAlchemy builds several
dictionaries for each row, and recompiles ON DUPLICATE KEY UPDATE on every execution.
"""

from collections.abc import Callable, Iterable, Sequence
from functools import cache
from itertools import chain
from typing import Any, NamedTuple

from sqlalchemy import Connection, Dialect
from sqlalchemy.orm import class_mapper

from dhuri.core.tables import Record, TenantRow, get_field_defaults

# The database evaluates a CASE from its start for each row, so its time is quadratic.
MAX_CASE_ROW_COUNT = 100


class BoundColumn(NamedTuple):
    quoted_name: str
    bind_processor: Callable[[Any], Any] | None

    def encode_values(self, values: Iterable[Any]) -> Iterable[Any]:
        return map(self.bind_processor, values) if self.bind_processor else values


@cache
def get_bound_columns(dialect: Dialect, model: type[TenantRow]) -> dict[str, BoundColumn]:
    """Return the columns of `model` by field name."""
    return {
        name: BoundColumn(
            f"`{column.name}`", column.type.dialect_impl(dialect).bind_processor(dialect)
        )
        for name, column in class_mapper(model).columns.items()
    }


def execute_insert(
    connection: Connection,
    model: type[TenantRow],
    records: Sequence[Record],
    replaced_fields: Iterable[str] = (),
    added_fields: Iterable[str] = (),
) -> None:
    """Insert `records`, which have the same keys. An omitted field gets its default.

    If a record's unique key is stored, the record overwrites that row's `replaced_fields` and
    adds to its `added_fields`.
    """
    columns, defaults = get_bound_columns(connection.dialect, model), get_field_defaults(model)
    values_by_column: dict[str, Iterable[Any]] = {}
    for name, column in columns.items():
        if name in records[0]:
            values = [record[name] for record in records]
        elif factory := defaults.factories.get(name):
            values = [factory() for _ in records]
        else:
            values = [defaults.constants.get(name)] * len(records)
        values_by_column[column.quoted_name] = column.encode_values(values)

    sql = (
        f"INSERT INTO `{model.__table__.name}` ({', '.join(values_by_column)}) "
        f"VALUES ({render_placeholders(len(columns))})"
    )
    assignments = [
        template.format(columns[name].quoted_name)
        for template, names in (
            ("{0} = VALUES({0})", replaced_fields),
            ("{0} = {0} + VALUES({0})", added_fields),
        )
        for name in names
    ]
    if assignments:
        sql += f" ON DUPLICATE KEY UPDATE {', '.join(assignments)}"
    connection.exec_driver_sql(sql, list(zip(*values_by_column.values(), strict=True)))


def execute_update(
    connection: Connection, model: type[TenantRow], records: Sequence[Record]
) -> None:
    """Write each of `records`, which have the same keys, to the row that has its `id`."""
    columns = get_bound_columns(connection.dialect, model)
    for offset in range(0, len(records), MAX_CASE_ROW_COUNT):
        batch = records[offset : offset + MAX_CASE_ROW_COUNT]
        row_ids = [record["id"].bytes for record in batch]
        assignments, parameters = [], []
        for name in batch[0].keys() - {"id"}:
            values = list(columns[name].encode_values(record[name] for record in batch))
            if len(set(values)) == 1:
                expression = "%s"
                parameters.append(values[0])
            else:
                expression = f"CASE id{' WHEN %s THEN %s' * len(batch)} END"
                parameters += chain.from_iterable(zip(row_ids, values, strict=True))
            assignments.append(f"{columns[name].quoted_name} = {expression}")
        connection.exec_driver_sql(
            f"UPDATE `{model.__table__.name}` SET {', '.join(assignments)} "
            f"WHERE id IN ({render_placeholders(len(batch))})",
            (*parameters, *row_ids),
        )


def render_placeholders(count: int) -> str:
    return ", ".join(["%s"] * count)

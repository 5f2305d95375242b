"""Statements that write many rows at once.

They go to the driver as SQL, because SQLAlchemy builds several dictionaries for each row, and
recompiles ON DUPLICATE KEY UPDATE on every execution.
"""

from collections.abc import Callable, Iterable, Iterator, Sequence
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from typing import Any, NamedTuple, cast

from pymysql.cursors import Cursor
from sqlalchemy import Connection, Dialect
from sqlalchemy.orm import class_mapper

from dhuri.core.columns import BinaryUuid
from dhuri.core.database import CONVERTERS, SqlLiteral
from dhuri.core.limits import MEGABYTE
from dhuri.core.pipelining import PIPELINED
from dhuri.core.tables import Record, TenantRow, get_field_defaults

# The database evaluates a CASE from its start for each row, so its time is quadratic.
MAX_CASE_ROW_COUNT = 100
# The database inserts one batch while Python renders the next.
MAX_INSERT_ROW_COUNT = 200
# In characters, which keeps a statement well below any default `max_allowed_packet`.
MAX_VALUES_LENGTH = MEGABYTE
UNESCAPED_TYPES = frozenset({bool, int, Decimal, date, datetime, SqlLiteral})


class BoundColumn(NamedTuple):
    quoted_name: str
    bind_processor: Callable[[Any], Any] | None
    is_uuid: bool

    def render_literals(self, cursor: Cursor, values: Sequence[Any]) -> list[str]:
        """Most columns have one object in every row, and a run of it is rendered once."""
        literals, previous_value, literal = [], None, "NULL"
        for value in values:
            if value is not previous_value:
                previous_value, literal = value, self.render_literal(cursor, value)
            literals.append(literal)
        return literals

    def render_literal(self, cursor: Cursor, value: Any) -> str:
        if value is None:
            return "NULL"
        if self.is_uuid:
            return f"X'{value.int:032x}'"
        if self.bind_processor:
            value = self.bind_processor(value)
        if type(value) in UNESCAPED_TYPES:
            return str(CONVERTERS[type(value)](value, CONVERTERS))
        return cursor.mogrify("%s", [value])


@cache
def get_bound_columns(dialect: Dialect, model: type[TenantRow]) -> dict[str, BoundColumn]:
    """Return the columns of `model` by field name."""
    return {
        name: BoundColumn(
            f"`{column.name}`",
            column.type.dialect_impl(dialect).bind_processor(dialect),
            isinstance(column.type, BinaryUuid),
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
    columns = get_bound_columns(connection.dialect, model)
    column_names = ", ".join(column.quoted_name for column in columns.values())
    sql = f"INSERT INTO `{model.__table__.name}` ({column_names}) VALUES %s"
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
    for offset in range(0, len(records), MAX_INSERT_ROW_COUNT):
        batch = records[offset : offset + MAX_INSERT_ROW_COUNT]
        for rows in join_rows(render_rows(connection, model, batch)):
            connection.exec_driver_sql(sql, (SqlLiteral(rows),), PIPELINED)


def render_rows(
    connection: Connection, model: type[TenantRow], records: Sequence[Record]
) -> Iterator[str]:
    """Return the literals of each record, for every column of `model`."""
    cursor, defaults = create_cursor(connection), get_field_defaults(model)
    column_literals = []
    for name, column in get_bound_columns(connection.dialect, model).items():
        if name in records[0]:
            values = [record[name] for record in records]
        elif factory := defaults.factories.get(name):
            values = [factory() for _ in records]
        else:
            values = [defaults.constants.get(name)] * len(records)
        column_literals.append(column.render_literals(cursor, values))
    return map(",".join, zip(*column_literals, strict=True))


def join_rows(rows: Iterable[str]) -> Iterator[str]:
    """Yield VALUES lists, each of which ends with the row that passes MAX_VALUES_LENGTH."""
    batch: list[str] = []
    length = 0
    for row in rows:
        if length > MAX_VALUES_LENGTH:
            yield ",".join(batch)
            batch, length = [], 0
        batch.append(f"({row})")
        length += len(row)
    yield ",".join(batch)


def execute_update(
    connection: Connection, model: type[TenantRow], records: Sequence[Record]
) -> None:
    """Write each of `records`, which have the same keys, to the row that has its `id`."""
    columns, cursor = get_bound_columns(connection.dialect, model), create_cursor(connection)
    for offset in range(0, len(records), MAX_CASE_ROW_COUNT):
        batch = records[offset : offset + MAX_CASE_ROW_COUNT]
        literals_by_name = {
            name: columns[name].render_literals(cursor, [record[name] for record in batch])
            for name in batch[0]
        }
        row_ids = literals_by_name.pop("id")
        assignments = ", ".join(f"{columns[name].quoted_name} = %s" for name in literals_by_name)
        values = (render_case(row_ids, literals) for literals in literals_by_name.values())
        connection.exec_driver_sql(
            f"UPDATE `{model.__table__.name}` SET {assignments} WHERE id IN (%s)",
            tuple(map(SqlLiteral, (*values, ",".join(row_ids)))),
            PIPELINED,
        )


def render_case(row_ids: Sequence[str], literals: Sequence[str]) -> str:
    if len(set(literals)) == 1:
        return literals[0]
    return f"CASE id {' '.join(map('WHEN {} THEN {}'.format, row_ids, literals))} END"


def create_cursor(connection: Connection) -> Cursor:
    """The driver escapes strings, because that depends on the connection's SQL mode."""
    return cast(Cursor, connection.connection.cursor())

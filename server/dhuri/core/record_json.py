"""Builds the SQL that encodes a row as JSON text.

PyMySQL decodes each field in Python, which is most of the time that a long list takes. One JSON
field per row moves that work to the database and to the JSON parser. The text is concatenated,
because MySQL's JSON_OBJECT and JSON_ARRAY take more than twice as long.
"""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    JSON,
    Boolean,
    Column,
    Date,
    Integer,
    Numeric,
    Time,
)
from sqlalchemy.dialects.mysql import LONGBLOB

from dhuri.core.columns import BinaryUuid, MicrosecondDateTime
from dhuri.core.index_hints import find_index_name

UUID_HYPHEN_POSITIONS = (9, 14, 19, 24)

RowRenderer = Callable[[Iterable[Column[Any]], Mapping[str, str]], str]
"""`render_json_object` or `render_json_array`."""


@dataclass(frozen=True)
class Constant:
    """JSON syntax, which contains no character that SQL escapes."""

    text: str


JsonParts = list[Constant | str]
"""Concatenated, they give JSON text. A str is an SQL expression."""


def render_json_object(columns: Iterable[Column[Any]], nested_values: Mapping[str, str]) -> str:
    """Return SQL that yields UTF-8 bytes. Each of `nested_values` is SQL that yields JSON text."""
    values = {str(column.name): build_json_value(column) for column in columns}
    values |= {name: [expression] for name, expression in nested_values.items()}
    parts: JsonParts = [render_binary_literal("{")]
    for index, (name, value) in enumerate(values.items()):
        parts += [Constant(f',"{name}":' if index else f'"{name}":'), *value]
    return render_concat([*parts, Constant("}")])


def render_json_array(columns: Iterable[Column[Any]], nested_values: Mapping[str, str]) -> str:
    """As `render_json_object`, without the names."""
    values = [build_json_value(column) for column in columns]
    values += [[expression] for expression in nested_values.values()]
    parts: JsonParts = [part for value in values for part in (Constant(","), *value)]
    return render_concat([render_binary_literal("["), *parts[1:], Constant("]")])


def render_binary_literal(text: str) -> str:
    """A binary argument of CONCAT stops MySQL from converting the others to one character set."""
    return f"_binary'{text}' COLLATE `binary`"


def render_child_array(child_json: str, reference: Column[Any], parent_id: Column[Any]) -> str:
    """Return a subquery that lists `child_json` for each row whose `reference` is `parent_id`."""
    position = quote_name(reference.table.c.position)
    # On statistics that predate an import, MySQL would scan the child table once for each parent.
    return (
        f"(SELECT CONCAT('[', IFNULL(GROUP_CONCAT({child_json} ORDER BY {position}), ''), ']') "
        f"FROM `{reference.table.name}` FORCE INDEX (`{find_index_name(reference)}`) "
        f"WHERE {quote_name(reference)} = {quote_name(parent_id)})"
    )


def render_concat(parts: JsonParts) -> str:
    """Join adjacent constants, because each argument of CONCAT costs time in every row."""
    arguments: JsonParts = []
    for part in parts:
        if arguments and isinstance(part, Constant) and isinstance(arguments[-1], Constant):
            arguments[-1] = Constant(arguments[-1].text + part.text)
        else:
            arguments.append(part)
    expressions = (f"'{part.text}'" if isinstance(part, Constant) else part for part in arguments)
    return f"CONCAT({', '.join(expressions)})"


def build_json_value(column: Column[Any]) -> JsonParts:
    """Give `column` the form that it has in the API."""
    parts = build_non_null_value(column)
    return [f"IFNULL({render_concat(parts)}, 'null')"] if column.nullable else parts


def build_non_null_value(column: Column[Any]) -> JsonParts:
    name = quote_name(column)
    match column.type:
        case BinaryUuid():
            return add_quotes(render_uuid(name))
        case MicrosecondDateTime():
            return add_quotes(f"REPLACE(REPLACE({name}, '.000000', ''), ' ', 'T')", Constant("Z"))
        case Numeric() | Date() | Time():
            return add_quotes(name)
        case LONGBLOB():
            base64 = f"REPLACE(TO_BASE64({name}), '\n', '')"
            return add_quotes(f"REPLACE(REPLACE({base64}, '+', '-'), '/', '_')")
        case Boolean():
            return [f"CASE {name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END"]
        case Integer() | JSON():
            return [name]
    return [f"JSON_QUOTE({name})"]


def render_uuid(quoted_name: str) -> str:
    """MySQL runs only the first comment. MariaDB, which lacks that function, runs the second."""
    expression = f"LOWER(CONVERT(HEX({quoted_name}) USING ascii))"
    for position in UUID_HYPHEN_POSITIONS:
        expression = f"INSERT({expression}, {position}, 0, '-')"
    return f"/*!80000 BIN_TO_UUID({quoted_name}) */ /*M! {expression} */"


def quote_name(column: Column[Any]) -> str:
    return f"`{column.table.name}`.`{column.name}`"


def add_quotes(*parts: Constant | str) -> JsonParts:
    """`parts` must yield no character that JSON escapes."""
    return [Constant('"'), *parts, Constant('"')]

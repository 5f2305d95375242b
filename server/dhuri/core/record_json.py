"""Builds the SQL that encodes a row as JSON text.

PyMySQL decodes each field in Python, which is most of the time that a long list takes. One JSON
field per row moves that work to the database and to the JSON parser. The text is concatenated,
because MySQL's JSON_OBJECT and JSON_ARRAY take more than twice as long.
"""

from collections.abc import Iterable, Mapping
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

UUID_HYPHEN_POSITIONS = (9, 14, 19, 24)


def render_json_object(columns: Iterable[Column[Any]], nested_values: Mapping[str, str]) -> str:
    """`nested_values` are further members, each an SQL expression that yields JSON text."""
    values = {str(column.name): render_json_value(column) for column in columns} | {**nested_values}
    return join_members("{", (f"""'"{name}":', {value}""" for name, value in values.items()), "}")


def render_child_array(child_object: str, reference: Column[Any], parent_id: Column[Any]) -> str:
    """Return a subquery that lists `child_object` for each row whose `reference` is `parent_id`."""
    position = quote_name(reference.table.c.position)
    return (
        f"(SELECT CONCAT('[', IFNULL(GROUP_CONCAT({child_object} ORDER BY {position}), ''), ']') "
        f"FROM `{reference.table.name}` WHERE {quote_name(reference)} = {quote_name(parent_id)})"
    )


def join_members(opening: str, members: Iterable[str], closing: str) -> str:
    arguments = ", ',', ".join(members)
    # The explicit collation converts the arguments, which have several character sets, to one.
    return f"CONCAT('{opening}' COLLATE utf8mb4_bin, {arguments}, '{closing}')"


def render_json_value(column: Column[Any]) -> str:
    """Return the arguments of CONCAT that give `column` the form that it has in the API."""
    arguments = render_non_null_value(column)
    return f"IFNULL(CONCAT({arguments}), 'null')" if column.nullable else arguments


def render_non_null_value(column: Column[Any]) -> str:
    name = quote_name(column)
    match column.type:
        case BinaryUuid():
            return add_quotes(render_uuid(name))
        case MicrosecondDateTime():
            return add_quotes(f"REPLACE(REPLACE({name}, '.000000', ''), ' ', 'T'), 'Z'")
        case Numeric() | Date() | Time():
            return add_quotes(name)
        case LONGBLOB():
            base64 = f"REPLACE(TO_BASE64({name}), '\n', '')"
            return add_quotes(f"REPLACE(REPLACE({base64}, '+', '-'), '/', '_')")
        case Boolean():
            return f"CASE {name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END"
        case Integer() | JSON():
            return name
    return f"JSON_QUOTE({name})"


def render_uuid(quoted_name: str) -> str:
    """MySQL runs only the first comment. MariaDB, which lacks that function, runs the second."""
    expression = f"LOWER(CONVERT(HEX({quoted_name}) USING ascii))"
    for position in UUID_HYPHEN_POSITIONS:
        expression = f"INSERT({expression}, {position}, 0, '-')"
    return f"/*!80000 BIN_TO_UUID({quoted_name}) */ /*M! {expression} */"


def quote_name(column: Column[Any]) -> str:
    return f"`{column.table.name}`.`{column.name}`"


def add_quotes(arguments: str) -> str:
    """`arguments` must yield no character that JSON escapes."""
    return f"""'"', {arguments}, '"'"""

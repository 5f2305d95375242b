"""Builds the SQL that encodes a row as a JSON array.

PyMySQL decodes each field in Python, which is most of the time that a long list takes. One JSON
field per row moves that work to the database and to the JSON parser.
"""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import JSON, Boolean, Column, ColumnElement, Numeric, Time, literal_column

from dhuri.core.columns import BinaryUuid, MicrosecondDateTime

UUID_HYPHEN_POSITIONS = (9, 14, 19, 24)


def build_json_array(columns: Iterable[Column[Any]]) -> ColumnElement[str]:
    return literal_column(f"JSON_ARRAY({', '.join(map(render_json_value, columns))})")


def render_json_value(column: Column[Any]) -> str:
    """Return the SQL expression that gives `column` the form that it has in the API."""
    name = f"`{column.table.name}`.`{column.name}`"
    match column.type:
        case BinaryUuid():
            expression = f"LOWER(CONVERT(HEX({name}) USING ascii))"
            for position in UUID_HYPHEN_POSITIONS:
                expression = f"INSERT({expression}, {position}, 0, '-')"
            return expression
        case MicrosecondDateTime():
            return f"CONCAT(REPLACE(REPLACE({name}, '.000000', ''), ' ', 'T'), 'Z')"
        case Numeric() | Time():
            return f"CONCAT({name})"
        case Boolean():
            return f"{name} = 1"
        case JSON():
            # MariaDB stores JSON as text, and would otherwise nest it as a string.
            return f"JSON_EXTRACT({name}, '$')"
    return name

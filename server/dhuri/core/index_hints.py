from typing import Any

from sqlalchemy import FromClause, Select


def force_index(statement: Select[Any], table: FromClause, index_name: str) -> Select[Any]:
    """MySQL prefers a lookup on a key prefix to a wide range scan, and then reads each row."""
    return statement.with_hint(table, f"FORCE INDEX ({index_name})")

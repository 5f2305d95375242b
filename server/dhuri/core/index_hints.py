from typing import Any

from sqlalchemy import Column, FromClause, Index, Select, Table, UniqueConstraint


def force_index(statement: Select[Any], table: FromClause, index_name: str) -> Select[Any]:
    """MySQL prefers a lookup on a key prefix to a wide range scan, and then reads each row."""
    return statement.with_hint(table, f"FORCE INDEX ({index_name})")


def force_revision_index(statement: Select[Any], table: Table) -> Select[Any]:
    """For a query of the rows that changed after a revision."""
    [index] = (
        index for index in table.indexes if index.columns.keys()[:2] == ["company_id", "revision"]
    )
    return force_index(statement, table, str(index.name))


def force_order_index(statement: Select[Any], table: Table, sort_field: str) -> Select[Any]:
    """For the first rows of a whole company. MySQL would sort them all, or scan other companies."""
    for index in list_indexes(table):
        if index.columns.keys() == ["company_id", sort_field]:
            return force_index(statement, table, str(index.name))
    return statement


def find_index_name(reference: Column[Any]) -> str:
    """Return the index of a foreign key. Without a declared one, MySQL names it after the key."""
    table = reference.table
    declared_names = [
        str(index.name) for index in list_indexes(table) if index.columns[0] is reference
    ]
    return min(declared_names, default=f"fk_{table.name}_{reference.name}")


def list_indexes(table: Table) -> list[Index | UniqueConstraint]:
    declarations = (*table.indexes, *table.constraints)
    return [index for index in declarations if isinstance(index, Index | UniqueConstraint)]

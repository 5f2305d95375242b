"""Adds up aggregates that come from several tables or date ranges."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import CTE, ColumnElement, Select, func, literal, select, union_all

Sums = dict[str, ColumnElement[Any]]
SumPart = tuple[Select[Any], Sums]
"""A grouped query that selects only its keys, and its aggregates by label."""


def add_parts(parts: Sequence[SumPart]) -> CTE:
    """Select the keys and each sum over all `parts`. A sum that a part lacks is zero there."""
    labels = list(dict.fromkeys(label for _, sums in parts for label in sums))
    statements = (
        statement.add_columns(*(sums.get(label, literal(0)).label(label) for label in labels))
        for statement, sums in parts
    )
    rows = union_all(*statements).subquery().c
    totals = (func.sum(rows[label]).label(label) for label in labels)
    keys = rows[: -len(labels)]
    return select(*keys, *totals).group_by(*keys).cte()

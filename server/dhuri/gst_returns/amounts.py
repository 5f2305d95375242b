"""The four amounts that every row of a return has, and their sums."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from operator import itemgetter
from typing import Any

from sqlalchemy import Label, Subquery, func

from dhuri.core.money import round_money, sum_decimals
from dhuri.core.tables import Record

TAX_FIELDS = ("igst", "cgst", "sgst")
AMOUNT_FIELDS = ("taxable", *TAX_FIELDS)

Amounts = dict[str, Decimal]


def build_amount_sums(rows: Subquery) -> list[Label[Any]]:
    return [func.coalesce(func.sum(rows.c[name]), 0).label(name) for name in AMOUNT_FIELDS]


def sum_amounts(rows: Sequence[Record]) -> Amounts:
    return {name: round_money(sum_decimals(row[name] for row in rows)) for name in AMOUNT_FIELDS}


def sum_tax(row: Record) -> Decimal:
    return sum_decimals(row[name] for name in TAX_FIELDS)


def group_rows(rows: Iterable[Record], *field_names: str) -> defaultdict[Any, list[Record]]:
    """Group by one field's value, or by the tuple of several, in order of first appearance."""
    get_key = itemgetter(*field_names)
    groups = defaultdict(list)
    for row in rows:
        groups[get_key(row)].append(row)
    return groups

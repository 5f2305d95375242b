"""Pairs GSTR-2B rows with bills in the books, one to one. No database access."""

import re
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from operator import itemgetter

from dhuri.core.dates import get_year_start
from dhuri.core.money import format_money
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import AMOUNT_FIELDS
from dhuri.gst_returns.schemas import Gstr2bStatus

AMOUNT_TOLERANCE = Decimal(1)
BILL_TOLERANCE_DAYS = 10
# A supplier issues the credit note only after the returned goods arrive.
NOTE_TOLERANCE_DAYS = 60
# Amendments come last, because `store_pairs` gives an identical bill to any other row.
ROW_ORDER_FIELDS = ("original_number", "month_start", "id")


@dataclass(frozen=True)
class Match:
    status: Gstr2bStatus
    portal_row: Record
    bill: Record | None = None
    remark: str = ""

    @property
    def entry(self) -> Record:
        """The bill, or the GSTR-2B row that has none."""
        return self.bill or self.portal_row


def extract_serial_number(entry: Record) -> tuple[int, ...]:
    """Return the digit groups without the financial year: "OS/26-27/007" gives (7,)."""
    year = get_year_start(entry["bill_date"]).year % 100
    year_pattern = rf"(?<!\d)((20)?{year:02}[-/]?(20)?{year + 1:02}|20{year:02})(?!\d)"
    number = entry["bill_number"]
    groups = re.findall(r"\d+", re.sub(year_pattern, " ", number, count=1))
    return tuple(map(int, groups or re.findall(r"\d+", number)))


def build_number_key(entry: Record) -> Hashable:
    number = entry["bill_number"].upper()
    return number and (entry["supplier_gstin"], get_year_start(entry["bill_date"]), number)


def build_serial_key(entry: Record) -> Hashable:
    serial_number = extract_serial_number(entry)
    year_start = get_year_start(entry["bill_date"])
    return serial_number and (entry["supplier_gstin"], year_start, serial_number)


def build_pan_key(entry: Record) -> Hashable:
    return str(entry["supplier_gstin"][2:12])


def count_days_apart(row: Record, bill: Record) -> int:
    return int(abs((row["bill_date"] - bill["bill_date"]).days))


def has_close_date(row: Record, bill: Record) -> bool:
    tolerance_days = NOTE_TOLERANCE_DAYS if bill["taxable"] < 0 else BILL_TOLERANCE_DAYS
    return count_days_apart(row, bill) <= tolerance_days


def has_close_amounts(row: Record, bill: Record) -> bool:
    return all(abs(row[name] - bill[name]) <= AMOUNT_TOLERANCE for name in AMOUNT_FIELDS)


def has_same_sign(row: Record, bill: Record) -> bool:
    return bool((row["taxable"] < 0) == (bill["taxable"] < 0))


def has_same_gstin(row: Record, bill: Record) -> bool:
    return bool(row["supplier_gstin"] == bill["supplier_gstin"])


def is_identical(row: Record, bill: Record) -> bool:
    """`store_pairs` finds such pairs in SQL."""
    is_same_date = row["bill_date"] == bill["bill_date"]
    return is_same_date and compare_pair(row, bill).status == Gstr2bStatus.MATCHED


MatchPass = tuple[Callable[[Record], Hashable], Sequence[Callable[[Record, Record], bool]]]

NUMBER_PASSES: Sequence[MatchPass] = (
    (build_number_key, [is_identical]),
    (build_number_key, [has_same_sign]),
    (build_serial_key, [has_close_amounts]),
    (build_serial_key, [has_same_sign, has_close_date]),
)
MATCH_PASSES: Sequence[MatchPass] = (
    *NUMBER_PASSES,
    (build_pan_key, [has_same_gstin, has_close_date, has_close_amounts]),
    (build_pan_key, [has_close_date, has_close_amounts]),
)
"""Strictest first. A pair has equal, non-empty keys and satisfies every predicate."""


def match_rows(
    portal_rows: Sequence[Record],
    bills: Sequence[Record],
    passes: Sequence[MatchPass] = MATCH_PASSES,
) -> list[Match]:
    """Return one match for each of `portal_rows`.

    Of equally close pairs, the first row by ROW_ORDER_FIELDS wins, and then the lowest bill id.
    """
    matches = []
    open_rows = {row["id"]: row for row in sorted(portal_rows, key=itemgetter(*ROW_ORDER_FIELDS))}
    open_bills = {bill["id"]: bill for bill in sorted(bills, key=itemgetter("id"))}
    for build_key, predicates in passes:
        bills_by_key = defaultdict(list)
        for bill in open_bills.values():
            if key := build_key(bill):
                bills_by_key[key].append(bill)
        pairs = [
            (row, bill)
            for row in open_rows.values()
            for bill in bills_by_key[build_key(row)]
            if all(predicate(row, bill) for predicate in predicates)
        ]
        for row, bill in sorted(pairs, key=lambda pair: count_days_apart(*pair)):
            if row["id"] in open_rows and bill["id"] in open_bills:
                matches.append(compare_pair(open_rows.pop(row["id"]), open_bills.pop(bill["id"])))
    return matches + [Match(Gstr2bStatus.ONLY_IN_GSTR2B, row) for row in open_rows.values()]


def compare_pair(row: Record, bill: Record) -> Match:
    if conflicts := list(iterate_conflicts(row, bill)):
        return Match(Gstr2bStatus.MISMATCHED, row, bill, f"GSTR-2B has {', '.join(conflicts)}")
    if row["bill_number"].upper() != bill["bill_number"].upper():
        return Match(Gstr2bStatus.SUGGESTED, row, bill, f"GSTR-2B has number {row['bill_number']}")
    if any(row[name] != bill[name] for name in AMOUNT_FIELDS):
        return Match(Gstr2bStatus.SUGGESTED, row, bill, "The amounts differ by rounding")
    return Match(Gstr2bStatus.MATCHED, row, bill)


def iterate_conflicts(row: Record, bill: Record) -> Iterator[str]:
    """Yield user-facing phrases for what in `row` contradicts `bill`, with at most one amount."""
    if not has_same_gstin(row, bill):
        yield f"GSTIN {row['supplier_gstin']}"
    has_other_number = bill["bill_number"] not in ("", row["bill_number"])
    if has_other_number and extract_serial_number(row) != extract_serial_number(bill):
        yield f"number {row['bill_number']}"
    for name in AMOUNT_FIELDS:
        if abs(row[name] - bill[name]) > AMOUNT_TOLERANCE:
            label = "taxable value" if name == "taxable" else name.upper()
            yield f"{label} {format_money(row[name])}"
            break
    if row["place_of_supply"] not in ("", bill["place_of_supply"]):
        yield f"place of supply {row['place_of_supply']}"
    if row["is_reverse_charge"] != bill["is_reverse_charge"]:
        yield "reverse charge" if row["is_reverse_charge"] else "no reverse charge"
    if bill["has_input_credit"] and not row["has_input_credit"]:
        yield "the credit as not available"

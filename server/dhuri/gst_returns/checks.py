"""Runs pre-filing checks in SQL. One scan counts all failures; only those of a page are fetched."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func

from dhuri.core.context import ReadContext
from dhuri.core.reports import PageRange, RecordLink
from dhuri.core.tables import Record


class Severity(StrEnum):
    """The values are user-facing."""

    ERROR = "Fix"
    WARNING = "Check"


@dataclass(frozen=True)
class Check:
    severity: Severity
    message: str
    """A `{name}` in it stands for that field of the failing record."""
    failure_condition: ColumnElement[bool]


SortKey = tuple[bool, date]


def build_sort_key(severity: Severity, day: date) -> SortKey:
    """Order errors before warnings, each by date."""
    return severity != Severity.ERROR, day


@dataclass
class ProblemCollector:
    context: ReadContext
    counts: Counter[SortKey] = field(default_factory=Counter)
    added_problems: list[Record] = field(default_factory=list)
    failed_checks: list[tuple[Select[Any], Check, set[date]]] = field(default_factory=list)
    """Each has the checked records, and the dates on which some fail."""

    def add_problem(self, row: Record, severity: Severity, message: str) -> None:
        self.added_problems.append(build_problem(row, severity, message))
        self.counts[build_sort_key(severity, row["date"])] += 1

    def run_checks(
        self, statement: Select[Any], checks: Sequence[Check], *index_prefix: ColumnElement[Any]
    ) -> None:
        """`statement` selects the records to check, with the fields that `build_problem` reads.

        `index_prefix` has the varying columns that precede the date in the scanned index. Groups in
        index order need no temporary table.
        """
        date_column = statement.selected_columns.date
        counts = [
            func.count(case((check.failure_condition, 1))).label(f"failure_count_{index}")
            for index, check in enumerate(checks)
        ]
        days = self.context.fetch_rows(
            statement.with_only_columns(date_column, *counts).group_by(*index_prefix, date_column)
        )
        for check, count in zip(checks, counts, strict=True):
            failing_days = [day for day in days if day[count.name]]
            for day in failing_days:
                self.counts[build_sort_key(check.severity, day["date"])] += day[count.name]
            self.failed_checks.append((statement, check, {day["date"] for day in failing_days}))

    def fetch_page(self, page: PageRange) -> list[Record]:
        row_keys = [key for key in sorted(self.counts) for _ in range(self.counts[key])]
        page_keys = set(row_keys[page.offset :][: page.limit])
        if not page_keys:
            return []
        problems: list[Record] = []
        for statement, check, days in self.failed_checks:
            if dates := [day for day in days if build_sort_key(check.severity, day) in page_keys]:
                columns = statement.selected_columns
                failures = statement.where(columns.date.in_(dates), check.failure_condition)
                rows = self.context.fetch_rows(failures)
                problems += (
                    build_problem(row, check.severity, check.message.format_map(row))
                    for row in rows
                )
        problems += (row for row in self.added_problems if row["sort_key"] in page_keys)
        problems.sort(key=lambda problem: (problem["sort_key"], problem["link"].id))
        return problems[page.offset - row_keys.index(min(page_keys)) :][: page.limit]


def build_problem(row: Record, severity: Severity, message: str) -> Record:
    return {
        "sort_key": build_sort_key(severity, row["date"]),
        "message": message,
        "severity": severity,
        "number": row["number"],
        "date": row["date"],
        "party_name": row.get("party_name") or row.get("supplier_name"),
        "link": RecordLink(row.get("ref_type", "document"), row["id"]),
    }

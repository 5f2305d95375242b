"""Runs pre-filing checks in SQL. One scan counts all failures; only the earliest are fetched."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func

from dhuri.core.context import ReadContext
from dhuri.core.reports import RecordLink
from dhuri.core.tables import Record


class Severity(StrEnum):
    """The values are user-facing."""

    ERROR = "Fix"
    WARNING = "Check"


@dataclass(frozen=True)
class Check:
    severity: Severity
    message: str
    failure_condition: ColumnElement[bool]


@dataclass
class ProblemCollector:
    """`row_count` counts every problem. `row_sources` yields each check's earliest `row_limit`.

    A source runs its query when it is read, so that too long an export is refused before that.
    """

    context: ReadContext
    row_limit: int
    row_sources: list[Iterable[Record]] = field(default_factory=list)
    row_count: int = 0

    def add_problem(self, row: Record, severity: Severity, message: str) -> None:
        self.row_sources.append([build_problem(row, severity, message)])
        self.row_count += 1

    def run_checks(self, statement: Select[Any], checks: Sequence[Check]) -> None:
        """`statement` selects the records to check, with the fields that `build_problem` reads."""
        columns = statement.selected_columns
        counts = [
            func.count(case((check.failure_condition, 1))).label(f"failure_count_{index}")
            for index, check in enumerate(checks)
        ]
        count_statement = statement.with_only_columns(columns.date, *counts).group_by(columns.date)
        days = self.context.fetch_rows(count_statement.order_by(columns.date))
        for check, count in zip(checks, counts, strict=True):
            dates, failure_count = [], 0
            for day in days:
                if day[count.name] and failure_count < self.row_limit:
                    dates.append(day["date"])
                failure_count += day[count.name]
            self.row_count += failure_count
            if dates:
                failures = statement.where(columns.date.in_(dates), check.failure_condition)
                self.row_sources.append(self.iterate_problems(failures.order_by(columns.id), check))

    def iterate_problems(self, failures: Select[Any], check: Check) -> Iterator[Record]:
        for row in self.context.fetch_rows(failures):
            yield build_problem(row, check.severity, check.message)


def build_problem(row: Record, severity: Severity, message: str) -> Record:
    return {
        "message": message,
        "severity": severity,
        "number": row["number"],
        "date": row["date"],
        "party_name": row.get("party_name") or row.get("supplier_name"),
        "link": RecordLink(row.get("ref_type", "document"), row["id"]),
    }

"""The team's figures and ratings side by side."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.money import round_money
from dhuri.core.reports import (
    BRANCH_FILTER,
    PERIOD_FILTER,
    Column,
    ColumnType,
    RecordLink,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.hr.permissions import EMPLOYEE_VIEW
from dhuri.performance.figures import employees, load_figures
from dhuri.performance.models import PerformanceReview, ReviewStatus
from dhuri.performance.permissions import PERFORMANCE_MANAGE
from dhuri.performance.schemas import PerformanceFigures


def load_latest_ratings(context: ReadContext, params: ReportParams) -> dict[UUID, Decimal]:
    """Return the mean rating of each employee's latest shared review that overlaps the period."""
    statement = context.select_rows(PerformanceReview).where(
        PerformanceReview.status == ReviewStatus.SHARED,
        PerformanceReview.start_date <= params.end_date,
        PerformanceReview.end_date >= params.start_date,
    )
    order = (col(PerformanceReview.end_date), col(PerformanceReview.id))
    return {
        review.employee_id: round_money(Decimal(sum(review.ratings.values())) / len(review.ratings))
        for review in context.session.exec(statement.order_by(*order))
    }


def build_report(context: ReadContext, params: ReportParams) -> ReportResult:
    columns = employees.c
    in_branch = params.build_branch_filter(context, columns.branch_id)
    figures = load_figures(context, params.start_date, params.end_date, in_branch)
    ratings = load_latest_ratings(context, params)
    statement = select(columns.id, columns.name, columns.code, columns.department).where(
        columns.company_id == context.company.id,
        in_branch,
        columns.doj <= params.end_date,
        func.coalesce(columns.exit_date, params.end_date) >= params.start_date,
    )
    return ReportResult(
        [
            row
            | dict(figures.get(row["id"], PerformanceFigures()))
            | {"rating": ratings.get(row["id"]), "link": RecordLink("employee", row["id"])}
            for row in context.fetch_rows(statement.order_by(columns.code))
        ]
    )


EMPLOYEE_PERFORMANCE = Report(
    name="employee-performance",
    title="Employee performance",
    section="HR",
    description="Attendance, output, rejection and ratings side by side",
    permissions=[PERFORMANCE_MANAGE, EMPLOYEE_VIEW],
    filters=[PERIOD_FILTER, BRANCH_FILTER],
    columns=[
        Column("name", "Employee"),
        Column("code", "Code", ColumnType.CODE),
        Column("department", "Department"),
        Column("attendance_pct", "Attendance", ColumnType.PERCENT, is_key_figure=True),
        Column("late_count", "Late marks", ColumnType.QUANTITY, is_summed=True),
        Column("piece_qty", "Piece work", ColumnType.QUANTITY, is_summed=True),
        Column("good_qty", "Good output", ColumnType.QUANTITY, is_summed=True),
        Column("rejected_qty", "Rejected", ColumnType.QUANTITY, is_summed=True),
        Column("rejection_pct", "Rejection", ColumnType.PERCENT),
        Column("rating", "Rating", ColumnType.QUANTITY),
    ],
    build=build_report,
    icon="star-outline",
)

import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from dhuri.core import columns
from dhuri.hr.models import EmployeeRow


class PeriodRow(EmployeeRow):
    start_date: datetime.date
    end_date: datetime.date


class GoalMetric(StrEnum):
    """Each member except MANUAL names a field of PerformanceFigures."""

    MANUAL = "manual"
    ATTENDANCE_PCT = "attendance_pct"
    LATE_COUNT = "late_count"
    GOOD_QTY = "good_qty"
    REJECTION_PCT = "rejection_pct"


class GoalStatus(StrEnum):
    OPEN = "open"
    ACHIEVED = "achieved"
    MISSED = "missed"


class Goal(PeriodRow, table=True):
    __tablename__ = "goals"

    title: str = columns.string_column(120)
    metric: GoalMetric = columns.enum_column(GoalMetric)
    target: Decimal = columns.quantity_column()
    # Used only when `metric` is MANUAL.
    progress: Decimal = columns.quantity_column()
    status: GoalStatus = columns.enum_column(GoalStatus, GoalStatus.OPEN)


class ReviewCriterion(StrEnum):
    QUALITY = "quality"
    OUTPUT = "output"
    PUNCTUALITY = "punctuality"
    TEAMWORK = "teamwork"
    SAFETY = "safety"


class ReviewStatus(StrEnum):
    DRAFT = "draft"
    SHARED = "shared"


class PerformanceReview(PeriodRow, table=True):
    __tablename__ = "performance_reviews"

    status: ReviewStatus = columns.enum_column(ReviewStatus, ReviewStatus.DRAFT)
    reviewer_user_id: UUID | None = columns.uuid_column()
    # 1 to 5, by ReviewCriterion.
    ratings: dict[str, int] = columns.json_column(dict)
    strengths: str = columns.text_column()
    improvements: str = columns.text_column()

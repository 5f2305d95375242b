from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    CreateModel,
    LongText,
    Name,
    Quantity,
    RequestModel,
)
from dhuri.performance.models import GoalMetric, GoalStatus, ReviewCriterion

Ratings = Annotated[dict[ReviewCriterion, Annotated[int, Field(ge=1, le=5)]], Field(min_length=1)]


class GoalCreate(CreateModel):
    employee_id: UUID
    title: Name
    start_date: BusinessDate
    end_date: BusinessDate
    metric: GoalMetric = GoalMetric.MANUAL
    target: Quantity
    progress: Quantity = ZERO
    status: GoalStatus = GoalStatus.OPEN


class GoalUpdate(RequestModel):
    title: Name = OMITTED
    start_date: BusinessDate = OMITTED
    end_date: BusinessDate = OMITTED
    metric: GoalMetric = OMITTED
    target: Quantity = OMITTED
    progress: Quantity = OMITTED
    status: GoalStatus = OMITTED


class PerformanceReviewCreate(CreateModel):
    employee_id: UUID
    start_date: BusinessDate
    end_date: BusinessDate
    ratings: Ratings
    strengths: LongText = ""
    improvements: LongText = ""


class PerformanceReviewUpdate(RequestModel):
    start_date: BusinessDate = OMITTED
    end_date: BusinessDate = OMITTED
    ratings: Ratings = OMITTED
    strengths: LongText = OMITTED
    improvements: LongText = OMITTED


class PerformanceQuery(PageQuery):
    employee_id: UUID | None = None


class FiguresQuery(BaseModel):
    employee_id: UUID
    start_date: BusinessDate
    end_date: BusinessDate


class PerformanceFigures(BaseModel):
    present_days: Decimal = ZERO
    absent_days: Decimal = Field(ZERO, description="Marked absence without approved leave.")
    attendance_pct: Decimal | None = None
    late_count: Decimal = ZERO
    overtime_minutes: Decimal = ZERO
    piece_qty: Decimal = Field(ZERO, description="Pieces entered with attendance.")
    machine_minutes: Decimal = ZERO
    good_qty: Decimal = ZERO
    rejected_qty: Decimal = ZERO
    rejection_pct: Decimal | None = None

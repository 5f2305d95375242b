from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_member_read, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.performance import figures, goals, reviews
from dhuri.performance.entities import GOALS, PERFORMANCE_REVIEWS
from dhuri.performance.permissions import PERFORMANCE_MANAGE
from dhuri.performance.schemas import (
    FiguresQuery,
    GoalCreate,
    GoalUpdate,
    PerformanceFigures,
    PerformanceQuery,
    PerformanceReviewCreate,
    PerformanceReviewUpdate,
)

router = APIRouter(tags=["Performance"])

GoalReader = Annotated[Reader, allow_view(GOALS)]
ReviewReader = Annotated[Reader, allow_view(PERFORMANCE_REVIEWS)]
PerformanceWriter = Annotated[Writer, allow_write(PERFORMANCE_MANAGE)]


@router.get("/performance-figures", response_model=PerformanceFigures)
def get_performance_figures(
    query: Annotated[FiguresQuery, Query()], reader: Annotated[Reader, allow_member_read()]
) -> Response:
    """Another employee's figures need the permission `performance.manage`."""
    return reader.run_query(figures.get_employee_figures, query)


@router.get("/goals", response_model=GOALS.page_schema)
def list_goals(query: Annotated[PerformanceQuery, Query()], reader: GoalReader) -> Response:
    return reader.run_query(list_page, GOALS, query, sort_field="end_date", is_descending=True)


@router.get("/goals/{goal_id}", response_model=GOALS.read_schema)
def get_goal(goal_id: UUID, reader: GoalReader) -> Response:
    return reader.run_query(get_record, GOALS, goal_id)


@router.post("/goals", status_code=201, response_model=GOALS.read_schema)
def create_goal(body: GoalCreate, writer: PerformanceWriter) -> Response:
    return writer.run_service(goals.create_goal, body)


@router.patch("/goals/{goal_id}", response_model=GOALS.read_schema)
def update_goal(goal_id: UUID, body: GoalUpdate, writer: PerformanceWriter) -> Response:
    return writer.run_service(goals.update_goal, goal_id, body)


@router.delete("/goals/{goal_id}", response_model=DeletedRecord)
def delete_goal(goal_id: UUID, writer: PerformanceWriter) -> Response:
    return writer.run_service(goals.delete_goal, goal_id)


@router.get("/performance-reviews", response_model=PERFORMANCE_REVIEWS.page_schema)
def list_performance_reviews(
    query: Annotated[PerformanceQuery, Query()], reader: ReviewReader
) -> Response:
    return reader.run_query(
        list_page, PERFORMANCE_REVIEWS, query, sort_field="end_date", is_descending=True
    )


@router.get("/performance-reviews/{review_id}", response_model=PERFORMANCE_REVIEWS.read_schema)
def get_performance_review(review_id: UUID, reader: ReviewReader) -> Response:
    return reader.run_query(get_record, PERFORMANCE_REVIEWS, review_id)


@router.post(
    "/performance-reviews", status_code=201, response_model=PERFORMANCE_REVIEWS.read_schema
)
def create_performance_review(body: PerformanceReviewCreate, writer: PerformanceWriter) -> Response:
    return writer.run_service(reviews.create_review, body)


@router.patch("/performance-reviews/{review_id}", response_model=PERFORMANCE_REVIEWS.read_schema)
def update_performance_review(
    review_id: UUID, body: PerformanceReviewUpdate, writer: PerformanceWriter
) -> Response:
    return writer.run_service(reviews.update_review, review_id, body)


@router.delete("/performance-reviews/{review_id}", response_model=DeletedRecord)
def delete_performance_review(review_id: UUID, writer: PerformanceWriter) -> Response:
    return writer.run_service(reviews.delete_review, review_id)


@router.post(
    "/performance-reviews/{review_id}/share", response_model=PERFORMANCE_REVIEWS.read_schema
)
def share_performance_review(review_id: UUID, writer: PerformanceWriter) -> Response:
    return writer.run_service(reviews.share_review, review_id)

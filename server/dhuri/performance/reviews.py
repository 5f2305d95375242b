from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.schemas import DeletedRecord
from dhuri.core.transitions import TransitionTable
from dhuri.performance.models import PerformanceReview, ReviewStatus
from dhuri.performance.period_rows import add_period_row, get_managed_row, update_period_row
from dhuri.performance.schemas import PerformanceReviewCreate, PerformanceReviewUpdate

REVIEW_TRANSITIONS = TransitionTable("review", {ReviewStatus.DRAFT: [ReviewStatus.SHARED]})


def get_draft_review(context: ReadContext, review_id: UUID) -> PerformanceReview:
    review = get_managed_row(context, PerformanceReview, review_id)
    REVIEW_TRANSITIONS.require_status(review, ReviewStatus.DRAFT)
    return review


def create_review(context: WriteContext, body: PerformanceReviewCreate) -> PerformanceReview:
    review = PerformanceReview(**body.model_dump(), reviewer_user_id=context.caller.user_id)
    return add_period_row(context, review)


def update_review(
    context: WriteContext, review_id: UUID, body: PerformanceReviewUpdate
) -> PerformanceReview:
    return update_period_row(get_draft_review(context, review_id), body)


def share_review(context: WriteContext, review_id: UUID) -> PerformanceReview:
    """Show the review to its employee. It can no longer change."""
    review = get_draft_review(context, review_id)
    REVIEW_TRANSITIONS.change_status(review, ReviewStatus.SHARED)
    return review


def delete_review(context: WriteContext, review_id: UUID) -> DeletedRecord:
    context.delete_row(get_draft_review(context, review_id))
    return DeletedRecord(id=review_id)

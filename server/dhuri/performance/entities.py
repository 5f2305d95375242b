from sqlalchemy import ColumnElement, and_, or_, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import EVERY_MEMBER, Entity, History, register_entity
from dhuri.hr.entities import register_employee_entity
from dhuri.hr.scopes import create_employee_scope
from dhuri.performance.models import Goal, GoalStatus, PerformanceReview, ReviewStatus
from dhuri.performance.permissions import PERFORMANCE_MANAGE


def build_review_scope(caller: Caller) -> ColumnElement[bool]:
    """Only an owner sees a draft about themselves."""
    if caller.is_owner:
        return true()
    is_own = create_employee_scope(PerformanceReview)(caller)
    return and_(
        create_employee_scope(PerformanceReview, PERFORMANCE_MANAGE)(caller),
        or_(~is_own, col(PerformanceReview.status) == ReviewStatus.SHARED),
    )


GOALS = register_employee_entity(
    Goal, "goal", History(col(Goal.status) == GoalStatus.OPEN), PERFORMANCE_MANAGE
)
PERFORMANCE_REVIEWS = register_entity(
    Entity(
        PerformanceReview,
        "review",
        EVERY_MEMBER,
        scope=build_review_scope,
        history=History(col(PerformanceReview.status) == ReviewStatus.DRAFT),
    )
)

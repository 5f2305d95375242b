from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import HUNDRED
from dhuri.core.schemas import DeletedRecord
from dhuri.performance.models import Goal, GoalMetric
from dhuri.performance.period_rows import add_period_row, get_managed_row, update_period_row
from dhuri.performance.schemas import GoalCreate, GoalUpdate

PERCENT_METRICS = (GoalMetric.ATTENDANCE_PCT, GoalMetric.REJECTION_PCT)


def create_goal(context: WriteContext, body: GoalCreate) -> Goal:
    goal = Goal(**body.model_dump())
    validate_target(goal)
    return add_period_row(context, goal)


def update_goal(context: WriteContext, goal_id: UUID, body: GoalUpdate) -> Goal:
    goal = update_period_row(get_managed_row(context, Goal, goal_id), body)
    validate_target(goal)
    return goal


def delete_goal(context: WriteContext, goal_id: UUID) -> DeletedRecord:
    context.delete_row(get_managed_row(context, Goal, goal_id))
    return DeletedRecord(id=goal_id)


def validate_target(goal: Goal) -> None:
    if goal.metric in PERCENT_METRICS and goal.target > HUNDRED:
        raise InvalidInputError("Enter a percentage up to 100.", field="target")

from uuid import UUID, uuid5

from sqlmodel import col

from dhuri.core.context import WriteContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.months import get_month, get_month_range
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tenancy import User
from dhuri.crm.models import Target
from dhuri.crm.schemas import TargetSet


def set_target(context: WriteContext, body: TargetSet) -> Target:
    """Create or replace the target of each month, and return the first month's."""
    user = context.get_row(User, body.user_id, "user_id")
    periods = list_months(body.period, body.month_count)
    statement = context.select_rows(Target).where(
        Target.user_id == user.id, col(Target.period).in_(periods)
    )
    stored_targets = {target.period: target for target in context.session.exec(statement)}
    # The app derives the same id, so a target that two devices set offline stays one row.
    targets = [
        stored_targets.get(period)
        or Target(id=uuid5(user.id, period), user_id=user.id, period=period)
        for period in periods
    ]
    for target in targets:
        target.amount = body.amount
    context.add_rows(targets)
    return targets[0]


def delete_target(context: WriteContext, target_id: UUID) -> DeletedRecord:
    context.delete_row(context.get_row(Target, target_id))
    return DeletedRecord(id=target_id)


def list_months(first_month: str, month_count: int) -> list[str]:
    months = [first_month]
    while len(months) < month_count:
        _, month_end = get_month_range(months[-1])
        months.append(get_month(month_end + ONE_DAY))
    return months

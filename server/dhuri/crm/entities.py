from sqlalchemy import ColumnElement, exists, func, or_, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, History, register_entity
from dhuri.crm.models import Activity, Lead, Target
from dhuri.crm.permissions import LEAD_CREATE, LEAD_UPDATE, LEAD_VIEW, TARGET_MANAGE, TARGET_VIEW

LEAD_PERMISSIONS = (LEAD_VIEW, LEAD_CREATE, LEAD_UPDATE)

# The app's board totals the leads closed in the last 90 days, so it needs all of them. The extra
# day covers the offset between UTC and the business date.
CACHED_CLOSED_DAY_COUNT = 91

IS_CURRENT_LEAD = or_(
    col(Lead.closed_at).is_(None),
    col(Lead.next_follow_up).is_not(None),
    func.datediff(func.utc_timestamp(), Lead.closed_at) <= CACHED_CLOSED_DAY_COUNT,
)


def build_lead_filter(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the activities whose lead meets `conditions`."""
    return exists().where(col(Lead.id) == Activity.lead_id, *conditions).correlate(Activity)


def build_activity_scope(caller: Caller) -> ColumnElement[bool]:
    return build_lead_filter(caller.build_branch_filter(col(Lead.branch_id)))


def build_target_scope(caller: Caller) -> ColumnElement[bool]:
    return true() if caller.has_permission(TARGET_MANAGE) else col(Target.user_id) == caller.user_id


LEADS = register_entity(Entity(Lead, "lead", LEAD_PERMISSIONS, history=History(IS_CURRENT_LEAD)))
ACTIVITIES = register_entity(
    Entity(
        Activity,
        "activity",
        LEAD_PERMISSIONS,
        scope=build_activity_scope,
        scope_reference_field="lead_id",
        history=History(build_lead_filter(col(Lead.closed_at).is_(None))),
    )
)
TARGETS = register_entity(
    Entity(Target, "target", [TARGET_VIEW, TARGET_MANAGE], scope=build_target_scope)
)

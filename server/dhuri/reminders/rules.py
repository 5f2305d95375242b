from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.tenancy import Role
from dhuri.notifications.delivery import ObsoleteMessageError
from dhuri.notifications.models import Channel, ReminderKind
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.schemas import NotificationRuleUpdate
from dhuri.reminders.templates import TEMPLATE_FIELDS, require_known_placeholders


def get_rule(context: ReadContext, kind: ReminderKind) -> NotificationRule:
    statement = context.select_rows(NotificationRule).where(NotificationRule.kind == kind)
    return context.session.exec(statement).one()


def update_rule(
    context: WriteContext, rule_id: UUID, body: NotificationRuleUpdate
) -> NotificationRule:
    rule = context.get_row(NotificationRule, rule_id)
    changes = body.get_changes()
    for field in TEMPLATE_FIELDS:
        require_known_placeholders(changes.get(field, ""), rule.placeholders, field)
    if "role_ids" in changes:
        roles = context.get_rows(Role, body.role_ids, "role_ids")
        changes["role_ids"] = [str(role_id) for role_id in roles]
    return rule.sqlmodel_update(changes)


def require_enabled_channel(rule: NotificationRule, channel: Channel) -> None:
    if not rule.is_enabled or channel not in rule.channels:
        raise ObsoleteMessageError("It was turned off in the notification rules.")

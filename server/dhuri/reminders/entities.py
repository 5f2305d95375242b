from dhuri.core.entities import Entity, register_entity
from dhuri.crm.entities import LEAD_PERMISSIONS
from dhuri.maintenance.permissions import MACHINE_VIEW
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.permissions import RULE_MANAGE

# A device needs the rules to schedule its local follow-up and maintenance notifications.
NOTIFICATION_RULES = register_entity(
    Entity(
        NotificationRule,
        "notification rule",
        [RULE_MANAGE, MACHINE_VIEW, *LEAD_PERMISSIONS],
    )
)

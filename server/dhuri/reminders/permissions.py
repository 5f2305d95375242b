from dhuri.notifications.permissions import SECTION

RULE_MANAGE = SECTION.define_permission("notification_rule.manage", "Set notification rules")

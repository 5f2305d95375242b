from dhuri.core.permissions import PermissionSection, RoleKey

SECTION = PermissionSection("Reminders")
COLLECTION_ROLES = (RoleKey.SALES, RoleKey.ACCOUNTANT)

REMINDER_VIEW = SECTION.define_permission(
    "reminder.view", "See payment reminders and their amounts", COLLECTION_ROLES
)
REMINDER_SEND = SECTION.define_permission(
    "reminder.send", "Send, retry and cancel payment reminders", COLLECTION_ROLES
)

from datetime import time

from sqlalchemy import UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.notifications.models import Channel, ReminderKind


class NotificationRule(CompanyRow, table=True):
    """When, to whom and in which words a company sends one kind of reminder."""

    __tablename__ = "notification_rules"
    __table_args__ = (UniqueConstraint("company_id", "kind"),)
    unaudited_fields = frozenset({"placeholders", "default_templates"})

    kind: ReminderKind = columns.enum_column(ReminderKind)
    name: str = columns.string_column(120)
    is_enabled: bool = True
    # Days from the due date, ascending. A negative offset is before it.
    day_offsets: list[int] = columns.json_column(lambda: [0])
    # The interval after the last offset. 0 disables repetition.
    repeat_days: int = 0
    # In the business time zone.
    send_time: time = time(9)
    role_ids: list[str] = columns.json_column(list)
    channels: list[Channel] = columns.json_column(lambda: [Channel.EMAIL])

    subject_template: str = columns.string_column(120)
    body_template: str = columns.text_column()
    sms_template: str = columns.string_column(500)
    # These two let a device validate, preview and reset templates offline. `placeholders` maps
    # each name to an example value.
    placeholders: dict[str, str] = columns.json_column(dict)
    default_templates: dict[str, str] = columns.json_column(dict)

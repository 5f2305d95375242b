from collections.abc import Collection
from uuid import UUID, uuid5

from sqlmodel import col

from dhuri.core.context import WriteContext
from dhuri.notifications.models import Notification, NotificationPreference
from dhuri.notifications.schemas import NotificationPreferenceUpdate


def mark_notifications_read(
    context: WriteContext, notification_ids: Collection[UUID]
) -> list[Notification]:
    notifications = list(context.get_rows(Notification, notification_ids, "ids").values())
    set_read_flags(context, notification_ids)
    return notifications


def set_read_flags(context: WriteContext, notification_ids: Collection[UUID]) -> None:
    """Mark notifications of any user of the company as read."""
    statement = context.select_company_rows(Notification).where(
        col(Notification.id).in_(notification_ids), ~col(Notification.is_read)
    )
    records = [record | {"is_read": True} for record in context.fetch_rows(statement)]
    context.upsert_records(Notification, records)


def update_preference(
    context: WriteContext, body: NotificationPreferenceUpdate
) -> NotificationPreference:
    preference = context.session.exec(context.select_rows(NotificationPreference)).first()
    if preference is None:
        user_id = context.caller.user_id
        preference_id = uuid5(context.company.id, f"notification_preference:{user_id}")
        preference = NotificationPreference(id=preference_id).sqlmodel_update({"user_id": user_id})
    return context.add_row(preference.sqlmodel_update(body.get_changes()))

from sqlalchemy import ColumnElement, and_, or_, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import EVERY_MEMBER, Entity, History, register_entity
from dhuri.notifications.models import Notification, NotificationPreference, OutboxMessage
from dhuri.notifications.permissions import REMINDER_SEND, REMINDER_VIEW


def build_message_scope(caller: Caller) -> ColumnElement[bool]:
    """A message to a user can quote any kind of record, so only they and owners see it."""
    if caller.is_owner:
        return true()
    is_to_party = and_(
        col(OutboxMessage.party_id).is_not(None),
        caller.build_branch_filter(col(OutboxMessage.branch_id)),
    )
    return or_(is_to_party, col(OutboxMessage.user_id) == caller.user_id)


def build_notification_scope(caller: Caller) -> ColumnElement[bool]:
    branch_id = col(Notification.branch_id)
    return and_(
        col(Notification.user_id) == caller.user_id,
        or_(caller.build_branch_filter(branch_id), branch_id.is_(None)),
    )


def build_preference_scope(caller: Caller) -> ColumnElement[bool]:
    return col(NotificationPreference.user_id) == caller.user_id


OUTBOX_MESSAGES = register_entity(
    Entity(
        OutboxMessage,
        "message",
        [REMINDER_VIEW, REMINDER_SEND],
        build_message_scope,
        history=History(),
    )
)
NOTIFICATIONS = register_entity(
    Entity(
        Notification,
        "notification",
        EVERY_MEMBER,
        build_notification_scope,
        history=History(is_open=~col(Notification.is_read)),
    )
)
NOTIFICATION_PREFERENCES = register_entity(
    Entity(NotificationPreference, "notification setting", EVERY_MEMBER, build_preference_scope)
)

"""The users who can receive reminders."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from dhuri.core.caller import Caller, build_caller, list_role_grants
from dhuri.core.context import ReadContext
from dhuri.core.tenancy import User
from dhuri.notifications.models import NotificationPreference


@dataclass
class Recipient:
    caller: Caller
    name: str
    email: str | None
    phone: str | None
    email_opt_in: bool
    sms_opt_in: bool


def list_recipients(context: ReadContext, *conditions: ColumnElement[bool]) -> list[Recipient]:
    """Return the active users who have joined and meet `conditions`."""
    statement = (
        select(User, NotificationPreference.email_opt_in, NotificationPreference.sms_opt_in)
        .outerjoin(NotificationPreference, col(NotificationPreference.user_id) == User.id)
        .where(User.company_id == context.company.id, *conditions)
        .where(col(User.active), col(User.auth_subject).is_not(None))
    )
    roles = list_role_grants(context.session, context.company.id)
    return [
        Recipient(
            build_caller(user, roles),
            user.name,
            user.email,
            user.phone,
            bool(email_opt_in),
            bool(sms_opt_in),
        )
        for user, email_opt_in, sms_opt_in in context.session.exec(statement)
    ]

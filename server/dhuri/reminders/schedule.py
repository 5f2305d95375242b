"""A rule's steps: the days, counted from a due date, on which it sends a reminder."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, case, func

from dhuri.core.dates import BUSINESS_TIMEZONE, ONE_DAY, get_current_time
from dhuri.reminders.models import NotificationRule


def get_schedule_date(rule: NotificationRule) -> date:
    """Return the latest business date whose `send_time` has passed."""
    now = get_current_time().astimezone(BUSINESS_TIMEZONE)
    return now.date() if now.time() >= rule.send_time else now.date() - ONE_DAY


def build_step_age(
    rule: NotificationRule, due_date: SQLColumnExpression[Any], schedule_date: date
) -> ColumnElement[int]:
    """Return the days from the latest step to `schedule_date`, or NULL before the first step.

    Only the latest step counts, so the steps missed in an outage give one reminder.
    """
    days_past_due = func.datediff(schedule_date, due_date, type_=Integer)
    ages: dict[int, ColumnElement[int]] = {
        offset: days_past_due - offset for offset in reversed(rule.day_offsets)
    }
    if rule.repeat_days:
        ages[rule.day_offsets[-1]] %= rule.repeat_days
    return case(
        *((due_date <= schedule_date - timedelta(days=offset), age) for offset, age in ages.items())
    )

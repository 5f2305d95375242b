"""Lets a higher layer react to an edit of a work order's planned dates."""

from collections.abc import Callable

from dhuri.core.context import WriteContext
from dhuri.production.models import WorkOrder

StartDateListener = Callable[[WriteContext, WorkOrder], None]
START_DATE_LISTENERS: list[StartDateListener] = []


def register_start_date_listener(listener: StartDateListener) -> None:
    START_DATE_LISTENERS.append(listener)


def notify_start_date_change(context: WriteContext, order: WorkOrder) -> None:
    for listener in START_DATE_LISTENERS:
        listener(context, order)

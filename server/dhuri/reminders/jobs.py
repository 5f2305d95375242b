"""The two scheduled jobs: the pass that queues due reminders, and the delivery of the outbox."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from dhuri.core.caller import build_system_caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.runtime import Runtime
from dhuri.core.scheduler import run_for_companies, run_for_each_company
from dhuri.core.tables import CompanyRow, Record
from dhuri.core.transaction import open_read_context, open_write_context
from dhuri.notifications.delivery import MessageContent, deliver_due_messages, list_due_company_ids
from dhuri.notifications.inbox import set_read_flags
from dhuri.notifications.models import Notification, OutboxMessage, ReminderKind
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.payment_messages import compose_payment_message
from dhuri.reminders.payment_reminders import plan_payment_messages
from dhuri.reminders.staff_reminders import compose_staff_message, find_due_notifications


@dataclass(frozen=True)
class ReminderPlan:
    notifications: list[Record]
    messages: list[Record]
    resolved_notification_ids: set[UUID]
    """Unread notifications whose cause is gone, or that a later step replaces."""

    @property
    def is_empty(self) -> bool:
        return not (self.notifications or self.messages or self.resolved_notification_ids)


def queue_all_reminders(runtime: Runtime) -> None:
    run_for_each_company(runtime, queue_company_reminders)


def deliver_all_messages(runtime: Runtime) -> None:
    run_for_companies(runtime, list_due_company_ids(runtime), deliver_company_messages)


def queue_company_reminders(runtime: Runtime, company_id: UUID) -> None:
    """Plan on a snapshot, and take the company lock only if there is something to write."""
    caller = build_system_caller(company_id)
    with open_read_context(runtime.engine, caller) as read_context:
        plan = plan_reminders(read_context)
    if not plan.is_empty:
        with open_write_context(runtime.engine, caller) as context:
            store_plan(context, plan)


def deliver_company_messages(runtime: Runtime, company_id: UUID) -> None:
    deliver_due_messages(runtime, company_id, compose_message)


def compose_message(context: ReadContext, message: OutboxMessage) -> MessageContent:
    if message.kind == ReminderKind.PAYMENT:
        return compose_payment_message(context, message)
    return compose_staff_message(context, message)


def plan_reminders(context: ReadContext) -> ReminderPlan:
    statement = context.select_rows(NotificationRule).where(col(NotificationRule.is_enabled))
    rules = {rule.kind: rule for rule in context.session.exec(statement)}
    payment_rule = rules.pop(ReminderKind.PAYMENT, None)
    messages = plan_payment_messages(context, payment_rule) if payment_rule else []

    due_entries = {entry.id: entry for entry in find_due_notifications(context, rules.values())}
    stored_ids = find_stored_ids(context, Notification, list(due_entries))
    new_entries = [entry for entry in due_entries.values() if entry.id not in stored_ids]
    messages += [record for entry in new_entries for record in entry.build_outbox_records()]
    unread_statement = select(Notification.id).where(
        Notification.company_id == context.company.id, ~col(Notification.is_read)
    )
    resolved_ids = set(context.session.exec(unread_statement)).difference(due_entries)
    return ReminderPlan([entry.build_record() for entry in new_entries], messages, resolved_ids)


def store_plan(context: WriteContext, plan: ReminderPlan) -> None:
    insert_missing_records(context, Notification, plan.notifications)
    # One statement needs records with the same keys, and those differ between kinds.
    for kind in {record["kind"] for record in plan.messages}:
        records = [record for record in plan.messages if record["kind"] == kind]
        insert_missing_records(context, OutboxMessage, records)
    set_read_flags(context, plan.resolved_notification_ids)


def insert_missing_records(
    context: WriteContext, model: type[CompanyRow], records: list[Record]
) -> None:
    """Skip the records that another worker has stored since the plan's snapshot."""
    stored_ids = find_stored_ids(context, model, [record["id"] for record in records])
    context.insert_records(model, [record for record in records if record["id"] not in stored_ids])


def find_stored_ids(
    context: ReadContext, model: type[CompanyRow], row_ids: Collection[UUID]
) -> set[UUID]:
    return set(context.session.exec(select(model.id).where(col(model.id).in_(row_ids))))

"""One function per kind of staff reminder, which yields everything that is due now."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from dhuri.companies.models import STORE_LOCATION_TYPES, Location
from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.dates import BUSINESS_TIMEZONE, format_date, get_current_time
from dhuri.core.entities import Entity
from dhuri.core.name_lists import summarize_names
from dhuri.core.tables import Record
from dhuri.crm.entities import LEADS
from dhuri.crm.models import ActivityType
from dhuri.documents.entities import DOCUMENTS
from dhuri.documents.kinds import KIND_RULES
from dhuri.documents.models import DocumentEvent, DocumentStatus
from dhuri.inventory.entities import ITEMS, STOCK_BALANCES
from dhuri.job_work.entities import JOB_CARDS
from dhuri.job_work.models import JobMaterialLine
from dhuri.job_work.statuses import OPEN_STATUSES
from dhuri.maintenance.entities import MACHINES, MAINTENANCE_TASKS
from dhuri.notifications.models import ReminderKind
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.recipients import Recipient
from dhuri.reminders.schedule import build_step_age

ACTIVITY_LABELS = {ActivityType.WHATSAPP: "WhatsApp", ActivityType.EMAIL: "E-mail"}


@dataclass(frozen=True)
class StaffReminder:
    ref_type: str
    ref_id: UUID | None
    branch_id: UUID | None
    deduplication_key: str
    """A user gets one notification for each record and key."""
    recipients: Sequence[Recipient]
    variables: Mapping[str, str]


@dataclass(frozen=True)
class RuleScan:
    context: ReadContext
    rule: NotificationRule
    schedule_date: date
    recipients: Sequence[Recipient]

    def list_viewers(self, entity: Entity) -> list[Recipient]:
        return [user for user in self.recipients if entity.is_viewable_by(user.caller)]

    def list_subscribers(self, entity: Entity) -> list[Recipient]:
        """Return the viewers of `entity` who hold one of the rule's roles."""
        role_ids = set(map(UUID, self.rule.role_ids))
        return [user for user in self.list_viewers(entity) if role_ids & user.caller.role_ids]


def build_reminder(
    ref_type: str, row: Record, key: str, recipients: Sequence[Recipient], **variables: str
) -> StaffReminder:
    in_branch = [user for user in recipients if user.caller.has_branch(row["branch_id"])]
    return StaffReminder(ref_type, row["id"], row["branch_id"], key, in_branch, variables)


def build_step_key(scan: RuleScan, row: Record) -> str:
    return f"{row['due_date']}:{scan.schedule_date - timedelta(days=row['step_age'])}"


def format_timestamp(timestamp: datetime) -> str:
    clock = timestamp.astimezone(BUSINESS_TIMEZONE)
    return f"{format_date(clock.date())}, {clock.strftime('%I:%M %p').lstrip('0').lower()}"


def find_follow_ups(scan: RuleScan) -> Iterator[StaffReminder]:
    leads = LEADS.table.c
    statement = select(
        *leads["id", "branch_id", "name", "owner_user_id"],
        *leads["next_follow_up", "follow_up_type", "follow_up_note"],
    ).where(leads.company_id == scan.context.company.id, leads.next_follow_up <= get_current_time())
    viewers = {user.caller.user_id: user for user in scan.list_viewers(LEADS)}
    company_owners = [user for user in viewers.values() if user.caller.is_owner]
    for row in scan.context.fetch_rows(statement):
        lead_owner = viewers.get(row["owner_user_id"])
        yield build_reminder(
            "lead",
            row,
            row["next_follow_up"].isoformat(),
            [lead_owner]
            if lead_owner and lead_owner.caller.has_branch(row["branch_id"])
            else company_owners,
            lead=row["name"],
            activity=ACTIVITY_LABELS.get(row["follow_up_type"], row["follow_up_type"].capitalize()),
            due_time=format_timestamp(row["next_follow_up"]),
            note=row["follow_up_note"],
        )


def find_due_maintenance(scan: RuleScan) -> Iterator[StaffReminder]:
    tasks, machines = MAINTENANCE_TASKS.table.c, MACHINES.table.c
    step_age = build_step_age(scan.rule, tasks.next_due, scan.schedule_date)
    statement = (
        select(tasks.id, tasks.branch_id, tasks.title, machines.name)
        .add_columns(tasks.next_due.label("due_date"), step_age.label("step_age"))
        .join(MACHINES.table, machines.id == tasks.machine_id)
        .where(tasks.company_id == scan.context.company.id, step_age.is_not(None))
        .where(~tasks.archived, ~machines.archived)
    )
    subscribers = scan.list_subscribers(MAINTENANCE_TASKS)
    for row in scan.context.fetch_rows(statement):
        yield build_reminder(
            "maintenance_task",
            row,
            build_step_key(scan, row),
            subscribers,
            machine=row["name"],
            task=row["title"],
            due_date=format_date(row["due_date"]),
        )


def find_waiting_approvals(scan: RuleScan) -> Iterator[StaffReminder]:
    documents, company = DOCUMENTS.table.c, scan.context.company
    # Each submission and each approved level adds an event, and so gives a new reminder.
    event_count = select(func.count()).where(DocumentEvent.__table__.c.document_id == documents.id)
    statement = select(
        *documents["id", "branch_id", "kind", "number", "party_name", "approver_role_id"],
        event_count.label("event_count"),
    ).where(documents.company_id == company.id, documents.status == DocumentStatus.SUBMITTED)
    viewers = scan.list_viewers(DOCUMENTS)
    for row in scan.context.fetch_rows(statement):
        yield build_reminder(
            "document",
            row,
            str(row["event_count"]),
            [user for user in viewers if row["approver_role_id"] in user.caller.role_ids],
            number=row["number"],
            document=KIND_RULES[row["kind"]].label.capitalize(),
            party=row["party_name"] or company.name,
        )


def find_low_stock(scan: RuleScan) -> Iterator[StaffReminder]:
    """Yield the day's summary for each set of branches that a subscriber sees."""
    subscribers = scan.list_subscribers(STOCK_BALANCES)
    for branch_ids in {user.caller.branch_ids for user in subscribers}:
        users = [user for user in subscribers if user.caller.branch_ids == branch_ids]
        if names := list_low_item_names(scan.context, users[0].caller):
            variables = {
                "item_count": "1 item" if len(names) == 1 else f"{len(names)} items",
                "items": summarize_names(names),
            }
            yield StaffReminder("", None, None, str(scan.schedule_date), users, variables)


def list_low_item_names(context: ReadContext, caller: Caller) -> list[str]:
    """As on Home, an item that only other branches have stocked is not low."""
    items, balances, locations = ITEMS.table.c, STOCK_BALANCES.table.c, Location.__table__.c
    store_ids = select(locations.id).where(
        locations.company_id == caller.company_id, locations.type.in_(STORE_LOCATION_TYPES)
    )
    all_balances = select(balances.id).where(balances.item_id == items.id)
    own_balances = all_balances.where(caller.build_branch_filter(balances.branch_id))
    available_qty = own_balances.where(balances.location_id.in_(store_ids)).with_only_columns(
        func.coalesce(func.sum(balances.qty), 0)
    )
    statement = (
        select(items.name)
        .where(items.company_id == caller.company_id, ~items.archived, ~items.is_service)
        .where(items.reorder_level > 0, available_qty.scalar_subquery() <= items.reorder_level)
        .where(own_balances.exists() | ~all_balances.exists())
    )
    return list(context.session.scalars(statement.order_by(items.name)))


def find_overdue_job_cards(scan: RuleScan) -> Iterator[StaffReminder]:
    return find_job_cards(scan, JOB_CARDS.table.c.due_date)


def find_job_time_limits(scan: RuleScan) -> Iterator[StaffReminder]:
    lines = JobMaterialLine.__table__.c
    earliest_limit = select(func.min(lines.return_by)).where(
        lines.job_card_id == JOB_CARDS.table.c.id, lines.qty > lines.settled_qty
    )
    return find_job_cards(scan, earliest_limit.scalar_subquery())


def find_job_cards(scan: RuleScan, due_date: ColumnElement[Any]) -> Iterator[StaffReminder]:
    cards = JOB_CARDS.table.c
    step_age = build_step_age(scan.rule, due_date, scan.schedule_date)
    statement = (
        select(*cards["id", "branch_id", "number", "process", "party_name"])
        .add_columns(due_date.label("due_date"), step_age.label("step_age"))
        .where(cards.company_id == scan.context.company.id, cards.status.in_(OPEN_STATUSES))
        .where(step_age.is_not(None))
    )
    subscribers = scan.list_subscribers(JOB_CARDS)
    for row in scan.context.fetch_rows(statement):
        yield build_reminder(
            "job_card",
            row,
            build_step_key(scan, row),
            subscribers,
            number=row["number"],
            process=row["process"],
            party=row["party_name"],
            due_date=format_date(row["due_date"]),
        )


STAFF_SOURCES: Mapping[ReminderKind, Callable[[RuleScan], Iterator[StaffReminder]]] = {
    ReminderKind.FOLLOW_UP: find_follow_ups,
    ReminderKind.MAINTENANCE: find_due_maintenance,
    ReminderKind.APPROVAL: find_waiting_approvals,
    ReminderKind.LOW_STOCK: find_low_stock,
    ReminderKind.JOB_CARD: find_overdue_job_cards,
    ReminderKind.JOB_TIME_LIMIT: find_job_time_limits,
}

"""The rules that a new company starts with."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass

from dhuri.core.context import WriteContext
from dhuri.core.permissions import RoleKey
from dhuri.core.tenancy import Role
from dhuri.notifications.models import Channel, ReminderKind
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.templates import TEMPLATE_FIELDS

EXAMPLE_DATE = "15 Jun 2026"
EXAMPLE_PARTY = "Example Traders"
PLANT_ROLES = (RoleKey.OWNER, RoleKey.SUPERVISOR)


@dataclass(frozen=True, kw_only=True)
class DefaultRule:
    kind: ReminderKind
    name: str
    subject_template: str
    body_template: str
    sms_template: str
    placeholders: Mapping[str, str]
    day_offsets: Sequence[int] = (0,)
    repeat_days: int = 0
    role_keys: Sequence[RoleKey] = ()
    channels: Sequence[Channel] = (Channel.EMAIL,)


DEFAULT_RULES = (
    DefaultRule(
        kind=ReminderKind.PAYMENT,
        name="Payment reminders",
        day_offsets=(-3, 0, 7, 15, 30),
        repeat_days=15,
        channels=tuple(Channel),
        subject_template="Payment reminder from {company}: {amount}",
        body_template=(
            "Dear {party},\n\nOur books show {amount} still to be paid:\n\n{invoice_list}\n\n"
            "If you have already paid, please ignore this message. To stop these reminders, "
            "let us know.\n\nThank you,\n{company}\n{payment_details}"
        ),
        sms_template=(
            "Dear {party}, {amount} is unpaid on {invoices}, due from {due_date}. "
            "Please ignore if paid. {company}"
        ),
        placeholders={
            "party": EXAMPLE_PARTY,
            "amount": "₹11,800.00",
            "invoices": "INV/26-27/0042",
            "due_date": EXAMPLE_DATE,
            "invoice_list": f"INV/26-27/0042: ₹11,800.00, due {EXAMPLE_DATE}",
            "payment_details": "UPI: yourname@bank",
        },
    ),
    DefaultRule(
        kind=ReminderKind.FOLLOW_UP,
        name="Follow-ups",
        subject_template="Follow up with {lead}",
        body_template="{activity} due {due_time}. {note}",
        sms_template="{company}: follow up with {lead}. {activity} due {due_time}.",
        placeholders={
            "lead": EXAMPLE_PARTY,
            "activity": "Call",
            "due_time": f"{EXAMPLE_DATE}, 11:30 am",
            "note": "Ask about the drawing",
        },
    ),
    DefaultRule(
        kind=ReminderKind.MAINTENANCE,
        name="Maintenance",
        repeat_days=3,
        role_keys=PLANT_ROLES,
        subject_template="Maintenance due on {machine}",
        body_template="{task}, due {due_date}.",
        sms_template="{company}: {task} on {machine}, due {due_date}.",
        placeholders={"machine": "Lathe 1", "task": "Change the oil", "due_date": EXAMPLE_DATE},
    ),
    DefaultRule(
        kind=ReminderKind.APPROVAL,
        name="Approvals waiting",
        subject_template="{number} needs your approval",
        body_template="{document} for {party}.",
        sms_template="{company}: {number} for {party} needs your approval.",
        placeholders={
            "number": "PO/26-27/0042",
            "document": "Purchase order",
            "party": EXAMPLE_PARTY,
        },
    ),
    DefaultRule(
        kind=ReminderKind.LOW_STOCK,
        name="Low stock",
        role_keys=(RoleKey.OWNER, RoleKey.STORE_KEEPER),
        subject_template="Low stock: {item_count}",
        body_template="Time to reorder {items}.",
        sms_template="{company}: time to reorder {items}.",
        placeholders={"item_count": "2 items", "items": "Bearing 6204, Hex bolt M10"},
    ),
    DefaultRule(
        kind=ReminderKind.JOB_CARD,
        name="Overdue job cards",
        day_offsets=(1,),
        repeat_days=7,
        role_keys=PLANT_ROLES,
        subject_template="{number} is not finished",
        body_template="{process}, {party}, due {due_date}.",
        sms_template="{company}: job card {number} ({party}), due {due_date}, is not finished.",
        placeholders={
            "number": "JC/26-27/0042",
            "process": "Plating",
            "party": EXAMPLE_PARTY,
            "due_date": EXAMPLE_DATE,
        },
    ),
    DefaultRule(
        kind=ReminderKind.JOB_TIME_LIMIT,
        name="Job work time limits",
        day_offsets=(-30, -7, 0),
        repeat_days=7,
        role_keys=(*PLANT_ROLES, RoleKey.ACCOUNTANT),
        subject_template="GST time limit on {number}",
        body_template="Material ({party}) must be returned by {due_date}.",
        sms_template="{company}: material on {number} ({party}) must be returned by {due_date}.",
        placeholders={
            "number": "JC/26-27/0042",
            "process": "Plating",
            "party": EXAMPLE_PARTY,
            "due_date": EXAMPLE_DATE,
        },
    ),
)


def seed_rules(context: WriteContext) -> None:
    roles = context.session.exec(context.select_company_rows(Role))
    role_ids = {role.key: str(role.id) for role in roles}
    records = []
    for rule in DEFAULT_RULES:
        record = asdict(rule)
        record["role_ids"] = sorted(role_ids[key] for key in record.pop("role_keys"))
        record["default_templates"] = {name: record[name] for name in TEMPLATE_FIELDS}
        record["placeholders"]["company"] = context.company.name
        records.append(record)
    context.insert_records(NotificationRule, records)

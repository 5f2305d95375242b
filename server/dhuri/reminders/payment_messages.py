"""Writes a payment reminder from the books as they are at the time of sending."""

from collections.abc import Sequence
from datetime import timedelta

from dhuri.core.context import ReadContext
from dhuri.core.dates import format_date, get_business_date
from dhuri.core.money import format_money, sum_decimals
from dhuri.core.name_lists import summarize_names
from dhuri.core.tenancy import Company
from dhuri.notifications.consent import get_consented_address
from dhuri.notifications.delivery import MessageContent, ObsoleteMessageError
from dhuri.notifications.models import OutboxMessage, ReminderKind
from dhuri.parties.models import Party
from dhuri.reminders.debts import Debt, list_party_debts
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.rules import get_rule, require_enabled_channel
from dhuri.reminders.templates import render_message

MAX_LISTED_DEBT_COUNT = 50


def compose_payment_message(context: ReadContext, message: OutboxMessage) -> MessageContent:
    rule = get_rule(context, ReminderKind.PAYMENT)
    party = context.session.get_one(Party, message.party_id)
    if message.requested_by_id is None:
        require_enabled_channel(rule, message.channel)
    address = get_consented_address(party, message.channel)
    if address is None:
        raise ObsoleteMessageError("The party no longer takes reminders this way.")
    debts = [
        debt for debt in list_party_debts(context, party.id) if is_covered(debt, message, rule)
    ]
    if not debts:
        raise ObsoleteMessageError("Nothing was left to pay.")

    amount = sum_decimals(debt.amount for debt in debts)
    variables = {
        "company": context.company.name,
        "party": party.name,
        "amount": format_money(amount),
        "invoices": summarize_names([debt.number for debt in debts]),
        "due_date": format_date(debts[0].due_date),
        "invoice_list": format_debts(debts),
        "payment_details": format_payment_details(context.company),
    }
    return MessageContent(address, *render_message(rule, variables, message.channel), amount)


def is_covered(debt: Debt, message: OutboxMessage, rule: NotificationRule) -> bool:
    """A scheduled message omits the debts that are neither due nor at the rule's first step."""
    if debt.branch_id != message.branch_id:
        return False
    if message.ref_type == "document":
        return debt.ref_id == message.ref_id
    last_due_date = get_business_date() - timedelta(days=min(0, *rule.day_offsets))
    return message.requested_by_id is not None or debt.due_date <= last_due_date


def format_debts(debts: Sequence[Debt]) -> str:
    lines = [
        f"{debt.number}: {format_money(debt.amount)}, due {format_date(debt.due_date)}"
        for debt in debts[:MAX_LISTED_DEBT_COUNT]
    ]
    if omitted_debts := debts[MAX_LISTED_DEBT_COUNT:]:
        omitted_amount = sum_decimals(debt.amount for debt in omitted_debts)
        lines.append(f"{len(omitted_debts)} more: {format_money(omitted_amount)}")
    return "\n".join(lines)


def format_payment_details(company: Company) -> str:
    details = {
        "Phone": company.phone,
        "UPI": company.upi_id,
        "Bank": company.bank_name,
        "Account": company.bank_account_number,
        "IFSC": company.bank_ifsc,
    }
    return "\n".join(f"{label}: {value}" for label, value in details.items() if value)

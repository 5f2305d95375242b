"""The only writer of ledger entries and of the totals derived from them."""

import datetime
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid5

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date
from dhuri.core.errors import ConflictError
from dhuri.core.identifiers import generate_id
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.tables import Record
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import AccountDayTotal, LedgerEntry, PartyBalance

PARTY_ACCOUNTS = (AccountCode.RECEIVABLE, AccountCode.PAYABLE)


@dataclass(frozen=True)
class PostingSource:
    """The record that causes a posting."""

    ref_type: str
    """The record's type as a singular noun: `document`, `payment`, `work_order`."""
    ref_id: UUID
    date: datetime.date
    ref_number: str = ""
    narration: str = ""
    """User-facing: ledgers and movement lists show it."""


@dataclass(frozen=True)
class LedgerLine:
    account: str
    amount: Decimal
    """Positive for a debit, negative for a credit."""
    branch_id: UUID
    party_id: UUID | None = None
    """Required on PARTY_ACCOUNTS, and not allowed on any other account."""


def find_lock_date(context: ReadContext, business_date: datetime.date) -> datetime.date | None:
    """Return the company's `lock_date` if it covers `business_date`."""
    lock_date = context.company.lock_date
    return lock_date if lock_date and business_date <= lock_date else None


def require_reversible_date(context: ReadContext, business_date: datetime.date, label: str) -> None:
    """For a reversal that posts on the date of the record that `label` names."""
    if lock_date := find_lock_date(context, business_date):
        message = f"{label} is in the books that are locked up to {format_date(lock_date)}."
        raise ConflictError(message, code="period_locked")


def require_open_period(context: ReadContext, business_date: datetime.date) -> None:
    if lock_date := find_lock_date(context, business_date):
        raise ConflictError(
            f"The books are locked up to {format_date(lock_date)}. Use a later date.",
            code="period_locked",
            field="date",
        )


def post_ledger_lines(
    context: WriteContext,
    source: PostingSource,
    lines: Iterable[LedgerLine],
    *,
    is_stock_posting: bool = False,
) -> None:
    """Write one balanced posting. Lines of one account, branch and party are netted."""
    require_open_period(context, source.date)
    netted_lines = net_lines(lines)
    validate_lines(netted_lines)
    posted_lines = net_lines([*netted_lines, *build_inter_branch_lines(netted_lines)])

    shared_values = {
        "posting_id": generate_id(),
        "ref_type": source.ref_type,
        "ref_id": source.ref_id,
        "ref_number": source.ref_number,
        "narration": source.narration,
        "is_stock_posting": is_stock_posting,
    }
    entries = [
        build_amount_record(line, source.date) | shared_values | {"party_id": line.party_id}
        for line in posted_lines
    ]
    day_totals = [build_amount_record(line, source.date) for line in posted_lines]
    party_changes = [
        build_party_balance_change(line, line.party_id) for line in posted_lines if line.party_id
    ]
    context.insert_records(LedgerEntry, entries)
    context.increment_records(AccountDayTotal, day_totals, ["debit", "credit"])
    context.increment_records(PartyBalance, party_changes, ["receivable", "payable"])


def reverse_ledger_lines(context: WriteContext, source: PostingSource) -> None:
    """Cancel what `source.ref_id` has posted. Its stock postings reverse through stock moves."""
    statement = context.select_company_rows(LedgerEntry).where(
        LedgerEntry.ref_type == source.ref_type,
        LedgerEntry.ref_id == source.ref_id,
        ~col(LedgerEntry.is_stock_posting),
    )
    lines = [
        LedgerLine(entry.account, entry.credit - entry.debit, entry.branch_id, entry.party_id)
        for entry in context.session.exec(statement)
    ]
    post_ledger_lines(context, source, lines)


def net_lines(lines: Iterable[LedgerLine]) -> list[LedgerLine]:
    amounts: dict[tuple[str, UUID, UUID | None], Decimal] = defaultdict(Decimal)
    for line in lines:
        amounts[line.account, line.branch_id, line.party_id] += line.amount
    return [
        LedgerLine(account, amount, branch_id, party_id)
        for (account, branch_id, party_id), amount in amounts.items()
        if amount
    ]


def validate_lines(lines: Sequence[LedgerLine]) -> None:
    if difference := sum_decimals(line.amount for line in lines):
        raise ValueError(f"lines must sum to 0, got {difference}: {lines}")
    for line in lines:
        if line.amount != round_money(line.amount):
            raise ValueError(f"amount must have at most 2 decimal places: {line}")
        if (line.account in PARTY_ACCOUNTS) != (line.party_id is not None):
            raise ValueError(f"party_id must be set on PARTY_ACCOUNTS and nowhere else: {line}")


def build_inter_branch_lines(lines: Sequence[LedgerLine]) -> list[LedgerLine]:
    """Offset each branch's share, so that every branch's own trial balance also balances."""
    return [LedgerLine(AccountCode.INTER_BRANCH, -line.amount, line.branch_id) for line in lines]


def build_amount_record(line: LedgerLine, business_date: datetime.date) -> Record:
    return {
        "account": line.account,
        "branch_id": line.branch_id,
        "date": business_date,
        "debit": max(line.amount, ZERO),
        "credit": max(-line.amount, ZERO),
    }


def build_party_balance_change(line: LedgerLine, party_id: UUID) -> Record:
    is_receivable = line.account == AccountCode.RECEIVABLE
    return {
        # The app derives the same id to show pending work over the stored balance.
        "id": uuid5(party_id, str(line.branch_id)),
        "party_id": party_id,
        "branch_id": line.branch_id,
        "receivable": line.amount if is_receivable else ZERO,
        "payable": ZERO if is_receivable else -line.amount,
    }

"""Deposits of deducted tax with the government."""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.numbering import SeriesKind
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.money import ZERO, format_money
from dhuri.core.months import get_month_range
from dhuri.ledger.accounts import get_money_account
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import VoucherStatus
from dhuri.ledger.posting import LedgerLine, post_ledger_lines
from dhuri.ledger.schemas import VoucherReversal
from dhuri.ledger.vouchers import add_voucher, build_posting_source, reverse_voucher
from dhuri.payments.schemas import TdsDepositCreate, TdsDue, TdsDuePage
from dhuri.tds.entities import TDS_DEDUCTIONS
from dhuri.tds.models import TdsDeduction, TdsDeposit

TDS_DEPOSIT_SERIES = SeriesKind("tds_deposit", "TD")
MARCH = 3

DepositKey = tuple[str, str, UUID]
"""(month, section, branch_id)."""


def create_tds_deposit(context: WriteContext, body: TdsDepositCreate) -> TdsDeposit:
    branch = get_branch_or_default(context, body.branch_id)
    get_money_account(context, body.payment_account, "payment_account")
    amounts = sum_undeposited_tds(context, body.month)
    due_amount = max(amounts[body.month, body.section, branch.id], ZERO)
    if body.amount > due_amount:
        raise ConflictError(
            f"Only {format_money(due_amount)} is due under {body.section} for this month.",
            code="exceeds_outstanding",
            field="amount",
        )

    deposit = TdsDeposit(**body.model_dump(exclude={"branch_id"}), branch_id=branch.id)
    add_voucher(context, deposit, TDS_DEPOSIT_SERIES)
    lines = [
        LedgerLine(AccountCode.TDS_PAYABLE, deposit.amount, branch.id),
        LedgerLine(AccountCode.OTHER_EXPENSES, deposit.interest, branch.id),
        LedgerLine(deposit.payment_account, -deposit.amount - deposit.interest, branch.id),
    ]
    labels = (f"TDS {deposit.section} deposited", f"Challan {deposit.challan_number}")
    post_ledger_lines(context, build_posting_source(deposit, *labels), lines)
    return deposit


def reverse_tds_deposit(
    context: WriteContext, deposit_id: UUID, body: VoucherReversal
) -> TdsDeposit:
    deposit = context.get_row(TdsDeposit, deposit_id)
    reverse_voucher(context, deposit, body)
    return deposit


def list_tds_dues(context: ReadContext) -> TdsDuePage:
    dues = [
        TdsDue(
            month=month,
            section=section,
            branch_id=branch_id,
            due_date=calculate_due_date(month),
            amount=amount,
        )
        for (month, section, branch_id), amount in sorted(sum_undeposited_tds(context).items())
        if amount > 0
    ]
    return TdsDuePage(items=dues)


def list_posted_deposits(context: ReadContext) -> list[TdsDeposit]:
    statement = context.select_rows(TdsDeposit).where(TdsDeposit.status == VoucherStatus.POSTED)
    return list(context.session.exec(statement.order_by(col(TdsDeposit.date), col(TdsDeposit.id))))


def sum_undeposited_tds(
    context: ReadContext, month: str | None = None
) -> defaultdict[DepositKey, Decimal]:
    """Sum the deductions less the deposits of `month`, or of every month."""
    month_end = func.last_day(TdsDeduction.date)
    statement = (
        select(
            month_end, TdsDeduction.section, TdsDeduction.branch_id, func.sum(TdsDeduction.amount)
        )
        .where(TDS_DEDUCTIONS.build_scope_filter(context.caller))
        .group_by(month_end, col(TdsDeduction.section), col(TdsDeduction.branch_id))
    )
    if month:
        statement = statement.where(col(TdsDeduction.date).between(*get_month_range(month)))
    amounts: defaultdict[DepositKey, Decimal] = defaultdict(Decimal)
    for end_date, section, branch_id, amount in context.session.exec(statement):
        amounts[f"{end_date:%Y-%m}", section, branch_id] += amount
    for deposit in list_posted_deposits(context):
        if month in (None, deposit.month):
            amounts[deposit.month, deposit.section, deposit.branch_id] -= deposit.amount
    return amounts


def calculate_due_date(month: str) -> date:
    """Tax is due on the 7th of the next month, except that March's is due on 30 April."""
    month_start = date.fromisoformat(f"{month}-01")
    return (month_start + timedelta(days=31)).replace(day=30 if month_start.month == MARCH else 7)

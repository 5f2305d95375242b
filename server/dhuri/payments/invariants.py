from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.entities import OPEN_ITEMS
from dhuri.ledger.models import PartyBalance, VoucherStatus
from dhuri.ledger.vouchers import check_voucher_series
from dhuri.payments.entities import PAYMENTS
from dhuri.payments.expenses import EXPENSE_SERIES
from dhuri.payments.models import Expense, Payment, PaymentAllocation, TdsDeposit
from dhuri.payments.open_amounts import select_outstanding_rows
from dhuri.payments.payments import PAYMENT_SERIES
from dhuri.payments.tds_deposits import TDS_DEPOSIT_SERIES


def check_open_items(context: ReadContext) -> Iterator[str]:
    """Check that each party's balance equals its open items, in every branch and account."""
    differences: dict[tuple[UUID, UUID, str], Decimal] = defaultdict(Decimal)
    for balance in context.session.exec(context.select_company_rows(PartyBalance)):
        differences[balance.party_id, balance.branch_id, AccountCode.RECEIVABLE] = (
            balance.receivable
        )
        differences[balance.party_id, balance.branch_id, AccountCode.PAYABLE] = -balance.payable
    for row in context.fetch_rows(select(select_outstanding_rows(context))):
        differences[row["party_id"], row["branch_id"], row["account"]] -= row["amount"]
    for (party_id, branch_id, account), difference in differences.items():
        if difference:
            yield (
                f"party {party_id} in branch {branch_id}: "
                f"{account} balance minus open items is {difference}"
            )


def check_payment_allocations(context: ReadContext) -> Iterator[str]:
    payments, allocations = PAYMENTS.table.c, PaymentAllocation.__table__.c
    allocated = (
        select(func.coalesce(func.sum(allocations.amount), 0))
        .where(allocations.payment_id == payments.id)
        .scalar_subquery()
    )
    unallocated = func.abs(OPEN_ITEMS.table.c.open_amount)
    difference = payments.amount + payments.tds + payments.discount - allocated - unallocated
    statement = select(payments.number, difference.label("difference")).where(
        payments.company_id == context.company.id,
        payments.status == VoucherStatus.POSTED,
        OPEN_ITEMS.table.c.id == payments.id,
        difference != 0,
    )
    for row in context.fetch_rows(statement):
        yield f"payment {row['number']}: {row['difference']} is neither allocated nor open"


def check_voucher_numbers(context: ReadContext) -> Iterator[str]:
    for direction, series in PAYMENT_SERIES.items():
        yield from check_voucher_series(
            context, Payment, series, col(Payment.direction) == direction
        )
    yield from check_voucher_series(context, Expense, EXPENSE_SERIES)
    yield from check_voucher_series(context, TdsDeposit, TDS_DEPOSIT_SERIES)

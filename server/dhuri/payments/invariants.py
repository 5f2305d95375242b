from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dhuri.companies.numbering import check_series
from dhuri.core.context import ReadContext
from dhuri.documents.entities import DOCUMENTS
from dhuri.documents.models import Document
from dhuri.documents.self_invoices import SELF_INVOICE_SERIES
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.entities import OPEN_ITEMS
from dhuri.ledger.models import PartyBalance, VoucherStatus
from dhuri.ledger.vouchers import check_voucher_series
from dhuri.payments.entities import PAYMENTS
from dhuri.payments.expenses import EXPENSE_SERIES
from dhuri.payments.models import Expense, Payment, PaymentAllocation, SetOff
from dhuri.payments.open_amounts import select_outstanding_rows
from dhuri.payments.payments import PAYMENT_SERIES
from dhuri.payments.tds_deposits import TDS_DEPOSIT_SERIES
from dhuri.tds.models import TdsDeposit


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
    payments, items = PAYMENTS.table.c, OPEN_ITEMS.table.c
    used_amount = payments.amount + payments.tds + payments.discount - func.abs(items.open_amount)
    statement = select(payments.id, payments.number, used_amount.label("used_amount")).where(
        payments.company_id == context.company.id,
        payments.status == VoucherStatus.POSTED,
        items.id == payments.id,
    )
    allocated_amounts = sum_allocations(context)
    for row in context.fetch_rows(statement):
        if difference := row["used_amount"] - allocated_amounts[row["id"]]:
            yield f"payment {row['number']}: {difference} is neither allocated nor open"


def check_allocation_dates(context: ReadContext) -> Iterator[str]:
    allocations, documents = PaymentAllocation.__table__, DOCUMENTS.table
    target_date = func.coalesce(documents.c.date, OPEN_ITEMS.table.c.date)
    statement = (
        select(allocations.c.id)
        .join_from(allocations, PAYMENTS.table)
        .outerjoin(documents, documents.c.id == allocations.c.document_id)
        .outerjoin(OPEN_ITEMS.table, OPEN_ITEMS.table.c.id == allocations.c.open_item_id)
        .where(
            allocations.c.company_id == context.company.id,
            (allocations.c.payment_date != PAYMENTS.table.c.date)
            | (allocations.c.target_date != target_date),
        )
    )
    for allocation_id in context.session.scalars(statement):
        yield f"allocation {allocation_id}: payment_date or target_date differs from its record"


def sum_allocations(context: ReadContext) -> defaultdict[UUID, Decimal]:
    """Return what is allocated from or to each open item, by its id."""
    amounts: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for table, id_fields in (
        (PaymentAllocation.__table__, ("payment_id", "open_item_id")),
        (SetOff.__table__, ("source_id", "target_id")),
    ):
        statement = select(table.c.amount, *table.c[id_fields])
        for row in context.fetch_rows(statement.where(table.c.company_id == context.company.id)):
            for id_field in id_fields:
                amounts[row[id_field]] += row["amount"]
    return amounts


def check_voucher_numbers(context: ReadContext) -> Iterator[str]:
    for direction, series in PAYMENT_SERIES.items():
        yield from check_voucher_series(
            context, Payment, series, col(Payment.direction) == direction
        )
    yield from check_voucher_series(context, Expense, EXPENSE_SERIES)
    yield from check_voucher_series(context, TdsDeposit, TDS_DEPOSIT_SERIES)
    yield from check_series(context, SELF_INVOICE_SERIES, iterate_self_invoice_numbers(context))


def iterate_self_invoice_numbers(context: ReadContext) -> Iterator[tuple[str, str]]:
    for fields in (Document.__table__.c, Expense.__table__.c):
        statement = select(fields.branch_gstin, fields.self_invoice_number).where(
            fields.company_id == context.company.id, fields.self_invoice_number != ""
        )
        for row in context.fetch_rows(statement):
            yield row["branch_gstin"], row["self_invoice_number"]

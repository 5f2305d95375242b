"""Keeps a party's opening balance and its opening documents from counting twice.

The opening balance is the party's total, and the documents itemise it. An offset journal cancels as
much of the balance as the documents carry, whichever of the two was imported first.
"""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.documents.models import Document
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.journals import create_journal
from dhuri.ledger.models import Journal
from dhuri.ledger.opening_items import IS_OPENING_TOTAL, list_journal_items
from dhuri.ledger.schemas import JournalCreate, JournalLineCreate
from dhuri.payments.allocation import choose_allocation_date, distribute_amount
from dhuri.payments.open_amounts import DEBIT_KINDS, OpenAmount
from dhuri.payments.schemas import AllocationCreate, SetOffCreate
from dhuri.payments.set_offs import create_set_offs

OFFSET_REFERENCE = "Opening balance split into invoices and bills"
IS_OFFSET = col(Journal.reference) == OFFSET_REFERENCE


def build_opening_lines(party_id: UUID, account: str, amount: Decimal) -> list[JournalLineCreate]:
    """Return the party's line and its counterpart. A positive `amount` debits the party."""
    debit, credit = max(amount, ZERO), max(-amount, ZERO)
    return [
        JournalLineCreate(account=account, party_id=party_id, debit=debit, credit=credit),
        JournalLineCreate(account=AccountCode.OPENING_BALANCE, debit=credit, credit=debit),
    ]


def sum_opening_documents(context: ReadContext, party_id: UUID) -> Decimal:
    statement = select(Document.kind, func.sum(Document.total)).where(
        Document.company_id == context.company.id,
        Document.party_id == party_id,
        col(Document.is_opening),
        col(Document.status).in_(ISSUED_STATUSES),
    )
    totals = context.session.exec(statement.group_by(Document.kind))
    return sum_decimals(total if kind in DEBIT_KINDS else -total for kind, total in totals)


def offset_opening_documents(context: WriteContext, party_id: UUID) -> None:
    """Post the offset that the party's opening documents still lack. A repeat posts nothing."""
    balances = list_journal_items(context, party_id, IS_OPENING_TOTAL)
    if not balances:
        return
    offsets = list_journal_items(context, party_id, IS_OFFSET)
    amount = -sum_opening_documents(context, party_id) - sum_decimals(
        item.amount for item in offsets
    )
    if not amount:
        return

    lines = build_opening_lines(party_id, balances[0].account, amount)
    journal = JournalCreate(
        date=choose_allocation_date(context, OpenAmount(balances[0]), []),
        branch_id=balances[0].branch_id,
        reference=OFFSET_REFERENCE,
        lines=lines,
    )
    create_journal(context, journal)
    targets = [OpenAmount(item) for item in (*balances, *offsets) if item.open_amount * amount < 0]
    allocations = [
        AllocationCreate(open_item_id=allocation.target.row.id, amount=allocation.amount)
        for allocation in distribute_amount(abs(amount), targets)
    ]
    if allocations:
        create_set_offs(context, SetOffCreate(source_id=lines[0].id, allocations=allocations))

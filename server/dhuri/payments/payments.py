from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.numbering import SeriesKind
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import NotFoundError
from dhuri.core.money import sum_decimals
from dhuri.core.pagination import Page, list_page
from dhuri.documents.models import Document
from dhuri.ledger.accounts import get_money_account
from dhuri.ledger.chart import AccountCode, get_default_party_account
from dhuri.ledger.models import OpenItem, VoucherStatus
from dhuri.ledger.posting import LedgerLine, post_ledger_lines
from dhuri.ledger.schemas import VoucherReversal
from dhuri.ledger.vouchers import (
    VOUCHER_TRANSITIONS,
    add_voucher,
    build_open_item,
    build_posting_source,
    reverse_voucher,
)
from dhuri.parties.models import Party
from dhuri.payments.allocation import (
    Allocation,
    apply_allocations,
    distribute_amount,
    get_target_id,
    release_allocations,
    resolve_allocations,
)
from dhuri.payments.entities import PAYMENTS
from dhuri.payments.models import Payment, PaymentAllocation, PaymentDirection
from dhuri.payments.open_amounts import OpenAmount, list_oldest_open_amounts
from dhuri.payments.schemas import AllocationList, AllocationRemoval, PaymentCreate, PaymentQuery
from dhuri.tds.deductions import record_advance_tds, reverse_tds

PAYMENT_SERIES = {
    PaymentDirection.IN: SeriesKind("receipt", "RC"),
    PaymentDirection.OUT: SeriesKind("payment", "PV"),
}
PAYMENT_LABELS = {PaymentDirection.IN: "Payment received", PaymentDirection.OUT: "Payment made"}
MONEY_SIGNS = {PaymentDirection.IN: 1, PaymentDirection.OUT: -1}
"""The side of the cash or bank line, which is also the side of what the payment settles."""


def list_payments(context: ReadContext, query: PaymentQuery) -> Page:
    conditions = []
    if query.document_id:
        payment_ids = select(PaymentAllocation.payment_id).where(
            PaymentAllocation.document_id == query.document_id
        )
        conditions.append(col(Payment.id).in_(payment_ids))
    return list_page(context, PAYMENTS, query, *conditions, sort_field="date", is_descending=True)


def create_payment(context: WriteContext, body: PaymentCreate) -> Payment:
    party = context.get_row(Party, body.party_id, "party_id")
    default_account = AccountCode.CASH if body.mode.lower() == "cash" else AccountCode.BANK
    account = get_money_account(context, body.account or default_account)
    allocations = plan_allocations(context, body)

    # Following the first target's branch and account saves a second, clearing posting.
    branch_id = body.branch_id
    party_account = get_default_party_account(party)
    if allocations:
        branch_id = branch_id or allocations[0].target.row.branch_id
        party_account = allocations[0].target.account

    payment = Payment(**body.model_dump(exclude={"allocations", "allocate_oldest_first"}))
    payment.branch_id = get_branch_or_default(context, branch_id).id
    payment.account = account.code
    add_voucher(context, payment, PAYMENT_SERIES[payment.direction])
    open_item = post_payment(context, payment, party, party_account)
    add_allocations(context, OpenAmount(open_item), allocations)
    if payment.tds and payment.direction == PaymentDirection.OUT:
        source = build_posting_source(payment)
        record_advance_tds(
            context, source, party, payment.branch_id, open_item.open_amount, payment.tds
        )
    return payment


def allocate_payment(context: WriteContext, payment_id: UUID, body: AllocationList) -> Payment:
    """Apply an advance."""
    payment = get_posted_payment(context, payment_id)
    source = OpenAmount(context.get_row(OpenItem, payment_id))
    add_allocations(context, source, resolve_allocations(context, body.allocations))
    return payment


def unallocate_payment(context: WriteContext, payment_id: UUID, body: AllocationRemoval) -> Payment:
    """Turn what was allocated to `body.target_id` back into an advance."""
    payment = get_posted_payment(context, payment_id)
    lines = context.list_children(PaymentAllocation, payment_id)
    removed_lines = [line for line in lines if get_target_id(line) == body.target_id]
    if not removed_lines:
        raise NotFoundError("This allocation was not found.", field="target_id")
    remove_allocations(context, payment_id, removed_lines)
    return payment


def reverse_payment(context: WriteContext, payment_id: UUID, body: VoucherReversal) -> Payment:
    """Reverse a bounced or mistaken payment. What it had settled is outstanding again."""
    payment = get_posted_payment(context, payment_id)
    remove_allocations(context, payment_id, context.list_children(PaymentAllocation, payment_id))
    reverse_voucher(context, payment, body)
    reverse_tds(context, payment_id)
    return payment


def get_posted_payment(context: ReadContext, payment_id: UUID) -> Payment:
    payment = context.get_row(Payment, payment_id)
    VOUCHER_TRANSITIONS.require_status(payment, VoucherStatus.POSTED)
    return payment


def plan_allocations(context: ReadContext, body: PaymentCreate) -> list[Allocation]:
    allocations = resolve_allocations(context, body.allocations)
    if not body.allocate_oldest_first:
        return allocations
    allocated_ids = {allocation.target.row.id for allocation in allocations}
    targets = list_oldest_open_amounts(context, body.party_id, MONEY_SIGNS[body.direction])
    allocated_amount = sum_decimals(allocation.amount for allocation in allocations)
    return allocations + distribute_amount(
        body.amount + body.tds + body.discount - allocated_amount,
        [target for target in targets if target.row.id not in allocated_ids],
    )


def post_payment(
    context: WriteContext, payment: Payment, party: Party, party_account: str
) -> OpenItem:
    sign, branch_id = MONEY_SIGNS[payment.direction], payment.branch_id
    discount_account = AccountCode.DISCOUNT_ALLOWED if sign > 0 else AccountCode.DISCOUNT_RECEIVED
    tds_account = AccountCode.TDS_RECEIVABLE if sign > 0 else AccountCode.TDS_PAYABLE
    party_line = LedgerLine(
        party_account, -sign * payment.gross_amount, branch_id, payment.party_id
    )
    lines = [
        LedgerLine(payment.account, sign * payment.amount, branch_id),
        LedgerLine(tds_account, sign * payment.tds, branch_id),
        LedgerLine(discount_account, sign * payment.discount, branch_id),
        party_line,
    ]
    source = build_posting_source(payment, PAYMENT_LABELS[payment.direction], party.name)
    post_ledger_lines(context, source, lines)
    return context.add_row(build_open_item(payment, payment.id, party_line))


def add_allocations(
    context: WriteContext, source: OpenAmount, allocations: Sequence[Allocation]
) -> None:
    if not allocations:
        return
    apply_allocations(context, source, allocations)
    lines = context.list_children(PaymentAllocation, source.row.id)
    for allocation in allocations:
        row = allocation.target.row
        is_document = isinstance(row, Document)
        line = PaymentAllocation(
            document_id=row.id if is_document else None,
            open_item_id=None if is_document else row.id,
            number=row.number,
            amount=allocation.amount,
            payment_date=source.row.date,
            target_date=row.date,
        )
        lines.append(line)
    context.replace_children(PaymentAllocation, source.row.id, lines)


def remove_allocations(
    context: WriteContext, payment_id: UUID, lines: Sequence[PaymentAllocation]
) -> None:
    source = OpenAmount(context.get_row(OpenItem, payment_id))
    release_allocations(context, source, resolve_allocations(context, lines))
    for line in lines:
        context.session.delete(line)

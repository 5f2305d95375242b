"""Settles most of the demo's older invoices and bills, and leaves some overdue."""

from datetime import timedelta

from sqlmodel import col

from dev.server.demo.company import DemoCompany, get_relative_date
from dhuri.core.context import WriteContext
from dhuri.core.money import round_to_rupee
from dhuri.core.permissions import RoleKey
from dhuri.documents.kinds import BILL_KINDS
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.statuses import OPEN_STATUSES
from dhuri.ledger.schemas import VoucherReversal
from dhuri.payments.payments import create_payment, reverse_payment
from dhuri.payments.schemas import PaymentCreate

UNPAID_INTERVAL = 11
PART_PAID_INTERVAL = 6


def load_payments(demo: DemoCompany) -> None:
    demo.run_service(record_payments, demo, role=RoleKey.ACCOUNTANT)


def record_payments(context: WriteContext, demo: DemoCompany) -> None:
    statement = context.select_rows(Document).where(
        col(Document.kind).in_(BILL_KINDS),
        col(Document.status).in_(OPEN_STATUSES),
        Document.due_date < get_relative_date(0),
    )
    documents = context.session.exec(statement.order_by(Document.date, Document.number)).all()
    settlements = [
        build_settlement(demo, document, is_partial=index % PART_PAID_INTERVAL == 0)
        for index, document in enumerate(documents, start=1)
        if index % UNPAID_INTERVAL
    ]
    advance = PaymentCreate(
        party_id=demo.party_ids["Kaveri Farm Machines"],
        direction="in",
        amount=75_000,
        date=get_relative_date(-2),
        reference="N0045120087",
        narration="Advance for the next order",
    )
    cheque = PaymentCreate(
        party_id=demo.party_ids["Malwa Auto Spares"],
        direction="in",
        amount=40_000,
        mode="cheque",
        date=get_relative_date(-9),
        reference="004417",
    )
    for payment in sorted([*settlements, advance, cheque], key=lambda payment: payment.date):
        create_payment(context, payment)
    reverse_payment(
        context, cheque.id, VoucherReversal(reason="Cheque bounced", date=get_relative_date(-6))
    )


def build_settlement(demo: DemoCompany, document: Document, is_partial: bool) -> PaymentCreate:
    amount = (
        round_to_rupee(document.outstanding_amount / 2)
        if is_partial
        else document.outstanding_amount
    )
    payment_date = document.due_date + timedelta(days=demo.random.randint(-5, 6))
    mode = (
        demo.random.choice(["bank_transfer", "bank_transfer", "cheque"])
        if document.party_gstin
        else "upi"
    )
    serial_number = demo.random.randint(100_000, 999_999)
    return PaymentCreate(
        party_id=document.party_id,
        direction="in" if document.kind == DocumentKind.INVOICE else "out",
        amount=amount,
        mode=mode,
        date=max(min(payment_date, get_relative_date(0)), document.date),
        reference=str(serial_number) if mode == "cheque" else f"N0045{serial_number}",
        allocations=[{"document_id": document.id, "amount": amount}],
    )

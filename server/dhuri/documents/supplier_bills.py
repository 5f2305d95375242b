"""Accepts a supplier's bill number once a year, over every table that records such bills."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_year_range
from dhuri.core.errors import ConflictError
from dhuri.documents.models import Document, DocumentKind, DocumentStatus
from dhuri.parties.models import Party


@dataclass(frozen=True)
class SupplierBill:
    record_id: UUID
    party_id: UUID | None
    supplier_gstin: str | None
    number: str
    bill_date: date


DuplicateQuery = Callable[[ReadContext, SupplierBill], SelectOfScalar[str]]
"""Selects the `number` of each other record of one table that holds the same bill."""


def select_duplicate_documents(context: ReadContext, bill: SupplierBill) -> SelectOfScalar[str]:
    party_ids_with_gstin = select(Party.id).where(
        Party.company_id == context.company.id, Party.gstin == bill.supplier_gstin
    )
    return select(Document.number).where(
        col(Document.party_id).in_([bill.party_id] if bill.party_id else party_ids_with_gstin),
        Document.supplier_bill_number == bill.number,
        Document.kind == DocumentKind.PURCHASE_BILL,
        Document.status != DocumentStatus.CANCELLED,
        Document.id != bill.record_id,
        func.coalesce(Document.supplier_bill_date, Document.date).between(
            *get_year_range(bill.bill_date)
        ),
    )


DUPLICATE_QUERIES: list[DuplicateQuery] = [select_duplicate_documents]


def register_duplicate_query(query: DuplicateQuery) -> None:
    DUPLICATE_QUERIES.append(query)


def require_new_supplier_bill(context: ReadContext, bill: SupplierBill) -> None:
    if not bill.number or not (bill.party_id or bill.supplier_gstin):
        return
    statement = union_all(*(query(context, bill) for query in DUPLICATE_QUERIES))
    if number := context.session.scalar(statement):
        raise ConflictError(
            f"This bill is already entered as {number}.",
            code="duplicate",
            field="supplier_bill_number",
        )


def require_unused_supplier_bill_number(context: ReadContext, document: Document) -> None:
    if document.kind == DocumentKind.PURCHASE_BILL:
        bill = SupplierBill(
            record_id=document.id,
            party_id=document.party_id,
            supplier_gstin=document.party_gstin,
            number=document.supplier_bill_number,
            bill_date=document.supplier_bill_date or document.date,
        )
        require_new_supplier_bill(context, bill)

from collections.abc import Iterator

from sqlalchemy import ColumnElement, or_
from sqlmodel import col, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.pagination import Page, list_page
from dhuri.documents.entities import DOCUMENTS
from dhuri.documents.kinds import BILL_KINDS, NON_POSTING_KINDS
from dhuri.documents.models import DocumentLine
from dhuri.documents.schemas import DocumentQuery
from dhuri.documents.statuses import OPEN_STATUSES

SEARCH_FIELDS = ("number", "party_name", "supplier_bill_number", "order_reference")


def list_documents(context: ReadContext, query: DocumentQuery) -> Page:
    filters = iterate_filters(query)
    return list_page(context, DOCUMENTS, query, *filters, sort_field="date", is_descending=True)


def iterate_filters(query: DocumentQuery) -> Iterator[ColumnElement[bool]]:
    columns = DOCUMENTS.table.c
    if query.date_from:
        yield columns.date >= query.date_from
    if query.date_to:
        yield columns.date <= query.date_to
    if query.search:
        yield or_(
            *(columns[name].contains(query.search, autoescape=True) for name in SEARCH_FIELDS)
        )
    if query.source_document_id:
        is_linked = col(DocumentLine.source_document_id) == query.source_document_id
        yield columns.id.in_(select(DocumentLine.document_id).where(is_linked))
    if query.is_overdue:
        today = get_business_date()
        yield columns.status.in_(OPEN_STATUSES)
        yield or_(
            columns.kind.in_(BILL_KINDS) & (columns.due_date < today),
            columns.kind.in_(NON_POSTING_KINDS) & (columns.promised_date < today),
        )

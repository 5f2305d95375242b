from collections.abc import Iterator

from sqlalchemy import ColumnElement, or_
from sqlmodel import col, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.index_hints import force_index
from dhuri.core.pagination import Page, list_page
from dhuri.documents.entities import DOCUMENTS
from dhuri.documents.kinds import BILL_KINDS, NON_POSTING_KINDS
from dhuri.documents.models import DOCUMENT_SEARCH_INDEX, SEARCH_FIELDS, DocumentLine
from dhuri.documents.schemas import DocumentQuery
from dhuri.documents.statuses import OPEN_STATUSES

MAX_SEARCH_ID_COUNT = 1000


def list_documents(context: ReadContext, query: DocumentQuery) -> Page:
    filters = iterate_filters(context, query)
    return list_page(context, DOCUMENTS, query, *filters, sort_field="date", is_descending=True)


def iterate_filters(context: ReadContext, query: DocumentQuery) -> Iterator[ColumnElement[bool]]:
    columns = DOCUMENTS.table.c
    if query.date_from:
        yield columns.date >= query.date_from
    if query.date_to:
        yield columns.date <= query.date_to
    if query.search:
        yield build_search_filter(context, query)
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


def build_search_filter(context: ReadContext, query: DocumentQuery) -> ColumnElement[bool]:
    """Find rare matches in an index, because a scan by date would read every row for them."""
    columns = DOCUMENTS.table.c
    has_text = or_(
        *(columns[name].contains(query.search, autoescape=True) for name in SEARCH_FIELDS)
    )
    statement = select(columns.id).where(columns.company_id == context.company.id, has_text)
    if query.kind:
        statement = statement.where(columns.kind == query.kind)
    matches = force_index(
        statement.limit(MAX_SEARCH_ID_COUNT + 1), DOCUMENTS.table, DOCUMENT_SEARCH_INDEX
    )
    document_ids = context.execute_query(matches).scalars().all()
    return has_text if len(document_ids) > MAX_SEARCH_ID_COUNT else columns.id.in_(document_ids)

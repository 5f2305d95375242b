from collections.abc import Iterator

from sqlalchemy import bindparam, case, func, select, union_all

from dhuri.companies.numbering import check_series
from dhuri.core.context import ReadContext
from dhuri.documents.derived_models import SalesDayTotal
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import Document, DocumentLine, DocumentStatus
from dhuri.documents.numbering import SERIES_BY_KIND
from dhuri.documents.sales_totals import AMOUNT_SIGNS
from dhuri.documents.statuses import ISSUED_STATUSES

HEADERS, LINES = Document.__table__.c, DocumentLine.__table__.c


def check_document_numbers(context: ReadContext) -> Iterator[str]:
    statement = select(HEADERS.branch_gstin, HEADERS.number).where(
        HEADERS.company_id == context.company.id,
        HEADERS.kind == bindparam("kind"),
        HEADERS.has_series_number,
    )
    for kind, series in SERIES_BY_KIND.items():
        numbers = context.session.connection().execute(statement, {"kind": kind})
        yield from check_series(context, series, numbers.tuples().all())


def check_converted_quantities(context: ReadContext) -> Iterator[str]:
    in_company = LINES.company_id == context.company.id
    stored = select(LINES.id, LINES.converted_qty.label("qty")).where(in_company)
    taken = (
        select(LINES.source_line_id, -LINES.base_qty)
        .join_from(DocumentLine.__table__, Document.__table__)
        .where(in_company, LINES.source_line_id.is_not(None))
        .where(HEADERS.status != DocumentStatus.CANCELLED)
        .where(HEADERS.kind.not_in(NOTE_KINDS) | HEADERS.is_stock_return)
    )
    rows = union_all(stored, taken).subquery().c
    difference = func.sum(rows.qty).label("difference")
    statement = select(rows.id, difference).group_by(rows.id).having(difference != 0)
    for row in context.fetch_rows(statement):
        yield f"line {row['id']}: converted_qty minus its later lines is {row['difference']}"


def check_sales_totals(context: ReadContext) -> Iterator[str]:
    totals = SalesDayTotal.__table__.c
    stored = select(totals.date, totals.total).where(totals.company_id == context.company.id)
    sign = case(*((HEADERS.kind == kind, sign) for kind, sign in AMOUNT_SIGNS.items()), else_=0)
    issued = select(HEADERS.date, -HEADERS.total * sign).where(
        HEADERS.company_id == context.company.id,
        HEADERS.status.in_(ISSUED_STATUSES),
        ~HEADERS.is_opening,
    )
    rows = union_all(stored, issued).subquery().c
    difference = func.sum(rows.total).label("difference")
    statement = select(rows.date, difference).group_by(rows.date).having(difference != 0)
    for row in context.fetch_rows(statement):
        yield f"sales of {row['date']}: day totals minus documents is {row['difference']}"

"""Keeps the monthly totals from which the GST reports read long periods."""

from collections.abc import Iterator
from datetime import date
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Dialect,
    Executable,
    Select,
    and_,
    bindparam,
    delete,
    func,
    literal_column,
    or_,
    select,
    text,
)
from sqlalchemy.dialects import mysql

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.gst_codes import EXPORT_STATE_CODE
from dhuri.core.index_hints import force_index
from dhuri.core.months import build_month_start, get_month_end
from dhuri.documents.derived_models import TAX_TOTAL_KEY, TaxMonthTotal
from dhuri.documents.kinds import SETTLED_KINDS
from dhuri.documents.loading import LoadedDocument
from dhuri.documents.models import DOCUMENT_TAX_INDEX, Document, DocumentKind, DocumentLine
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.parties.models import GstCategory

TAX_AMOUNT_FIELDS = ("qty", "taxable", "igst", "cgst", "sgst")
TAXED_KINDS = SETTLED_KINDS | {DocumentKind.TRANSFER}

documents, lines = Document.__table__.c, DocumentLine.__table__.c
totals = TaxMonthTotal.__table__.c

# The comparison is NULL, and so matches nothing, when either branch has no GSTIN.
IS_TAXED_TRANSFER = and_(
    documents.kind == DocumentKind.TRANSFER, documents.party_gstin != documents.branch_gstin
)
IS_EXPORT = or_(
    documents.place_of_supply == EXPORT_STATE_CODE,
    and_(documents.gst_category == GstCategory.OVERSEAS, documents.is_under_lut),
)
IS_REGISTERED = and_(documents.party_gstin.is_not(None), ~IS_EXPORT)
IS_REPORTED = and_(
    documents.kind.in_(sorted(SETTLED_KINDS)) | IS_TAXED_TRANSFER,
    documents.status.in_(ISSUED_STATUSES),
    documents.branch_gstin.is_not(None),
    ~documents.is_opening,
)


def add_to_tax_totals(context: WriteContext, document: Document, sign: int = 1) -> None:
    if document.kind in TAXED_KINDS:
        statement = build_document_upsert(context.session.get_bind().dialect)
        context.execute_bulk(statement, [{"document_id": document.id, "sign": sign}])


def remove_from_tax_totals(context: WriteContext, loaded: LoadedDocument) -> None:
    """A minimum cannot be subtracted, so the month is summed again if a total has a line's name."""
    document, month = loaded.document, loaded.document.date.replace(day=1)
    scope = {name: getattr(document, name) for name in ("company_id", "kind", "branch_id")}
    names = context.session.scalars(select(totals.name).filter_by(**scope, month=month))
    if {line.name for line in loaded.lines}.isdisjoint(names):
        add_to_tax_totals(context, document, sign=-1)
        return
    other_lines = select_line_totals().where(
        *(documents[name] == value for name, value in scope.items()),
        documents.date.between(month, get_month_end(month)),
        documents.id != document.id,
    )
    context.execute_bulk(delete(TaxMonthTotal).filter_by(**scope, month=month), None)
    context.execute_bulk(
        build_totals_upsert(force_index(other_lines, Document.__table__, DOCUMENT_TAX_INDEX)), None
    )


def select_line_totals(sign: ColumnElement[Any] | int = 1) -> Select[Any]:
    """Select the key, `name` and the amounts of `TaxMonthTotal` from the reported documents."""
    columns: dict[str, ColumnElement[Any]] = {
        **dict(lines.items()),
        **dict(documents.items()),
        "month": build_month_start(documents.date),
        "is_registered": IS_REGISTERED,
    }
    return (
        select(*(columns[name].label(name) for name in TAX_TOTAL_KEY))
        .add_columns(func.min(lines.name).label("name"))
        .add_columns(*((func.sum(lines[name]) * sign).label(name) for name in TAX_AMOUNT_FIELDS))
        .where(lines.document_id == documents.id, IS_REPORTED)
        .group_by(*TAX_TOTAL_KEY)
    )


@cache
def build_document_upsert(dialect: Dialect) -> Executable:
    """SQLAlchemy recompiles ON DUPLICATE KEY UPDATE on every execution, but caches a text()."""
    line_totals = select_line_totals(literal_column(":sign"))
    statement = build_totals_upsert(
        line_totals.where(documents.id == literal_column(":document_id"))
    )
    sql = statement.compile(dialect=dialect, compile_kwargs={"literal_binds": True})
    return text(str(sql)).bindparams(bindparam("document_id", type_=documents.id.type))


def build_totals_upsert(line_totals: Select[Any]) -> mysql.Insert:
    # A line counts in one total only, so its id is unique among the totals too.
    rows = line_totals.add_columns(
        func.min(lines.id).label("id"), func.max(documents.revision).label("revision")
    ).subquery()
    statement = mysql.insert(TaxMonthTotal.__table__).from_select(rows.c.keys(), select(rows))
    additions = {name: totals[name] + rows.c[name] for name in TAX_AMOUNT_FIELDS}
    return statement.on_duplicate_key_update(name=func.least(totals.name, rows.c.name), **additions)


def check_tax_totals(context: ReadContext) -> Iterator[str]:
    names = (*TAX_TOTAL_KEY, *TAX_AMOUNT_FIELDS)
    summed = select_line_totals().where(documents.company_id == context.company.id).subquery()
    stored = select(*totals[names]).where(totals.company_id == context.company.id)
    execute = context.session.connection().execute
    differences = set(execute(stored)) ^ set(execute(select(*summed.c[names])))
    months: set[date] = {row.month for row in differences}
    for month in sorted(months):
        yield f"the tax totals of {month:%Y-%m} differ from the document lines"

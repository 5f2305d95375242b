from collections.abc import Sequence
from decimal import Decimal
from uuid import uuid5

from sqlalchemy import bindparam, select

from dhuri.core.context import WriteContext
from dhuri.core.money import HUNDRED, round_rate
from dhuri.documents.derived_models import LastRate
from dhuri.documents.kinds import BILL_KINDS, KIND_RULES, ORDER_KINDS
from dhuri.documents.models import Document, DocumentLine

COLUMNS = LastRate.__table__.c
SELECT_NEWER_RATES = select(COLUMNS.id).where(
    COLUMNS.id.in_(bindparam("ids")), COLUMNS.date > bindparam("date")
)


def record_last_rates(
    context: WriteContext, document: Document, lines: Sequence[DocumentLine]
) -> None:
    """Store the rates of an order, invoice or bill, unless a later-dated document has one."""
    if document.party_id is None or document.kind not in ORDER_KINDS | BILL_KINDS:
        return
    side = KIND_RULES[document.kind].side
    lines_by_rate_id = {
        uuid5(document.party_id, f"{line.item_id}:{side}:{document.branch_id}"): line
        for line in lines
        if line.item_id and line.taxable
    }
    rate_ids = list(lines_by_rate_id)
    for newer_rate in context.fetch_rows(SELECT_NEWER_RATES, ids=rate_ids, date=document.date):
        del lines_by_rate_id[newer_rate["id"]]
    records = [
        {
            "id": rate_id,
            "branch_id": document.branch_id,
            "party_id": document.party_id,
            "item_id": line.item_id,
            "side": side,
            "rate": calculate_rate_before_tax(document, line),
            "uom": line.uom,
            "discount_pct": line.discount_pct,
            "date": document.date,
            "document_id": document.id,
        }
        for rate_id, line in lines_by_rate_id.items()
    ]
    context.upsert_records(LastRate, records)


def delete_last_rates(context: WriteContext, document: Document) -> None:
    statement = select(COLUMNS.id, COLUMNS.branch_id).where(
        COLUMNS.party_id == document.party_id, COLUMNS.document_id == document.id
    )
    context.delete_records(LastRate, context.fetch_rows(statement))


def calculate_rate_before_tax(document: Document, line: DocumentLine) -> Decimal:
    if document.is_tax_inclusive and line.tax and not document.is_reverse_charge:
        return round_rate(line.rate * HUNDRED / (HUNDRED + line.gst_rate))
    return line.rate

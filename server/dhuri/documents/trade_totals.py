"""Keeps the derived tables behind the sales, purchase and margin reports."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.identifiers import NIL_ID
from dhuri.core.money import ZERO
from dhuri.core.tables import Record
from dhuri.documents.derived_models import TradeDimension, TradeEntry, TradeMonthTotal
from dhuri.documents.kinds import KIND_RULES, NOTE_KINDS, SALES_KINDS, SETTLED_KINDS
from dhuri.documents.loading import LoadedDocument
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.inventory.models import StockMove
from dhuri.inventory.valuation import calculate_share

TRADE_AMOUNT_FIELDS = ("qty", "amount", "cost")
ENTRY_KEY_FIELDS = ("document_id", "side", "date", "branch_id", "party_id", "item_id")

entries = TradeEntry.__table__.c


def record_trade(
    context: WriteContext, loaded: LoadedDocument, stock_values: Mapping[UUID, Decimal]
) -> None:
    """`stock_values` holds the value that the document's own moves carried, by item id."""
    document = loaded.document
    if document.kind not in SETTLED_KINDS:
        return
    sign = -1 if document.kind in NOTE_KINDS else 1
    has_quantity = document.kind not in NOTE_KINDS or document.is_stock_return
    amounts: dict[UUID | None, Record] = defaultdict(
        lambda: dict.fromkeys(TRADE_AMOUNT_FIELDS, ZERO)
    )
    for line in loaded.lines:
        amounts[line.item_id]["amount"] += sign * line.taxable
        if line.item_id and has_quantity:
            amounts[line.item_id]["qty"] += sign * line.base_qty
    if document.kind in SALES_KINDS:
        for item_id, cost in [*stock_values.items(), *iterate_challan_costs(context, loaded)]:
            amounts[item_id]["cost"] += sign * cost

    header = {
        "document_id": document.id,
        "side": KIND_RULES[document.kind].side,
        "date": document.date,
        "branch_id": document.branch_id,
        "party_id": document.party_id,
    }
    insert_entries(context, [header | values | {"item_id": key} for key, values in amounts.items()])


def iterate_challan_costs(
    context: ReadContext, loaded: LoadedDocument
) -> Iterator[tuple[UUID, Decimal]]:
    """Yield (item id, cost) for the goods that left on a challan and are billed by `loaded`.

    A cost is the increase of the challan line's billed share, so the costs sum to its value.
    """
    billed_quantities: dict[UUID, Decimal] = defaultdict(Decimal)
    challan_ids = set()
    for line in loaded.lines:
        source_kind = loaded.sources.find_kind(line.source_line_id)
        if line.source_line_id and source_kind == DocumentKind.DELIVERY_CHALLAN:
            billed_quantities[line.source_line_id] += line.base_qty
            challan_ids.add(line.source_document_id)
    if not challan_ids:
        return
    moves = StockMove.__table__.c
    statement = (
        select(moves.ref_line_id, moves.item_id, func.sum(-moves.value).label("value"))
        .where(moves.ref_id.in_(challan_ids), moves.ref_line_id.in_(billed_quantities))
        .group_by(moves.ref_line_id, moves.item_id)
    )
    for row in context.fetch_rows(statement):
        line = loaded.sources.lines[row["ref_line_id"]]
        earlier_qty = line.billed_qty - billed_quantities[line.id]
        earlier_cost = calculate_share(row["value"], earlier_qty, line.base_qty)
        billed_cost = calculate_share(row["value"], line.billed_qty, line.base_qty)
        yield row["item_id"], billed_cost - earlier_cost


def reverse_trade(context: WriteContext, document: Document) -> None:
    columns = (entries[name] for name in (*ENTRY_KEY_FIELDS, *TRADE_AMOUNT_FIELDS))
    rows = context.fetch_rows(select(*columns).where(entries.document_id == document.id))
    reversals = [row | {name: -row[name] for name in TRADE_AMOUNT_FIELDS} for row in rows]
    insert_entries(context, reversals)


def insert_entries(context: WriteContext, records: Sequence[Record]) -> None:
    """All `records` are of one document."""
    totals: dict[tuple[TradeDimension, UUID], Record] = {}
    for record in records:
        for dimension in TradeDimension:
            key_id = record[f"{dimension}_id"] or NIL_ID
            key = {"dimension": dimension, "key_id": key_id, "month": record["date"].replace(day=1)}
            key |= {"side": record["side"], "branch_id": record["branch_id"]}
            total = totals.setdefault((dimension, key_id), key)
            for name in TRADE_AMOUNT_FIELDS:
                total[name] = total.get(name, ZERO) + record[name]
    context.insert_records(TradeEntry, records)
    context.increment_records(TradeMonthTotal, list(totals.values()), TRADE_AMOUNT_FIELDS)


def check_trade_totals(context: ReadContext) -> Iterator[str]:
    documents, totals = Document.__table__.c, TradeMonthTotal.__table__.c
    sign = case((documents.kind.in_(NOTE_KINDS), -1), else_=1)
    is_trade = documents.kind.in_(SETTLED_KINDS) & documents.status.in_(ISSUED_STATUSES)
    sources = {
        "documents": (documents, sign * documents.subtotal, [is_trade, ~documents.is_opening]),
        "entries": (entries, entries.amount, []),
        "item totals": (totals, totals.amount, [totals.dimension == TradeDimension.ITEM]),
        "party totals": (totals, totals.amount, [totals.dimension == TradeDimension.PARTY]),
    }
    sums = (
        select(func.coalesce(func.sum(amount), 0))
        .where(columns.company_id == context.company.id, *conditions)
        .label(name)
        for name, (columns, amount, conditions) in sources.items()
    )
    [amounts] = context.fetch_rows(select(*sums))
    if len(set(amounts.values())) > 1:
        yield f"trade amounts differ between tables: {amounts}"

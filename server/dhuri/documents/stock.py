"""The stock moves of sales and purchase documents, and their reversal."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.money import sum_decimals
from dhuri.documents.kinds import DELIVERY_KINDS, SALES_KINDS
from dhuri.documents.loading import LoadedDocument, build_posting_source
from dhuri.documents.models import Document
from dhuri.documents.models import DocumentKind as Kind
from dhuri.documents.purchase_costs import calculate_line_cost
from dhuri.documents.sales_returns import iterate_return_inflows
from dhuri.documents.stock_lines import iterate_stock_lines
from dhuri.inventory.manual_moves import require_batch_number
from dhuri.inventory.models import Item, StockMove
from dhuri.inventory.movements import Inflow, Movement, Outflow, StockKey, Transfer
from dhuri.inventory.posting import post_stock_moves
from dhuri.inventory.reversal import build_opposite_movement
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines

RECEIPT_KINDS = (Kind.GOODS_RECEIPT, Kind.PURCHASE_BILL)


def post_document_stock(
    context: WriteContext, loaded: LoadedDocument, entered_at: datetime
) -> dict[UUID, Decimal]:
    """Return the value that moved, by item id."""
    movements = list(iterate_movements(context, loaded, entered_at))
    values = post_stock_moves(context, build_posting_source(loaded.document), movements)
    values_by_item_id: dict[UUID, Decimal] = defaultdict(Decimal)
    for movement, value in zip(movements, values, strict=True):
        values_by_item_id[movement.key.item_id] += value
    return values_by_item_id


def iterate_movements(
    context: ReadContext, loaded: LoadedDocument, entered_at: datetime
) -> Iterator[Movement]:
    document = loaded.document
    unmoved_lines = [
        line
        for line in loaded.lines
        if loaded.sources.find_kind(line.source_line_id) not in DELIVERY_KINDS
    ]
    location_id = document.from_location_id or document.to_location_id
    stock_lines = list(iterate_stock_lines(unmoved_lines, location_id, entered_at))

    if document.kind in (Kind.DELIVERY_CHALLAN, Kind.INVOICE):
        for _, fields in stock_lines:
            yield Outflow(
                **fields, debit_account=AccountCode.COST_OF_GOODS_SOLD, excludes_expired=True
            )
    elif document.kind in RECEIPT_KINDS:
        items = context.get_rows(Item, (fields["key"].item_id for _, fields in stock_lines))
        for line, fields in stock_lines:
            batch_field = f"lines.{line.position}.batch_number"
            require_batch_number(items[fields["key"].item_id], line.batch_number, batch_field)
            yield Inflow(
                **fields,
                value=calculate_line_cost(document, line),
                credit_account=AccountCode.RECEIVED_NOT_BILLED,
                expiry_date=line.expiry_date,
            )
    elif document.is_stock_return and document.kind == Kind.CREDIT_NOTE:
        yield from iterate_return_inflows(context, loaded.sources, stock_lines)
    elif document.is_stock_return:
        for _, fields in stock_lines:
            yield Outflow(**fields, debit_account=AccountCode.PRICE_DIFFERENCE)


def reverse_document_stock(
    context: WriteContext, document: Document, source: PostingSource
) -> None:
    """Undo each move. A receipt that is partly used leaves at the cost of its batch's stock."""
    statement = context.select_company_rows(StockMove).where(
        StockMove.ref_type == source.ref_type, StockMove.ref_id == document.id
    )
    moves = context.session.exec(statement).all()
    is_sale = document.kind in SALES_KINDS
    account = AccountCode.COST_OF_GOODS_SOLD if is_sale else AccountCode.PRICE_DIFFERENCE
    return_transfers = (
        list_return_transfers(context, moves) if document.kind in RECEIPT_KINDS else []
    )
    post_stock_moves(
        context,
        source,
        [*return_transfers, *(build_opposite_movement(move, account) for move in moves)],
    )

    if document.kind in RECEIPT_KINDS:
        received_value = sum_decimals(move.value for move in moves)
        ledger_lines = [
            LedgerLine(AccountCode.RECEIVED_NOT_BILLED, received_value, document.branch_id),
            LedgerLine(account, -received_value, document.branch_id),
        ]
        post_ledger_lines(context, source, ledger_lines, is_stock_posting=True)


def list_return_transfers(context: ReadContext, receipts: Sequence[StockMove]) -> list[Transfer]:
    """Reverse the transfers that another record, such as an inspection, made of `receipts`."""
    store_ids = {move.ref_line_id: move.location_id for move in receipts}
    statement = context.select_company_rows(StockMove).where(
        col(StockMove.item_id).in_({move.item_id for move in receipts}),
        col(StockMove.ref_line_id).in_(store_ids),
        col(StockMove.location_id).not_in(store_ids.values()),
    )
    quantities: dict[tuple[StockKey, str, UUID], Decimal] = defaultdict(Decimal)
    for move in context.session.exec(statement):
        key = StockKey(move.item_id, move.location_id)
        quantities[key, move.batch_number, store_ids[move.ref_line_id]] += move.qty
    return [
        Transfer(
            key=key,
            qty=qty,
            batch_number=batch_number,
            is_batch_exact=True,
            to_location_id=store_id,
        )
        for (key, batch_number, store_id), qty in quantities.items()
        if qty
    ]

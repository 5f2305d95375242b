"""Imports items and their opening stock, in a fixed number of queries."""

import re
from collections.abc import Iterator, Sequence
from itertools import count
from types import SimpleNamespace
from typing import cast
from uuid import UUID

from sqlmodel import col, func, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.custom_fields.values import CustomFieldSet
from dhuri.imports.matching import HAS_BARCODE, HAS_NAME, HAS_SKU, build_match_key
from dhuri.imports.rows import collect_outcomes
from dhuri.imports.schemas import ImportOutcome, ItemImport, ItemImportRow, RowStatus
from dhuri.imports.stock import build_inflow, post_opening_stock, resolve_store
from dhuri.inventory.items import list_equivalent_barcodes, validate_item
from dhuri.inventory.models import Item, StockBalance
from dhuri.inventory.permissions import ITEM_CREATE, STOCK_MOVE
from dhuri.inventory.valuation import calculate_unit_cost
from dhuri.ledger.posting import require_open_period

GENERATED_SKU_PREFIX = "AUTO-"
GENERATED_SKU_PATTERN = re.compile(f"^{GENERATED_SKU_PREFIX}[0-9]{{6}}$")


class ItemIndex:
    """The stored items that `rows` may repeat, and the new items accepted so far."""

    def __init__(self, context: ReadContext, rows: Sequence[ItemImportRow]) -> None:
        self.items_by_sku: dict[str, Item] = {}
        self.items_by_name: dict[str, Item] = {}
        self.items_by_barcode: dict[str, Item] = {}
        barcodes = [
            code for row in rows if row.barcode for code in list_equivalent_barcodes(row.barcode)
        ]
        for condition, references in (
            (HAS_SKU, [row.sku for row in rows]),
            (HAS_BARCODE, barcodes),
            (HAS_NAME, [row.name for row in rows]),
        ):
            for item in context.list_rows(Item, condition, references=references):
                self.add_item(item)

    def add_item(self, item: Item) -> None:
        self.items_by_sku[build_match_key(item.sku)] = item
        self.items_by_name[build_match_key(item.name)] = item
        if item.barcode:
            self.items_by_barcode[build_barcode_key(item.barcode)] = item

    def find_item(self, row: ItemImportRow) -> Item | None:
        """Return the item that `row` repeats. Raise ConflictError if another has its codes."""
        if item := self.items_by_sku.get(build_match_key(row.sku)):
            if build_match_key(item.name) != build_match_key(row.name):
                raise ConflictError(f"{item.name} already has the code {item.sku}.")
            return item
        item = self.items_by_name.get(build_match_key(row.name))
        if item and not are_distinct_skus(row.sku, item.sku):
            return item
        if row.barcode and (item := self.items_by_barcode.get(build_barcode_key(row.barcode))):
            raise ConflictError(f"{item.name} already has this barcode.")
        return None


def are_distinct_skus(row_sku: str, stored_sku: str) -> bool:
    """Return whether the SKUs tell two items of one name apart. Spreadsheets drop leading zeros."""
    if not row_sku or GENERATED_SKU_PATTERN.match(stored_sku):
        return False
    return row_sku.lstrip("0") != stored_sku.lstrip("0")


def build_barcode_key(barcode: str) -> str:
    return build_match_key(list_equivalent_barcodes(barcode)[0])


def import_items(context: WriteContext, body: ItemImport) -> ImportOutcome:
    """A stored item is not changed, but gains the row's opening stock if it never had stock."""
    context.caller.require_permission(ITEM_CREATE)
    store = resolve_store(context, body.location_id)
    index = ItemIndex(context, [row for row in body.rows if isinstance(row, ItemImportRow)])
    stocked_ids = load_stocked_ids(context, [item.id for item in index.items_by_sku.values()])
    unused_skus = generate_skus(context, index)
    custom_fields = CustomFieldSet(context, Item)
    new_items, inflows = [], []

    def import_row(row: ItemImportRow) -> RowStatus:
        stored_item = index.find_item(row)
        item = stored_item or build_item(context, custom_fields, row)
        inflow = None
        if row.opening_stock and item.id not in stocked_ids:
            context.caller.require_permission(STOCK_MOVE)
            require_open_period(context, body.date)
            inflow = build_inflow(item, store.id, row.opening_stock, row.uom)
            inflows.append(inflow)
            stocked_ids.add(item.id)
        if stored_item:
            return RowStatus.UPDATED if inflow else RowStatus.EXISTING

        item.sku = item.sku or next(unused_skus)
        if inflow and inflow.value:
            # The posting would otherwise set these with one UPDATE per item.
            item.latest_cost = calculate_unit_cost(inflow.value, inflow.qty)
            item.has_default_cost = True
        index.add_item(item)
        new_items.append(item)
        return RowStatus.ADDED

    outcome = collect_outcomes(body.rows, import_row)
    if not body.is_preview:
        context.insert_records(Item, [vars(item) for item in new_items])
        # The posting changes none of them, so it need not read them back as ORM objects.
        context.resolved_rows[Item].update((item.id, item) for item in new_items)
        post_opening_stock(context, body.date, inflows)
    return outcome


def build_item(context: ReadContext, custom_fields: CustomFieldSet, row: ItemImportRow) -> Item:
    """Return a plain object with an Item's fields, which a bulk insert needs no ORM state for."""
    context.require_reference("parties", row.preferred_supplier_id, "preferred_supplier_id")
    values = row.model_dump(exclude={"line", "opening_stock"})
    item = cast(
        Item,
        SimpleNamespace(**values, latest_cost=None, has_default_cost=row.purchase_rate is not None),
    )
    item.custom = custom_fields.build_values(row.custom)
    validate_item(item)
    return item


def load_stocked_ids(context: ReadContext, item_ids: Sequence[UUID]) -> set[UUID]:
    statement = select(StockBalance.item_id).where(col(StockBalance.item_id).in_(item_ids))
    return set(context.session.exec(statement))


def generate_skus(context: ReadContext, index: ItemIndex) -> Iterator[str]:
    statement = select(func.max(Item.sku)).where(
        Item.company_id == context.company.id,
        col(Item.sku).regexp_match(GENERATED_SKU_PATTERN.pattern),
    )
    last_sku = context.session.exec(statement).one()
    last_number = int(last_sku[len(GENERATED_SKU_PREFIX) :]) if last_sku else 0
    for number in count(last_number + 1):
        sku = f"{GENERATED_SKU_PREFIX}{number:06}"
        if build_match_key(sku) not in index.items_by_sku:
            yield sku

from uuid import UUID

from sqlmodel import col, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.custom_fields.values import CustomFieldSet
from dhuri.inventory.models import GstTreatment, Item, StockBalance
from dhuri.inventory.schemas import ItemCreate, ItemUpdate
from dhuri.parties.models import Party

FIELDS_FIXED_BY_STOCK = ("uom", "is_service")
UPC_A_LENGTH = 12


def create_item(context: WriteContext, body: ItemCreate) -> Item:
    validate_references(context, body.id, body)
    item = Item(**body.model_dump(), has_default_cost=body.purchase_rate is not None)
    item.custom = CustomFieldSet(context, Item).build_values(body.custom)
    validate_item(item)
    return context.add_row(item)


def update_item(context: WriteContext, item_id: UUID, body: ItemUpdate) -> Item:
    item = context.get_row(Item, item_id)
    validate_references(context, item_id, body)
    changes = body.get_changes()
    changes["custom"] = CustomFieldSet(context, Item).merge_values(item.custom, body.custom)
    for field in FIELDS_FIXED_BY_STOCK:
        is_changed = field in changes and changes[field] != getattr(item, field)
        if is_changed and has_stock_history(context, item_id):
            raise ConflictError("This cannot change once the item has had stock.", field=field)

    item.sqlmodel_update(changes)
    item.has_default_cost = item.default_cost is not None
    validate_item(item)
    return item


def validate_references(context: ReadContext, item_id: UUID, body: ItemUpdate) -> None:
    """Check the fields of `body` that must be unique or must name another row."""
    if body.preferred_supplier_id:
        context.get_row(Party, body.preferred_supplier_id, "preferred_supplier_id")
    if body.sku:
        require_unused_code(context, item_id, "sku", "SKU", [body.sku])
    if body.barcode:
        barcodes = list_equivalent_barcodes(body.barcode)
        require_unused_code(context, item_id, "barcode", "barcode", barcodes)


def require_unused_code(
    context: ReadContext, item_id: UUID, field: str, label: str, codes: list[str]
) -> None:
    statement = context.select_rows(Item).where(
        Item.id != item_id, Item.__table__.c[field].in_(codes)
    )
    if other_item := context.session.exec(statement).first():
        message = f"{other_item.name} already has this {label}."
        raise ConflictError(message, code="duplicate", field=field)


def list_equivalent_barcodes(barcode: str) -> list[str]:
    """Scanners report one UPC-A label either as 12 digits or as EAN-13 with a leading zero."""
    upc_a = barcode[-UPC_A_LENGTH:]
    spellings = [upc_a, f"0{upc_a}"]
    is_upc_a = upc_a.isdigit() and len(upc_a) == UPC_A_LENGTH and barcode in spellings
    return spellings if is_upc_a else [barcode]


def validate_item(item: Item) -> None:
    units = [item.uom, *(unit["uom"] for unit in item.alternate_units)]
    if len(set(units)) < len(units):
        raise InvalidInputError("Each unit can be listed once.", field="alternate_units")
    if item.gst_treatment != GstTreatment.TAXABLE and item.gst_rate:
        raise InvalidInputError("An item without GST has a rate of 0%.", field="gst_rate")


def has_stock_history(context: ReadContext, item_id: UUID) -> bool:
    statement = select(StockBalance.id).where(col(StockBalance.item_id) == item_id).limit(1)
    return context.session.exec(statement).first() is not None

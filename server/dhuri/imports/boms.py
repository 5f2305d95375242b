from sqlmodel import col

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.imports.matching import ItemLookup
from dhuri.imports.rows import import_rows_in_savepoints
from dhuri.imports.schemas import (
    BomImport,
    BomImportComponent,
    BomImportRow,
    ImportOutcome,
    RowStatus,
)
from dhuri.imports.units import convert_quantity
from dhuri.production.boms import create_bom
from dhuri.production.models import Bom, BomLine
from dhuri.production.permissions import BOM_CREATE
from dhuri.production.schemas import BomCreate, BomLineInput


def import_boms(context: WriteContext, body: BomImport) -> ImportOutcome:
    context.caller.require_permission(BOM_CREATE)
    return import_rows_in_savepoints(context, body.rows, lambda row: import_bom(context, row))


def import_bom(context: WriteContext, row: BomImportRow) -> RowStatus:
    lookup = ItemLookup(context, {row.product, *(entry.item for entry in row.components)})
    product = lookup.get_item(row.product)
    lines = [build_bom_line(lookup, component) for component in row.components]
    bom = BomCreate(item_id=product.id, name=row.name, output_qty=row.output_qty, lines=lines)
    statement = context.select_rows(Bom).where(
        Bom.item_id == product.id, Bom.name == row.name, ~col(Bom.archived)
    )
    stored_bom = context.session.exec(statement).first()
    if stored_bom is None:
        create_bom(context, bom)
        return RowStatus.ADDED

    stored_lines = context.list_children(BomLine, stored_bom.id)
    stored_components = {(line.item_id, line.qty, line.scrap_pct) for line in stored_lines}
    components = {(line.item_id, line.qty, line.scrap_pct) for line in lines}
    if (stored_bom.output_qty, stored_components) != (bom.output_qty, components):
        raise ConflictError(
            f"{product.name} already has a different BOM. Edit that one, or give this one a name."
        )
    return RowStatus.EXISTING


def build_bom_line(lookup: ItemLookup, component: BomImportComponent) -> BomLineInput:
    item = lookup.get_item(component.item)
    qty = convert_quantity(item, component.qty, component.uom)
    return BomLineInput(item_id=item.id, qty=qty, scrap_pct=component.scrap_pct)

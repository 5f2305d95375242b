from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel import col, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import ZERO
from dhuri.core.pagination import Page, list_page
from dhuri.inventory.models import Item
from dhuri.maintenance.models import Machine
from dhuri.parties.models import Party
from dhuri.production.bom_copy import copy_boms
from dhuri.production.bom_structure import validate_structure
from dhuri.production.entities import BOMS
from dhuri.production.models import (
    Bom,
    BomByProduct,
    BomLine,
    BomOperation,
    RateBasis,
    WorkOrder,
    WorkOrderStatus,
)
from dhuri.production.schemas import (
    BomByProductInput,
    BomCreate,
    BomOperationInput,
    BomQuery,
    BomUpdate,
)

CHILD_FIELDS = set(BOMS.children)


def list_boms(context: ReadContext, query: BomQuery) -> Page:
    using_bom_ids = select(BomLine.bom_id).where(BomLine.item_id == query.component_id)
    conditions = [col(Bom.id).in_(using_bom_ids)] if query.component_id else []
    return list_page(context, BOMS, query, *conditions)


def create_bom(context: WriteContext, body: BomCreate) -> Bom:
    items = get_stock_items(context, {"item_id": body.item_id})
    items[body.item_id].is_manufactured = True
    bom = context.add_row(Bom(**body.model_dump(exclude=CHILD_FIELDS)))
    save_definition(context, bom, body)
    return bom


def update_bom(context: WriteContext, bom_id: UUID, body: BomUpdate) -> Bom:
    """Planned orders follow the change. Released orders keep their copy."""
    bom = context.get_row(Bom, bom_id).sqlmodel_update(body.get_changes(exclude=CHILD_FIELDS))
    save_definition(context, bom, body)
    statement = context.select_company_rows(WorkOrder).where(
        WorkOrder.bom_id == bom.id, WorkOrder.status == WorkOrderStatus.PLANNED
    )
    copy_boms(context, context.session.exec(statement).all())
    return bom


def save_definition(context: WriteContext, bom: Bom, body: BomUpdate) -> None:
    """Replace each list of children that `body` sets."""
    validate_references(context, body)
    if "lines" in body.model_fields_set:
        lines = [BomLine(**line.model_dump()) for line in body.lines]
        context.replace_children(BomLine, bom.id, lines)
    if "by_products" in body.model_fields_set:
        by_products = build_by_products(context, bom, body.by_products)
        context.replace_children(BomByProduct, bom.id, by_products)
    if "operations" in body.model_fields_set:
        operations = build_operations(context, bom, body.operations)
        context.replace_children(BomOperation, bom.id, operations)
    validate_structure(context, bom)
    if bom.is_default:
        statement = context.select_rows(Bom).where(Bom.item_id == bom.item_id, Bom.id != bom.id)
        for other_bom in context.session.exec(statement):
            other_bom.is_default = False


def validate_references(context: ReadContext, body: BomUpdate) -> None:
    item_ids_by_field = {
        f"{name}.{index}.item_id": line.item_id
        for name in ("lines", "by_products")
        for index, line in enumerate(getattr(body, name) or ())
    }
    get_stock_items(context, item_ids_by_field)
    subcontractor_ids = (operation.subcontractor_id for operation in body.operations)
    context.get_rows(Party, filter(None, subcontractor_ids), "operations")


def get_stock_items(
    context: ReadContext, item_ids_by_field: Mapping[str, UUID]
) -> dict[UUID, Item]:
    items = context.get_rows(Item, item_ids_by_field.values())
    for field, item_id in item_ids_by_field.items():
        if items[item_id].is_service:
            message = f"{items[item_id].name} is a service. A BOM lists services as operations."
            raise InvalidInputError(message, field=field)
    return items


def build_by_products(
    context: ReadContext, bom: Bom, entries: Sequence[BomByProductInput]
) -> list[BomByProduct]:
    stored_rates = {row.id: row.rate for row in context.list_children(BomByProduct, bom.id)}
    return [
        BomByProduct(**entry.build_record(stored_rates.get(entry.id, ZERO))) for entry in entries
    ]


def build_operations(
    context: ReadContext, bom: Bom, entries: Sequence[BomOperationInput]
) -> list[BomOperation]:
    stored_operations = context.list_children(BomOperation, bom.id)
    stored_rates = {operation.id: operation.rate for operation in stored_operations}
    # A BOM is company-wide, so it may already name a machine outside the caller's branches.
    stored_machine_ids = {operation.machine_id for operation in stored_operations}
    new_machine_ids = {entry.machine_id for entry in entries} - stored_machine_ids
    context.get_rows(Machine, filter(None, new_machine_ids), "operations")
    machines = context.session.exec(context.select_company_rows(Machine))
    hourly_rates = {machine.id: machine.hourly_rate for machine in machines}

    operations = []
    for entry in entries:
        machine_rate = ZERO
        if entry.machine_id and entry.rate_basis == RateBasis.HOURLY:
            machine_rate = hourly_rates[entry.machine_id]
        operation = BomOperation(**entry.build_record(stored_rates.get(entry.id, machine_rate)))
        normalize_subcontracting(operation)
        operations.append(operation)
    return operations


def normalize_subcontracting(operation: BomOperation) -> None:
    """A subcontractor is paid by the piece, and uses no machine time."""
    if operation.is_subcontracted or operation.subcontractor_id:
        operation.is_subcontracted = True
        operation.rate_basis = RateBasis.PIECE
        operation.machine_id = None
        operation.setup_minutes = operation.run_minutes = ZERO

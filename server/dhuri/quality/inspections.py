from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import resolve_entry_time
from dhuri.core.entities import ENTITIES
from dhuri.core.errors import InvalidInputError
from dhuri.core.records import get_record
from dhuri.production.receipts import receive_output
from dhuri.production.statuses import get_active_order
from dhuri.quality.goods_receipts import inspect_goods_receipt
from dhuri.quality.models import InspectionRefType, QcInspection
from dhuri.quality.schemas import QcInspectionCreate


def create_inspection(context: WriteContext, body: QcInspectionCreate) -> QcInspection:
    """Each `inspect_` function posts the stock, and fills in the fields of the inspected record."""
    inspection = QcInspection(
        **body.model_dump(exclude={"params", "at", "ref_line_id"}),
        params=[parameter.build_record() for parameter in body.params],
        at=resolve_entry_time(body.at),
        user_id=context.caller.user_id,
    )
    match body.ref_type:
        case InspectionRefType.WORK_ORDER:
            inspect_work_order(context, inspection)
        case InspectionRefType.DOCUMENT:
            inspect_goods_receipt(context, inspection, body.ref_line_id)
        case InspectionRefType.JOB_CARD:
            inspect_job_card(context, inspection)
    return context.add_row(inspection)


def inspect_work_order(context: WriteContext, inspection: QcInspection) -> None:
    order = get_active_order(context, inspection.ref_id)
    costs = receive_output(
        context, order, inspection.accepted_qty, inspection.rejected_qty, inspection.at
    )
    inspection.operation_costs = {
        str(operation_id): str(cost) for operation_id, cost in costs.items()
    }
    inspection.ref_number = order.number
    inspection.branch_id = order.branch_id
    inspection.item_id = order.item_id


def inspect_job_card(context: WriteContext, inspection: QcInspection) -> None:
    """Record a checklist only: the job card's own return moves the stock."""
    if not inspection.params:
        raise InvalidInputError("Add at least one check.", field="params")
    # job_work is in this package's layer, so its entity is found by name.
    card = get_record(context, ENTITIES["job_cards"], inspection.ref_id)
    context.require_reference("items", inspection.item_id, "item_id")
    inspection.ref_number = card["number"]
    inspection.branch_id = UUID(card["branch_id"])

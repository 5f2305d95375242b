"""Sends processed material from one subcontractor directly to the next."""

from collections.abc import Sequence
from decimal import Decimal

from dhuri.core.errors import InvalidInputError
from dhuri.core.money import allocate_amount
from dhuri.job_work.allocation import allocate_quantity, parse_parts
from dhuri.job_work.card_posting import CardPosting, build_item_fields, start_card_posting
from dhuri.job_work.cards import get_open_card
from dhuri.job_work.materials import add_material_lines
from dhuri.job_work.models import ChallanKind, JobCard, JobMaterialLine
from dhuri.job_work.return_stock import AcceptedLot
from dhuri.job_work.schemas import ChallanEntry, JobReturnEntry

NEXT_CARD_FIELD = "next_job_card_id"


def find_next_posting(posting: CardPosting, body: JobReturnEntry) -> CardPosting | None:
    if body.next_job_card_id is None:
        return None
    card = posting.card
    next_card = get_open_card(posting.context, body.next_job_card_id, NEXT_CARD_FIELD)
    if not (card.is_outward and next_card.is_outward):
        message = "Only your own material can go on, and only to a job worker."
    elif next_card.id == card.id or next_card.branch_id != card.branch_id:
        message = "Choose another job card of the same branch."
    elif next_card.work_order_id != card.work_order_id:
        message = "Both job cards must be for the same work order, or for none."
    elif not any(line.qty for line in body.lines):
        message = "Enter the accepted quantity that goes on."
    else:
        return start_card_posting(posting.context, next_card, body)
    raise InvalidInputError(message, field=NEXT_CARD_FIELD)


def record_onward_material(
    next_posting: CardPosting,
    card: JobCard,
    body: JobReturnEntry,
    lots: Sequence[AcceptedLot],
    material_lines: Sequence[JobMaterialLine],
) -> None:
    """Add a line to the next card for each of the `material_lines` of `card` that a lot settles."""
    entry = ChallanEntry(
        id=body.next_challan_id, vehicle_number=body.vehicle_number, notes=body.notes
    )
    challan = next_posting.add_challan(ChallanKind.MATERIAL, entry, linked_card=card)
    materials_by_id = {material.id: material for material in material_lines}
    lines = []
    for lot, lot_value in zip(lots, list_lot_values(lots, body.next_taxable_value), strict=True):
        material_ids, weights = zip(*parse_parts(lot.line.settlements), strict=True)
        quantities = allocate_quantity(lot.qty, weights)
        values = allocate_amount(lot_value, quantities)
        lines += [
            JobMaterialLine(
                **build_item_fields(lot.item),
                **materials_by_id[material_id].model_dump(
                    include={"original_challan_number", "original_challan_date", "return_by"}
                ),
                challan_id=challan.id,
                qty=qty,
                batch_number=lot.line.batch_number,
                taxable_value=value,
                declared_value=value if body.next_taxable_value else None,
                gst_rate=lot.item.gst_rate,
            )
            for material_id, qty, value in zip(material_ids, quantities, values, strict=True)
            if qty
        ]
    add_material_lines(next_posting, lines)


def list_lot_values(lots: Sequence[AcceptedLot], declared_value: Decimal | None) -> list[Decimal]:
    """`declared_value` is split by quantity, because a split by cost would reveal the costs."""
    if declared_value is None:
        return [lot.value for lot in lots]
    return allocate_amount(declared_value, [lot.qty for lot in lots])

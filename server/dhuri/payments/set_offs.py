"""Applies a note, an opening balance or a journal line to a party's other records."""

from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.schemas import DeletedRecord
from dhuri.payments.allocation import (
    Allocation,
    apply_allocations,
    choose_allocation_date,
    release_allocations,
    resolve_allocations,
)
from dhuri.payments.models import SetOff
from dhuri.payments.open_amounts import get_open_amounts
from dhuri.payments.schemas import SetOffCreate


def create_set_offs(context: WriteContext, body: SetOffCreate) -> list[SetOff]:
    source = get_open_amounts(context, [body.source_id], "source_id")[body.source_id]
    allocations = resolve_allocations(context, body.allocations)
    apply_allocations(context, source, allocations)
    set_off_date = choose_allocation_date(context, source, allocations)
    set_offs = [
        SetOff(
            id=line.id,
            branch_id=source.row.branch_id,
            date=set_off_date,
            source_id=source.row.id,
            source_number=source.row.number,
            target_id=allocation.target.row.id,
            target_number=allocation.target.row.number,
            amount=allocation.amount,
        )
        for line, allocation in zip(body.allocations, allocations, strict=True)
    ]
    context.add_rows(set_offs)
    return set_offs


def delete_set_off(context: WriteContext, set_off_id: UUID) -> DeletedRecord:
    set_off = context.get_row(SetOff, set_off_id)
    open_amounts = get_open_amounts(context, [set_off.source_id, set_off.target_id])
    allocation = Allocation(open_amounts[set_off.target_id], set_off.amount)
    release_allocations(context, open_amounts[set_off.source_id], [allocation])
    context.delete_row(set_off)
    return DeletedRecord(id=set_off_id)

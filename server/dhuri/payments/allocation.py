"""Sets one of a party's debits or credits against others of the opposite side."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import format_money, sum_decimals
from dhuri.ledger.posting import net_lines, post_ledger_lines
from dhuri.payments.models import PaymentAllocation
from dhuri.payments.open_amounts import OpenAmount, get_open_amounts
from dhuri.payments.schemas import AllocationCreate


@dataclass(frozen=True)
class Allocation:
    target: OpenAmount
    amount: Decimal
    """Negative to release an earlier allocation."""


def get_target_id(allocation: AllocationCreate | PaymentAllocation) -> UUID:
    target_id = allocation.document_id or allocation.open_item_id
    if target_id is None:
        raise ValueError(f"allocation {allocation.id} has no document_id and no open_item_id")
    return target_id


def resolve_allocations(
    context: ReadContext, lines: Sequence[AllocationCreate | PaymentAllocation]
) -> list[Allocation]:
    targets = get_open_amounts(context, [get_target_id(line) for line in lines], "allocations")
    return [Allocation(targets[get_target_id(line)], line.amount) for line in lines]


def distribute_amount(amount: Decimal, targets: Sequence[OpenAmount]) -> list[Allocation]:
    """Settle each of `targets` in full, in order, until `amount` runs out."""
    allocations = []
    for target in targets:
        if amount <= 0:
            break
        allocations.append(Allocation(target, min(amount, target.outstanding_amount)))
        amount -= target.outstanding_amount
    return allocations


def apply_allocations(
    context: WriteContext, source: OpenAmount, allocations: Sequence[Allocation]
) -> None:
    total = sum_decimals(allocation.amount for allocation in allocations)
    if total > source.outstanding_amount:
        raise ConflictError(
            f"Only {format_money(source.outstanding_amount)} is left to allocate, "
            f"not {format_money(total)}.",
            code="exceeds_unallocated",
            field="allocations",
        )
    for index, allocation in enumerate(allocations):
        field = f"allocations.{index}.amount"
        allocation.target.settle_amount(allocation.amount, field)
        require_opposite_sides(source, allocation.target, field)
    source.settle_amount(total, "allocations")

    # The lines cancel out unless a target is in another branch or party account.
    lines = [allocation.target.build_clearing_line(allocation.amount) for allocation in allocations]
    if lines := net_lines([*lines, source.build_clearing_line(total)]):
        posting_date = choose_allocation_date(context, source, allocations)
        post_ledger_lines(context, source.build_posting_source(posting_date, "Allocation"), lines)


def release_allocations(
    context: WriteContext, source: OpenAmount, allocations: Sequence[Allocation]
) -> None:
    apply_allocations(
        context, source, [Allocation(entry.target, -entry.amount) for entry in allocations]
    )


def require_opposite_sides(source: OpenAmount, target: OpenAmount, field: str) -> None:
    if target.row.party_id != source.row.party_id:
        raise InvalidInputError(f"{target.row.number} belongs to another party.", field=field)
    if target.sign == source.sign:
        settlement = "money received or a credit" if target.sign > 0 else "money paid or a debit"
        raise InvalidInputError(f"Only {settlement} can settle {target.row.number}.", field=field)


def choose_allocation_date(
    context: ReadContext, source: OpenAmount, allocations: Sequence[Allocation]
) -> datetime.date:
    """Return the first open date on which every record involved exists."""
    dates = [source.row.date, *(allocation.target.row.date for allocation in allocations)]
    if lock_date := context.company.lock_date:
        dates.append(lock_date + datetime.timedelta(days=1))
    return max(dates)

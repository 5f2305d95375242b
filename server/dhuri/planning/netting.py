"""Material requirements planning for one branch. No database access."""

from collections import defaultdict, deque
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from graphlib import TopologicalSorter
from math import ceil
from typing import NamedTuple
from uuid import UUID, uuid5

from dhuri.core.dates import MINUTES_PER_HOUR
from dhuri.core.money import ZERO, round_quantity, sum_decimals
from dhuri.maintenance.models import DEFAULT_WORKING_HOURS
from dhuri.planning.schemas import (
    ItemNetting,
    LateSupply,
    MaterialPlan,
    PlanProposal,
    PlanQuantity,
    ProposalAction,
)
from dhuri.production.costing import scale_bom_qty

INDIVISIBLE_UNITS = frozenset({"NOS", "PCS", "PRS", "SET", "UNT"})
MAX_LEAD_TIME_DAYS = 3650


class PlanItem(NamedTuple):
    id: UUID
    name: str
    uom: str
    reorder_level: Decimal
    lead_time_days: int
    preferred_supplier_id: UUID | None
    is_manufactured: bool
    archived: bool


class Component(NamedTuple):
    item_id: UUID
    qty: Decimal
    scrap_pct: Decimal


@dataclass
class PlanBom:
    """The times are sums over the BOM's operations."""

    id: UUID
    output_qty: Decimal
    components: list[Component] = field(default_factory=list)
    setup_minutes: Decimal = ZERO
    run_minutes: Decimal = ZERO
    subcontract_days: int = 0


@dataclass
class PlanInput:
    """Each mapping is keyed by item id."""

    items: dict[UUID, PlanItem]
    boms: dict[UUID, PlanBom]
    demands: defaultdict[UUID, list[PlanQuantity]]
    supplies: defaultdict[UUID, list[PlanQuantity]]
    # Uncommitted stock of other branches. It counts only towards the company-wide reorder level.
    external_qty: dict[UUID, Decimal]


def calculate_plan(inputs: PlanInput, today: date) -> MaterialPlan:
    """Net each item once, after every item that uses it. Appends to `inputs.demands`."""
    plan = MaterialPlan([], [], {})
    for item in sort_parents_first(inputs):
        demands = inputs.demands.get(item.id, [])
        reorder_level = ZERO if item.archived else item.reorder_level
        if not demands and not reorder_level:
            continue
        supplies = inputs.supplies.get(item.id, [])
        reorder_qty = max(reorder_level - inputs.external_qty.get(item.id, ZERO), ZERO)
        shortages, late_supplies = allocate_supplies(
            item, [*demands, PlanQuantity(reorder_qty)], supplies
        )
        plan.late_supplies += late_supplies
        if not shortages:
            continue
        plan.netting_by_item_id[item.id] = ItemNetting(
            demand_qty=sum_quantities(demands),
            reorder_qty=round_quantity(reorder_qty),
            stock_qty=sum_quantities(supply for supply in supplies if not supply.order),
            on_order_qty=sum_quantities(supply for supply in supplies if supply.order),
        )
        bom = inputs.boms.get(item.id)
        for proposal in build_proposals(item, bom, shortages, today):
            plan.proposals.append(proposal)
            if bom:
                add_component_demands(inputs, bom, proposal)
    plan.proposals.sort(key=lambda proposal: (proposal.start_date, proposal.item_name))
    return plan


def sum_quantities(quantities: Iterable[PlanQuantity]) -> Decimal:
    return round_quantity(sum_decimals(quantity.qty for quantity in quantities))


def sort_parents_first(inputs: PlanInput) -> list[PlanItem]:
    graph = {
        item_id: [line.item_id for line in bom.components if line.item_id in inputs.boms]
        for item_id, bom in inputs.boms.items()
    }
    made_items = filter(None, map(inputs.items.get, TopologicalSorter(graph).static_order()))
    other_items = [item for item in inputs.items.values() if item.id not in graph]
    return [*reversed(list(made_items)), *other_items]


def rank_demand(demand: PlanQuantity) -> tuple[date, bool, str]:
    return demand.date or date.max, not demand.order, demand.order.number if demand.order else ""


def rank_supply(supply: PlanQuantity) -> tuple[bool, date]:
    return bool(supply.order), supply.date or date.min


def allocate_supplies(
    item: PlanItem, demands: list[PlanQuantity], supplies: list[PlanQuantity]
) -> tuple[list[PlanQuantity], list[LateSupply]]:
    """Return the uncovered part of each demand, earliest first, and the supplies that are late.

    A late supply still covers its demand, because a second order would duplicate it.
    """
    queue = deque((supply, supply.qty) for supply in sorted(supplies, key=rank_supply))
    shortages = []
    late_supplies: dict[UUID, LateSupply] = {}
    for demand in sorted(demands, key=rank_demand):
        short_qty = demand.qty
        while short_qty and queue:
            supply, available_qty = queue.popleft()
            if available_qty > short_qty:
                queue.appendleft((supply, available_qty - short_qty))
            short_qty = max(short_qty - available_qty, ZERO)
            if supply.order and supply.date and demand.date and supply.date > demand.date:
                late_supply = LateSupply(item.id, item.name, item.uom, supply, demand)
                late_supplies.setdefault(supply.order.ref_id, late_supply)
        if short_qty:
            shortages.append(
                demand
                if short_qty == demand.qty
                else PlanQuantity(short_qty, demand.date, demand.order)
            )
    return shortages, list(late_supplies.values())


def build_proposals(
    item: PlanItem, bom: PlanBom | None, shortages: list[PlanQuantity], today: date
) -> list[PlanProposal]:
    """Propose one work order for each order that is short, or one purchase for all of them."""
    lots = defaultdict(list)
    for shortage in shortages:
        lots[str(shortage.order.ref_id) if bom and shortage.order else ""].append(shortage)

    proposals = []
    surplus_qty = ZERO
    for lot_key, demands in lots.items():
        net_qty = sum_quantities(demands) - surplus_qty
        qty = round_quantity(Decimal(ceil(net_qty))) if item.uom in INDIVISIBLE_UNITS else net_qty
        surplus_qty = qty - net_qty
        if not qty:
            continue
        due_date = demands[0].date
        lead_time = calculate_lead_time(item, bom, qty)
        start_date = max(due_date - lead_time, today) if due_date else today
        proposal = PlanProposal(
            id=uuid5(item.id, lot_key),
            action=ProposalAction.MAKE if bom or item.is_manufactured else ProposalAction.BUY,
            item_id=item.id,
            item_name=item.name,
            uom=item.uom,
            qty=qty,
            bom_id=bom.id if bom else None,
            supplier_id=item.preferred_supplier_id,
            start_date=start_date,
            end_date=start_date + lead_time,
            due_date=due_date,
            demands=demands,
        )
        proposals.append(proposal)
    return proposals


def calculate_lead_time(item: PlanItem, bom: PlanBom | None, qty: Decimal) -> timedelta:
    """Return the item's lead time, or the time of the BOM's operations if that is longer."""
    operation_days = 0
    if bom:
        hours = (bom.setup_minutes + bom.run_minutes * qty) / MINUTES_PER_HOUR
        operation_days = ceil(hours / DEFAULT_WORKING_HOURS) + bom.subcontract_days
    return timedelta(days=min(max(item.lead_time_days, operation_days), MAX_LEAD_TIME_DAYS))


def add_component_demands(inputs: PlanInput, bom: PlanBom, proposal: PlanProposal) -> None:
    demand_date = proposal.start_date if proposal.due_date else None
    for component in bom.components:
        qty = scale_bom_qty(proposal.qty, component.qty, bom.output_qty, component.scrap_pct)
        demand = PlanQuantity(qty, demand_date, proposal.demands[0].order)
        inputs.demands[component.item_id].append(demand)

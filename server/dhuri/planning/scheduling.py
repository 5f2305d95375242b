"""Schedules every unfinished operation of a branch."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.companies.branches import get_branch_or_default
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import ONE_DAY, get_business_date, get_current_time, get_day_start
from dhuri.maintenance.models import Breakdown
from dhuri.planning.job_card_flows import load_dispatch_dates
from dhuri.planning.jobs import SCHEDULED_STATUSES, build_job, load_calendars, update_planned_dates
from dhuri.planning.plan_input import load_stock, load_unissued_materials
from dhuri.planning.schemas import SchedulePriority, ScheduleResult, ScheduleRun
from dhuri.planning.sequencing import Job, schedule_jobs
from dhuri.production.models import OperationStatus, WorkOrder, WorkOrderOperation

UNSCHEDULED_START = datetime.max.replace(tzinfo=UTC)

Routings = dict[UUID, list[WorkOrderOperation]]
"""The unfinished operations of each order, in sequence."""


def run_schedule(context: WriteContext, body: ScheduleRun) -> ScheduleResult:
    branch_id = get_branch_or_default(context, body.branch_id).id
    orders, routings = load_orders_by_due_date(context, branch_id)
    jobs = build_jobs(context, branch_id, orders, routings)
    operations = [operation for order in orders for operation in routings[order.id]]
    if body.priority == SchedulePriority.CURRENT_SEQUENCE:
        keep_current_sequence(orders, operations, jobs)
    operations.sort(key=lambda operation: operation.status != OperationStatus.RUNNING)

    intervals = schedule_jobs([jobs[operation.id] for operation in operations])
    for operation in operations:
        operation.scheduled_start, operation.scheduled_end = intervals[operation.id]
    for order in orders:
        update_planned_dates(order, routings[order.id])
    return ScheduleResult(
        order_count=len(orders),
        late_order_count=sum(order.planned_end > (order.due_date or date.max) for order in orders),
    )


def load_orders_by_due_date(
    context: ReadContext, branch_id: UUID
) -> tuple[list[WorkOrder], Routings]:
    """Return the orders that have unfinished operations, and those operations."""
    statement = context.select_rows(WorkOrder).where(
        WorkOrder.branch_id == branch_id, col(WorkOrder.status).in_(SCHEDULED_STATUSES)
    )
    orders = sorted(context.session.exec(statement), key=rank_order)
    routings: Routings = {}
    for operation in context.list_children(WorkOrderOperation, *(order.id for order in orders)):
        if operation.status != OperationStatus.FINISHED:
            routings.setdefault(operation.work_order_id, []).append(operation)
    return [order for order in orders if order.id in routings], routings


def rank_order(order: WorkOrder) -> tuple[date, int, str]:
    return order.due_date or date.max, SCHEDULED_STATUSES.index(order.status), order.number


def build_jobs(
    context: ReadContext, branch_id: UUID, orders: Sequence[WorkOrder], routings: Routings
) -> dict[UUID, Job]:
    now = get_current_time()
    tomorrow_start = get_day_start(get_business_date(now) + ONE_DAY)
    machine_ids = {operation.machine_id for routing in routings.values() for operation in routing}
    calendars = load_calendars(context, branch_id, machine_ids)
    breakdown_statement = context.select_company_rows(Breakdown).filter_by(ended_at=None)
    down_machine_ids = {row.machine_id for row in context.session.exec(breakdown_statement)}
    prerequisite_ids = find_prerequisite_orders(context, branch_id, orders)

    dispatch_dates = load_dispatch_dates(context)
    jobs = {}
    for order in orders:
        predecessor_ids = [routings[order_id][-1].id for order_id in prerequisite_ids[order.id]]
        for operation in routings[order.id]:
            # While an earlier operation is unfinished, more material is still to go out.
            is_first = operation is routings[order.id][0]
            sent_on = dispatch_dates.get(operation.id) if is_first else None
            job = jobs[operation.id] = build_job(order, operation, calendars, now, sent_on)
            if job.machine_id in down_machine_ids:
                job.earliest_start = tomorrow_start
            # A running operation waits for nothing, so the next one inherits its predecessors.
            if operation.status != OperationStatus.RUNNING:
                job.predecessor_ids, predecessor_ids = predecessor_ids, []
            predecessor_ids.append(job.id)
    return jobs


def find_prerequisite_orders(
    context: ReadContext, branch_id: UUID, orders: Sequence[WorkOrder]
) -> dict[UUID, list[UUID]]:
    """Return, by order id, the orders that make the sub-assemblies which stock does not cover.

    Stock, and then each order's output, goes to `orders` in sequence.
    """
    available_qty: dict[UUID, Decimal] = defaultdict(Decimal)
    for stock in load_stock(context):
        if stock.branch_id == branch_id:
            available_qty[stock.item_id] += stock.qty
    materials = defaultdict(list)
    for row in load_unissued_materials(context):
        materials[row["id"]].append((row["item_id"], row["qty"]))
    unallocated_orders = defaultdict(list)
    for order in reversed(orders):
        unallocated_orders[order.item_id].append(order)

    allocated_ids = defaultdict(list)
    prerequisite_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for order in orders:
        for item_id, qty in materials[order.id]:
            available_qty[item_id] -= qty
            while available_qty[item_id] < 0 and unallocated_orders[item_id]:
                producer = unallocated_orders[item_id].pop()
                available_qty[item_id] += producer.qty - producer.inspected_qty
                allocated_ids[item_id].append(producer.id)
            prerequisite_ids[order.id] += allocated_ids[item_id]
    return prerequisite_ids


def keep_current_sequence(
    orders: Sequence[WorkOrder], operations: list[WorkOrderOperation], jobs: dict[UUID, Job]
) -> None:
    """Sort `operations` by start, and let none start earlier. The latest change wins a tie."""
    revisions = {order.id: order.revision for order in orders}

    def rank_operation(operation: WorkOrderOperation) -> tuple[datetime, int]:
        if not operation.scheduled_start:
            return UNSCHEDULED_START, 0
        return operation.scheduled_start, -revisions[operation.work_order_id]

    operations.sort(key=rank_operation)
    for operation in operations:
        if operation.scheduled_start and operation.status != OperationStatus.RUNNING:
            job = jobs[operation.id]
            job.earliest_start = max(job.earliest_start, operation.scheduled_start)

"""Creates and edits job cards."""

from datetime import date, timedelta
from uuid import UUID

from dhuri.companies.numbering import SeriesKind, allocate_number
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import ZERO
from dhuri.custom_fields.values import CustomFieldSet
from dhuri.job_work.models import JobCard, JobCardStatus, JobDirection
from dhuri.job_work.process_rates import find_process_rate
from dhuri.job_work.schemas import JobCardCreate, JobCardUpdate
from dhuri.job_work.statuses import CARD_TRANSITIONS, OPEN_STATUSES
from dhuri.parties.models import Party
from dhuri.production.materials import get_order_store
from dhuri.production.models import WorkOrder, WorkOrderOperation
from dhuri.production.subcontracting import attach_job_card, detach_job_card
from dhuri.production.work_orders import get_default_store_id

JOB_CARD_SERIES = SeriesKind("job_card", "JC")
PARTY_FIELDS = {JobDirection.OUTWARD: "subcontractor_id", JobDirection.INWARD: "customer_id"}


def create_job_card(context: WriteContext, body: JobCardCreate) -> JobCard:
    card_date = body.date or get_business_date()
    order = None
    if body.work_order_id or body.operation_id:
        if not (body.work_order_id and body.operation_id) or body.direction == JobDirection.INWARD:
            message = "Choose a subcontracted operation of the work order."
            raise InvalidInputError(message, field="operation_id")
        order, operation = attach_job_card(context, body.work_order_id, body.operation_id)
        body = apply_operation_defaults(body, order, operation, card_date)

    party = get_card_party(context, body)
    if body.process is None:
        raise InvalidInputError("Enter the process.", field="process")
    store_id = body.location_id or get_default_store_id(context)
    store = get_order_store(context, store_id, order.branch_id if order else None)
    rate = body.rate_per_unit
    if rate is None:
        process_rate = find_process_rate(context, party.id, body.process)
        rate = process_rate.rate if process_rate else ZERO

    card = JobCard(
        **body.model_dump(exclude={"date", "location_id", "rate_per_unit", "custom"}),
        custom=CustomFieldSet(context, JobCard).build_values(body.custom),
        number=allocate_number(context, JOB_CARD_SERIES, None, card_date),
        date=card_date,
        branch_id=store.branch_id,
        location_id=store.id,
        party_id=party.id,
        party_name=party.name,
        rate_per_unit=rate,
        work_order_number=order.number if order else "",
    )
    return context.add_row(card)


def apply_operation_defaults(
    body: JobCardCreate, order: WorkOrder, operation: WorkOrderOperation, card_date: date
) -> JobCardCreate:
    lead_time = timedelta(days=operation.lead_time_days)
    is_planned_party = body.subcontractor_id in (None, operation.subcontractor_id)
    defaults = {
        "subcontractor_id": operation.subcontractor_id,
        "location_id": order.location_id,
        "process": operation.process,
        "rate_per_unit": operation.rate if operation.rate and is_planned_party else None,
        "due_date": card_date + lead_time if lead_time else None,
    }
    omitted_fields = {name: defaults[name] for name in defaults if getattr(body, name) is None}
    return body.model_copy(update=omitted_fields)


def get_card_party(context: ReadContext, body: JobCardCreate) -> Party:
    field = PARTY_FIELDS[body.direction]
    party_id = getattr(body, field)
    if party_id is None:
        raise InvalidInputError("Choose a party.", field=field)
    if body.subcontractor_id and body.customer_id:
        raise InvalidInputError("Choose a job worker or a customer, not both.", field=field)
    return context.get_row(Party, party_id, field)


def update_job_card(context: WriteContext, job_card_id: UUID, body: JobCardUpdate) -> JobCard:
    card = get_open_card(context, job_card_id)
    if card.received_qty and body.rate_per_unit not in (None, card.rate_per_unit):
        message = "Work is already costed at this rate. Enter the new rate when you bill it."
        raise ConflictError(message, field="rate_per_unit")
    card.custom = CustomFieldSet(context, JobCard).merge_values(card.custom, body.custom)
    return card.sqlmodel_update(body.get_changes(exclude={"custom"}))


def get_open_card(context: ReadContext, job_card_id: UUID, field: str | None = None) -> JobCard:
    card = context.get_row(JobCard, job_card_id, field)
    CARD_TRANSITIONS.require_status(card, *OPEN_STATUSES)
    return card


def close_card(
    context: WriteContext, card: JobCard, status: JobCardStatus, closed_on: date
) -> None:
    CARD_TRANSITIONS.change_status(card, status)
    card.closed_on = closed_on
    if card.work_order_id and card.operation_id:
        detach_job_card(context, card.work_order_id, card.operation_id)

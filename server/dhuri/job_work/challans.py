"""Finds a card's challan, and stores what becomes known only after it is issued."""

from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, NotFoundError
from dhuri.documents.schemas import Transport
from dhuri.job_work.models import JobCard, JobChallan
from dhuri.job_work.schemas import JobChallanReferences


def get_active_challan(context: ReadContext, card: JobCard, challan_id: UUID) -> JobChallan:
    challans = context.list_children(JobChallan, card.id)
    challan = next((row for row in challans if row.id == challan_id), None)
    if challan is None:
        raise NotFoundError("This challan was not found.")
    if challan.is_reversed:
        raise ConflictError(f"{challan.number} is already reversed.", code="invalid_status")
    return challan


def update_challan_references(
    context: WriteContext, job_card_id: UUID, challan_id: UUID, body: JobChallanReferences
) -> JobCard:
    card = context.get_row(JobCard, job_card_id)
    challan = get_active_challan(context, card, challan_id)
    challan.sqlmodel_update(body.get_changes(exclude={"transport"}))
    if "transport" in body.model_fields_set:
        transport = body.transport or Transport()
        challan.vehicle_number = transport.vehicle_number
        challan.transport = transport.model_dump(mode="json", exclude={"vehicle_number"})
    return card

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.crm import activities, leads, targets
from dhuri.crm.entities import ACTIVITIES, LEADS, TARGETS
from dhuri.crm.permissions import LEAD_CREATE, LEAD_DELETE, LEAD_UPDATE, TARGET_MANAGE
from dhuri.crm.schemas import (
    ActivityCreate,
    ActivityQuery,
    ActivityUpdate,
    LeadCreate,
    LeadQuery,
    LeadUpdate,
    TargetQuery,
    TargetSet,
)

router = APIRouter(tags=["CRM"])

LeadReader = Annotated[Reader, allow_view(LEADS)]
LeadWriter = Annotated[Writer, allow_write(LEAD_UPDATE)]
TargetReader = Annotated[Reader, allow_view(TARGETS)]
TargetWriter = Annotated[Writer, allow_write(TARGET_MANAGE)]


@router.get("/leads", response_model=LEADS.page_schema)
def list_leads(query: Annotated[LeadQuery, Query()], reader: LeadReader) -> Response:
    return reader.run_query(list_page, LEADS, query, is_descending=True)


@router.get("/leads/{lead_id}", response_model=LEADS.read_schema)
def get_lead(lead_id: UUID, reader: LeadReader) -> Response:
    return reader.run_query(get_record, LEADS, lead_id)


@router.post("/leads", status_code=201, response_model=LEADS.read_schema)
def create_lead(body: LeadCreate, writer: Annotated[Writer, allow_write(LEAD_CREATE)]) -> Response:
    return writer.run_service(leads.create_lead, body)


@router.patch("/leads/{lead_id}", response_model=LEADS.read_schema)
def update_lead(lead_id: UUID, body: LeadUpdate, writer: LeadWriter) -> Response:
    return writer.run_service(leads.update_lead, lead_id, body)


@router.delete("/leads/{lead_id}", response_model=DeletedRecord)
def delete_lead(lead_id: UUID, writer: Annotated[Writer, allow_write(LEAD_DELETE)]) -> Response:
    return writer.run_service(leads.delete_lead, lead_id)


@router.get("/activities", response_model=ACTIVITIES.page_schema)
def list_activities(query: Annotated[ActivityQuery, Query()], reader: LeadReader) -> Response:
    return reader.run_query(activities.list_activities, query)


@router.get("/activities/{activity_id}", response_model=ACTIVITIES.read_schema)
def get_activity(activity_id: UUID, reader: LeadReader) -> Response:
    return reader.run_query(get_record, ACTIVITIES, activity_id)


@router.post("/activities", status_code=201, response_model=ACTIVITIES.read_schema)
def create_activity(body: ActivityCreate, writer: LeadWriter) -> Response:
    return writer.run_service(activities.create_activity, body)


@router.patch("/activities/{activity_id}", response_model=ACTIVITIES.read_schema)
def update_activity(activity_id: UUID, body: ActivityUpdate, writer: LeadWriter) -> Response:
    return writer.run_service(activities.update_activity, activity_id, body)


@router.delete("/activities/{activity_id}", response_model=DeletedRecord)
def delete_activity(activity_id: UUID, writer: LeadWriter) -> Response:
    return writer.run_service(activities.delete_activity, activity_id)


@router.get("/targets", response_model=TARGETS.page_schema)
def list_targets(query: Annotated[TargetQuery, Query()], reader: TargetReader) -> Response:
    return reader.run_query(list_page, TARGETS, query, sort_field="period")


@router.get("/targets/{target_id}", response_model=TARGETS.read_schema)
def get_target(target_id: UUID, reader: TargetReader) -> Response:
    return reader.run_query(get_record, TARGETS, target_id)


@router.post("/targets", status_code=201, response_model=TARGETS.read_schema)
def set_target(body: TargetSet, writer: TargetWriter) -> Response:
    return writer.run_service(targets.set_target, body)


@router.delete("/targets/{target_id}", response_model=DeletedRecord)
def delete_target(target_id: UUID, writer: TargetWriter) -> Response:
    return writer.run_service(targets.delete_target, target_id)

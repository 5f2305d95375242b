from uuid import UUID

from sqlmodel import col

from dhuri.companies.branches import get_branch, get_branch_or_default
from dhuri.core.caller import build_user_caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import resolve_entry_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tenancy import User
from dhuri.crm.entities import LEADS
from dhuri.crm.models import OPEN_STAGES, Activity, Lead, LeadStage
from dhuri.crm.schemas import LeadCreate, LeadUpdate
from dhuri.crm.stages import change_stage
from dhuri.custom_fields.values import CustomFieldSet

UNIQUE_CONTACT_LABELS = {"phone": "phone number", "email": "e-mail address"}


def create_lead(context: WriteContext, body: LeadCreate) -> Lead:
    owner_user_id = body.owner_user_id or context.caller.user_id
    if owner_user_id is None:
        raise InvalidInputError("Choose an owner.", field="owner_user_id")
    lead = Lead(
        id=body.id,
        branch_id=get_branch_or_default(context, body.branch_id).id,
        owner_user_id=owner_user_id,
        created_at=resolve_entry_time(body.at),
        custom=CustomFieldSet(context, Lead).build_values(body.custom),
    )
    return save_lead(context, lead, body)


def update_lead(context: WriteContext, lead_id: UUID, body: LeadUpdate) -> Lead:
    if body.branch_id:
        get_branch(context, body.branch_id)
    lead = context.get_row(Lead, lead_id)
    lead.custom = CustomFieldSet(context, Lead).merge_values(lead.custom, body.custom)
    return save_lead(context, lead, body)


def delete_lead(context: WriteContext, lead_id: UUID) -> DeletedRecord:
    """The foreign key of `documents.lead_id` refuses a lead that has a document."""
    lead = context.get_row(Lead, lead_id)
    statement = context.select_company_rows(Activity).where(Activity.lead_id == lead_id)
    for activity in context.session.exec(statement).all():
        context.session.delete(activity)
    context.session.flush()
    context.delete_row(lead)
    return DeletedRecord(id=lead_id)


def save_lead(context: WriteContext, lead: Lead, body: LeadUpdate) -> Lead:
    context.require_reference("parties", body.party_id, "party_id")
    context.require_reference("users", body.owner_user_id, "owner_user_id")
    if not body.allow_duplicate:
        require_unused_contact(context, lead, body)
    lead.sqlmodel_update(
        body.get_changes(exclude={"stage", "lost_reason", "at", "allow_duplicate", "custom"})
    )
    if body.owner_user_id or body.branch_id:
        require_owner_access(context, lead)
    context.add_row(lead)
    if body.stage or body.lost_reason:
        move_lead(context, lead, body)
    return lead


def move_lead(context: WriteContext, lead: Lead, body: LeadUpdate) -> None:
    stage = body.stage or lead.stage
    if lead.order_id and stage != LeadStage.WON:
        message = f"{lead.name} was won by a sales order. Cancel that order to reopen the lead."
        raise ConflictError(message, code="invalid_status")
    if stage == LeadStage.LOST and not body.lost_reason:
        raise InvalidInputError("Say why the lead was lost.", field="lost_reason")
    note = body.lost_reason if stage == LeadStage.LOST else ""
    change_stage(context, lead, stage, resolve_entry_time(body.at), note)


def require_unused_contact(context: ReadContext, lead: Lead, body: LeadUpdate) -> None:
    """Refuse a new `phone` or `email` that an open lead in the caller's scope already has."""
    for field, label in UNIQUE_CONTACT_LABELS.items():
        value = getattr(body, field)
        if value is None or value == getattr(lead, field):
            continue
        statement = context.select_rows(Lead).where(
            LEADS.table.c[field] == value, col(Lead.stage).in_(OPEN_STAGES)
        )
        if duplicate := context.session.exec(statement.limit(1)).first():
            message = f"The open lead {duplicate.name} has the same {label}."
            raise ConflictError(message, code="duplicate", field=field)


def require_owner_access(context: ReadContext, lead: Lead) -> None:
    """An owner who cannot see the lead would never see its follow-ups."""
    user = context.get_row(User, lead.owner_user_id, "owner_user_id")
    owner = build_user_caller(context.session, user)
    if not (user.active and LEADS.is_viewable_by(owner) and owner.has_branch(lead.branch_id)):
        message = f"{user.name} cannot see this branch's leads. Choose another owner."
        raise InvalidInputError(message, field="owner_user_id")

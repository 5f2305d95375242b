"""What a quotation or a sales order does to its leads. `documents` calls these functions.

They ignore the caller's scope, because whoever approves an order may have no access to its lead.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_current_time
from dhuri.crm.models import Lead, LeadStage
from dhuri.crm.stages import change_stage


@dataclass(frozen=True)
class IssuedDocument:
    id: UUID
    number: str
    lead_ids: Collection[UUID]
    party_id: UUID | None
    subtotal: Decimal
    issued_at: datetime


def record_quotation(context: WriteContext, quotation: IssuedDocument) -> None:
    for lead in fill_blank_lead_fields(context, quotation):
        if lead.stage in (LeadStage.NEW, LeadStage.QUALIFIED):
            note = f"Quotation {quotation.number}"
            change_stage(context, lead, LeadStage.PROPOSAL, quotation.issued_at, note)


def record_order(context: WriteContext, order: IssuedDocument) -> None:
    for lead in fill_blank_lead_fields(context, order):
        lead.order_id = lead.order_id or order.id
        change_stage(context, lead, LeadStage.WON, order.issued_at, f"Sales order {order.number}")


def list_won_leads(context: ReadContext, order_id: UUID) -> Sequence[Lead]:
    statement = context.select_company_rows(Lead).where(Lead.order_id == order_id)
    return context.session.exec(statement).all()


def record_cancelled_order(
    context: WriteContext, lead: Lead, order_number: str, remaining_order_id: UUID | None
) -> None:
    """Reopen `lead`, unless `remaining_order_id` keeps it won."""
    lead.order_id = remaining_order_id
    if remaining_order_id is None:
        note = f"Sales order {order_number} cancelled"
        change_stage(context, lead, LeadStage.PROPOSAL, get_current_time(), note)


def fill_blank_lead_fields(context: WriteContext, document: IssuedDocument) -> Sequence[Lead]:
    """Return the leads of `document`, each with its party and value unless it has its own."""
    statement = context.select_company_rows(Lead).where(col(Lead.id).in_(document.lead_ids))
    leads = context.session.exec(statement).all()
    for lead in leads:
        lead.party_id = lead.party_id or document.party_id
        lead.value = lead.value or document.subtotal
    return leads

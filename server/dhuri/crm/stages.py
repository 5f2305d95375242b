from datetime import datetime

from dhuri.core.context import WriteContext
from dhuri.crm.models import OPEN_STAGES, Activity, Lead, LeadStage


def change_stage(
    context: WriteContext, lead: Lead, stage: LeadStage, changed_at: datetime, note: str = ""
) -> None:
    """Move `lead` to any other stage and add a timeline entry. On LOST, `note` is the reason."""
    lead.lost_reason = note if stage == LeadStage.LOST else ""
    if stage == lead.stage:
        return
    lead.stage = stage
    lead.closed_at = None if stage in OPEN_STAGES else changed_at
    if lead.closed_at:
        clear_follow_up(lead)
    user_id = context.caller.user_id
    context.add_row(
        Activity(lead_id=lead.id, user_id=user_id, stage=stage, note=note, at=changed_at)
    )


def clear_follow_up(lead: Lead) -> None:
    lead.next_follow_up = None
    lead.follow_up_note = ""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, or_

from dhuri.core.context import WriteContext
from dhuri.core.dates import resolve_entry_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.maintenance.models import Breakdown, Machine
from dhuri.maintenance.schemas import BreakdownCreate, BreakdownResolution


def report_breakdown(context: WriteContext, body: BreakdownCreate) -> Breakdown:
    """Open a breakdown. Those of one machine never overlap, so downtime is counted once."""
    machine = context.get_row(Machine, body.machine_id, "machine_id")
    started_at = resolve_entry_time(body.started_at)
    ended_at = col(Breakdown.ended_at)
    statement = context.select_rows(Breakdown).where(
        Breakdown.machine_id == machine.id, or_(ended_at.is_(None), ended_at > started_at)
    )
    if other_breakdown := context.session.exec(statement).first():
        if other_breakdown.ended_at is None:
            raise ConflictError(f"{machine.name} is already marked as broken down.")
        raise ConflictError("Choose a time after the last repair.", field="started_at")
    return context.add_row(
        Breakdown(
            **body.model_dump(exclude={"started_at"}),
            started_at=started_at,
            branch_id=machine.branch_id,
            user_id=context.caller.user_id,
        )
    )


def resolve_breakdown(
    context: WriteContext, breakdown_id: UUID, body: BreakdownResolution
) -> Breakdown:
    breakdown = context.get_row(Breakdown, breakdown_id)
    if breakdown.ended_at:
        raise ConflictError("This breakdown is already marked as repaired.")
    ended_at = resolve_entry_time(body.ended_at)
    if ended_at < breakdown.started_at:
        raise InvalidInputError("Choose a time after the machine stopped.", field="ended_at")
    breakdown.ended_at = ended_at
    breakdown.downtime_minutes = (ended_at - breakdown.started_at) // timedelta(minutes=1)
    breakdown.repair_notes = body.repair_notes
    return breakdown

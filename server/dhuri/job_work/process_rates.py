from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.schemas import DeletedRecord
from dhuri.job_work.models import ProcessRate
from dhuri.job_work.schemas import ProcessRateCreate, ProcessRateUpdate
from dhuri.parties.models import Party


def create_process_rate(context: WriteContext, body: ProcessRateCreate) -> ProcessRate:
    context.get_row(Party, body.party_id, "party_id")
    rate = ProcessRate(**body.model_dump())
    require_unused_process(context, rate, body.process)
    return context.add_row(rate)


def update_process_rate(
    context: WriteContext, rate_id: UUID, body: ProcessRateUpdate
) -> ProcessRate:
    rate = context.get_row(ProcessRate, rate_id)
    require_unused_process(context, rate, body.process or rate.process)
    return rate.sqlmodel_update(body.get_changes())


def delete_process_rate(context: WriteContext, rate_id: UUID) -> DeletedRecord:
    context.delete_row(context.get_row(ProcessRate, rate_id))
    return DeletedRecord(id=rate_id)


def find_process_rate(context: ReadContext, party_id: UUID, process: str) -> ProcessRate | None:
    """The column's collation makes the match case-insensitive."""
    statement = context.select_company_rows(ProcessRate).where(
        ProcessRate.party_id == party_id, ProcessRate.process == process
    )
    return context.session.exec(statement).first()


def require_unused_process(context: ReadContext, rate: ProcessRate, process: str) -> None:
    stored_rate = find_process_rate(context, rate.party_id, process)
    if stored_rate and stored_rate.id != rate.id:
        message = f"This party already has a rate for {stored_rate.process}."
        raise ConflictError(message, code="duplicate", field="process")

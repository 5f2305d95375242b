"""Sets the taxable values that CGST rule 55 requires, on challan lines that have none."""

from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError, NotFoundError
from dhuri.job_work.models import JobCard, JobMaterialLine, JobReturnLine
from dhuri.job_work.schemas import JobValueDeclaration
from dhuri.ledger.permissions import STOCK_VIEW_COST


def declare_values(context: WriteContext, job_card_id: UUID, body: JobValueDeclaration) -> JobCard:
    card = context.get_row(JobCard, job_card_id)
    if card.is_outward:
        context.caller.require_permission(STOCK_VIEW_COST)
    lines: list[JobMaterialLine | JobReturnLine] = [
        *context.list_children(JobMaterialLine, card.id),
        *context.list_children(JobReturnLine, card.id),
    ]
    lines_by_id = {line.id: line for line in lines}
    for index, entry in enumerate(body.lines):
        line = lines_by_id.get(entry.line_id)
        if line is None:
            raise NotFoundError("This challan line was not found.", field=f"lines.{index}.line_id")
        if line.taxable_value:
            message = f"{line.item_name} already has a value on this challan."
            raise ConflictError(message, field=f"lines.{index}.taxable_value")
        line.taxable_value = entry.taxable_value
        if isinstance(line, JobMaterialLine):
            line.declared_value = entry.taxable_value
    return card

from datetime import date
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date
from dhuri.core.errors import ConflictError
from dhuri.core.schemas import DeletedRecord
from dhuri.parties.models import Party
from dhuri.tds.calculation import is_individual
from dhuri.tds.models import TdsRate
from dhuri.tds.schemas import TdsRateCreate, TdsRateUpdate


def get_rate_in_force(
    context: ReadContext, section: str, pan: str | None, business_date: date
) -> TdsRate:
    statement = (
        context.select_rows(TdsRate)
        .where(TdsRate.section == section, TdsRate.effective_from <= business_date)
        .order_by(col(TdsRate.is_for_individuals).desc(), col(TdsRate.effective_from).desc())
    )
    if not is_individual(pan):
        statement = statement.where(~col(TdsRate.is_for_individuals))
    rate = context.session.exec(statement).first()
    if rate is None:
        raise ConflictError(
            f"Section {section} has no TDS rate for {format_date(business_date)}. "
            "Add one under TDS rates, or change the party's section.",
            code="missing_tds_rate",
        )
    return rate


def create_tds_rate(context: WriteContext, body: TdsRateCreate) -> TdsRate:
    rate = TdsRate(**body.model_dump())
    require_unused_date(context, rate, body.effective_from)
    return context.add_row(rate)


def update_tds_rate(context: WriteContext, rate_id: UUID, body: TdsRateUpdate) -> TdsRate:
    rate = context.get_row(TdsRate, rate_id)
    if body.effective_from:
        require_unused_date(context, rate, body.effective_from)
    return rate.sqlmodel_update(body.get_changes())


def delete_tds_rate(context: WriteContext, rate_id: UUID) -> DeletedRecord:
    rate = context.get_row(TdsRate, rate_id)
    context.delete_row(rate)
    general_rates = context.select_rows(TdsRate).where(
        TdsRate.section == rate.section, ~col(TdsRate.is_for_individuals)
    )
    parties = context.select_rows(Party).where(Party.tds_section == rate.section).limit(1)
    party = context.session.exec(parties).first()
    if party and not context.session.exec(general_rates).first():
        raise ConflictError(f"{party.name} uses this section, so it needs a rate.", code="in_use")
    return DeletedRecord(id=rate_id)


def require_unused_date(context: ReadContext, rate: TdsRate, effective_from: date) -> None:
    statement = context.select_rows(TdsRate).where(
        TdsRate.id != rate.id,
        TdsRate.section == rate.section,
        TdsRate.is_for_individuals == rate.is_for_individuals,
        TdsRate.effective_from == effective_from,
    )
    if context.session.exec(statement).first():
        message = "This section already has a rate from this date."
        raise ConflictError(message, code="duplicate", field="effective_from")

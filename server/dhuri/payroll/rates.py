"""Dated payroll rates, and those in force in a month."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.months import get_month_range
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tables import Record
from dhuri.hr.periods import list_dates
from dhuri.payroll.models import PayrollRate, RateKind
from dhuri.payroll.rate_terms import EsiTerms, IncomeTaxTerms, PfTerms, PtTerms, WorkingTimeTerms
from dhuri.payroll.schemas import PayrollRateCreate, PayrollRateUpdate

REQUIRED_KIND_LABELS = {
    RateKind.PF: "PF",
    RateKind.ESI: "ESI",
    RateKind.INCOME_TAX: "income tax",
    RateKind.WORKING_TIME: "overtime",
}


@dataclass(frozen=True)
class MonthRates:
    """The rates in force on the month's last day."""

    pf: PfTerms
    daily_pf_ceilings: Sequence[Decimal]
    """The monthly ceiling in force on each day of the month."""
    esi: EsiTerms
    income_tax: IncomeTaxTerms
    working_time: WorkingTimeTerms
    pt_by_state: Mapping[str | None, PtTerms]


def load_month_rates(context: ReadContext, month: str) -> MonthRates:
    start, end = get_month_range(month)
    statement = context.select_company_rows(PayrollRate).where(PayrollRate.effective_from <= end)
    rates = context.session.exec(statement.order_by(col(PayrollRate.effective_from))).all()
    daily_pf = [PfTerms(**get_terms(rates, RateKind.PF, day)) for day in list_dates(start, end)]
    return MonthRates(
        pf=daily_pf[-1],
        daily_pf_ceilings=[terms.wage_ceiling for terms in daily_pf],
        esi=EsiTerms(**get_terms(rates, RateKind.ESI, end)),
        income_tax=IncomeTaxTerms(**get_terms(rates, RateKind.INCOME_TAX, end)),
        working_time=WorkingTimeTerms(**get_terms(rates, RateKind.WORKING_TIME, end)),
        pt_by_state={
            rate.state_code: PtTerms(**rate.terms) for rate in rates if rate.kind == RateKind.PT
        },
    )


def get_terms(rates: Sequence[PayrollRate], kind: RateKind, day: date) -> Record:
    """`rates` are in order of `effective_from`."""
    for rate in reversed(rates):
        if rate.kind == kind and rate.effective_from <= day:
            return rate.terms
    raise ConflictError(
        f"There is no {REQUIRED_KIND_LABELS[kind]} rate for {format_date(day)}. "
        "Add one under Payroll rates.",
        code="missing_payroll_rate",
    )


def create_payroll_rate(context: WriteContext, body: PayrollRateCreate) -> PayrollRate:
    if isinstance(body.terms, PtTerms) != bool(body.state_code):
        raise InvalidInputError(
            "Choose a state for professional tax, and for no other rate.", field="state_code"
        )
    rate = PayrollRate(
        id=body.id,
        kind=RateKind(body.terms.kind),
        state_code=body.state_code or "",
        effective_from=body.effective_from,
        terms=body.terms.model_dump(mode="json"),
    )
    require_unused_date(context, rate, body.effective_from)
    return context.add_row(rate)


def update_payroll_rate(
    context: WriteContext, rate_id: UUID, body: PayrollRateUpdate
) -> PayrollRate:
    rate = context.get_row(PayrollRate, rate_id)
    if body.effective_from:
        require_unused_date(context, rate, body.effective_from)
        rate.effective_from = body.effective_from
    if body.terms:
        if RateKind(body.terms.kind) != rate.kind:
            raise InvalidInputError("A rate cannot change its kind.", field="terms")
        rate.terms = body.terms.model_dump(mode="json")
    return rate


def delete_payroll_rate(context: WriteContext, rate_id: UUID) -> DeletedRecord:
    context.delete_row(context.get_row(PayrollRate, rate_id))
    return DeletedRecord(id=rate_id)


def require_unused_date(context: ReadContext, rate: PayrollRate, effective_from: date) -> None:
    statement = context.select_rows(PayrollRate).where(
        PayrollRate.id != rate.id,
        PayrollRate.kind == rate.kind,
        PayrollRate.state_code == rate.state_code,
        PayrollRate.effective_from == effective_from,
    )
    if context.session.exec(statement).first():
        message = "There is already a rate from this date."
        raise ConflictError(message, code="duplicate", field="effective_from")

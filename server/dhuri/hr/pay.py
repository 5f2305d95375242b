"""Dated pay revisions."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.hr.employee_schemas import PayRevisionCreate, PayTerms
from dhuri.hr.locks import require_unlocked_period
from dhuri.hr.models import Employee, OvertimeRule, PayBasis, PayComponent, PayRevision
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY


@dataclass(frozen=True)
class Pay:
    revision: PayRevision
    components: Sequence[PayComponent]


def load_pay_histories(
    context: ReadContext, employee_ids: Collection[UUID], *, includes_components: bool = True
) -> dict[UUID, list[Pay]]:
    """Return each employee's revisions, oldest first, with at most two queries."""
    statement = context.select_company_rows(PayRevision).where(
        col(PayRevision.employee_id).in_(employee_ids)
    )
    revisions = context.session.exec(statement.order_by(col(PayRevision.effective_from))).all()
    components_by_revision_id = defaultdict(list)
    if includes_components:
        for component in context.list_children(PayComponent, *(row.id for row in revisions)):
            components_by_revision_id[component.pay_revision_id].append(component)
    histories = defaultdict(list)
    for revision in revisions:
        pay = Pay(revision, components_by_revision_id[revision.id])
        histories[revision.employee_id].append(pay)
    return histories


def load_pay_history(context: ReadContext, employee: Employee) -> list[Pay]:
    return load_pay_histories(context, [employee.id])[employee.id]


def find_pay(history: Sequence[Pay], day: date) -> Pay:
    for pay in reversed(history[1:]):
        if pay.revision.effective_from <= day:
            return pay
    return history[0]


def add_pay_revision(
    context: WriteContext, employee: Employee, terms: PayTerms, effective_from: date
) -> PayRevision:
    validate_overtime_rule(terms)
    values = terms.model_dump(include=PayTerms.model_fields.keys() - {"components"})
    revision = PayRevision(**values, employee_id=employee.id, effective_from=effective_from)
    context.add_row(revision)
    components = [
        PayComponent(**{"is_pf_wage": index == 0} | component.model_dump(exclude_none=True))
        for index, component in enumerate(terms.components)
    ]
    context.replace_children(PayComponent, revision.id, components)
    copy_latest_basic(context, employee)
    return revision


def replace_pay_revision(
    context: WriteContext, employee: Employee, body: PayRevisionCreate
) -> PayRevision:
    """Add a revision, replacing one with the same `effective_from`."""
    if body.effective_from < employee.doj:
        raise InvalidInputError("Pay cannot start before joining.", field="effective_from")
    for pay in load_pay_history(context, employee):
        if pay.revision.effective_from == body.effective_from:
            context.delete_row(pay.revision)
    return add_pay_revision(context, employee, body, body.effective_from)


def remove_pay_revision(context: WriteContext, employee: Employee, revision: PayRevision) -> None:
    if load_pay_history(context, employee)[0].revision is revision:
        raise ConflictError("The pay at joining can be revised, but not removed.")
    context.delete_row(revision)
    copy_latest_basic(context, employee)


def revise_basic(context: WriteContext, employee: Employee, basic: Decimal) -> None:
    """Copy the latest revision with a new basic, from this month or that revision's later date."""
    context.caller.require_permission(EMPLOYEE_VIEW_PAY)
    latest_pay = load_pay_history(context, employee)[-1]
    components = [component.model_dump(exclude={"id"}) for component in latest_pay.components]
    components[0]["amount"] = basic
    month_start = get_business_date().replace(day=1)
    values = latest_pay.revision.model_dump(exclude={"id"}) | {
        "components": components,
        "effective_from": max(month_start, latest_pay.revision.effective_from, employee.doj),
    }
    body = PayRevisionCreate.model_validate(values)
    require_unlocked_period(context, body.effective_from, date.max, "effective_from")
    replace_pay_revision(context, employee, body)


def copy_latest_basic(context: WriteContext, employee: Employee) -> None:
    employee.basic = load_pay_history(context, employee)[-1].components[0].amount


def validate_overtime_rule(terms: PayTerms) -> None:
    if terms.overtime_rule == OvertimeRule.FIXED_RATE and not terms.overtime_hourly_rate:
        raise InvalidInputError("Enter the overtime rate.", field="overtime_hourly_rate")
    if terms.overtime_rule == OvertimeRule.MULTIPLE and terms.pay_basis == PayBasis.PIECE_RATE:
        raise InvalidInputError(
            "Piece-rate pay has no hourly rate. Choose a fixed rate.", field="overtime_rule"
        )

import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.hr.models import EmployeeRow
from dhuri.ledger.models import Voucher


class RateKind(StrEnum):
    PF = "pf"
    ESI = "esi"
    PT = "pt"
    INCOME_TAX = "income_tax"
    WORKING_TIME = "working_time"


class PayrollRate(CompanyRow, table=True):
    """In force from `effective_from` until the next rate of the same kind and state."""

    __tablename__ = "payroll_rates"
    __table_args__ = (UniqueConstraint("company_id", "kind", "state_code", "effective_from"),)

    kind: RateKind = columns.enum_column(RateKind)
    # Empty unless `kind` is PT.
    state_code: str = columns.string_column(2)
    effective_from: datetime.date
    # One of the models of `rate_terms.py`, as JSON.
    terms: dict[str, Any] = columns.json_column(dict)


class RunStatus(StrEnum):
    DRAFT = "draft"
    FINALISED = "finalised"


class PayAmounts(CompanyRow):
    """The amounts of a payslip, which a run holds as totals."""

    gross: Decimal = columns.money_column()
    pf: Decimal = columns.money_column()
    esi: Decimal = columns.money_column()
    pt: Decimal = columns.money_column()
    tds: Decimal = columns.money_column()
    advance_recovery: Decimal = columns.money_column()
    net: Decimal = columns.money_column()
    # Includes the pension share.
    employer_pf: Decimal = columns.money_column()
    # EDLI and administration charges.
    pf_charges: Decimal = columns.money_column()
    employer_esi: Decimal = columns.money_column()


AMOUNT_FIELDS = tuple(
    name for name in PayAmounts.model_fields if name not in CompanyRow.model_fields
)


class PayrollRun(PayAmounts, table=True):
    """One month's payroll for every branch."""

    __tablename__ = "payroll_runs"
    __table_args__ = (UniqueConstraint("company_id", "month"),)

    month: str = columns.string_column(7)
    # The month in words.
    name: str = columns.string_column(40)
    status: RunStatus = columns.enum_column(RunStatus, RunStatus.DRAFT)
    employee_count: int = 0
    paid_amount: Decimal = columns.money_column()
    calculated_at: datetime.datetime = columns.timestamp_column()
    posted_on: datetime.date | None = None


class Payslip(PayAmounts, EmployeeRow, table=True):
    """Derived from audited rows. It is rewritten while its run is a draft, and never afterwards."""

    __tablename__ = "payslips"
    __table_args__ = (UniqueConstraint("run_id", "employee_id"), Index(None, "company_id", "month"))
    is_audited = False

    run_id: UUID = columns.reference_column("payroll_runs")
    month: str = columns.string_column(7)
    status: RunStatus = columns.enum_column(RunStatus)

    branch_id: UUID = columns.reference_column("branches")
    employee_code: str = columns.string_column(40)
    employee_name: str = columns.string_column(120)
    department: str = columns.string_column(120)
    designation: str = columns.string_column(120)
    doj: datetime.date
    uan: str = columns.string_column(12)
    esi_number: str = columns.string_column(10)
    pan: str | None = columns.string_column(10, default=None)
    pt_state: str | None = columns.string_column(2, default=None)
    # The last four characters.
    bank_account_suffix: str = columns.string_column(4)

    month_days: int
    paid_days: Decimal = columns.quantity_column()
    unpaid_days: Decimal = columns.quantity_column()
    overtime_minutes: int
    piece_qty: Decimal = columns.quantity_column()
    # Each is `{name, amount}`. They sum to `gross`.
    earnings: list[dict[str, str]] = columns.json_column(list)

    is_pf_member: bool
    # After the ceiling.
    pf_wage: Decimal = columns.money_column()
    pension_wage: Decimal = columns.money_column()
    employer_pension: Decimal = columns.money_column()
    is_esi_covered: bool
    esi_wage: Decimal = columns.money_column()


class PayslipAdjustment(EmployeeRow, table=True):
    """Manual inputs to the payslip with the same id. None leaves an amount to the calculation."""

    __tablename__ = "payslip_adjustments"

    run_id: UUID = columns.reference_column("payroll_runs")
    extra_pay: Decimal = columns.money_column()
    extra_pay_name: str = columns.string_column(120)
    tds: Decimal | None = columns.money_column(default=None)
    advance_recovery: Decimal | None = columns.money_column(default=None)


class PayArrear(EmployeeRow, table=True):
    """What backdated pay revisions add to a finalised month. A later run pays it."""

    __tablename__ = "pay_arrears"

    month: str = columns.string_column(7)
    # The month of the finalised run that paid it.
    paid_month: str | None = columns.string_column(7, default=None)
    gross: Decimal = columns.money_column()
    esi_wage: Decimal = columns.money_column()
    # At the rates and under the ceiling of `month`.
    pf_wage: Decimal = columns.money_column()
    pension_wage: Decimal = columns.money_column()
    pf: Decimal = columns.money_column()
    employer_pf: Decimal = columns.money_column()
    employer_pension: Decimal = columns.money_column()
    pf_charges: Decimal = columns.money_column()


ARREAR_PF_FIELDS = (
    "pf_wage",
    "pension_wage",
    "pf",
    "employer_pf",
    "employer_pension",
    "pf_charges",
)
ARREAR_FIELDS = ("gross", "esi_wage", *ARREAR_PF_FIELDS)


class EmployeeAdvance(Voucher, EmployeeRow, table=True):
    __tablename__ = "employee_advances"
    ref_type = "employee_advance"

    account: str = columns.string_column(40)
    amount: Decimal = columns.money_column()
    # Recovered by each run, from the month of `date`.
    instalment: Decimal = columns.money_column()
    recovered_amount: Decimal = columns.money_column()

    @property
    def outstanding_amount(self) -> Decimal:
        return self.amount - self.recovered_amount

    @property
    def due_amount(self) -> Decimal:
        return min(self.instalment, self.outstanding_amount)


class SalaryPayment(Voucher, table=True):
    """Pays the whole net of the payslips of `employee_ids` as one amount."""

    __tablename__ = "salary_payments"
    ref_type = "salary_payment"

    run_id: UUID = columns.reference_column("payroll_runs")
    account: str = columns.string_column(40)
    amount: Decimal = columns.money_column()
    employee_ids: list[str] = columns.json_column(list)

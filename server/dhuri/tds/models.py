import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.ledger.models import Voucher


class ThresholdPeriod(StrEnum):
    YEAR = "year"
    MONTH = "month"


class TdsRate(CompanyRow, table=True):
    """The rate and limits of one section, from `effective_from` until a later row replaces it."""

    __tablename__ = "tds_rates"
    __table_args__ = (
        UniqueConstraint(
            "company_id", "section", "is_for_individuals", "effective_from", name="uq_tds_rates_key"
        ),
    )

    # The familiar name from the 1961 Act, such as 194C, which `Party.tds_section` holds.
    section: str = columns.string_column(40)
    # Such a row takes precedence when the PAN is an individual's or a Hindu undivided family's.
    is_for_individuals: bool = False
    effective_from: datetime.date
    description: str = columns.string_column(120)
    # The reference in the Income-tax Act 2025.
    current_section: str = columns.string_column(40)
    payment_code: str = columns.string_column(40)
    rate: Decimal = columns.percent_column()
    no_pan_rate: Decimal = columns.percent_column()
    bill_threshold: Decimal | None = columns.money_column(default=None)
    period_threshold: Decimal | None = columns.money_column(default=None)
    threshold_period: ThresholdPeriod = columns.enum_column(ThresholdPeriod, ThresholdPeriod.YEAR)
    # Only the part above `period_threshold` is taxed, as on goods.
    is_excess_only: bool = False


class TdsDeduction(CompanyRow, table=True):
    """A bill, expense or advance under a section, even with no tax. A reversal is negative."""

    __tablename__ = "tds_deductions"
    __table_args__ = (
        Index(None, "company_id", "date"),
        Index(None, "company_id", "pan"),
        Index(None, "ref_id"),
    )
    is_immutable = True

    party_id: UUID = columns.reference_column("parties")
    branch_id: UUID = columns.reference_column("branches")
    pan: str | None = columns.string_column(10, default=None)
    section: str = columns.string_column(40)
    current_section: str = columns.string_column(40)
    payment_code: str = columns.string_column(40)
    date: datetime.date
    # The value before GST, which counts towards the thresholds.
    base_amount: Decimal = columns.money_column()
    # What `rate` was applied to. It exceeds `base_amount` when it includes earlier untaxed bills.
    taxed_amount: Decimal = columns.money_column()
    # Value taxed with no bill behind it, such as an advance. Negative on the bill that uses it.
    prepaid_amount: Decimal = columns.money_column()
    rate: Decimal = columns.percent_column()
    amount: Decimal = columns.money_column()
    ref_type: str = columns.string_column(40)
    ref_id: UUID = columns.uuid_column()
    ref_number: str = columns.string_column(40)
    # The debit note that reduced the bill `ref_id`.
    note_id: UUID | None = columns.uuid_column()


class TdsDeposit(Voucher, table=True):
    """Pays the tax that one branch deducted under `section` in `month` (YYYY-MM)."""

    __tablename__ = "tds_deposits"
    ref_type = "tds_deposit"

    month: str = columns.string_column(7)
    section: str = columns.string_column(40)
    amount: Decimal = columns.money_column()
    interest: Decimal = columns.money_column()
    payment_account: str = columns.string_column(40)
    bsr_code: str = columns.string_column(7)
    challan_number: str = columns.string_column(5)

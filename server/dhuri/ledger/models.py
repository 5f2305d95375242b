import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class AccountGroup(StrEnum):
    CASH = "cash"
    BANK = "bank"
    SUNDRY_DEBTORS = "sundry_debtors"
    STOCK_IN_HAND = "stock_in_hand"
    TAX_ASSETS = "tax_assets"
    CURRENT_ASSETS = "current_assets"
    FIXED_ASSETS = "fixed_assets"
    SUNDRY_CREDITORS = "sundry_creditors"
    DUTIES_AND_TAXES = "duties_and_taxes"
    CURRENT_LIABILITIES = "current_liabilities"
    LOANS = "loans"
    CAPITAL = "capital"
    DIRECT_INCOME = "direct_income"
    INDIRECT_INCOME = "indirect_income"
    DIRECT_EXPENSES = "direct_expenses"
    INDIRECT_EXPENSES = "indirect_expenses"


class Account(CompanyRow, table=True):
    """`code` is the stable key that ledger entries store. Users see only `name`."""

    __tablename__ = "accounts"
    __table_args__ = (UniqueConstraint("company_id", "code"),)

    code: str = columns.string_column(40)
    name: str = columns.string_column(120)
    group: AccountGroup = columns.enum_column(AccountGroup)


class LedgerEntry(CompanyRow, table=True):
    """One side of a posting. The entries of a posting share `posting_id`."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "company_id", "account", "date"),
        Index(None, "party_id", "date"),
        Index(None, "ref_id"),
    )
    is_immutable = True
    is_audited = False

    posting_id: UUID = columns.uuid_column()
    account: str = columns.string_column(40)
    debit: Decimal = columns.money_column()
    credit: Decimal = columns.money_column()
    date: datetime.date
    branch_id: UUID = columns.reference_column("branches")
    party_id: UUID | None = columns.reference_column("parties")
    ref_type: str = columns.string_column(40)
    ref_id: UUID = columns.uuid_column()
    ref_number: str = columns.string_column(40)
    narration: str = columns.string_column(500)
    is_stock_posting: bool = False


class AccountDayTotal(CompanyRow, table=True):
    """The sum of one account's entries for a branch and date. Statements read this table."""

    __tablename__ = "account_day_totals"
    __table_args__ = (UniqueConstraint("company_id", "date", "account", "branch_id"),)
    is_audited = False

    account: str = columns.string_column(40)
    branch_id: UUID = columns.reference_column("branches")
    date: datetime.date
    debit: Decimal = columns.money_column()
    credit: Decimal = columns.money_column()


class PartyBalance(CompanyRow, table=True):
    """What a party owes one branch, and what the branch owes the party."""

    __tablename__ = "party_balances"
    is_audited = False

    party_id: UUID = columns.reference_column("parties")
    branch_id: UUID = columns.reference_column("branches")
    receivable: Decimal = columns.money_column()
    payable: Decimal = columns.money_column()

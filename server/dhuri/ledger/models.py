import datetime
from decimal import Decimal
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow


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


MONEY_GROUPS = (AccountGroup.CASH, AccountGroup.BANK)
INCOME_GROUPS = (AccountGroup.DIRECT_INCOME, AccountGroup.INDIRECT_INCOME)
EXPENSE_GROUPS = (AccountGroup.DIRECT_EXPENSES, AccountGroup.INDIRECT_EXPENSES)


class Account(CompanyRow, table=True):
    """`code` is the stable key that ledger entries store. Users see only `name`.

    A default account's code is an AccountCode. An added account's code is its id.
    """

    __tablename__ = "accounts"
    __table_args__ = (UniqueConstraint("company_id", "code"),)

    code: str = columns.string_column(40)
    name: str = columns.string_column(120)
    group: AccountGroup = columns.enum_column(AccountGroup)
    bank_account_number: str = columns.string_column(40)
    bank_ifsc: str = columns.string_column(11)
    archived: bool = False


ACCOUNT_ENTRY_INDEX = "ix_ledger_entries_account_covering"


class LedgerEntry(CompanyRow, table=True):
    """One side of a posting. The entries of a posting share `posting_id`."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "company_id", "date"),
        Index(
            ACCOUNT_ENTRY_INDEX,
            *("company_id", "account", "date", "id", "branch_id", "party_id", "ref_id"),
            *("is_stock_posting", "debit", "credit"),
        ),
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


DAY_TOTAL_INDEX = "uq_account_day_totals_company_id_date_account_branch_id"


class AccountDayTotal(CompanyRow, table=True):
    """The sum of one account's entries for a branch and date. Statements read this table."""

    __tablename__ = "account_day_totals"
    __table_args__ = (
        UniqueConstraint("company_id", "date", "account", "branch_id", name=DAY_TOTAL_INDEX),
    )
    is_audited = False

    account: str = columns.string_column(40)
    branch_id: UUID = columns.reference_column("branches")
    date: datetime.date
    debit: Decimal = columns.money_column()
    credit: Decimal = columns.money_column()


class PartyBalance(CompanyRow, table=True):
    """What a party owes one branch, and what the branch owes the party."""

    __tablename__ = "party_balances"
    __table_args__ = (Index(None, "company_id", "id"),)
    is_audited = False

    party_id: UUID = columns.reference_column("parties")
    branch_id: UUID = columns.reference_column("branches")
    receivable: Decimal = columns.money_column()
    payable: Decimal = columns.money_column()


OPEN_ITEM_DATE_INDEX = "ix_open_items_date_covering"


class OpenItem(CompanyRow, table=True):
    """An amount that a voucher posted to a party, and the part of it that is not allocated yet.

    `id` is that of the payment, expense or journal line. Amounts are positive for a debit.
    Documents track their own settlement, so they have no row here.
    """

    __tablename__ = "open_items"
    __table_args__ = (
        Index(None, "ref_id"),
        Index(None, "company_id", "open_amount"),
        Index(OPEN_ITEM_DATE_INDEX, "company_id", "date", "id", "ref_id"),
    )
    history_index_fields = ("open_amount",)
    is_audited = False

    party_id: UUID = columns.reference_column("parties")
    branch_id: UUID = columns.reference_column("branches")
    account: str = columns.string_column(40)
    ref_type: str = columns.string_column(40)
    ref_id: UUID = columns.uuid_column()
    number: str = columns.string_column(40)
    # What the party knows it by, such as their own bill number.
    reference: str = columns.string_column(120)
    date: datetime.date
    due_date: datetime.date
    amount: Decimal = columns.money_column()
    open_amount: Decimal = columns.money_column()


class VoucherStatus(StrEnum):
    POSTED = "posted"
    REVERSED = "reversed"


class Voucher(CompanyRow):
    """The base of a numbered record that posts when it is saved and is corrected by reversal."""

    ref_type: ClassVar[str]

    number: str = columns.string_column(16)
    date: datetime.date
    branch_id: UUID = columns.reference_column("branches")
    # A cheque number, UTR or other outside reference.
    reference: str = columns.string_column(120)
    narration: str = columns.string_column(500)
    status: VoucherStatus = columns.enum_column(VoucherStatus, VoucherStatus.POSTED)
    reversed_on: datetime.date | None = None
    reversal_reason: str = columns.string_column(500)


class JournalKind(StrEnum):
    GENERAL = "general"
    TRANSFER = "transfer"
    OPENING_BALANCE = "opening_balance"


class Journal(Voucher, table=True):
    __tablename__ = "journals"
    __table_args__ = (Index(None, "company_id", "date"),)
    ref_type = "journal"

    kind: JournalKind = columns.enum_column(JournalKind, JournalKind.GENERAL)
    total: Decimal = columns.money_column()


class JournalLine(ChildRow, table=True):
    __tablename__ = "journal_lines"
    parent_field = "journal_id"

    journal_id: UUID = columns.reference_column("journals")
    account: str = columns.string_column(40)
    party_id: UUID | None = columns.reference_column("parties")
    debit: Decimal = columns.money_column()
    credit: Decimal = columns.money_column()
    due_date: datetime.date | None = None

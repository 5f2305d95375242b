import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow


class BankImport(CompanyRow, table=True):
    """The rows that one request added. `account` is the code of a bank account."""

    __tablename__ = "bank_imports"

    account: str = columns.string_column(40)
    file_name: str = columns.string_column(120)
    # The app applies it to the next file with the same headings.
    column_mapping: dict[str, Any] | None = columns.json_column(lambda: None)
    first_date: datetime.date
    last_date: datetime.date
    row_count: int
    imported_at: datetime.datetime = columns.timestamp_column()


class BankTxn(CompanyRow, table=True):
    """A statement row. `amount` is negative for money out."""

    __tablename__ = "bank_txns"
    __table_args__ = (
        Index(None, "company_id", "date"),
        Index(None, "company_id", "account", "date"),
    )

    import_id: UUID = columns.reference_column("bank_imports")
    account: str = columns.string_column(40)
    date: datetime.date
    # The order of the rows of one date.
    sequence: int = columns.big_integer_column()
    amount: Decimal = columns.money_column()
    narration: str = columns.string_column(500)
    reference: str = columns.string_column(40)
    balance: Decimal | None = columns.money_column(default=None)
    is_matched: bool = False
    # The first payment among the matches.
    matched_payment_id: UUID | None = columns.reference_column("payments")


class BankMatch(ChildRow, table=True):
    """Ties a statement row to one ledger entry of its account. It repeats the entry's source."""

    __tablename__ = "bank_matches"
    __table_args__ = (UniqueConstraint("entry_id"),)
    parent_field = "bank_txn_id"

    bank_txn_id: UUID = columns.reference_column("bank_txns")
    entry_id: UUID = columns.reference_column("ledger_entries")
    ref_type: str = columns.string_column(40)
    ref_id: UUID = columns.uuid_column()
    ref_number: str = columns.string_column(40)

import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, Index, String, UniqueConstraint
from sqlmodel import Field

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.gst_returns.amounts import AMOUNT_FIELDS
from dhuri.ledger.permissions import STOCK_VIEW_COST


class GstSetting(CompanyRow, table=True):
    """The statutory limits from `effective_from` until the next row's."""

    __tablename__ = "gst_settings"
    __table_args__ = (UniqueConstraint("company_id", "effective_from"),)

    effective_from: datetime.date
    # GSTR-1 lists an inter-state invoice to an unregistered buyer when its total exceeds this.
    large_invoice_limit: Decimal = columns.money_column()
    eway_bill_limit: Decimal = columns.money_column()
    # By state code. Replaces `eway_bill_limit` for a consignment within that state.
    state_eway_bill_limits: dict[str, str] = columns.json_column(dict)
    hsn_digit_count: int = 4
    is_e_invoice_required: bool = False


class Gstr2bImport(CompanyRow, table=True):
    __tablename__ = "gstr2b_imports"
    __table_args__ = (UniqueConstraint("company_id", "gstin", "month_start"),)

    gstin: str = columns.string_column(15)
    month_start: datetime.date
    generated_on: datetime.date
    file_name: str = columns.string_column(120)
    row_count: int = 0
    # The keys of `docdata` that have entries and are not read.
    skipped_sections: list[str] = columns.json_column(list)


class Gstr2bKind(StrEnum):
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"
    DEBIT_NOTE = "debit_note"
    BILL_OF_ENTRY = "bill_of_entry"
    DISTRIBUTED_CREDIT = "distributed_credit"


GSTR2B_NUMBER_INDEX = "ix_gstr2b_rows_by_number"
GSTR2B_BOOK_INDEX = "ix_gstr2b_rows_by_book_id"
GSTR2B_PAIR_INDEX = "ix_gstr2b_rows_pair_covering"
GSTR2B_HASH_INDEX = "ix_gstr2b_near_pairs_by_hash"
# Compares by code point, as Python does, and faster than the database's default.
BINARY_COLLATION = "utf8mb4_bin"


class Gstr2bRow(CompanyRow, table=True):
    """One document that a supplier reported. A credit note's amounts are negative."""

    __tablename__ = "gstr2b_rows"
    __table_args__ = (
        Index(GSTR2B_NUMBER_INDEX, "company_id", "bill_date", "bill_number", "supplier_gstin"),
        Index(GSTR2B_BOOK_INDEX, "book_id", "company_id", "gstin", "month_start"),
        Index(
            GSTR2B_PAIR_INDEX,
            *("company_id", "gstin", "book_supplier_name", "bill_date", "book_id"),
            *("book_branch_id", "book_date", "month_start", "igst", "cgst", "sgst"),
        ),
    )
    restricted_fields = dict.fromkeys(AMOUNT_FIELDS, STOCK_VIEW_COST)
    is_audited = False

    import_id: UUID = columns.reference_column("gstr2b_imports")
    gstin: str = columns.string_column(15)
    month_start: datetime.date
    kind: Gstr2bKind = columns.enum_column(Gstr2bKind)
    supplier_gstin: str = columns.string_column(15)
    supplier_name: str = columns.string_column(120)
    bill_number: str = columns.string_column(40)
    bill_date: datetime.date
    # On an amendment: the document that it replaces.
    original_number: str = columns.string_column(40)
    original_date: datetime.date | None = None
    place_of_supply: str = columns.string_column(2)
    is_reverse_charge: bool = False
    has_input_credit: bool = True
    taxable: Decimal = columns.money_column()
    igst: Decimal = columns.money_column()
    cgst: Decimal = columns.money_column()
    sgst: Decimal = columns.money_column()

    # The identical bill that an import found in the books. See gstr2b_pairs.py.
    book_id: UUID | None = columns.uuid_column()
    book_ref_type: str | None = columns.string_column(40, default=None)
    book_branch_id: UUID | None = columns.uuid_column()
    book_date: datetime.date | None = None
    book_supplier_name: str | None = Field(None, sa_column=Column(String(120, BINARY_COLLATION)))


class Gstr2bNearPair(CompanyRow, table=True):
    """A row, and the bill `id` that has its serial number. See gstr2b_near_pairs.py."""

    __tablename__ = "gstr2b_near_pairs"
    __table_args__ = (
        Index(GSTR2B_HASH_INDEX, "company_id", "gstin", "serial_hash", "row_id", "revision"),
    )
    restricted_fields = dict.fromkeys(["remark", "portal_tax", "book_tax"], STOCK_VIEW_COST)
    is_audited = False

    gstin: str = columns.string_column(15)
    row_id: UUID = columns.uuid_column()
    month_start: datetime.date
    serial_hash: int = columns.big_integer_column()
    status: str = columns.string_column(32)
    remark: str = columns.string_column(500)
    portal_tax: Decimal = columns.money_column()
    book_tax: Decimal = columns.money_column()

    # Copied from the bill.
    ref_type: str = columns.string_column(40)
    number: str = columns.string_column(40)
    date: datetime.date
    branch_id: UUID = columns.uuid_column()
    has_input_credit: bool = False
    supplier_name: str = columns.string_column(120)
    supplier_gstin: str = columns.string_column(15)
    bill_number: str = columns.string_column(40)
    bill_date: datetime.date

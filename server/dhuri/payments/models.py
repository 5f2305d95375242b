import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow
from dhuri.ledger.models import Voucher


class PaymentDirection(StrEnum):
    IN = "in"
    OUT = "out"


class Payment(Voucher, table=True):
    """`amount` is the money that moved. The OpenItem with the same id holds what is unallocated."""

    __tablename__ = "payments"
    __table_args__ = (Index(None, "company_id", "date"),)
    ref_type = "payment"

    party_id: UUID = columns.reference_column("parties")
    direction: PaymentDirection = columns.enum_column(PaymentDirection)
    amount: Decimal = columns.money_column()
    # Tax that a customer withheld, or that the company deducted from an advance to a supplier.
    tds: Decimal = columns.money_column()
    discount: Decimal = columns.money_column()
    mode: str = columns.string_column(40)
    # The code of the cash or bank account.
    account: str = columns.string_column(40)
    bank_txn_id: UUID | None = columns.uuid_column()

    @property
    def gross_amount(self) -> Decimal:
        return self.amount + self.tds + self.discount


ALLOCATION_DATE_INDEX = "ix_payment_allocations_dates"


class PaymentAllocation(ChildRow, table=True):
    """Exactly one of `document_id` and `open_item_id` is set. `number` is that record's."""

    __tablename__ = "payment_allocations"
    __table_args__ = (
        Index(ALLOCATION_DATE_INDEX, "company_id", "payment_date", "target_date"),
        # Covers the report builder's total. It replaces the implicit index of the foreign key.
        Index(None, "payment_id", "id", "amount"),
    )
    parent_field = "payment_id"
    unaudited_fields = frozenset({"payment_date", "target_date"})

    payment_id: UUID = columns.reference_column("payments")
    document_id: UUID | None = columns.reference_column("documents")
    open_item_id: UUID | None = columns.reference_column("open_items")
    number: str = columns.string_column(40)
    amount: Decimal = columns.money_column()
    # Copies of the two records' immutable dates, for the ageing of a past date.
    payment_date: datetime.date
    target_date: datetime.date


class SetOff(CompanyRow, table=True):
    """An allocation that moves no money, such as a credit note against an invoice.

    `source_id` and `target_id` each name a document or an open item.
    """

    __tablename__ = "set_offs"
    __table_args__ = (Index(None, "company_id", "date"),)

    branch_id: UUID = columns.reference_column("branches")
    date: datetime.date
    source_id: UUID = columns.uuid_column()
    source_number: str = columns.string_column(40)
    target_id: UUID = columns.uuid_column()
    target_number: str = columns.string_column(40)
    amount: Decimal = columns.money_column()


EXPENSE_TAX_INDEX = "ix_expenses_tax_covering"
EXPENSE_PAIR_INDEX = "ix_expenses_pair_covering"


class Expense(Voucher, table=True):
    """`total` is the supplier's bill. `total - tds` is paid, or owed without `payment_account`."""

    __tablename__ = "expenses"
    __table_args__ = (
        Index(None, "company_id", "date"),
        Index(None, "supplier_bill_number"),
        # These cover the pre-filing checks and the GSTR-2B match.
        Index(
            EXPENSE_TAX_INDEX,
            *("company_id", "status", "branch_gstin", "date", "gst_rate"),
            *("supplier_name", "supplier_gstin", "supplier_bill_number", "supplier_bill_date"),
            *("place_of_supply", "is_reverse_charge", "has_input_credit", "igst", "cgst", "sgst"),
        ),
        Index(
            EXPENSE_PAIR_INDEX,
            *("company_id", "branch_gstin", "has_gstr2b_pair", "status", "date", "gst_rate"),
            *("has_input_credit", "branch_id", "supplier_gstin", "supplier_name"),
            *("supplier_bill_number", "supplier_bill_date", "igst", "cgst", "sgst"),
        ),
    )
    ref_type = "expense"
    unsent_fields = frozenset({"has_gstr2b_pair"})

    # The code of the expense or fixed asset account.
    account: str = columns.string_column(40)
    payment_account: str | None = columns.string_column(40, default=None)
    bank_txn_id: UUID | None = columns.uuid_column()

    party_id: UUID | None = columns.reference_column("parties")
    supplier_name: str = columns.string_column(120)
    supplier_gstin: str | None = columns.string_column(15, default=None)
    supplier_state_code: str = columns.string_column(2)
    supplier_bill_number: str = columns.string_column(40)
    supplier_bill_date: datetime.date
    branch_gstin: str | None = columns.string_column(15, default=None)
    place_of_supply: str = columns.string_column(2)
    hsn: str = columns.string_column(8)
    is_reverse_charge: bool = False
    self_invoice_number: str = columns.string_column(16)
    # Without it, the tax is part of the cost.
    has_input_credit: bool = False
    # True while a GSTR-2B row has this expense as its `book_id`.
    has_gstr2b_pair: bool = False

    gst_rate: Decimal = columns.percent_column()
    taxable: Decimal = columns.money_column()
    cgst: Decimal = columns.money_column()
    sgst: Decimal = columns.money_column()
    igst: Decimal = columns.money_column()
    round_off: Decimal = columns.money_column()
    total: Decimal = columns.money_column()
    tds: Decimal = columns.money_column()
    tds_section: str | None = columns.string_column(40, default=None)

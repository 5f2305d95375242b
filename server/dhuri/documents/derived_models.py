"""The tables that are derived from issued documents."""

import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.documents.models import DocumentKind
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.pricing.models import TradeSide


class SalesDayTotal(CompanyRow, table=True):
    """A branch's invoices of one date, less its credit notes."""

    __tablename__ = "sales_day_totals"
    is_audited = False

    branch_id: UUID = columns.reference_column("branches")
    date: datetime.date
    subtotal: Decimal = columns.money_column()
    total: Decimal = columns.money_column()
    invoice_count: int = 0


class TradeAmounts(CompanyRow):
    """Invoices or bills, less their notes, before GST. `qty` is in the item's own unit."""

    restricted_fields = dict.fromkeys(["amount", "cost"], STOCK_VIEW_COST)
    is_audited = False

    side: TradeSide = columns.enum_column(TradeSide)
    branch_id: UUID = columns.uuid_column()
    qty: Decimal = columns.quantity_column()
    amount: Decimal = columns.money_column()
    # The cost of the goods sold. It is zero on a purchase.
    cost: Decimal = columns.money_column()


class TradeEntry(TradeAmounts, table=True):
    """One item of one document. A cancellation adds the opposite entry."""

    __tablename__ = "trade_entries"
    __table_args__ = (
        Index(
            "ix_trade_entries_covering",
            *("company_id", "side", "date", "item_id", "party_id", "branch_id"),
            *("qty", "amount", "cost"),
        ),
        Index(None, "document_id"),
        Index(None, "item_id", "date"),
        Index(None, "party_id", "date"),
    )

    document_id: UUID = columns.uuid_column()
    date: datetime.date
    party_id: UUID = columns.uuid_column()
    # None for the document's charges that are not in the item list.
    item_id: UUID | None = columns.uuid_column()


class TradeDimension(StrEnum):
    ITEM = "item"
    PARTY = "party"


TRADE_TOTAL_INDEX = "ix_trade_month_totals_covering"
TRADE_MONTH_INDEX = "ix_trade_month_totals_by_month"
TRADE_TOTAL_KEY = ("company_id", "side", "dimension", "key_id", "month", "branch_id")


class TradeMonthTotal(TradeAmounts, table=True):
    """The sum of a month's trade entries for the item or party `key_id`."""

    __tablename__ = "trade_month_totals"
    __table_args__ = (
        UniqueConstraint(*TRADE_TOTAL_KEY, name="uq_trade_month_totals_key"),
        Index(TRADE_TOTAL_INDEX, *TRADE_TOTAL_KEY, "qty", "amount", "cost"),
        Index(
            TRADE_MONTH_INDEX,
            *("company_id", "side", "dimension", "month", "key_id", "branch_id"),
            *("qty", "amount", "cost"),
        ),
    )

    dimension: TradeDimension = columns.enum_column(TradeDimension)
    key_id: UUID = columns.uuid_column()
    # The first day.
    month: datetime.date


TAX_TOTAL_KEY = (
    *("company_id", "branch_gstin", "kind", "month", "branch_id"),
    *("is_registered", "is_stock_return", "is_under_lut", "is_reverse_charge"),
    *("hsn", "uom", "gst_rate", "is_service"),
)


class TaxMonthTotal(CompanyRow, table=True):
    """The sum of the lines that a month's GST returns report. A note's amounts are positive."""

    __tablename__ = "tax_month_totals"
    __table_args__ = (UniqueConstraint(*TAX_TOTAL_KEY, name="uq_tax_month_totals_key"),)
    restricted_fields = dict.fromkeys(["taxable", "igst", "cgst", "sgst"], STOCK_VIEW_COST)
    is_audited = False

    branch_gstin: str = columns.string_column(15)
    kind: DocumentKind = columns.enum_column(DocumentKind)
    # The first day.
    month: datetime.date
    branch_id: UUID = columns.uuid_column()
    is_registered: bool = False
    is_stock_return: bool = False
    is_under_lut: bool = False
    is_reverse_charge: bool = False
    hsn: str = columns.string_column(8)
    uom: str = columns.string_column(3)
    gst_rate: Decimal = columns.percent_column()
    is_service: bool = False

    # The first of the lines' names in alphabetical order.
    name: str = columns.string_column(120)
    qty: Decimal = columns.quantity_column()
    taxable: Decimal = columns.money_column()
    igst: Decimal = columns.money_column()
    cgst: Decimal = columns.money_column()
    sgst: Decimal = columns.money_column()


class LastRate(CompanyRow, table=True):
    """The newest rate at which a branch traded an item with a party."""

    __tablename__ = "last_rates"
    __table_args__ = (Index(None, "company_id", "date"),)
    is_audited = False

    branch_id: UUID = columns.reference_column("branches")
    party_id: UUID = columns.reference_column("parties")
    item_id: UUID = columns.uuid_column()
    side: TradeSide = columns.enum_column(TradeSide)
    # Before GST and discount, for one `uom`.
    rate: Decimal = columns.rate_column()
    uom: str = columns.string_column(3)
    discount_pct: Decimal = columns.percent_column()
    date: datetime.date
    document_id: UUID = columns.uuid_column()

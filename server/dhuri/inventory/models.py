import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.ledger.permissions import STOCK_VIEW_COST


class GstTreatment(StrEnum):
    TAXABLE = "taxable"
    NIL_RATED = "nil_rated"
    EXEMPT = "exempt"
    NON_GST = "non_gst"


class Item(CompanyRow, table=True):
    __tablename__ = "items"
    __table_args__ = (
        UniqueConstraint("company_id", "sku"),
        UniqueConstraint("company_id", "barcode"),
        Index(None, "company_id", "name"),
    )
    restricted_fields = dict.fromkeys(["purchase_rate", "latest_cost"], STOCK_VIEW_COST)
    unaudited_fields = frozenset({"latest_cost", "has_default_cost"})

    sku: str = columns.string_column(40)
    barcode: str | None = columns.string_column(64, default=None)
    name: str = columns.string_column(120)
    uom: str = columns.string_column(3)
    # Each is {uom, ratio}: one of that unit equals `ratio` of the item's own unit.
    alternate_units: list[dict[str, Any]] = columns.json_column(list)
    hsn: str = columns.string_column(8)
    gst_rate: Decimal = columns.percent_column()
    gst_treatment: GstTreatment = columns.enum_column(GstTreatment, GstTreatment.TAXABLE)
    sale_rate: Decimal | None = columns.rate_column(default=None)
    purchase_rate: Decimal | None = columns.rate_column(default=None)
    latest_cost: Decimal | None = columns.unit_cost_column(default=None)
    # Tells a user who may not see cost whether stock in needs one.
    has_default_cost: bool = False
    reorder_level: Decimal = columns.quantity_column()
    lead_time_days: int = 0
    preferred_supplier_id: UUID | None = columns.reference_column("parties")
    is_manufactured: bool = False
    is_service: bool = False
    is_batch_tracked: bool = False
    archived: bool = False
    custom: dict[str, str] = columns.json_column(dict)

    @property
    def default_cost(self) -> Decimal | None:
        return self.purchase_rate if self.latest_cost is None else self.latest_cost


class StockRow(CompanyRow):
    """Identifies one pool of stock: an item, at a location, optionally held for one record."""

    item_id: UUID = columns.reference_column("items")
    location_id: UUID = columns.reference_column("locations")
    branch_id: UUID = columns.uuid_column()
    # The work order, job card or transfer that the stock is held and costed for.
    holder_id: UUID | None = columns.uuid_column()


STOCK_BALANCE_INDEX = "ix_stock_balances_covering"


class StockBalance(StockRow, table=True):
    __tablename__ = "stock_balances"
    __table_args__ = (
        Index(None, "company_id", "id"),
        Index(None, "holder_id"),
        Index(STOCK_BALANCE_INDEX, "company_id", "item_id", "location_id", "qty", "value"),
    )
    restricted_fields = dict.fromkeys(["value"], STOCK_VIEW_COST)
    is_audited = False

    qty: Decimal = columns.quantity_column()
    value: Decimal = columns.money_column()
    counted_at: datetime.datetime | None = columns.optional_timestamp_column()
    needs_recount: bool = False


class StockLayer(StockRow, table=True):
    """What remains of one receipt. It is deleted when used up, and has no value under WAVG."""

    __tablename__ = "stock_layers"
    __table_args__ = (Index(None, "company_id", "sequence"),)
    restricted_fields = dict.fromkeys(["unit_cost", "value_remaining"], STOCK_VIEW_COST)
    is_audited = False

    balance_id: UUID = columns.reference_column("stock_balances")
    qty_remaining: Decimal = columns.quantity_column()
    value_remaining: Decimal = columns.money_column()
    unit_cost: Decimal = columns.unit_cost_column()
    received_at: datetime.datetime = columns.timestamp_column()
    # The order of arrival at the server, which decides FIFO and LIFO.
    sequence: int = columns.big_integer_column()
    batch_number: str = columns.string_column(40)
    expiry_date: datetime.date | None = None


STOCK_MOVE_INDEX = "ix_stock_moves_covering"


class StockMove(StockRow, table=True):
    """`qty` and `value` are negative for an outflow. `at` is when a user entered the move."""

    __tablename__ = "stock_moves"
    __table_args__ = (
        Index(None, "item_id", "at"),
        Index(None, "company_id", "at"),
        Index(
            STOCK_MOVE_INDEX,
            *("company_id", "date", "item_id", "location_id", "counterpart_location_id"),
            *("qty", "value"),
        ),
        Index(None, "ref_id"),
    )
    restricted_fields = dict.fromkeys(["unit_cost", "value"], STOCK_VIEW_COST)
    is_immutable = True

    client_op_id: UUID | None = columns.uuid_column()
    qty: Decimal = columns.quantity_column()
    unit_cost: Decimal = columns.unit_cost_column()
    value: Decimal = columns.money_column()
    batch_number: str = columns.string_column(40)
    expiry_date: datetime.date | None = None
    # The other end of a transfer.
    counterpart_location_id: UUID | None = columns.uuid_column()
    ref_type: str = columns.string_column(40)
    ref_id: UUID = columns.uuid_column()
    ref_line_id: UUID | None = columns.uuid_column()
    ref_number: str = columns.string_column(40)
    narration: str = columns.string_column(500)
    date: datetime.date
    at: datetime.datetime = columns.timestamp_column()


AGED_MOVE_INDEX = "ix_aged_stock_moves_covering"


class AgedStockMove(CompanyRow, table=True):
    """The part of a move that came from one old receipt. Amounts have the move's sign."""

    __tablename__ = "aged_stock_moves"
    __table_args__ = (
        Index(
            AGED_MOVE_INDEX,
            *("company_id", "date", "received_on", "item_id", "location_id", "qty", "value"),
        ),
    )
    restricted_fields = dict.fromkeys(["value"], STOCK_VIEW_COST)
    is_audited = False

    item_id: UUID = columns.uuid_column()
    location_id: UUID = columns.uuid_column()
    branch_id: UUID = columns.uuid_column()
    date: datetime.date
    received_on: datetime.date
    qty: Decimal = columns.quantity_column()
    value: Decimal = columns.money_column()


STOCK_TOTAL_INDEX = "ix_stock_month_totals_covering"
STOCK_MONTH_INDEX = "ix_stock_month_totals_by_month"
STOCK_TOTAL_KEY = ("company_id", "item_id", "month", "location_id", "counterpart_location_id")


class StockMonthTotal(CompanyRow, table=True):
    """The sum of an item's moves at one location in one month."""

    __tablename__ = "stock_month_totals"
    __table_args__ = (
        UniqueConstraint(*STOCK_TOTAL_KEY, name="uq_stock_month_totals_key"),
        Index(STOCK_TOTAL_INDEX, *STOCK_TOTAL_KEY, "in_qty", "out_qty", "value"),
        Index(
            STOCK_MONTH_INDEX,
            *("company_id", "month", "item_id", "location_id", "counterpart_location_id"),
            *("in_qty", "out_qty", "value"),
        ),
    )
    restricted_fields = dict.fromkeys(["value"], STOCK_VIEW_COST)
    is_audited = False

    item_id: UUID = columns.uuid_column()
    # The first day.
    month: datetime.date
    location_id: UUID = columns.uuid_column()
    branch_id: UUID = columns.uuid_column()
    # NIL_ID unless the moves are transfers.
    counterpart_location_id: UUID = columns.uuid_column()
    in_qty: Decimal = columns.quantity_column()
    out_qty: Decimal = columns.quantity_column()
    value: Decimal = columns.money_column()


STOCK_SNAPSHOT_INDEX = "ix_stock_snapshots_covering"
STOCK_SNAPSHOT_KEY = ("company_id", "date", "item_id", "location_id", "counterpart_location_id")


class StockSnapshot(CompanyRow, table=True):
    """The sum of every `StockMonthTotal` up to `date`, which is the last day of a quarter."""

    __tablename__ = "stock_snapshots"
    __table_args__ = (
        UniqueConstraint(*STOCK_SNAPSHOT_KEY, name="uq_stock_snapshots_key"),
        Index(STOCK_SNAPSHOT_INDEX, *STOCK_SNAPSHOT_KEY, "in_qty", "out_qty", "value"),
    )
    restricted_fields = dict.fromkeys(["value"], STOCK_VIEW_COST)
    is_audited = False

    date: datetime.date
    item_id: UUID = columns.uuid_column()
    location_id: UUID = columns.uuid_column()
    counterpart_location_id: UUID = columns.uuid_column()
    in_qty: Decimal = columns.quantity_column()
    out_qty: Decimal = columns.quantity_column()
    value: Decimal = columns.money_column()


class StockCount(CompanyRow, table=True):
    __tablename__ = "stock_counts"
    __table_args__ = (Index(None, "company_id", "counted_at"), Index(None, "location_count_id"))
    restricted_fields = dict.fromkeys(["difference_value"], STOCK_VIEW_COST)
    is_immutable = True

    item_id: UUID = columns.reference_column("items")
    location_id: UUID = columns.reference_column("locations")
    branch_id: UUID = columns.uuid_column()
    location_count_id: UUID | None = columns.uuid_column()
    # None covers every batch of the item, and "" only the stock that has no batch.
    batch_number: str | None = columns.string_column(40, default=None)
    counted_qty: Decimal = columns.quantity_column()
    counted_at: datetime.datetime = columns.timestamp_column()
    # The quantity that the count posted.
    difference_qty: Decimal = columns.quantity_column()
    difference_value: Decimal = columns.money_column()
    # True when a later count reached the server first.
    is_superseded: bool = False

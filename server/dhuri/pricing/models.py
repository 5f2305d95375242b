from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow


class TradeSide(StrEnum):
    SALES = "sales"
    PURCHASE = "purchase"


class PriceList(CompanyRow, table=True):
    """A party's list supplies rates only to documents of the list's `side`."""

    __tablename__ = "price_lists"
    __table_args__ = (UniqueConstraint("company_id", "name"),)

    name: str = columns.string_column(120)
    side: TradeSide = columns.enum_column(TradeSide, TradeSide.SALES)
    archived: bool = False


class PriceListLine(ChildRow, table=True):
    """`rate` excludes GST and applies from `min_qty` upward. Both are in the item's own unit."""

    __tablename__ = "price_list_lines"
    __table_args__ = (UniqueConstraint("price_list_id", "item_id", "min_qty"),)
    parent_field = "price_list_id"

    price_list_id: UUID = columns.reference_column("price_lists")
    item_id: UUID = columns.reference_column("items")
    min_qty: Decimal = columns.quantity_column()
    rate: Decimal = columns.rate_column()

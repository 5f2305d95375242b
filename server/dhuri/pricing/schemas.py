from decimal import Decimal
from uuid import UUID

from pydantic import Field

from dhuri.core.money import ZERO
from dhuri.core.schemas import OMITTED, CreateModel, Name, Quantity, Rate, RequestModel
from dhuri.pricing.models import TradeSide

MAX_PRICE_LINE_COUNT = 20_000


class PriceListLineInput(RequestModel):
    item_id: UUID
    min_qty: Quantity = ZERO
    rate: Rate


class PriceListCreate(CreateModel):
    name: Name
    side: TradeSide = TradeSide.SALES
    lines: list[PriceListLineInput] = Field([], max_length=MAX_PRICE_LINE_COUNT)


class PriceListUpdate(RequestModel):
    name: Name = OMITTED
    archived: bool = False


class ItemRatesUpdate(RequestModel):
    """Replaces every line of the items that it names. Other items keep their lines."""

    lines: list[PriceListLineInput] = Field([], max_length=MAX_PRICE_LINE_COUNT)
    removed_item_ids: list[UUID] = Field([], max_length=MAX_PRICE_LINE_COUNT)


class BulkRateChange(RequestModel):
    change_pct: Decimal = Field(gt=-100, le=1000, decimal_places=3)
    is_rounded_to_rupee: bool = Field(False, description="The default rounds to the paisa.")

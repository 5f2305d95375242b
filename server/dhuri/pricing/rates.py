"""The default rate of a line: from the party's price list, then from the item."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.money import round_money, round_rate, round_to_rupee
from dhuri.inventory.models import Item
from dhuri.pricing.models import PriceList, PriceListLine, TradeSide


@dataclass(frozen=True)
class RateTable:
    side: TradeSide
    lines_by_item_id: Mapping[UUID, Sequence[PriceListLine]]
    """Each item's lines, by descending `min_qty`."""

    def find_rate(self, item: Item, base_qty: Decimal) -> Decimal | None:
        """Return the rate before GST for one of the item's own unit."""
        for line in self.lines_by_item_id.get(item.id, ()):
            if line.min_qty <= base_qty:
                return line.rate
        if self.side == TradeSide.SALES:
            return item.sale_rate
        return item.latest_cost if item.purchase_rate is None else item.purchase_rate


def load_rate_table(
    context: ReadContext, side: TradeSide, price_list_id: UUID | None, item_ids: Collection[UUID]
) -> RateTable:
    lines_by_item_id = defaultdict(list)
    if price_list_id and item_ids:
        statement = (
            context.select_company_rows(PriceListLine)
            .join(PriceList)
            .where(PriceList.id == price_list_id, PriceList.side == side, ~col(PriceList.archived))
            .where(col(PriceListLine.item_id).in_(item_ids))
            .order_by(col(PriceListLine.min_qty).desc())
        )
        for line in context.session.exec(statement):
            lines_by_item_id[line.item_id].append(line)
    return RateTable(side, lines_by_item_id)


def scale_rate(base_rate: Decimal, unit_ratio: Decimal) -> Decimal:
    """Return the rate of `unit_ratio` stock units, without the rounding error of `base_rate`.

    590 for 12 is stored as 49.1667, which must scale back to 590 and not to 590.0004.
    """
    rate = base_rate * unit_ratio
    if base_rate != round_money(base_rate):
        for rounded_rate in (round_to_rupee(rate), round_money(rate)):
            if round_rate(rounded_rate / unit_ratio) == base_rate:
                return rounded_rate
    return rate

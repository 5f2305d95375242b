from sqlalchemy import ColumnElement, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, register_entity
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.pricing.models import PriceList, PriceListLine, TradeSide
from dhuri.pricing.permissions import PRICE_LIST_MANAGE, PRICE_LIST_VIEW


def build_price_list_scope(caller: Caller) -> ColumnElement[bool]:
    """The rates of a purchase list are costs."""
    if caller.has_permission(STOCK_VIEW_COST):
        return true()
    return col(PriceList.side) == TradeSide.SALES


PRICE_LISTS = register_entity(
    Entity(
        PriceList,
        "price list",
        [PRICE_LIST_VIEW, PRICE_LIST_MANAGE],
        scope=build_price_list_scope,
        children={"lines": PriceListLine},
    )
)

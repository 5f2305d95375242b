from dhuri.core.entities import Entity, History, register_entity
from dhuri.inventory.models import Item, StockBalance, StockCount, StockLayer, StockMove
from dhuri.inventory.permissions import ITEM_VIEW, STOCK_VIEW

ITEMS = register_entity(Entity(Item, "item", [ITEM_VIEW]))
STOCK_BALANCES = register_entity(Entity(StockBalance, "stock balance", [STOCK_VIEW]))
STOCK_LAYERS = register_entity(Entity(StockLayer, "stock layer", [STOCK_VIEW]))
STOCK_MOVES = register_entity(Entity(StockMove, "stock movement", [STOCK_VIEW], history=History()))
STOCK_COUNTS = register_entity(Entity(StockCount, "stock count", [STOCK_VIEW], history=History()))

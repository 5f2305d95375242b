from dhuri.core.entities import Entity, History, register_entity
from dhuri.inventory.permissions import STOCK_VIEW
from dhuri.warehouse.models import Bin, LocationCount

BINS = register_entity(Entity(Bin, "bin", [STOCK_VIEW]))
LOCATION_COUNTS = register_entity(
    Entity(LocationCount, "location count", [STOCK_VIEW], history=History())
)

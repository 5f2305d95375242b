from uuid import uuid5

from dhuri.companies.locations import get_location
from dhuri.core.context import WriteContext
from dhuri.inventory.models import Item
from dhuri.inventory.posting import require_stock_item
from dhuri.warehouse.models import Bin
from dhuri.warehouse.schemas import BinUpdate


def set_bin(context: WriteContext, body: BinUpdate) -> Bin:
    item = context.get_row(Item, body.item_id, "item_id")
    require_stock_item(item, "item_id")
    location = get_location(context, body.location_id)
    # The app derives the same id, so two offline devices address one row.
    bin_id = uuid5(item.id, f"bin:{location.id}")

    if stored_bin := context.session.exec(context.select_rows(Bin).where(Bin.id == bin_id)).first():
        stored_bin.label = body.label
        return stored_bin
    return context.add_row(Bin(id=bin_id, branch_id=location.branch_id, **body.model_dump()))

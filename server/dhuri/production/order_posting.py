from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from dhuri.companies.locations import ensure_virtual_location
from dhuri.companies.models import LocationType
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date, resolve_entry_time
from dhuri.inventory.movements import StockKey
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines
from dhuri.production.models import WorkOrder, WorkOrderMaterial


@dataclass(frozen=True)
class OrderPosting:
    """What every posting of one request for one work order shares."""

    context: WriteContext
    order: WorkOrder
    materials: Mapping[UUID, WorkOrderMaterial]
    """By item id."""
    entered_at: datetime

    @cached_property
    def holding_location_id(self) -> UUID:
        location_type = LocationType.WORK_IN_PROGRESS
        return ensure_virtual_location(self.context, self.order.branch_id, location_type).id

    def build_held_key(self, item_id: UUID) -> StockKey:
        return StockKey(item_id, self.holding_location_id, self.order.id)

    def build_source(self, narration: str) -> PostingSource:
        business_date = get_business_date(self.entered_at)
        return PostingSource(
            "work_order", self.order.id, business_date, self.order.number, narration
        )

    def post_cost(
        self, amount: Decimal, debit_account: str, credit_account: str, narration: str
    ) -> None:
        """Post a cost that has no stock move of its own."""
        if amount:
            lines = [
                LedgerLine(debit_account, amount, self.order.branch_id),
                LedgerLine(credit_account, -amount, self.order.branch_id),
            ]
            source = self.build_source(narration)
            post_ledger_lines(self.context, source, lines, is_stock_posting=True)

    def write_off_cost(self, amount: Decimal, credit_account: str) -> None:
        self.post_cost(amount, AccountCode.PRODUCTION_LOSS, credit_account, "Cost written off")
        self.order.written_off_value += amount


def start_posting(context: WriteContext, order: WorkOrder, at: datetime | None) -> OrderPosting:
    return OrderPosting(context, order, load_materials(context, order), resolve_entry_time(at))


def load_materials(context: ReadContext, order: WorkOrder) -> dict[UUID, WorkOrderMaterial]:
    materials = context.list_children(WorkOrderMaterial, order.id)
    return {material.item_id: material for material in materials}

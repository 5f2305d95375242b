"""Posts the stock and the process cost of one return challan."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from dhuri.companies.locations import ensure_virtual_location
from dhuri.companies.models import LocationType
from dhuri.core.money import ZERO, allocate_amount, sum_decimals
from dhuri.core.tables import Record
from dhuri.inventory.models import Item
from dhuri.inventory.movements import Inflow, Movement, Outflow, StockKey, Transfer
from dhuri.inventory.posting import post_stock_moves
from dhuri.job_work.allocation import allocate_quantity
from dhuri.job_work.card_posting import CardPosting, choose_batch_number
from dhuri.job_work.models import JobChallan, JobReturnLine
from dhuri.job_work.work_order_stock import (
    find_order_posting,
    record_order_loss,
    report_processed_lines,
)
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import LedgerLine, post_ledger_lines
from dhuri.production.order_posting import OrderPosting

# Material and process cost pass through this account, where one return nets to zero.
CLEARING_ACCOUNT = AccountCode.WORK_IN_PROGRESS


@dataclass(frozen=True)
class AcceptedLot:
    """What one return line puts into a store, or sends on to the next subcontractor."""

    line: JobReturnLine
    item: Item
    qty: Decimal
    value: Decimal


@dataclass(frozen=True)
class ReturnPosting:
    posting: CardPosting
    next_posting: CardPosting | None
    challan: JobChallan
    lines: Sequence[JobReturnLine]
    items: Mapping[UUID, Item]

    def post_stock(self) -> list[AcceptedLot]:
        card = self.posting.card
        if not card.is_outward:
            outflows = [self.build_outflow(line, line.settled_qty) for line in self.lines]
            self.post_movements(f"Delivered to {card.party_name}", outflows)
            return []
        order_posting = find_order_posting(self.posting)
        if order_posting and card.operation_id:
            report_processed_lines(order_posting, card.operation_id, self.lines)
            return self.post_order_return(order_posting)
        return self.post_store_return()

    def post_store_return(self) -> list[AcceptedLot]:
        """The accepted units of an item carry its process cost, its rejects and its loss."""
        outflows = [
            self.build_outflow(line, line.consumed_qty + line.loss_qty - get_unchanged_qty(line))
            for line in self.lines
        ]
        material_values = self.post_movements("Used in job work", outflows)
        added_values, lost_value = distribute_costs(self.lines, material_values)
        self.post_costs(CLEARING_ACCOUNT, lost_value)

        accepted_movements: list[Movement] = []
        other_movements: list[Movement] = [*self.iterate_rejects()]
        for line, added_value in zip(self.lines, added_values, strict=True):
            key = self.choose_destination(StockKey(line.item_id, self.posting.store_id))
            build_movement = self.build_transfer if get_unchanged_qty(line) else self.build_inflow
            accepted_movements.append(build_movement(line, key, line.qty, added_value))
            store_key = StockKey(line.source_item_id, self.posting.store_id)
            other_movements.append(self.build_transfer(line, store_key, line.unprocessed_qty))
        return self.post_arrivals(accepted_movements, other_movements)

    def post_order_return(self, order_posting: OrderPosting) -> list[AcceptedLot]:
        """The components return to the order unchanged. Its lots take up the process cost."""
        outflows = [self.build_outflow(line, line.loss_qty) for line in self.lines]
        loss_values = self.post_movements("Lost in job work", outflows)
        self.post_costs(AccountCode.PROCESS_COST_ABSORBED, sum_decimals(loss_values))

        accepted_movements, other_movements = [], []
        for line, loss_value in zip(self.lines, loss_values, strict=True):
            record_order_loss(order_posting, line, loss_value)
            order_key = order_posting.build_held_key(line.source_item_id)
            accepted_qty = calculate_accepted_material(line, self.lines)
            other_qty = line.consumed_qty - accepted_qty + line.unprocessed_qty
            key = self.choose_destination(order_key)
            accepted_movements.append(self.build_transfer(line, key, accepted_qty))
            other_movements.append(self.build_transfer(line, order_key, other_qty))
        return self.post_arrivals(accepted_movements, other_movements)

    def post_arrivals(
        self, accepted_movements: Sequence[Movement], other_movements: Sequence[Movement]
    ) -> list[AcceptedLot]:
        """`accepted_movements` has one movement for each line."""
        verb = "Sent on" if self.next_posting else "Returned"
        values = self.post_movements(
            f"{verb} by {self.posting.card.party_name}",
            [*accepted_movements, *other_movements, *self.iterate_scrap()],
        )
        return [
            AcceptedLot(line, self.items[movement.key.item_id], movement.qty, value)
            for line, movement, value in zip(self.lines, accepted_movements, values, strict=False)
            if movement.qty
        ]

    def post_movements(self, narration: str, movements: Sequence[Movement]) -> list[Decimal]:
        """Return the value of each movement, added value included. A zero `qty` posts nothing."""
        source = self.posting.build_source(self.challan.number, narration)
        posted_movements = [movement for movement in movements if movement.qty]
        values = iter(post_stock_moves(self.posting.context, source, posted_movements))
        return [
            next(values) + (movement.added_value if isinstance(movement, Transfer) else ZERO)
            if movement.qty
            else ZERO
            for movement in movements
        ]

    def post_costs(self, process_cost_account: str, lost_value: Decimal) -> None:
        """Accrue the process cost for the subcontractor's bill, and write off `lost_value`."""
        card = self.posting.card
        card.written_off_value += lost_value
        cost = sum_decimals(line.cost for line in self.lines)
        ledger_lines = [
            LedgerLine(process_cost_account, cost, card.branch_id),
            LedgerLine(AccountCode.JOB_WORK_NOT_BILLED, -cost, card.branch_id),
            LedgerLine(AccountCode.PRODUCTION_LOSS, lost_value, card.branch_id),
            LedgerLine(CLEARING_ACCOUNT, -lost_value, card.branch_id),
        ]
        narration = f"{card.process} by {card.party_name}"
        source = self.posting.build_source(self.challan.number, narration)
        post_ledger_lines(self.posting.context, source, ledger_lines, is_stock_posting=True)

    def choose_destination(self, default_key: StockKey) -> StockKey:
        if self.next_posting:
            return self.next_posting.build_held_key(default_key.item_id)
        return default_key

    def iterate_rejects(self) -> Iterator[Inflow]:
        rejected_lines = [line for line in self.lines if line.rejected_qty]
        if rejected_lines:
            context, branch_id = self.posting.context, self.posting.card.branch_id
            location = ensure_virtual_location(context, branch_id, LocationType.REJECTION)
            for line in rejected_lines:
                key = StockKey(line.item_id, location.id)
                yield self.build_inflow(line, key, line.rejected_qty)

    def iterate_scrap(self) -> Iterator[Inflow]:
        for line in self.lines:
            if line.scrap_item_id:
                key = StockKey(line.scrap_item_id, self.posting.store_id)
                yield self.build_inflow(line, key, line.scrap_qty)

    def build_outflow(self, line: JobReturnLine, qty: Decimal) -> Outflow:
        return Outflow(**self.build_held_fields(line), qty=qty, debit_account=CLEARING_ACCOUNT)

    def build_transfer(
        self, line: JobReturnLine, key: StockKey, qty: Decimal, value: Decimal = ZERO
    ) -> Transfer:
        """Move the line's source item from the card to `key`, adding `value` to its cost."""
        return Transfer(
            **self.build_held_fields(line),
            qty=qty,
            to_location_id=key.location_id,
            to_holder_id=key.holder_id,
            added_value=value,
            added_value_account=CLEARING_ACCOUNT,
        )

    def build_inflow(
        self, line: JobReturnLine, key: StockKey, qty: Decimal, value: Decimal = ZERO
    ) -> Inflow:
        item = self.items[key.item_id]
        return Inflow(
            key=key,
            qty=qty,
            value=value,
            credit_account=CLEARING_ACCOUNT,
            batch_number=choose_batch_number(item, line.batch_number, self.challan),
            ref_line_id=line.id,
            entered_at=self.posting.entered_at,
        )

    def build_held_fields(self, line: JobReturnLine) -> Record:
        return {
            "key": self.posting.build_held_key(line.source_item_id),
            "batch_number": line.batch_number if line.item_id == line.source_item_id else "",
            "ref_line_id": line.id,
            "entered_at": self.posting.entered_at,
        }


def get_unchanged_qty(line: JobReturnLine) -> Decimal:
    """Return the accepted quantity that is still the item sent, and so keeps its batch and age."""
    return line.qty if line.item_id == line.source_item_id else ZERO


def distribute_costs(
    lines: Sequence[JobReturnLine], material_values: Sequence[Decimal]
) -> tuple[list[Decimal], Decimal]:
    """Return the value that each line's accepted units gain, and the value that none can carry."""
    indexes_by_item_id = defaultdict(list)
    for index, line in enumerate(lines):
        indexes_by_item_id[line.item_id].append(index)

    added_values, lost_value = [ZERO] * len(lines), ZERO
    for indexes in indexes_by_item_id.values():
        cost = sum_decimals(material_values[index] + lines[index].cost for index in indexes)
        shares = allocate_amount(cost, [lines[index].qty for index in indexes])
        lost_value += cost - sum_decimals(shares)
        for index, share in zip(indexes, shares, strict=True):
            added_values[index] = share
    return added_values, lost_value


def calculate_accepted_material(line: JobReturnLine, lines: Iterable[JobReturnLine]) -> Decimal:
    """Return the part of the line's `consumed_qty` that went into accepted units of its item."""
    item_lines = [other for other in lines if other.item_id == line.item_id]
    accepted_qty = sum_decimals(other.qty for other in item_lines)
    rejected_qty = sum_decimals(other.rejected_qty for other in item_lines)
    return allocate_quantity(line.consumed_qty, [accepted_qty, rejected_qty])[0]

"""The requests that `post_stock_moves` accepts, and its result. Every `qty` is positive."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cached_property
from uuid import UUID, uuid5

from dhuri.core.money import ZERO


@dataclass(frozen=True)
class StockKey:
    """One pool of stock. `holder_id` keeps a work order's or job card's stock apart."""

    item_id: UUID
    location_id: UUID
    holder_id: UUID | None = None

    @cached_property
    def balance_id(self) -> UUID:
        # The app derives the same id to show pending moves over the stored balance.
        return uuid5(self.item_id, f"{self.location_id}:{self.holder_id or ''}")


@dataclass(frozen=True, kw_only=True)
class MovementBase:
    key: StockKey
    qty: Decimal
    batch_number: str = ""
    """On an outflow, empty takes the earliest expiry."""
    is_batch_exact: bool = False
    """Makes an empty `batch_number` take only the stock that has no batch."""
    ref_line_id: UUID | None = None
    error_field: str = "qty"
    """The request field that a shortage is reported on, such as `lines.3.qty`."""
    entered_at: datetime | None = None
    """When the user entered the movement. The default is the current time."""
    move_id: UUID | None = None
    """The id of the movement's first move, when the client chose one."""


@dataclass(frozen=True, kw_only=True)
class Inflow(MovementBase):
    value: Decimal
    credit_account: str
    expiry_date: date | None = None
    sets_latest_cost: bool = True
    """False when `value` is not a new cost, as on a return or a reversal."""


@dataclass(frozen=True)
class ReversedInflow:
    entered_at: datetime | None
    """None for the arrival of a transfer, whose layers keep their earlier receipt times."""
    value: Decimal


@dataclass(frozen=True, kw_only=True)
class Outflow(MovementBase):
    debit_account: str
    excludes_expired: bool = False
    reversed_inflow: ReversedInflow | None = None
    """Takes back exactly that inflow if it is still intact, so that a wrong cost leaves with it."""


@dataclass(frozen=True, kw_only=True)
class Transfer(MovementBase):
    """Moves stock from `key` with its cost, receipt dates and batches."""

    to_location_id: UUID
    to_holder_id: UUID | None = None
    added_value: Decimal = ZERO
    """A cost that the stock gains on the way, credited to `added_value_account`."""
    added_value_account: str = ""

    @cached_property
    def destination_key(self) -> StockKey:
        return StockKey(self.key.item_id, self.to_location_id, self.to_holder_id)


Movement = Inflow | Outflow | Transfer

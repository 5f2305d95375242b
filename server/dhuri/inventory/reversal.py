"""The movement that undoes a stored stock move."""

from dhuri.core.tables import Record
from dhuri.inventory.models import StockMove
from dhuri.inventory.movements import Inflow, Movement, Outflow, ReversedInflow, StockKey
from dhuri.ledger.chart import AccountCode

# A reversal nets to zero in this account, unless the stock that it takes back has another cost.
DIFFERENCE_ACCOUNT = AccountCode.PRICE_DIFFERENCE


def build_opposite_movement(move: StockMove, account: str = DIFFERENCE_ACCOUNT) -> Movement:
    fields: Record = {
        "key": StockKey(move.item_id, move.location_id, move.holder_id),
        "qty": abs(move.qty),
        "batch_number": move.batch_number,
        "ref_line_id": move.ref_line_id,
    }
    if move.qty < 0:
        return Inflow(
            **fields,
            value=-move.value,
            credit_account=account,
            expiry_date=move.expiry_date,
            sets_latest_cost=False,
        )
    entered_at = None if move.counterpart_location_id else move.at
    return Outflow(
        **fields,
        is_batch_exact=True,
        debit_account=account,
        reversed_inflow=ReversedInflow(entered_at, move.value),
    )

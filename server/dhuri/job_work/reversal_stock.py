"""Posts the opposite of a challan's stock moves and process cost."""

from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import col

from dhuri.core.money import sum_decimals
from dhuri.inventory.models import StockMove
from dhuri.inventory.posting import post_stock_moves
from dhuri.inventory.reversal import DIFFERENCE_ACCOUNT, build_opposite_movement
from dhuri.job_work.card_posting import CardPosting
from dhuri.job_work.models import JobCardItemLine, JobChallan
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines


def reverse_stock_moves(
    posting: CardPosting, challan: JobChallan, lines: Sequence[JobCardItemLine]
) -> Decimal:
    """Undo the moves of `lines`, and return the net value that those moves added to stock."""
    context = posting.context
    statement = context.select_company_rows(StockMove).where(
        StockMove.ref_id == posting.card.id,
        col(StockMove.ref_line_id).in_([line.id for line in lines]),
    )
    moves = context.session.exec(statement.order_by(col(StockMove.id))).all()
    movements = [build_opposite_movement(move) for move in moves]
    post_stock_moves(context, build_reversal_source(posting, challan), movements)
    return sum_decimals(move.value for move in moves)


def reverse_return_costs(
    posting: CardPosting, challan: JobChallan, cost: Decimal, added_value: Decimal
) -> Decimal:
    """Undo an outward return's accrual of `cost`, and return the value that it wrote off.

    `added_value` is the result of `reverse_stock_moves`.
    """
    amounts: dict[str, Decimal] = {
        AccountCode.JOB_WORK_NOT_BILLED: cost,
        DIFFERENCE_ACCOUNT: -added_value,
    }
    if posting.card.work_order_id:
        amounts[AccountCode.PROCESS_COST_ABSORBED] = -cost
    lost_value = sum_decimals(amounts.values())
    amounts[AccountCode.PRODUCTION_LOSS] = -lost_value
    branch_id = posting.card.branch_id
    lines = [LedgerLine(account, amount, branch_id) for account, amount in amounts.items()]
    source = build_reversal_source(posting, challan)
    post_ledger_lines(posting.context, source, lines, is_stock_posting=True)
    return lost_value


def build_reversal_source(posting: CardPosting, challan: JobChallan) -> PostingSource:
    return posting.build_source(challan.number, "Job work challan reversed")

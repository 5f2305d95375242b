"""Corrects a bill's deduction for a debit note.

A TDS return has no negative rows, so the correction carries the bill's own reference and date.
"""

from decimal import Decimal
from uuid import UUID

from sqlmodel import func, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.ledger.models import VoucherStatus
from dhuri.ledger.posting import PostingSource
from dhuri.tds.calculation import calculate_tax
from dhuri.tds.deductions import AMOUNT_FIELDS, list_deductions, reverse_deductions
from dhuri.tds.models import TdsDeduction, TdsDeposit


def reduce_bill_tds(
    context: WriteContext, note: PostingSource, bill_id: UUID, base_amount: Decimal
) -> Decimal:
    """Take `base_amount` out of the bill's deduction, and return the tax that is given back.

    Tax of an earlier month, or tax already deposited, stays and counts towards later bills.
    """
    rows = list_deductions(context, bill_id)
    if not rows:
        return ZERO
    taxed_amount = sum_decimals(row.taxed_amount for row in rows)
    liable_amount = taxed_amount - sum_decimals(row.prepaid_amount for row in rows)
    correction = TdsDeduction(
        **rows[0].model_dump(exclude={"id", "note_id", *AMOUNT_FIELDS}),
        note_id=note.ref_id,
        base_amount=-base_amount,
        prepaid_amount=min(base_amount, liable_amount),
    )

    untaxed_amount = min(correction.prepaid_amount, taxed_amount)
    remaining_tax = calculate_tax(taxed_amount - untaxed_amount, correction.rate)
    excess_tax = sum_decimals(row.amount for row in rows) - remaining_tax
    is_same_month = note.date.replace(day=1) == correction.date.replace(day=1)
    if is_same_month and excess_tax <= sum_undeposited_tax(context, correction):
        correction.prepaid_amount -= untaxed_amount
        correction.taxed_amount = -untaxed_amount
        correction.amount = -excess_tax
    return -context.add_row(correction).amount


def restore_bill_tds(context: WriteContext, note_id: UUID, bill_id: UUID) -> None:
    """Undo `reduce_bill_tds` for a cancelled note."""
    rows = list_deductions(context, bill_id)
    reverse_deductions(context, [row for row in rows if row.note_id == note_id])


def sum_undeposited_tax(context: ReadContext, deduction: TdsDeduction) -> Decimal:
    """Return what is still to deposit for the month, section and branch of `deduction`."""
    deducted = select(func.coalesce(func.sum(TdsDeduction.amount), ZERO)).where(
        TdsDeduction.company_id == context.company.id,
        TdsDeduction.date >= deduction.date.replace(day=1),
        func.last_day(deduction.date) >= TdsDeduction.date,
        TdsDeduction.section == deduction.section,
        TdsDeduction.branch_id == deduction.branch_id,
    )
    deposited = select(func.coalesce(func.sum(TdsDeposit.amount), ZERO)).where(
        TdsDeposit.company_id == context.company.id,
        TdsDeposit.month == f"{deduction.date:%Y-%m}",
        TdsDeposit.section == deduction.section,
        TdsDeposit.branch_id == deduction.branch_id,
        TdsDeposit.status == VoucherStatus.POSTED,
    )
    return context.session.exec(deducted).one() - context.session.exec(deposited).one()

"""Sets input credit against output tax (CGST sections 49 and 49A, rule 88A). No database access."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal

from dhuri.core.money import ZERO, round_money
from dhuri.gst_returns.amounts import TAX_FIELDS, Amounts
from dhuri.gst_returns.schemas import SetOffRow

INTRA_STATE_TAXES = ("cgst", "sgst")


@dataclass(frozen=True)
class TaxPosition:
    """Each field has an amount for every name in TAX_FIELDS."""

    output_tax: Amounts
    reverse_charge: Amounts
    new_credit: Amounts
    opening_credit: Amounts
    carried_reduction: Amounts


def allocate_credit(dues: Amounts, credit: Amounts) -> defaultdict[tuple[str, str], Decimal]:
    """Return the amounts by (tax of the credit, tax paid) that leave the least cash to pay."""
    dues, credit = dict(dues), dict(credit)
    payments: defaultdict[tuple[str, str], Decimal] = defaultdict(Decimal)

    def apply_credit(source: str, target: str, reserved_amount: Decimal = ZERO) -> None:
        amount = min(credit[source], max(dues[target] - reserved_amount, ZERO))
        credit[source] -= amount
        dues[target] -= amount
        payments[source, target] += amount

    apply_credit("igst", "igst")
    # IGST credit must run out first. It starts with what each tax's own credit cannot cover.
    for tax in INTRA_STATE_TAXES:
        apply_credit("igst", tax, reserved_amount=credit[tax])
    for tax in INTRA_STATE_TAXES:
        apply_credit("igst", tax)
    for tax in INTRA_STATE_TAXES:
        apply_credit(tax, tax)
        apply_credit(tax, "igst")
    return payments


def calculate_set_off(position: TaxPosition) -> list[SetOffRow]:
    net_tax = {
        tax: position.output_tax[tax] - position.carried_reduction[tax] for tax in TAX_FIELDS
    }
    net_credit = {
        tax: position.opening_credit[tax] + position.new_credit[tax] for tax in TAX_FIELDS
    }
    credit = {tax: max(net_credit[tax], ZERO) for tax in TAX_FIELDS}
    # Credit that is reversed after it was used is paid back like output tax.
    dues = {tax: max(net_tax[tax], ZERO) + max(-net_credit[tax], ZERO) for tax in TAX_FIELDS}
    payments = allocate_credit(dues, credit)

    rows = []
    for tax in TAX_FIELDS:
        paid_amounts = {f"paid_by_{source}": payments[source, tax] for source in TAX_FIELDS}
        closing_credit = credit[tax] - sum(payments[tax, target] for target in TAX_FIELDS)
        amounts = paid_amounts | {
            "liability": max(net_tax[tax], ZERO),
            "reverse_charge": position.reverse_charge[tax],
            "cash": dues[tax] - sum(paid_amounts.values()) + position.reverse_charge[tax],
            "opening_credit": position.opening_credit[tax],
            "new_credit": position.new_credit[tax],
            "used_credit": net_credit[tax] - closing_credit,
            "closing_credit": closing_credit,
            "carried_reduction": max(-net_tax[tax], ZERO),
        }
        rows.append(SetOffRow(tax=tax, **{key: round_money(amounts[key]) for key in amounts}))
    return rows

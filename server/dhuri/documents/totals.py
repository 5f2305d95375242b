"""GST and totals of a document. No database access.

The app repeats this calculation for its offline editor. Both test suites read
tests/fixtures/document_totals.json.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal, localcontext
from typing import Protocol

from dhuri.core.money import (
    HUNDRED,
    ROUNDING_CONTEXT,
    ZERO,
    round_money,
    round_to_rupee,
    sum_decimals,
)
from dhuri.documents.kinds import PURCHASE_KINDS, SALES_KINDS
from dhuri.documents.models import DocumentKind
from dhuri.parties.models import GstCategory

ZERO_RATED_CATEGORIES = (GstCategory.SEZ, GstCategory.OVERSEAS)
TAX_CHARGING_CATEGORIES = (GstCategory.REGULAR, GstCategory.SEZ)


@dataclass(frozen=True)
class TaxTerms:
    """On a transfer, the party is the receiving branch."""

    kind: DocumentKind
    branch_state_code: str
    branch_gstin: str | None
    party_state_code: str
    party_gstin: str | None
    gst_category: GstCategory
    place_of_supply: str
    is_tax_inclusive: bool
    is_reverse_charge: bool
    is_under_lut: bool
    is_opening: bool

    @property
    def is_inter_state(self) -> bool:
        is_purchase = self.kind in PURCHASE_KINDS
        supplier_state = self.party_state_code if is_purchase else self.branch_state_code
        return self.gst_category in ZERO_RATED_CATEGORIES or supplier_state != self.place_of_supply

    @property
    def is_taxed(self) -> bool:
        if self.is_opening:
            return False
        if self.kind in SALES_KINDS:
            is_zero_rated = self.is_under_lut and self.gst_category in ZERO_RATED_CATEGORIES
            return bool(self.branch_gstin) and not is_zero_rated
        if self.kind in PURCHASE_KINDS:
            return self.is_reverse_charge or self.gst_category in TAX_CHARGING_CATEGORIES
        are_both_registered = bool(self.branch_gstin and self.party_gstin)
        return are_both_registered and self.branch_gstin != self.party_gstin

    @property
    def is_tax_in_total(self) -> bool:
        return self.is_taxed and not self.is_reverse_charge


class PricedLine(Protocol):
    qty: Decimal
    rate: Decimal
    discount_pct: Decimal
    gst_rate: Decimal


@dataclass(frozen=True)
class LineAmounts:
    taxable: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal
    tax: Decimal


@dataclass(frozen=True)
class DocumentTotals:
    subtotal: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal
    round_off: Decimal
    total: Decimal


def calculate_line_amounts(terms: TaxTerms, line: PricedLine) -> LineAmounts:
    gst_rate = line.gst_rate if terms.is_taxed else ZERO
    with localcontext(ROUNDING_CONTEXT):
        included_rate = gst_rate if terms.is_tax_inclusive and terms.is_tax_in_total else ZERO
        taxable = round_money(
            line.qty * line.rate * (HUNDRED - line.discount_pct) / (HUNDRED + included_rate)
        )
        igst_rate, half_rate = (gst_rate, ZERO) if terms.is_inter_state else (ZERO, gst_rate / 2)
        igst = round_money(taxable * igst_rate / HUNDRED)
        half_tax = round_money(taxable * half_rate / HUNDRED)
    return LineAmounts(taxable, cgst=half_tax, sgst=half_tax, igst=igst, tax=igst + 2 * half_tax)


def calculate_totals(terms: TaxTerms, lines: Sequence[LineAmounts]) -> DocumentTotals:
    subtotal = sum_decimals(line.taxable for line in lines)
    tax = sum_decimals(line.tax for line in lines) if terms.is_tax_in_total else ZERO
    total = subtotal if terms.is_opening else round_to_rupee(subtotal + tax)
    return DocumentTotals(
        subtotal=subtotal,
        cgst=sum_decimals(line.cgst for line in lines),
        sgst=sum_decimals(line.sgst for line in lines),
        igst=sum_decimals(line.igst for line in lines),
        round_off=total - subtotal - tax,
        total=total,
    )

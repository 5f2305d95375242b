"""GST on an expense, by the rules of a purchase bill's line. No database access."""

from decimal import Decimal

from dhuri.core.errors import InvalidInputError
from dhuri.core.money import ZERO
from dhuri.documents.models import DocumentKind, DocumentLine
from dhuri.documents.totals import TAX_CHARGING_CATEGORIES, TaxTerms, calculate_line_amounts
from dhuri.parties.models import GstCategory, Party
from dhuri.payments.models import Expense


def resolve_input_credit(expense: Expense, party: Party | None) -> bool:
    """Return whether the tax is claimed, and refuse a claim that the bill cannot support."""
    if not expense.gst_rate:
        return False
    is_claimed = expense.has_input_credit and expense.branch_gstin is not None
    if expense.is_reverse_charge:
        return is_claimed
    if party and party.gst_category not in TAX_CHARGING_CATEGORIES:
        raise InvalidInputError(
            f"{party.name} cannot charge GST. Choose no GST, or reverse charge.", field="gst_rate"
        )
    if is_claimed and expense.supplier_gstin is None:
        raise InvalidInputError(
            "Claiming GST credit needs the supplier's GSTIN.",
            field="party_id" if party else "supplier_gstin",
        )
    return is_claimed


def calculate_expense_amounts(
    expense: Expense, party: Party | None, amount: Decimal, is_tax_inclusive: bool
) -> dict[str, Decimal]:
    """Unlike a document's, the total keeps its paise, so that it matches the bank statement."""
    terms = TaxTerms(
        kind=DocumentKind.PURCHASE_BILL,
        branch_state_code=expense.place_of_supply,
        branch_gstin=expense.branch_gstin,
        party_state_code=expense.supplier_state_code,
        party_gstin=expense.supplier_gstin,
        gst_category=party.gst_category if party else GstCategory.REGULAR,
        place_of_supply=expense.place_of_supply,
        is_tax_inclusive=is_tax_inclusive,
        is_reverse_charge=expense.is_reverse_charge,
        is_under_lut=False,
        is_opening=False,
    )
    line = calculate_line_amounts(
        terms, DocumentLine(qty=Decimal(1), rate=amount, gst_rate=expense.gst_rate)
    )
    billed_tax = line.tax if terms.is_tax_in_total else ZERO
    total = amount if is_tax_inclusive else amount + billed_tax
    return {
        "taxable": line.taxable,
        "cgst": line.cgst,
        "sgst": line.sgst,
        "igst": line.igst,
        "round_off": total - line.taxable - billed_tax,
        "total": total,
    }

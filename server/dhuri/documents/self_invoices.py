"""The buyer issues the invoice for a reverse-charge purchase from an unregistered supplier.

See section 31(3)(f) of the CGST Act.
"""

from datetime import date

from dhuri.companies.numbering import SeriesKind, allocate_number
from dhuri.core.context import WriteContext

SELF_INVOICE_SERIES = SeriesKind("self_invoice", "SI", "Self-invoice", is_per_gstin=True)


def allocate_self_invoice_number(
    context: WriteContext, branch_gstin: str | None, supplier_gstin: str | None, business_date: date
) -> str:
    """Number a reverse-charge purchase, or return "" if it needs no self-invoice."""
    if supplier_gstin or not branch_gstin:
        return ""
    return allocate_number(context, SELF_INVOICE_SERIES, branch_gstin, business_date)

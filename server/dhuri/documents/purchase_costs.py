from decimal import Decimal

from dhuri.documents.models import Document, DocumentLine


def calculate_line_cost(document: Document, line: DocumentLine) -> Decimal:
    """Without `document.branch_gstin` there is no input credit, so the cost includes `line.tax`."""
    return line.taxable if document.branch_gstin else line.taxable + line.tax

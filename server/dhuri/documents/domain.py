from dhuri.core.runtime import Domain
from dhuri.documents import router, workflow_router
from dhuri.documents.invariants import (
    check_converted_quantities,
    check_document_numbers,
    check_sales_totals,
)
from dhuri.documents.tax_totals import check_tax_totals
from dhuri.documents.tax_values import check_tax_values
from dhuri.documents.trade_totals import check_trade_totals

DOMAIN = Domain(
    routers=[router.router, workflow_router.router],
    invariant_checks=[
        check_document_numbers,
        check_converted_quantities,
        check_sales_totals,
        check_tax_totals,
        check_tax_values,
        check_trade_totals,
    ],
)

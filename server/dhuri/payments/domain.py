from dhuri.core.runtime import Domain
from dhuri.payments import expense_router, payment_router, tds_deposit_router
from dhuri.payments.invariants import (
    check_allocation_dates,
    check_open_items,
    check_payment_allocations,
    check_voucher_numbers,
)

DOMAIN = Domain(
    routers=[payment_router.router, expense_router.router, tds_deposit_router.router],
    invariant_checks=[
        check_open_items,
        check_payment_allocations,
        check_allocation_dates,
        check_voucher_numbers,
    ],
)

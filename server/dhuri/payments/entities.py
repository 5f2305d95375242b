from functools import partial

from sqlalchemy import exists
from sqlmodel import col

from dhuri.core.entities import Entity, History, register_entity
from dhuri.ledger.models import OpenItem
from dhuri.ledger.permissions import EXPENSE_CREATE, LEDGER_VIEW, PAYMENT_CREATE
from dhuri.ledger.restrictions import build_manual_voucher_scope
from dhuri.payments.models import Expense, Payment, PaymentAllocation, SetOff
from dhuri.payments.permissions import PAYMENT_REVERSE, PAYMENT_VIEW, TDS_DEPOSIT
from dhuri.tds.models import TdsDeposit
from dhuri.tds.permissions import TDS_VIEW

PAYMENT_PERMISSIONS = (PAYMENT_VIEW, PAYMENT_CREATE, PAYMENT_REVERSE, LEDGER_VIEW)
IS_ADVANCE = exists().where(
    col(OpenItem.id) == Payment.id,
    col(OpenItem.company_id) == Payment.company_id,
    col(OpenItem.open_amount) != 0,
)

PAYMENTS = register_entity(
    Entity(
        Payment,
        "payment",
        PAYMENT_PERMISSIONS,
        children={"allocations": PaymentAllocation},
        history=History(is_open=IS_ADVANCE),
    )
)
SET_OFFS = register_entity(Entity(SetOff, "allocation", PAYMENT_PERMISSIONS, history=History()))
EXPENSES = register_entity(
    Entity(
        Expense,
        "expense",
        [LEDGER_VIEW, EXPENSE_CREATE],
        scope=partial(build_manual_voucher_scope, Expense),
        history=History(),
    )
)
TDS_DEPOSITS = register_entity(
    Entity(TdsDeposit, "TDS deposit", [TDS_VIEW, TDS_DEPOSIT], history=History())
)

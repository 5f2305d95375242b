from functools import partial

from sqlmodel import col

from dhuri.banking.models import BankImport, BankMatch, BankTxn
from dhuri.banking.permissions import BANK_RECONCILE
from dhuri.banking.scopes import build_statement_scope
from dhuri.core.entities import Entity, History, register_entity

BANK_IMPORTS = register_entity(
    Entity(
        BankImport,
        "statement import",
        [BANK_RECONCILE],
        scope=partial(build_statement_scope, col(BankImport.account)),
        history=History(),
    )
)
BANK_TXNS = register_entity(
    Entity(
        BankTxn,
        "bank entry",
        [BANK_RECONCILE],
        scope=partial(build_statement_scope, col(BankTxn.account)),
        children={"matches": BankMatch},
        history=History(is_open=~col(BankTxn.is_matched)),
    )
)

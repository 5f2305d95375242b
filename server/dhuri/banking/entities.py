from sqlmodel import col

from dhuri.banking.models import BankImport, BankMatch, BankTxn
from dhuri.banking.permissions import BANK_RECONCILE
from dhuri.companies.scopes import build_all_branches_scope
from dhuri.core.entities import Entity, History, register_entity

# A statement row has no branch, and shows the receipts, payments and salaries of any of them.
BANK_IMPORTS = register_entity(
    Entity(
        BankImport,
        "statement import",
        [BANK_RECONCILE],
        scope=build_all_branches_scope,
        history=History(),
    )
)
BANK_TXNS = register_entity(
    Entity(
        BankTxn,
        "bank entry",
        [BANK_RECONCILE],
        scope=build_all_branches_scope,
        children={"matches": BankMatch},
        history=History(is_open=~col(BankTxn.is_matched)),
    )
)

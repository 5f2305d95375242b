from sqlalchemy import ColumnElement, and_
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, register_entity
from dhuri.ledger.models import Account, AccountDayTotal, LedgerEntry, PartyBalance
from dhuri.ledger.permissions import LEDGER_VIEW, PARTY_BALANCE_VIEW, STOCK_VIEW_COST


def build_ledger_entry_scope(caller: Caller) -> ColumnElement[bool]:
    conditions = [caller.build_branch_filter(col(LedgerEntry.branch_id))]
    if not caller.has_permission(LEDGER_VIEW):
        conditions.append(col(LedgerEntry.party_id).is_not(None))
    if not caller.has_permission(STOCK_VIEW_COST):
        conditions.append(~col(LedgerEntry.is_stock_posting))
    return and_(*conditions)


ACCOUNTS = register_entity(Entity(Account, "account", [LEDGER_VIEW]))
LEDGER_ENTRIES = register_entity(
    Entity(
        LedgerEntry,
        "ledger entry",
        [LEDGER_VIEW, PARTY_BALANCE_VIEW],
        scope=build_ledger_entry_scope,
        is_synced=False,
    )
)
ACCOUNT_DAY_TOTALS = register_entity(
    Entity(AccountDayTotal, "account total", [LEDGER_VIEW], is_synced=False)
)
PARTY_BALANCES = register_entity(
    Entity(PartyBalance, "party balance", [PARTY_BALANCE_VIEW, LEDGER_VIEW])
)

from functools import partial

from sqlalchemy import ColumnElement, and_, or_, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, History, register_entity
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.ledger.models import (
    MONEY_GROUPS,
    Account,
    AccountDayTotal,
    Journal,
    JournalKind,
    JournalLine,
    LedgerEntry,
    OpenItem,
    PartyBalance,
)
from dhuri.ledger.permissions import (
    ACCOUNT_MANAGE,
    EXPENSE_CREATE,
    JOURNAL_CREATE,
    LEDGER_VIEW,
    PARTY_BALANCE_VIEW,
    PAYMENT_CREATE,
    STOCK_VIEW_COST,
)
from dhuri.ledger.restrictions import (
    PAY_VOUCHER_ENTITY_NAMES,
    build_manual_voucher_scope,
    list_hidden_accounts,
    select_manual_pay_voucher_ids,
)

WHOLE_CHART_PERMISSIONS = (LEDGER_VIEW, ACCOUNT_MANAGE, JOURNAL_CREATE, EXPENSE_CREATE)


def build_account_scope(caller: Caller) -> ColumnElement[bool]:
    if caller.has_permission(*WHOLE_CHART_PERMISSIONS):
        return true()
    return col(Account.group).in_(MONEY_GROUPS)


def build_ledger_entry_scope(caller: Caller) -> ColumnElement[bool]:
    conditions = [caller.build_branch_filter(col(LedgerEntry.branch_id))]
    if not caller.has_permission(LEDGER_VIEW):
        conditions.append(col(LedgerEntry.party_id).is_not(None))
    if not caller.has_permission(STOCK_VIEW_COST):
        conditions.append(~col(LedgerEntry.is_stock_posting))
    if not caller.has_permission(EMPLOYEE_VIEW_PAY):
        conditions.append(col(LedgerEntry.ref_type).not_in(PAY_VOUCHER_ENTITY_NAMES))
        # A party is not an employee, and its ledger must add up to its balance.
        is_other_voucher = col(LedgerEntry.ref_id).not_in(select_manual_pay_voucher_ids(caller))
        conditions.append(or_(col(LedgerEntry.party_id).is_not(None), is_other_voucher))
    if hidden_accounts := list_hidden_accounts(caller):
        conditions.append(col(LedgerEntry.account).not_in(hidden_accounts))
    return and_(*conditions)


ACCOUNTS = register_entity(
    Entity(
        Account, "account", [*WHOLE_CHART_PERMISSIONS, PAYMENT_CREATE], scope=build_account_scope
    )
)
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
OPEN_ITEMS = register_entity(
    Entity(
        OpenItem,
        "open amount",
        [PARTY_BALANCE_VIEW, LEDGER_VIEW, PAYMENT_CREATE],
        history=History(is_open=col(OpenItem.open_amount) != 0),
    )
)
JOURNALS = register_entity(
    Entity(
        Journal,
        "journal entry",
        [LEDGER_VIEW, JOURNAL_CREATE],
        scope=partial(build_manual_voucher_scope, Journal),
        children={"lines": JournalLine},
        # Devices keep every opening balance, to warn before one is entered twice.
        history=History(is_open=col(Journal.kind) == JournalKind.OPENING_BALANCE),
    )
)

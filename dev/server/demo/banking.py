"""A fictional statement that follows the demo's bank ledger, matched up to its newest rows."""

from decimal import Decimal

from dev.server.demo.company import DemoCompany, get_relative_date
from dhuri.banking.matches import create_matches
from dhuri.banking.reconciliation import list_unmatched_entries, list_unmatched_rows
from dhuri.banking.schemas import BankImportCreate, MatchCreate, MatchList, StatementRow
from dhuri.banking.statement_imports import import_statement
from dhuri.banking.suggestions import BookEntry
from dhuri.core.context import WriteContext
from dhuri.core.money import sum_decimals
from dhuri.core.permissions import RoleKey
from dhuri.ledger.balances import sum_account_balances
from dhuri.ledger.chart import AccountCode

UNCLEARED_ENTRY_COUNT = 2
UNMATCHED_ROW_COUNT = 5
HISTORY_DAY_COUNT = 730


def load_banking(demo: DemoCompany) -> None:
    demo.run_service(reconcile_bank_account, role=RoleKey.ACCOUNTANT)


def reconcile_bank_account(context: WriteContext) -> None:
    account = AccountCode.BANK.value
    entries = list_unmatched_entries(context, account, get_relative_date(-HISTORY_DAY_COUNT))
    cleared_entries = [entry for entry in entries if not entry.is_cancelled][
        :-UNCLEARED_ENTRY_COUNT
    ]
    rows = [build_statement_row(entry) for entry in cleared_entries]
    last_date = max((row.date for row in rows), default=get_relative_date(-1))
    rows += [
        StatementRow(date=last_date, amount=Decimal(-590), narration="SMS CHARGES FOR THE QUARTER"),
        StatementRow(date=last_date, amount=Decimal(-15000), narration="CASH WDL SELF"),
    ]

    balance = sum_account_balances(context)[account] - sum_decimals(
        entry.amount for entry in entries
    )
    for row in rows:
        balance += row.amount
        row.balance = balance
    import_statement(
        context, BankImportCreate(account=account, file_name="Fictional Bank.csv", rows=rows)
    )

    pairs = zip(
        list_unmatched_rows(context, account), cleared_entries[:-UNMATCHED_ROW_COUNT], strict=False
    )
    if matches := [MatchCreate(bank_txn_id=row.id, entry_ids=[entry.id]) for row, entry in pairs]:
        create_matches(context, MatchList(matches=matches))


def build_statement_row(entry: BookEntry) -> StatementRow:
    narration = f"NEFT {entry.party_name or entry.narration}".upper()
    return StatementRow(
        date=entry.date, amount=entry.amount, narration=narration, reference=entry.reference
    )

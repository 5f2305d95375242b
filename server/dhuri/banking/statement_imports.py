from uuid import UUID

from sqlalchemy import select

from dhuri.banking.duplicates import find_new_rows
from dhuri.banking.entities import BANK_TXNS
from dhuri.banking.models import BankImport, BankTxn
from dhuri.banking.schemas import BankImportCreate, BankImportResult, StatementRow
from dhuri.banking.scopes import get_statement_account
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.schemas import DeletedRecord
from dhuri.ledger.accounts import require_usable_account
from dhuri.ledger.models import AccountGroup


def import_statement(context: WriteContext, body: BankImportCreate) -> BankImportResult:
    """Store the rows that the account does not have yet. Without any, nothing is stored."""
    account = get_statement_account(context, body.account)
    require_usable_account(account, [AccountGroup.BANK], "account")
    new_rows = find_new_rows(body.rows, list_overlapping_rows(context, body))
    if new_rows:
        bank_import = BankImport(
            **body.model_dump(exclude={"rows"}),
            first_date=min(row.date for row in new_rows),
            last_date=max(row.date for row in new_rows),
            row_count=len(new_rows),
        )
        context.add_row(bank_import)
        shared_values = {"import_id": body.id, "account": body.account, "is_matched": False}
        records = [
            row.model_dump() | shared_values | {"sequence": context.generate_sequence()}
            for row in new_rows
        ]
        context.insert_records(BankTxn, records)
    return BankImportResult(
        added_count=len(new_rows), duplicate_count=len(body.rows) - len(new_rows)
    )


def list_overlapping_rows(context: ReadContext, body: BankImportCreate) -> list[StatementRow]:
    txns = BANK_TXNS.table.c
    statement = select(*(txns[name] for name in StatementRow.model_fields)).where(
        txns.company_id == context.company.id,
        txns.account == body.account,
        txns.date.in_({row.date for row in body.rows}),
    )
    return [StatementRow(**record) for record in context.fetch_rows(statement)]


def delete_import(context: WriteContext, import_id: UUID) -> DeletedRecord:
    """Remove an import with its rows, such as a statement of the wrong account."""
    bank_import = context.get_row(BankImport, import_id)
    statement = context.select_rows(BankTxn).where(BankTxn.import_id == import_id)
    for txn in context.session.exec(statement).all():
        if txn.is_matched:
            raise ConflictError("Some entries of this statement are matched. Unmatch them first.")
        context.session.delete(txn)
    context.session.flush()
    context.delete_row(bank_import)
    return DeletedRecord(id=import_id)

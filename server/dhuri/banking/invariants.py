from collections.abc import Iterator

from sqlalchemy import case, func, select

from dhuri.banking.entities import BANK_TXNS
from dhuri.banking.models import BankMatch
from dhuri.core.context import ReadContext
from dhuri.ledger.entities import LEDGER_ENTRIES


def check_bank_matches(context: ReadContext) -> Iterator[str]:
    txns, ledger = BANK_TXNS.table.c, LEDGER_ENTRIES.table.c
    expected = func.max(case((txns.is_matched, txns.amount), else_=0))
    actual = func.coalesce(func.sum(ledger.debit - ledger.credit), 0)
    statement = (
        select(txns.id, expected.label("expected"), actual.label("actual"))
        .select_from(BANK_TXNS.table.outerjoin(BankMatch.__table__).outerjoin(LEDGER_ENTRIES.table))
        .where(txns.company_id == context.company.id)
        .group_by(txns.id)
        .having(expected != actual)
    )
    for row in context.fetch_rows(statement):
        yield f"bank txn {row['id']}: matches sum to {row['actual']}, expected {row['expected']}"

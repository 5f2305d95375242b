"""A party's lines in opening balance journals.

A line whose journal has a `reference` is one old bill with that number. Any other line is a total,
which opening documents itemise.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.ledger.models import Journal, JournalKind, OpenItem, VoucherStatus

IS_OPENING_BALANCE = col(Journal.kind) == JournalKind.OPENING_BALANCE
IS_OPENING_TOTAL = IS_OPENING_BALANCE & (col(Journal.reference) == "")
IS_OPENING_BILL = IS_OPENING_BALANCE & (col(Journal.reference) != "")


def list_journal_items(
    context: ReadContext, party_id: UUID, condition: ColumnElement[bool]
) -> Sequence[OpenItem]:
    """Return the party's lines, in every branch, of the posted journals that match `condition`."""
    statement = (
        context.select_company_rows(OpenItem)
        .join(Journal, col(Journal.id) == OpenItem.ref_id)
        .where(OpenItem.party_id == party_id, Journal.status == VoucherStatus.POSTED, condition)
    )
    return context.session.exec(statement.order_by(col(OpenItem.id))).all()

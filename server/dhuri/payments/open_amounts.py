"""One view of what can be settled: invoices, bills and notes, and the ledger's open items."""

import datetime
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Subquery, case, literal, select, union_all
from sqlmodel import col
from sqlmodel.sql.expression import SelectOfScalar

from dhuri.core.context import ReadContext
from dhuri.core.errors import ConflictError, NotFoundError
from dhuri.core.index_hints import force_index
from dhuri.core.money import format_money
from dhuri.documents.entities import DOCUMENTS
from dhuri.documents.kinds import SALES_KINDS, SETTLED_KINDS
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.settlement import settle_document
from dhuri.documents.statuses import OPEN_STATUSES
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.entities import OPEN_ITEMS
from dhuri.ledger.models import OpenItem
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.ledger.posting import PARTY_ACCOUNTS, LedgerLine, PostingSource

DEBIT_KINDS = (DocumentKind.INVOICE, DocumentKind.DEBIT_NOTE)
KINDS_BY_ACCOUNT = {
    AccountCode.RECEIVABLE: SETTLED_KINDS & SALES_KINDS,
    AccountCode.PAYABLE: SETTLED_KINDS - SALES_KINDS,
}


@dataclass(frozen=True)
class OpenAmount:
    row: Document | OpenItem

    @property
    def account(self) -> str:
        if isinstance(self.row, OpenItem):
            return self.row.account
        return AccountCode.RECEIVABLE if self.row.kind in SALES_KINDS else AccountCode.PAYABLE

    @property
    def sign(self) -> int:
        """1 for a debit to the party, and -1 for a credit."""
        row = self.row
        is_debit = row.amount > 0 if isinstance(row, OpenItem) else row.kind in DEBIT_KINDS
        return 1 if is_debit else -1

    @property
    def outstanding_amount(self) -> Decimal:
        row = self.row
        return abs(row.open_amount) if isinstance(row, OpenItem) else row.outstanding_amount

    def settle_amount(self, amount: Decimal, field: str) -> None:
        """A negative `amount` releases an earlier settlement."""
        if isinstance(self.row, Document):
            settle_document(self.row, amount, field)
        elif amount > self.outstanding_amount:
            raise ConflictError(
                f"{self.row.number} has only {format_money(self.outstanding_amount)} outstanding.",
                code="exceeds_outstanding",
                field=field,
            )
        else:
            self.row.open_amount -= self.sign * amount

    def build_clearing_line(self, amount: Decimal) -> LedgerLine:
        return LedgerLine(self.account, -self.sign * amount, self.row.branch_id, self.row.party_id)

    def build_posting_source(self, business_date: datetime.date, narration: str) -> PostingSource:
        row = self.row
        reference = (
            (row.ref_type, row.ref_id) if isinstance(row, OpenItem) else ("document", row.id)
        )
        return PostingSource(*reference, business_date, row.number, narration)


def select_documents(context: ReadContext) -> SelectOfScalar[Document]:
    """Leave out the documents whose amounts the caller may not see."""
    statement = context.select_rows(Document)
    if context.caller.has_permission(STOCK_VIEW_COST):
        return statement
    return statement.where(col(Document.kind).in_(SALES_KINDS))


def get_open_amounts(
    context: ReadContext, row_ids: Collection[UUID], field: str | None = None
) -> dict[UUID, OpenAmount]:
    """Resolve ids of documents and open items, settled or not, in the caller's scope."""
    if not row_ids:
        return {}
    rows: list[Document | OpenItem] = [
        *context.session.exec(select_documents(context).where(col(Document.id).in_(row_ids))),
        *context.session.exec(context.select_rows(OpenItem).where(col(OpenItem.id).in_(row_ids))),
    ]
    open_amounts = {row.id: OpenAmount(row) for row in rows}
    if open_amounts.keys() != set(row_ids):
        raise NotFoundError("This invoice, bill or entry was not found.", field=field)
    return open_amounts


def list_oldest_open_amounts(context: ReadContext, party_id: UUID, sign: int) -> list[OpenAmount]:
    """Return the party's outstanding debits (`sign` 1) or credits (-1), oldest first."""
    document_statement = select_documents(context).where(
        Document.party_id == party_id,
        col(Document.kind).in_(SETTLED_KINDS),
        col(Document.status).in_(OPEN_STATUSES),
    )
    item_statement = context.select_rows(OpenItem).where(
        OpenItem.party_id == party_id, OpenItem.open_amount != 0
    )
    rows: list[Document | OpenItem] = [
        *context.session.exec(document_statement),
        *context.session.exec(item_statement),
    ]
    open_amounts = map(OpenAmount, sorted(rows, key=lambda row: (row.date, row.id)))
    return [entry for entry in open_amounts if entry.sign == sign and entry.outstanding_amount > 0]


def select_outstanding_rows(
    context: ReadContext, accounts: Collection[AccountCode] = PARTY_ACCOUNTS
) -> Subquery:
    """Select everything unsettled on `accounts`. `amount` is positive for a debit."""
    return union_all(*select_outstanding_sources(context, accounts)).subquery()


def select_outstanding_sources(
    context: ReadContext, accounts: Collection[AccountCode]
) -> tuple[Select[Any], Select[Any]]:
    """Return the documents and the open items of `select_outstanding_rows`."""
    documents, items = DOCUMENTS.table.c, OPEN_ITEMS.table.c
    outstanding = documents.total - documents.tds - documents.settled_amount
    account = case(
        (documents.kind.in_(SALES_KINDS), AccountCode.RECEIVABLE.value),
        else_=AccountCode.PAYABLE.value,
    )
    shared_names = ("party_id", "branch_id", "number", "date", "due_date")
    document_statement = select(
        *(documents[name] for name in shared_names),
        literal("document").label("ref_type"),
        documents.id.label("ref_id"),
        account.label("account"),
        case((documents.kind.in_(DEBIT_KINDS), outstanding), else_=-outstanding).label("amount"),
    ).where(
        documents.company_id == context.company.id,
        documents.status.in_(OPEN_STATUSES),
        documents.kind.in_([kind for code in accounts for kind in KINDS_BY_ACCOUNT[code]]),
        outstanding != 0,
    )
    item_statement = select(
        *(items[name] for name in shared_names),
        items.ref_type,
        items.ref_id,
        items.account,
        items.open_amount.label("amount"),
    ).where(
        items.company_id == context.company.id, items.open_amount != 0, items.account.in_(accounts)
    )
    # For `open_amount != 0` MySQL would scan all of the company's items, although few are open.
    index_name = "ix_open_items_company_id_open_amount"
    return document_statement, force_index(item_statement, OPEN_ITEMS.table, index_name)

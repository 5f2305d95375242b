"""What was unsettled on a given date, rebuilt from the ledger.

Each record starts from its ledger entries. Every adjustment moves an amount between two records of
one party, branch and account, so the rows always sum to the ledger balance.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, Subquery, case, func, null, or_, select, union_all

from dhuri.core.context import ReadContext
from dhuri.core.reports import ReportParams
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import Document
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import Journal, LedgerEntry, OpenItem
from dhuri.payments.models import Payment, PaymentAllocation, SetOff
from dhuri.payments.open_amounts import DEBIT_KINDS, KINDS_BY_ACCOUNT

documents, items = Document.__table__.c, OpenItem.__table__.c


@dataclass(frozen=True)
class DatedAmountQueries:
    """Each part selects `party_id`, `ref_id`, `line_due_date` and `amount` (positive for a debit).

    `line_due_date` separates the lines of one journal, and is NULL for any other record.
    """

    context: ReadContext
    params: ReportParams
    account: AccountCode

    def select_outstanding_rows(self) -> Subquery:
        """Select the records of the chosen branches that were unsettled on `params.end_date`."""
        parts = [self.select_entries(), *self.select_journal_lines(), *self.select_settlements()]
        changes = union_all(*parts).subquery().c
        key_columns = changes["party_id", "ref_id", "line_due_date"]
        net_amount = func.sum(changes.amount)
        amounts = (
            select(*key_columns, net_amount.label("amount"))
            .group_by(*key_columns)
            .having(net_amount != 0)
            .subquery()
        )

        def select_field(name: str, document_value: Any) -> ColumnElement[Any]:
            item_value = select(func.min(items[name])).where(
                items.ref_id == amounts.c.ref_id, items.party_id == amounts.c.party_id
            )
            return case(
                (documents.id.is_(None), item_value.scalar_subquery()), else_=document_value
            )

        due_date = select_field("due_date", documents.due_date)
        records = (
            select(*amounts.c["party_id", "ref_id", "amount"])
            .add_columns(
                select_field("ref_type", "document").label("ref_type"),
                select_field("number", documents.number).label("number"),
                func.coalesce(amounts.c.line_due_date, due_date).label("due_date"),
            )
            .outerjoin_from(amounts, Document.__table__, documents.id == amounts.c.ref_id)
            .subquery()
        ).c
        record_columns = records["party_id", "ref_id", "ref_type", "number", "due_date"]
        record_amount = func.sum(records.amount)
        return (
            select(*record_columns, record_amount.label("amount"))
            .group_by(*record_columns)
            .having(record_amount != 0)
            .subquery()
        )

    def build_conditions(self, columns: Any) -> list[ColumnElement[bool]]:
        return [
            columns.company_id == self.context.company.id,
            columns.account == self.account,
            columns.date <= self.params.end_date,
            self.params.build_branch_filter(self.context, columns.branch_id),
        ]

    def select_entries(self) -> Select[Any]:
        entries = LedgerEntry.__table__.c
        return select(
            *entries["party_id", "ref_id"],
            null().label("line_due_date"),
            (entries.debit - entries.credit).label("amount"),
        ).where(*self.build_conditions(entries))

    def select_journal_lines(self) -> list[Select[Any]]:
        """Split a journal, whose ledger entries are netted by party, into its due dates."""
        journals = Journal.__table__.c
        statement = (
            select(items.party_id, items.ref_id)
            .join(Journal.__table__, journals.id == items.ref_id)
            .where(*self.build_conditions(items))
            .where(or_(journals.reversed_on.is_(None), journals.reversed_on > self.params.end_date))
        )
        return [
            statement.add_columns(items.due_date, items.amount),
            statement.add_columns(null(), -items.amount),
        ]

    def select_settlements(self) -> list[Select[Any]]:
        """Settle in the target's branch and account, where the clearing posting puts the source."""
        links = self.select_settlement_links()
        source_items = OpenItem.__table__.alias()
        party_id, branch_id, target_date = (
            func.coalesce(documents[name], items[name])
            for name in ("party_id", "branch_id", "date")
        )
        statement = (
            select(party_id)
            .select_from(links)
            .outerjoin(Document.__table__, documents.id == links.c.target_id)
            .outerjoin(OpenItem.__table__, items.id == links.c.target_id)
            .outerjoin(source_items, source_items.c.id == links.c.source_id)
            .where(
                documents.kind.in_(KINDS_BY_ACCOUNT[self.account])
                | (items.account == self.account),
                target_date <= self.params.end_date,
                self.params.build_branch_filter(self.context, branch_id),
            )
        )
        is_debit = documents.kind.in_(DEBIT_KINDS) | (items.amount > 0)
        settled_amount = case((is_debit, links.c.amount), else_=-links.c.amount)
        return [
            statement.add_columns(
                func.coalesce(columns.ref_id, record_id),
                case((columns.ref_type == Journal.ref_type, columns.due_date)),
                sign * settled_amount,
            )
            for columns, record_id, sign in (
                (items, links.c.target_id, -1),
                (source_items.c, links.c.source_id, 1),
            )
        ]

    def select_settlement_links(self) -> Subquery:
        """Select `source_id`, `target_id` and `amount` of set-offs, allocations and notes."""
        set_offs, payments = SetOff.__table__.c, Payment.__table__.c
        allocations = PaymentAllocation.__table__.c
        allocation_target_id = func.coalesce(allocations.document_id, allocations.open_item_id)

        def build_scope(columns: Any) -> list[ColumnElement[bool]]:
            return [
                columns.company_id == self.context.company.id,
                columns.date <= self.params.end_date,
            ]

        return union_all(
            select(*set_offs["source_id", "target_id", "amount"]).where(*build_scope(set_offs)),
            select(payments.id, allocation_target_id, allocations.amount).where(
                *build_scope(payments), allocations.payment_id == payments.id
            ),
            select(*documents["id", "source_doc_id", "applied_amount"]).where(
                *build_scope(documents),
                documents.kind.in_(NOTE_KINDS),
                documents.applied_amount > 0,
            ),
        ).subquery()

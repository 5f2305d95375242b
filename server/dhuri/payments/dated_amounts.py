"""What was unsettled on a given date, worked back from today's open records.

Later ledger entries and settlements are undone for the records that existed on that date, so the
rows sum to the ledger balance of that date.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import CTE, ColumnElement, Select, Subquery, case, func, null, select, union_all

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.reports import ReportParams
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import DOCUMENT_TAX_INDEX, Document
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import (
    ACCOUNT_ENTRY_INDEX,
    OPEN_ITEM_DATE_INDEX,
    Journal,
    LedgerEntry,
    OpenItem,
)
from dhuri.payments.models import ALLOCATION_DATE_INDEX, PaymentAllocation, SetOff
from dhuri.payments.open_amounts import DEBIT_KINDS, KINDS_BY_ACCOUNT, select_outstanding_rows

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
        parts = [
            self.select_open_records(),
            self.select_later_entries(),
            *self.select_reversed_journal_lines(),
            *self.select_later_settlements(),
        ]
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
            self.params.build_branch_filter(self.context, columns.branch_id),
        ]

    def select_open_records(self) -> Select[Any]:
        rows = select_outstanding_rows(self.context, [self.account]).c
        line_due_date = case((rows.ref_type == Journal.ref_type, rows.due_date))
        return select(
            *rows["party_id", "ref_id"], line_due_date.label("line_due_date"), rows.amount
        ).where(
            rows.date <= self.params.end_date,
            self.params.build_branch_filter(self.context, rows.branch_id),
        )

    def select_later_entries(self) -> Select[Any]:
        """Undo the reversals and clearing postings of records that existed on the date."""
        entries, end_date = LedgerEntry.__table__.c, self.params.end_date
        later_document_ids = select(documents.id).where(
            documents.company_id == self.context.company.id,
            documents.kind.in_(KINDS_BY_ACCOUNT[self.account]),
            documents.date > end_date,
        )
        later_voucher_ids = select(items.ref_id).where(
            items.company_id == self.context.company.id, items.date > end_date
        )
        later_ids = union_all(
            force_index(later_document_ids, Document.__table__, DOCUMENT_TAX_INDEX),
            force_index(later_voucher_ids, OpenItem.__table__, OPEN_ITEM_DATE_INDEX),
        ).subquery()
        statement = (
            select(*entries["party_id", "ref_id"], null(), entries.credit - entries.debit)
            .outerjoin(later_ids, later_ids.c.id == entries.ref_id)
            .where(*self.build_conditions(entries), entries.date > end_date)
            .where(later_ids.c.id.is_(None))
        )
        return force_index(statement, LedgerEntry.__table__, ACCOUNT_ENTRY_INDEX)

    def select_reversed_journal_lines(self) -> list[Select[Any]]:
        """Split a journal's reversal, whose entries are netted by party, into its due dates."""
        journals, end_date = Journal.__table__.c, self.params.end_date
        statement = (
            select(items.party_id, items.ref_id)
            .join(Journal.__table__, journals.id == items.ref_id)
            .where(*self.build_conditions(items), journals.company_id == self.context.company.id)
            .where(journals.date <= end_date, journals.reversed_on > end_date)
        )
        return [
            statement.add_columns(items.due_date, items.amount),
            statement.add_columns(null(), -items.amount),
        ]

    def select_later_settlements(self) -> list[Select[Any]]:
        """Undo each in the target's branch and account, to which its source was cleared."""
        links = self.select_settlement_links()
        source_documents, source_items = Document.__table__.alias(), OpenItem.__table__.alias()
        party_id, branch_id, target_date = (
            func.coalesce(documents[name], items[name])
            for name in ("party_id", "branch_id", "date")
        )
        source_date = func.coalesce(source_documents.c.date, source_items.c.date)
        statement = (
            select(party_id)
            .select_from(links)
            .outerjoin(Document.__table__, documents.id == links.c.target_id)
            .outerjoin(OpenItem.__table__, items.id == links.c.target_id)
            .outerjoin(source_documents, source_documents.c.id == links.c.source_id)
            .outerjoin(source_items, source_items.c.id == links.c.source_id)
            .where(
                documents.kind.in_(KINDS_BY_ACCOUNT[self.account])
                | (items.account == self.account),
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
            ).where(record_date <= self.params.end_date)
            for columns, record_id, record_date, sign in (
                (items, links.c.target_id, target_date, 1),
                (source_items.c, links.c.source_id, source_date, -1),
            )
        ]

    def select_settlement_links(self) -> CTE:
        """Select `source_id`, `target_id` and `amount` of later set-offs, allocations and notes."""
        set_offs, allocations = SetOff.__table__.c, PaymentAllocation.__table__.c
        company_id, end_date = self.context.company.id, self.params.end_date
        bills = Document.__table__.alias().c
        allocation_target_id = func.coalesce(allocations.document_id, allocations.open_item_id)
        allocation_links = select(
            allocations.payment_id, allocation_target_id, allocations.amount
        ).where(
            allocations.company_id == company_id,
            (allocations.payment_date > end_date) != (allocations.target_date > end_date),
        )
        return union_all(
            select(*set_offs["source_id", "target_id", "amount"]).where(
                set_offs.company_id == company_id, set_offs.date > end_date
            ),
            force_index(allocation_links, PaymentAllocation.__table__, ALLOCATION_DATE_INDEX),
            select(*documents["id", "source_doc_id", "applied_amount"]).where(
                documents.company_id == company_id,
                documents.kind.in_(NOTE_KINDS & KINDS_BY_ACCOUNT[self.account]),
                documents.applied_amount > 0,
                bills.id == documents.source_doc_id,
                (documents.date > end_date) != (bills.date > end_date),
            ),
        ).cte()

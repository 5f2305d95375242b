"""The documents-issued table of GSTR-1: each run of consecutive numbers, with its cancellations."""

from enum import IntEnum
from itertools import groupby

from sqlalchemy import case, literal, select

from dhuri.core.context import ReadContext
from dhuri.core.tables import Record
from dhuri.documents.models import DocumentKind, DocumentStatus
from dhuri.gst_returns.outward import (
    IS_CREDIT_NOTE,
    IS_TAXED_TRANSFER,
    OUTWARD_KINDS,
    build_period_filter,
    documents,
    select_from_tax_index,
)
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.job_work.models import JobCard, JobChallan
from dhuri.ledger.models import VoucherStatus
from dhuri.payments.models import Expense


class Nature(IntEnum):
    """The portal's `doc_num`."""

    INVOICE = 1
    SELF_INVOICE = 2
    CREDIT_NOTE = 5
    JOB_WORK_CHALLAN = 9
    OTHER_CHALLAN = 12


NATURE_LABELS = {
    Nature.INVOICE: "Invoices for outward supply",
    Nature.SELF_INVOICE: "Invoices for inward supply from unregistered person",
    Nature.CREDIT_NOTE: "Credit notes",
    Nature.JOB_WORK_CHALLAN: "Delivery challans for job work",
    Nature.OTHER_CHALLAN: "Other delivery challans",
}


def list_issued_numbers(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    nature = case(
        ((documents.kind == DocumentKind.INVOICE) | IS_TAXED_TRANSFER, Nature.INVOICE.value),
        (IS_CREDIT_NOTE, Nature.CREDIT_NOTE.value),
        else_=Nature.OTHER_CHALLAN.value,
    )
    is_cancelled = documents.status == DocumentStatus.CANCELLED
    document_numbers = select_from_tax_index(
        nature.label("nature"), documents.number, is_cancelled.label("is_cancelled")
    ).where(
        build_period_filter(context, period),
        documents.kind.in_([*OUTWARD_KINDS, DocumentKind.DELIVERY_CHALLAN]),
        documents.has_series_number,
    )
    challans, cards = JobChallan.__table__.c, JobCard.__table__.c
    challan_numbers = select(
        literal(Nature.JOB_WORK_CHALLAN.value), challans.number, challans.is_reversed
    ).where(
        challans.company_id == context.company.id,
        challans.date.between(period.start_date, period.end_date),
        challans.branch_gstin == period.gstin,
        challans.is_issued,
        cards.id == challans.job_card_id,
        context.caller.build_branch_filter(cards.branch_id),
    )
    return context.fetch_rows(document_numbers.union_all(challan_numbers))


def list_self_invoice_numbers(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    nature = literal(Nature.SELF_INVOICE.value).label("nature")
    is_cancelled = documents.status == DocumentStatus.CANCELLED
    bill_numbers = select_from_tax_index(
        nature, documents.self_invoice_number.label("number"), is_cancelled.label("is_cancelled")
    ).where(
        build_period_filter(context, period),
        documents.kind == DocumentKind.PURCHASE_BILL,
        documents.is_reverse_charge,
        documents.self_invoice_number != "",
    )
    expenses = Expense.__table__.c
    expense_numbers = select(
        nature, expenses.self_invoice_number, expenses.status == VoucherStatus.REVERSED
    ).where(
        expenses.company_id == context.company.id,
        expenses.date.between(period.start_date, period.end_date),
        expenses.branch_gstin == period.gstin,
        expenses.self_invoice_number != "",
        context.caller.build_branch_filter(expenses.branch_id),
    )
    return context.fetch_rows(bill_numbers.union_all(expense_numbers))


def list_number_ranges(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    rows = list_issued_numbers(context, period) + list_self_invoice_numbers(context, period)
    for row in rows:
        series, sequence = row["number"].rsplit("/", 1)
        row.update(series=(row["nature"], series), sequence=int(sequence))
    rows.sort(key=lambda row: (row["series"], row["sequence"]))
    # Within a consecutive run, sequence minus index is constant.
    runs = groupby(enumerate(rows), lambda pair: (pair[1]["series"], pair[1]["sequence"] - pair[0]))
    return [describe_range([row for _, row in run]) for _, run in runs]


def describe_range(rows: list[Record]) -> Record:
    return {
        "nature": rows[0]["nature"],
        "label": NATURE_LABELS[rows[0]["nature"]],
        "first_number": rows[0]["number"],
        "last_number": rows[-1]["number"],
        "total_count": len(rows),
        "cancelled_count": sum(row["is_cancelled"] for row in rows),
    }

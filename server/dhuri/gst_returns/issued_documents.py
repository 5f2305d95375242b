"""The documents-issued table of GSTR-1: each run of consecutive numbers, with its cancellations."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from enum import IntEnum
from typing import Any

from sqlalchemy import Select, case, func, literal, select, union_all

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.tables import Record
from dhuri.documents.models import DOCUMENT_LIST_INDEX, Document, DocumentKind, DocumentStatus
from dhuri.documents.tax_totals import IS_TAXED_TRANSFER
from dhuri.gst_returns.outward import (
    IS_CREDIT_NOTE,
    OUTWARD_KINDS,
    build_period_filter,
    documents,
    select_from_tax_index,
)
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.job_work.models import JobCard, JobChallan
from dhuri.job_work.report_queries import force_challan_dates
from dhuri.ledger.models import VoucherStatus
from dhuri.payments.models import Expense

EXPENSE_DATE_INDEX = "ix_expenses_company_id_date"


class Nature(IntEnum):
    """The portal's `doc_num`."""

    INVOICE = 1
    SELF_INVOICE = 2
    CREDIT_NOTE = 5
    JOB_WORK_CHALLAN = 9
    OTHER_CHALLAN = 12


SeriesKey = tuple[Nature, str]
"""(nature, the part of a number before its last slash)"""
IssuedNumber = tuple[int, bool]
"""(sequence, is_cancelled)"""

NATURE_LABELS = {
    Nature.INVOICE: "Invoices for outward supply",
    Nature.SELF_INVOICE: "Invoices for inward supply from unregistered person",
    Nature.CREDIT_NOTE: "Credit notes",
    Nature.JOB_WORK_CHALLAN: "Delivery challans for job work",
    Nature.OTHER_CHALLAN: "Other delivery challans",
}


def select_issued_numbers(context: ReadContext, period: ReturnPeriod) -> list[Select[Any]]:
    nature = case(
        ((documents.kind == DocumentKind.INVOICE) | IS_TAXED_TRANSFER, Nature.INVOICE.value),
        (IS_CREDIT_NOTE, Nature.CREDIT_NOTE.value),
        else_=Nature.OTHER_CHALLAN.value,
    )
    is_cancelled = documents.status == DocumentStatus.CANCELLED
    document_numbers = select(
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
    return [
        force_index(document_numbers, Document.__table__, DOCUMENT_LIST_INDEX),
        force_challan_dates(challan_numbers),
    ]


def select_self_invoice_numbers(context: ReadContext, period: ReturnPeriod) -> list[Select[Any]]:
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
    return [bill_numbers, force_index(expense_numbers, Expense.__table__, EXPENSE_DATE_INDEX)]


def fetch_series(context: ReadContext, period: ReturnPeriod) -> dict[SeriesKey, list[IssuedNumber]]:
    numbers = union_all(
        *select_issued_numbers(context, period), *select_self_invoice_numbers(context, period)
    ).subquery()
    keys = numbers.c["nature", "is_cancelled"]
    # This is faster than a row for each number, or a window function. Every number is from a
    # series, and `SeriesPrefix` allows no comma.
    statement = select(*keys, func.group_concat(numbers.c.number)).group_by(*keys)
    series: dict[SeriesKey, list[IssuedNumber]] = defaultdict(list)
    for nature, is_cancelled, joined_numbers in context.execute_query(statement):
        for number in joined_numbers.split(","):
            prefix, _, sequence = number.rpartition("/")
            series[nature, prefix].append((int(sequence), is_cancelled))
    return series


def split_consecutive_runs(numbers: Iterable[IssuedNumber]) -> Iterable[list[IssuedNumber]]:
    runs: dict[int, list[IssuedNumber]] = defaultdict(list)
    for index, (sequence, is_cancelled) in enumerate(sorted(numbers)):
        # Within a consecutive run, `sequence` minus `index` is constant.
        runs[sequence - index].append((sequence, is_cancelled))
    return runs.values()


def list_number_ranges(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    return [
        describe_range(nature, prefix, run)
        for (nature, prefix), numbers in sorted(fetch_series(context, period).items())
        for run in split_consecutive_runs(numbers)
    ]


def describe_range(nature: Nature, prefix: str, run: Sequence[IssuedNumber]) -> Record:
    (first_sequence, _), (last_sequence, _) = run[0], run[-1]
    return {
        "nature": nature,
        "label": NATURE_LABELS[nature],
        "first_number": f"{prefix}/{first_sequence:04}",
        "last_number": f"{prefix}/{last_sequence:04}",
        "total_count": len(run),
        "cancelled_count": sum(is_cancelled for _, is_cancelled in run),
    }

"""The documents-issued table of GSTR-1: each run of consecutive numbers, with its cancellations."""

from enum import IntEnum
from typing import Any

from sqlalchemy import Integer, Select, case, cast, func, literal, select, union_all

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.tables import Record
from dhuri.documents.models import DOCUMENT_LIST_INDEX, Document, DocumentKind, DocumentStatus
from dhuri.documents.tax_totals import IS_TAXED_TRANSFER
from dhuri.gst_returns.models import BINARY_COLLATION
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


def list_number_ranges(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    numbers = (
        union_all(
            *select_issued_numbers(context, period), *select_self_invoice_numbers(context, period)
        )
        .subquery()
        .c
    )
    # The column's own collation is slow to sort by.
    number = numbers.number.collate(BINARY_COLLATION)
    suffix = func.substring_index(number, "/", -1)
    prefix_length = func.char_length(number) - func.char_length(suffix)
    prefix, sequence = func.left(number, prefix_length), cast(suffix, Integer)
    # Within a consecutive run, sequence minus position is constant.
    position = func.row_number().over(order_by=(numbers.nature, prefix, sequence))
    rows = (
        select(
            *numbers["nature", "is_cancelled"],
            prefix.label("prefix"),
            sequence.label("sequence"),
            (sequence - cast(position, Integer)).label("run_key"),
        )
        .subquery()
        .c
    )
    statement = (
        select(rows.nature, rows.prefix, func.min(rows.sequence).label("first_sequence"))
        .add_columns(func.count().label("total_count"))
        .add_columns(func.count(case((rows.is_cancelled, 1))).label("cancelled_count"))
        .group_by(*rows["nature", "prefix", "run_key"])
        .order_by(rows.nature, rows.prefix, "first_sequence")
    )
    return [describe_range(run) for run in context.fetch_rows(statement)]


def describe_range(run: Record) -> Record:
    last_sequence = run["first_sequence"] + run["total_count"] - 1
    return {
        "nature": run["nature"],
        "label": NATURE_LABELS[run["nature"]],
        "first_number": f"{run['prefix']}{run['first_sequence']:04}",
        "last_number": f"{run['prefix']}{last_sequence:04}",
        "total_count": run["total_count"],
        "cancelled_count": run["cancelled_count"],
    }

"""What to correct or check before filing. Each problem links to the record that resolves it."""

from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ColumnElement, and_, case, func, select

from dhuri.core.context import ReadContext
from dhuri.core.reports import RecordLink
from dhuri.core.tables import Record
from dhuri.documents.kinds import SETTLED_KINDS
from dhuri.documents.models import Document, DocumentKind, DocumentStatus
from dhuri.documents.statuses import ISSUED_STATUSES, UNISSUED_STATUSES
from dhuri.gst_returns.gstr2b_reconciliation import reconcile_period
from dhuri.gst_returns.hsn import build_digit_count_column, build_hsn_column, describe_short_hsn
from dhuri.gst_returns.inward import select_inward_supplies
from dhuri.gst_returns.outward import (
    IS_CREDIT_NOTE,
    IS_EXPORT,
    build_outward_filter,
    build_period_filter,
    documents,
    lines,
)
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.gst_returns.schemas import Gstr2bStatus
from dhuri.gst_returns.settings import build_setting_column
from dhuri.parties.models import GstCategory, Party

GSTIN_RADIX = 36
DOCUMENT_COLUMNS = documents["id", "number", "date", "party_name"]


class Severity(StrEnum):
    """The values are user-facing."""

    ERROR = "Fix"
    WARNING = "Check"


def has_valid_check_character(gstin: str) -> bool:
    """The 15th character is a Luhn check character in base 36."""
    products = (int(char, GSTIN_RADIX) * (index % 2 + 1) for index, char in enumerate(gstin))
    return sum(sum(divmod(product, GSTIN_RADIX)) for product in products) % GSTIN_RADIX == 0


def list_problems(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    problems = [
        *iterate_document_problems(context, period),
        *iterate_hsn_problems(context, period),
        *iterate_credit_problems(context, period),
        *iterate_gstr2b_problems(context, period),
    ]
    return sorted(problems, key=lambda row: (row["severity"] != Severity.ERROR, row["date"]))


def build_problem(row: Record, severity: Severity, message: str) -> Record:
    return {
        "message": message,
        "severity": severity,
        "number": row["number"],
        "date": row["date"],
        "party_name": row.get("party_name") or row.get("supplier_name"),
        "link": RecordLink(row.get("ref_type", "document"), row["id"]),
    }


def build_missing_eway_bill_filter(context: ReadContext, state_code: str) -> ColumnElement[bool]:
    limit = build_setting_column(context, lambda setting: setting.eway_bill_limit, documents.date)
    state_limit = build_setting_column(
        context,
        lambda setting: Decimal(
            setting.state_eway_bill_limits.get(state_code, setting.eway_bill_limit)
        ),
        documents.date,
    )
    applicable_limit = case((documents.place_of_supply == state_code, state_limit), else_=limit)
    challans = Document.__table__.alias("challans").c
    has_moved_on_challan = (
        select(challans.id)
        .where(
            challans.id == lines.source_document_id, challans.kind == DocumentKind.DELIVERY_CHALLAN
        )
        .exists()
    )
    consignment_value = (
        select(func.sum(lines.taxable + lines.tax))
        .where(lines.document_id == documents.id, lines.gst_rate > 0, ~has_moved_on_challan)
        .scalar_subquery()
    )
    return and_(
        ~IS_CREDIT_NOTE,
        documents.eway_bill_number == "",
        documents.total > applicable_limit,
        consignment_value > applicable_limit,
    )


def iterate_document_problems(context: ReadContext, period: ReturnPeriod) -> Iterator[Record]:
    is_in_period = build_period_filter(context, period)
    is_outward = build_outward_filter(context, period)
    gstins = context.session.scalars(select(documents.party_gstin).where(is_outward).distinct())
    invalid_gstins = [gstin for gstin in gstins if gstin and not has_valid_check_character(gstin)]
    has_gstin = documents.party_gstin.is_not(None)
    has_goods = (
        select(lines.id).where(lines.document_id == documents.id, ~lines.is_service).exists()
    )
    parties = Party.__table__.c
    is_now_registered = (
        select(parties.id)
        .where(parties.id == documents.party_id, parties.gstin.is_not(None))
        .exists()
    )
    needs_irn = build_setting_column(
        context, lambda setting: setting.is_e_invoice_required, documents.date
    )
    errors = {
        "The buyer's GSTIN has a typing mistake.": [
            is_outward,
            documents.party_gstin.in_(invalid_gstins),
        ],
        "An SEZ buyer needs a GSTIN.": [
            is_outward,
            documents.gst_category == GstCategory.SEZ,
            ~has_gstin,
        ],
        "The e-invoice has no IRN yet.": [
            is_outward,
            needs_irn,
            has_gstin | IS_EXPORT,
            documents.irn == "",
        ],
    }
    warnings = {
        "Not approved yet, so it is left out of the return.": [
            is_in_period,
            documents.kind.in_(SETTLED_KINDS),
            documents.status.in_(UNISSUED_STATUSES),
        ],
        "Reported as unregistered, but the buyer now has a GSTIN.": [
            is_outward,
            ~has_gstin,
            ~IS_EXPORT,
            is_now_registered,
        ],
        "The export has no shipping bill.": [
            is_outward,
            IS_EXPORT,
            ~IS_CREDIT_NOTE,
            func.coalesce(documents.shipping_bill["number"].as_string(), "") == "",
            has_goods,
        ],
        "The goods are above the limit and have no e-way bill.": [
            is_outward,
            build_missing_eway_bill_filter(context, period.state_code),
            has_goods,
        ],
        "Cancelled here. Cancel its IRN on the portal too.": [
            is_in_period,
            documents.status == DocumentStatus.CANCELLED,
            documents.irn != "",
        ],
        "Its GST is in no return: the branch had no GSTIN.": [
            build_period_filter(context, replace(period, gstin=None)),
            documents.kind.in_(SETTLED_KINDS),
            documents.status.in_(ISSUED_STATUSES),
            documents.igst + documents.cgst > 0,
        ],
    }
    for severity, checks in ((Severity.ERROR, errors), (Severity.WARNING, warnings)):
        for message, conditions in checks.items():
            for row in context.fetch_rows(select(*DOCUMENT_COLUMNS).where(*conditions)):
                yield build_problem(row, severity, message)


def iterate_hsn_problems(context: ReadContext, period: ReturnPeriod) -> Iterator[Record]:
    """Yield one problem for each item, and one for each document with such a charge."""
    digit_count = build_digit_count_column(context)
    statement = select(
        *DOCUMENT_COLUMNS, lines.item_id, lines.name, digit_count.label("digit_count")
    ).where(
        lines.document_id == documents.id,
        build_outward_filter(context, period),
        func.char_length(build_hsn_column(context)) < digit_count,
    )
    rows = {row["item_id"] or row["id"]: row for row in context.fetch_rows(statement)}
    for row in rows.values():
        if row["item_id"]:
            row.update(ref_type="item", id=row["item_id"])
        yield build_problem(row, Severity.ERROR, describe_short_hsn(row))


def iterate_credit_problems(context: ReadContext, period: ReturnPeriod) -> Iterator[Record]:
    supplies = select_inward_supplies(context, period)
    statement = select(supplies).where(
        supplies.c.has_input_credit,
        ~supplies.c.is_reverse_charge,
        supplies.c.igst + supplies.c.cgst > 0,
    )
    for row in context.fetch_rows(statement):
        if not row["supplier_gstin"]:
            yield build_problem(row, Severity.ERROR, "Credit needs the supplier's GSTIN.")
        elif not has_valid_check_character(row["supplier_gstin"]):
            yield build_problem(row, Severity.WARNING, "The supplier's GSTIN has a typing mistake.")
        if not row["bill_number"]:
            yield build_problem(row, Severity.WARNING, "The supplier's bill number is missing.")
        if row["place_of_supply"] != period.state_code:
            message = "Supplied in another state, so credit may be refused."
            yield build_problem(row, Severity.WARNING, message)


def iterate_gstr2b_problems(context: ReadContext, period: ReturnPeriod) -> Iterator[Record]:
    for match in reconcile_period(context, period):
        if not match.bill or not match.bill["has_input_credit"]:
            continue
        if match.status == Gstr2bStatus.ONLY_IN_BOOKS:
            message = "The supplier has not reported this in GSTR-2B."
            yield build_problem(match.bill, Severity.WARNING, message)
        elif match.status == Gstr2bStatus.MISMATCHED:
            yield build_problem(match.bill, Severity.WARNING, f"{match.remark}.")

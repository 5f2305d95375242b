"""What to correct or check before filing. Each problem links to the record that resolves it."""

from dataclasses import replace
from decimal import Decimal
from itertools import chain
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, case, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.limits import MAX_EXPORT_ROW_COUNT
from dhuri.core.reports import PageRange, ReportResult, require_exportable_row_count
from dhuri.documents.kinds import SETTLED_KINDS
from dhuri.documents.models import Document, DocumentKind, DocumentStatus
from dhuri.documents.statuses import ISSUED_STATUSES, UNISSUED_STATUSES
from dhuri.documents.tax_totals import IS_EXPORT
from dhuri.gst_returns.checks import Check, ProblemCollector, Severity
from dhuri.gst_returns.gstr2b_reconciliation import reconcile_period
from dhuri.gst_returns.hsn import (
    build_digit_count_column,
    build_hsn_column,
    describe_short_hsn,
    find_short_codes,
)
from dhuri.gst_returns.inward import select_inward_supplies
from dhuri.gst_returns.outward import (
    IS_CREDIT_NOTE,
    OUTWARD_KINDS,
    build_outward_filter,
    build_period_filter,
    documents,
    lines,
    select_from_tax_index,
)
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.gst_returns.schemas import Gstr2bStatus
from dhuri.gst_returns.settings import build_setting_column
from dhuri.parties.models import GstCategory, Party

GSTIN_RADIX = 36
DOCUMENT_COLUMNS = documents["id", "number", "date", "party_name"]
CREDIT_FIELDS = (
    *("id", "ref_type", "number", "date", "supplier_name", "supplier_gstin", "bill_number"),
    *("place_of_supply", "has_input_credit", "is_reverse_charge", "igst", "cgst"),
)


def has_valid_check_character(gstin: str) -> bool:
    """The 15th character is a Luhn check character in base 36."""
    products = (int(char, GSTIN_RADIX) * (index % 2 + 1) for index, char in enumerate(gstin))
    return sum(sum(divmod(product, GSTIN_RADIX)) for product in products) % GSTIN_RADIX == 0


def list_invalid_gstins(context: ReadContext, statement: Select[Any]) -> list[str]:
    """`statement` selects one GSTIN column."""
    gstins = context.session.scalars(statement.distinct())
    return [gstin for gstin in gstins if gstin and not has_valid_check_character(gstin)]


def fetch_problem_page(context: ReadContext, period: ReturnPeriod, page: PageRange) -> ReportResult:
    """Return errors before warnings, each in date order."""
    problems = ProblemCollector(context, page.offset + (page.limit or MAX_EXPORT_ROW_COUNT))
    for run_checks in (
        check_unreported_documents,
        check_outward_documents,
        check_hsn_codes,
        check_input_credit,
        check_gstr2b_matches,
    ):
        run_checks(problems, period)
        if page.limit is None:
            require_exportable_row_count(problems.row_count)
    rows = sorted(
        chain.from_iterable(problems.row_sources),
        key=lambda row: (row["severity"] != Severity.ERROR, row["date"]),
    )
    return ReportResult(rows[page.offset : problems.row_limit], row_count=problems.row_count)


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
        .where(lines.document_id == documents.id, lines.gst_rate > 0)
        .where(lines.source_document_id.is_(None) | ~has_moved_on_challan)
        .scalar_subquery()
    )
    return and_(
        ~IS_CREDIT_NOTE,
        documents.eway_bill_number == "",
        documents.total > applicable_limit,
        consignment_value > applicable_limit,
    )


def check_unreported_documents(problems: ProblemCollector, period: ReturnPeriod) -> None:
    is_in_period = build_period_filter(problems.context, period)
    is_settled_kind = documents.kind.in_(SETTLED_KINDS)
    period_documents = select(*DOCUMENT_COLUMNS).where(is_in_period)
    unregistered_documents = select_from_tax_index(*DOCUMENT_COLUMNS).where(
        build_period_filter(problems.context, replace(period, gstin=None))
    )
    warnings = {
        "Not approved yet, so it is left out of the return.": period_documents.where(
            is_settled_kind, documents.status.in_(UNISSUED_STATUSES)
        ),
        "Cancelled here. Cancel its IRN on the portal too.": period_documents.where(
            documents.status == DocumentStatus.CANCELLED, documents.irn != ""
        ),
        "Its GST is in no return: the branch had no GSTIN.": unregistered_documents.where(
            is_settled_kind,
            documents.status.in_(ISSUED_STATUSES),
            documents.igst + documents.cgst > 0,
        ),
    }
    for message, statement in warnings.items():
        problems.run_checks(statement, [Check(Severity.WARNING, message, true())])


def check_outward_documents(problems: ProblemCollector, period: ReturnPeriod) -> None:
    context = problems.context
    is_outward = build_outward_filter(context, period)
    invalid_gstins = list_invalid_gstins(
        context, select_from_tax_index(documents.party_gstin).where(is_outward)
    )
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
    shipping_bill_number = func.coalesce(documents.shipping_bill["number"].as_string(), "")
    checks = [
        Check(
            Severity.ERROR,
            "The buyer's GSTIN has a typing mistake.",
            documents.party_gstin.in_(invalid_gstins),
        ),
        Check(
            Severity.ERROR,
            "An SEZ buyer needs a GSTIN.",
            and_(documents.gst_category == GstCategory.SEZ, ~has_gstin),
        ),
        Check(
            Severity.ERROR,
            "The e-invoice has no IRN yet.",
            and_(needs_irn, has_gstin | IS_EXPORT, documents.irn == ""),
        ),
        Check(
            Severity.WARNING,
            "Reported as unregistered, but the buyer now has a GSTIN.",
            and_(~has_gstin, ~IS_EXPORT, is_now_registered),
        ),
        Check(
            Severity.WARNING,
            "The export has no shipping bill.",
            and_(IS_EXPORT, ~IS_CREDIT_NOTE, shipping_bill_number == "", has_goods),
        ),
        Check(
            Severity.WARNING,
            "The goods are above the limit and have no e-way bill.",
            and_(build_missing_eway_bill_filter(context, period.state_code), has_goods),
        ),
    ]
    problems.run_checks(select_from_tax_index(*DOCUMENT_COLUMNS).where(is_outward), checks)


def check_hsn_codes(problems: ProblemCollector, period: ReturnPeriod) -> None:
    """Add one problem for each item with a short code, and for each document with such a charge."""
    context = problems.context
    short_codes = find_short_codes(context, period, OUTWARD_KINDS)
    if not short_codes:
        return
    digit_count = build_digit_count_column(context)
    statement = select_from_tax_index(
        *DOCUMENT_COLUMNS, lines.item_id, lines.name, digit_count.label("digit_count")
    ).where(
        lines.document_id == documents.id,
        build_outward_filter(context, period),
        lines.hsn.in_(short_codes),
        func.char_length(build_hsn_column(context)) < digit_count,
    )
    rows = {row["item_id"] or row["id"]: row for row in context.fetch_rows(statement)}
    for row in rows.values():
        if row["item_id"]:
            row.update(ref_type="item", id=row["item_id"])
        problems.add_problem(row, Severity.ERROR, describe_short_hsn(row))


def check_input_credit(problems: ProblemCollector, period: ReturnPeriod) -> None:
    supplies = select_inward_supplies(problems.context, period, CREDIT_FIELDS).c
    gstins = select_inward_supplies(problems.context, period, ["supplier_gstin"])
    statement = select(*supplies).where(
        supplies.has_input_credit, ~supplies.is_reverse_charge, supplies.igst + supplies.cgst > 0
    )
    checks = [
        Check(
            Severity.ERROR,
            "Credit needs the supplier's GSTIN.",
            func.coalesce(supplies.supplier_gstin, "") == "",
        ),
        Check(
            Severity.WARNING,
            "The supplier's GSTIN has a typing mistake.",
            supplies.supplier_gstin.in_(list_invalid_gstins(problems.context, select(gstins))),
        ),
        Check(
            Severity.WARNING, "The supplier's bill number is missing.", supplies.bill_number == ""
        ),
        Check(
            Severity.WARNING,
            "Supplied in another state, so credit may be refused.",
            supplies.place_of_supply != period.state_code,
        ),
    ]
    problems.run_checks(statement, checks)


def check_gstr2b_matches(problems: ProblemCollector, period: ReturnPeriod) -> None:
    for match in reconcile_period(problems.context, period):
        if not match.bill or not match.bill["has_input_credit"]:
            continue
        if match.status == Gstr2bStatus.ONLY_IN_BOOKS:
            message = "The supplier has not reported this in GSTR-2B."
            problems.add_problem(match.bill, Severity.WARNING, message)
        elif match.status == Gstr2bStatus.MISMATCHED:
            problems.add_problem(match.bill, Severity.WARNING, f"{match.remark}.")

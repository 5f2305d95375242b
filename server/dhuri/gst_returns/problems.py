"""What to correct or check before filing. Each problem links to the record that resolves it."""

from collections.abc import Collection
from dataclasses import replace
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, case, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.reports import PageRange, ReportResult, require_exportable_row_count
from dhuri.documents.kinds import SETTLED_KINDS
from dhuri.documents.models import (
    DOCUMENT_INWARD_INDEX,
    DOCUMENT_OUTWARD_INDEX,
    Document,
    DocumentStatus,
)
from dhuri.documents.statuses import ISSUED_STATUSES, UNISSUED_STATUSES
from dhuri.documents.tax_totals import IS_EXPORT
from dhuri.gst_returns.checks import Check, ProblemCollector, Severity
from dhuri.gst_returns.gstr2b_near_pairs import near_pairs
from dhuri.gst_returns.gstr2b_reconciliation import reconcile_period
from dhuri.gst_returns.hsn import (
    build_digit_count_column,
    build_hsn_column,
    describe_short_hsn,
    find_short_codes,
)
from dhuri.gst_returns.inward import Columns, list_inward_sources
from dhuri.gst_returns.models import BINARY_COLLATION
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
SUPPLY_FIELDS = ("id", "ref_type", "number", "date", "supplier_name")


def has_valid_check_character(gstin: str) -> bool:
    """The 15th character is a Luhn check character in base 36."""
    products = (int(char, GSTIN_RADIX) * (index % 2 + 1) for index, char in enumerate(gstin))
    return sum(sum(divmod(product, GSTIN_RADIX)) for product in products) % GSTIN_RADIX == 0


def list_invalid_gstins(context: ReadContext, period: ReturnPeriod) -> list[str]:
    """Read documents of every date, because an index gives their GSTINs without a scan."""
    _, *other_sources = list_inward_sources(context, period)
    statements = (
        select(documents.party_gstin, documents.company_id).where(
            documents.company_id == context.company.id
        ),
        *(source.select_fields(["supplier_gstin"]) for source in other_sources),
    )
    gstins = {
        gstin for statement in statements for gstin in context.session.scalars(statement.distinct())
    }
    return [gstin for gstin in gstins if gstin and not has_valid_check_character(gstin)]


def fetch_problem_page(context: ReadContext, period: ReturnPeriod, page: PageRange) -> ReportResult:
    """Return errors before warnings, each in date order."""
    problems, invalid_gstins = ProblemCollector(context), list_invalid_gstins(context, period)
    check_unreported_documents(problems, period)
    check_outward_documents(problems, period, invalid_gstins)
    check_hsn_codes(problems, period)
    check_input_credit(problems, period, invalid_gstins)
    row_count = problems.counts.total()
    if page.limit is None:
        require_exportable_row_count(row_count)
    return ReportResult(problems.fetch_page(page), row_count=row_count)


def select_documents(index_name: str) -> Select[Any]:
    return force_index(select(*DOCUMENT_COLUMNS), Document.__table__, index_name)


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
    return and_(
        ~IS_CREDIT_NOTE,
        documents.eway_bill_number == "",
        documents.consignment_value > applicable_limit,
    )


def check_unreported_documents(problems: ProblemCollector, period: ReturnPeriod) -> None:
    is_in_period = build_period_filter(problems.context, period)
    is_settled_kind = documents.kind.in_(SETTLED_KINDS)
    period_documents = select(*DOCUMENT_COLUMNS).where(is_in_period)
    unregistered_documents = select_documents(DOCUMENT_INWARD_INDEX).where(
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


def check_outward_documents(
    problems: ProblemCollector, period: ReturnPeriod, invalid_gstins: Collection[str]
) -> None:
    context = problems.context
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
    # No index holds JSON, so the subquery reads the whole row only of an export.
    exports = Document.__table__.alias("exports").c
    shipping_bill_number = (
        select(func.coalesce(exports.shipping_bill["number"].as_string(), ""))
        .where(exports.id == documents.id)
        .scalar_subquery()
    )
    checks = [
        Check(
            Severity.ERROR,
            "The buyer's GSTIN has a typing mistake.",
            documents.party_gstin.collate(BINARY_COLLATION).in_(invalid_gstins),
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
            build_missing_eway_bill_filter(context, period.state_code),
        ),
    ]
    is_outward = build_outward_filter(context, period)
    statement = select_documents(DOCUMENT_OUTWARD_INDEX).where(is_outward)
    problems.run_checks(statement, checks, documents.kind)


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


def check_input_credit(
    problems: ProblemCollector, period: ReturnPeriod, invalid_gstins: Collection[str]
) -> None:
    context = problems.context
    reconciliation = reconcile_period(context, period)
    for source in list_inward_sources(context, period, DOCUMENT_INWARD_INDEX):
        problems.run_checks(
            source.filter_rows(build_supplier_credit_filter).select_fields(SUPPLY_FIELDS),
            list_credit_checks(source.columns, period, invalid_gstins),
        )
    for source in reconciliation.unreported_sources:
        gstr2b_check = Check(
            Severity.WARNING,
            "The supplier has not reported this in GSTR-2B.",
            source.columns["has_input_credit"],
        )
        problems.run_checks(source.select_fields(SUPPLY_FIELDS), [gstr2b_check])
    mismatches = select(*near_pairs[*SUPPLY_FIELDS, "remark"]).where(
        reconciliation.is_near_pair, near_pairs.status == Gstr2bStatus.MISMATCHED.value
    )
    problems.run_checks(
        mismatches, [Check(Severity.WARNING, "{remark}.", near_pairs.has_input_credit)]
    )
    for match in reconciliation.matches:
        if match.status == Gstr2bStatus.MISMATCHED and match.entry["has_input_credit"]:
            problems.add_problem(match.entry, Severity.WARNING, f"{match.remark}.")


def build_supplier_credit_filter(supplies: Columns) -> ColumnElement[bool]:
    """Match the bills that claim credit for tax that the supplier charged."""
    return and_(
        supplies["has_input_credit"],
        supplies["has_tax"],
        ~supplies["is_reverse_charge"],
        supplies["is_bill"],
    )


def list_credit_checks(
    supplies: Columns, period: ReturnPeriod, invalid_gstins: Collection[str]
) -> list[Check]:
    return [
        Check(
            Severity.ERROR,
            "Credit needs the supplier's GSTIN.",
            func.coalesce(supplies["supplier_gstin"], "") == "",
        ),
        Check(
            Severity.WARNING,
            "The supplier's GSTIN has a typing mistake.",
            supplies["supplier_gstin"].collate(BINARY_COLLATION).in_(invalid_gstins),
        ),
        Check(
            Severity.WARNING,
            "The supplier's bill number is missing.",
            supplies["bill_number"] == "",
        ),
        Check(
            Severity.WARNING,
            "Supplied in another state, so credit may be refused.",
            supplies["place_of_supply"] != period.state_code,
        ),
    ]

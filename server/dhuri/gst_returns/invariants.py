from collections.abc import Iterator

from sqlalchemy import Subquery, case, select, true, union

from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.documents.tax_totals import IS_TAXED_TRANSFER
from dhuri.gst_returns.amounts import TAX_FIELDS
from dhuri.gst_returns.inward import expenses, select_inward_supplies
from dhuri.gst_returns.outward import documents, select_outward_documents, select_outward_lines
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.gst_returns.tax_history import sum_tax_by_month
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import LedgerEntry
from dhuri.payments.models import Expense

# Each is (account prefix, report name, source of its rows, boolean column that selects them).
COMPARISONS = (
    ("output", "GSTR-1", select_outward_lines, None),
    ("output", "the sales register", select_outward_documents, None),
    ("input", "the purchase register", select_inward_supplies, "has_input_credit"),
    ("reverse_charge", "the purchase register", select_inward_supplies, "is_reverse_charge"),
)


def check_gst_accounts(context: ReadContext) -> Iterator[str]:
    """Check that what documents and expenses posted to each GST account is reported, by month."""
    periods = [ReturnPeriod(gstin) for gstin in list_recorded_gstins(context)]
    for prefix, report_name, select_rows, flag_name in COMPARISONS:
        posted = sum_tax_by_month(context, select_postings(context, prefix))
        reports = []
        for period in periods:
            rows = select_rows(context, period)
            reports.append(
                sum_tax_by_month(context, rows, rows.c[flag_name] if flag_name else true())
            )
        for month in sorted(set(posted).union(*reports)):
            for tax in TAX_FIELDS:
                posted_tax = posted[month][tax] if month in posted else ZERO
                reported_tax = sum_decimals(
                    report[month][tax] for report in reports if month in report
                )
                if posted_tax != reported_tax:
                    yield (
                        f"account {prefix}_{tax} has postings of {posted_tax} in {month:%Y-%m}, "
                        f"{report_name} has {reported_tax}"
                    )


def list_recorded_gstins(context: ReadContext) -> list[str | None]:
    is_own_document = documents.company_id == context.company.id
    statement = union(
        select(documents.branch_gstin).where(is_own_document),
        select(documents.party_gstin).where(is_own_document, IS_TAXED_TRANSFER),
        select(expenses.branch_gstin).where(expenses.company_id == context.company.id),
    )
    return list(context.session.scalars(statement))


def select_postings(context: ReadContext, account_prefix: str) -> Subquery:
    entries = LedgerEntry.__table__.c
    accounts = {tax: AccountCode(f"{account_prefix}_{tax}") for tax in TAX_FIELDS}
    debit = entries.debit - entries.credit
    amount = debit if account_prefix == "input" else -debit
    amounts = [
        case((entries.account == account, amount), else_=0).label(tax)
        for tax, account in accounts.items()
    ]
    statement = select(entries.date, *amounts).where(
        entries.company_id == context.company.id,
        entries.account.in_(accounts.values()),
        entries.ref_type.in_(["document", Expense.ref_type]),
    )
    return statement.subquery()

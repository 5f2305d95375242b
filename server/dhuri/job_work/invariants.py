from collections.abc import Iterator

from sqlmodel import col, func, select

from dhuri.companies.numbering import check_series
from dhuri.core.context import ReadContext
from dhuri.documents.models import Document, DocumentStatus
from dhuri.inventory.models import StockBalance
from dhuri.job_work.card_posting import ISSUED_CHALLAN_SERIES, RECEIPT_SERIES
from dhuri.job_work.cards import JOB_CARD_SERIES
from dhuri.job_work.models import JobBilling, JobCard, JobChallan, JobMaterialLine


def check_held_stock(context: ReadContext) -> Iterator[str]:
    """The stock that a card holds equals the outstanding quantity of its material lines."""
    line_key = (col(JobMaterialLine.job_card_id), col(JobMaterialLine.item_id))
    outstanding_qty = func.sum(col(JobMaterialLine.qty) - JobMaterialLine.settled_qty)
    line_statement = (
        select(*line_key, outstanding_qty)
        .where(JobMaterialLine.company_id == context.company.id)
        .group_by(*line_key)
        .having(outstanding_qty != 0)
    )
    balance_statement = (
        select(col(JobCard.id), col(StockBalance.item_id), col(StockBalance.qty))
        .join_from(JobCard, StockBalance, col(StockBalance.holder_id) == JobCard.id)
        .where(JobCard.company_id == context.company.id, StockBalance.qty != 0)
    )
    line_totals = set(context.session.exec(line_statement))
    for card_id, item_id, qty in line_totals ^ set(context.session.exec(balance_statement)):
        yield f"job card {card_id}: qty {qty} of item {item_id} is in its lines or its stock only"


def check_billings(context: ReadContext) -> Iterator[str]:
    statement = (
        select(JobBilling.id, Document.number)
        .join(Document)
        .where(
            JobBilling.company_id == context.company.id,
            col(JobBilling.is_cancelled) != (col(Document.status) == DocumentStatus.CANCELLED),
        )
    )
    for billing_id, number in context.session.exec(statement):
        yield f"is_cancelled of job billing {billing_id} disagrees with the status of {number}"


def check_job_numbers(context: ReadContext) -> Iterator[str]:
    card_statement = select(JobCard.number).where(JobCard.company_id == context.company.id)
    card_numbers = [(None, number) for number in context.session.exec(card_statement)]
    yield from check_series(context, JOB_CARD_SERIES, card_numbers)
    for series, is_issued in ((ISSUED_CHALLAN_SERIES, True), (RECEIPT_SERIES, False)):
        statement = select(JobChallan.branch_gstin, JobChallan.number).where(
            JobChallan.company_id == context.company.id, JobChallan.is_issued == is_issued
        )
        yield from check_series(context, series, context.session.exec(statement).all())

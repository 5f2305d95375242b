"""The tables and filters that the job work reports share."""

from typing import Any

from sqlalchemy import ColumnElement, Select, Table, and_, select

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.reports import RecordLink, ReportParams
from dhuri.core.tables import Record
from dhuri.job_work.card_posting import JOB_CARD_REF_TYPE
from dhuri.job_work.models import JobCard, JobChallan, JobDirection, JobMaterialLine, JobReturnLine

SECTION = "Job work"

CARDS = JobCard.__table__
CHALLANS = JobChallan.__table__
MATERIAL_LINES = JobMaterialLine.__table__
RETURN_LINES = JobReturnLine.__table__

IS_OUTWARD = CARDS.c.direction == JobDirection.OUTWARD


def build_card_filter(context: ReadContext, params: ReportParams) -> ColumnElement[bool]:
    condition = and_(
        CARDS.c.company_id == context.company.id,
        params.build_branch_filter(context, CARDS.c.branch_id),
    )
    return and_(condition, CARDS.c.party_id == params.party_id) if params.party_id else condition


def force_challan_dates(statement: Select[Any]) -> Select[Any]:
    """Start a join of challans and cards from the challans' date range."""
    statement = force_index(statement, CHALLANS, "ix_job_challans_company_id_date")
    return force_index(statement, CARDS, "PRIMARY")


def select_period_lines(
    context: ReadContext, params: ReportParams, lines: Table, *columns: Any
) -> Select[Any]:
    statement = force_challan_dates(select_challan_lines(context, params, lines, *columns))
    return statement.where(CHALLANS.c.date.between(params.start_date, params.end_date))


def select_challan_lines(
    context: ReadContext, params: ReportParams, lines: Table, *columns: Any
) -> Select[Any]:
    """Select `columns` from `lines`, joined to their challans and cards, of any date."""
    statement = (
        select(*columns)
        .join_from(lines, CHALLANS, lines.c.challan_id == CHALLANS.c.id)
        .join(CARDS, lines.c.job_card_id == CARDS.c.id)
        .where(CHALLANS.c.company_id == context.company.id, build_card_filter(context, params))
    )
    return statement.where(lines.c.item_id == params.item_id) if params.item_id else statement


def build_card_link(row: Record) -> RecordLink:
    return RecordLink(JOB_CARD_REF_TYPE, row["job_card_id"])

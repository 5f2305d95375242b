"""Finds the reports that a caller may run, and validates their filters."""

from collections.abc import Sequence
from datetime import date

from dhuri.companies.branches import get_branch
from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date, get_year_start
from dhuri.core.errors import InvalidInputError, NotFoundError
from dhuri.core.reports import OPTIONAL_PERIOD_FILTER, Filter, Options, Report, ReportParams
from dhuri.core.runtime import Domain
from dhuri.reports.schemas import (
    ReportFilter,
    ReportOption,
    ReportQuery,
    ReportSummary,
    ReportSummaryPage,
    ReportTable,
)
from dhuri.reports.tables import build_report_table, decode_offset


def list_reports(context: ReadContext, domains: Sequence[Domain]) -> ReportSummaryPage:
    summaries = [
        describe_report(context, report)
        for domain in domains
        for report in domain.reports
        if all(map(context.caller.has_permission, report.permissions))
    ]
    return ReportSummaryPage(items=summaries)


def run_report(
    context: ReadContext, domains: Sequence[Domain], name: str, query: ReportQuery
) -> ReportTable:
    reports_by_name = {report.name: report for domain in domains for report in domain.reports}
    if name not in reports_by_name:
        raise NotFoundError("This report was not found.")
    report = reports_by_name[name]
    for permission in report.permissions:
        context.caller.require_permission(permission)
    params = resolve_params(context, report, query)
    return build_report_table(context.caller, report.columns, report.build(context, params), params)


def describe_report(context: ReadContext, report: Report) -> ReportSummary:
    return ReportSummary(
        name=report.name,
        title=report.title,
        section=report.section,
        description=report.description,
        icon=report.icon,
        filters=[describe_filter(context, report_filter) for report_filter in report.filters],
    )


def describe_filter(context: ReadContext, report_filter: Filter) -> ReportFilter:
    return ReportFilter(
        type=report_filter.type,
        key=report_filter.key,
        label=report_filter.label,
        options=describe_options(list_options(context, report_filter)),
        is_required=report_filter.is_required,
        opens_on_last_month=report_filter.opens_on_last_month,
    )


def describe_options(options: Options) -> list[ReportOption]:
    return [ReportOption(value=value, label=label) for value, label in options.items()]


def list_options(context: ReadContext, report_filter: Filter) -> Options:
    options = report_filter.options
    return options(context) if callable(options) else options


def resolve_dates(context: ReadContext, report: Report, query: ReportQuery) -> tuple[date, date]:
    end_date = query.end_date or get_business_date()
    if query.start_date:
        return query.start_date, end_date
    if OPTIONAL_PERIOD_FILTER in report.filters:
        return date.min, query.end_date or date.max
    return get_year_start(end_date, context.company.fy_start.month), end_date


def resolve_params(context: ReadContext, report: Report, query: ReportQuery) -> ReportParams:
    start_date, end_date = resolve_dates(context, report, query)
    if start_date > end_date:
        raise InvalidInputError("The period must start on or before its last day.", field="from")
    if query.branch_id:
        get_branch(context, query.branch_id)
    context.require_reference("parties", query.party_id, "party_id")
    context.require_reference("items", query.item_id, "item_id")

    values = query.model_dump(by_alias=True)
    choices = {}
    for report_filter in report.filters:
        value = values.get(report_filter.key)
        if report_filter.type == "choice" and (value or report_filter.is_required):
            choices[report_filter.key] = resolve_choice(context, report_filter, value)
        elif report_filter.is_required and not value:
            raise build_filter_error(report_filter)

    return ReportParams(
        start_date=start_date,
        end_date=end_date,
        branch_id=query.branch_id,
        party_id=query.party_id,
        item_id=query.item_id,
        choices=choices,
        offset=0 if query.all_rows else decode_offset(query.cursor),
        limit=None if query.all_rows else query.limit,
    )


def resolve_choice(context: ReadContext, report_filter: Filter, value: object) -> str:
    options = list_options(context, report_filter)
    choice = str(value or next(iter(options), ""))
    if choice not in options:
        raise build_filter_error(report_filter)
    return choice


def build_filter_error(report_filter: Filter) -> InvalidInputError:
    return InvalidInputError(
        f"Choose one of the options for {report_filter.label}.", field=report_filter.key
    )

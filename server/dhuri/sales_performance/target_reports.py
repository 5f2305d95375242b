from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlmodel import col

from dhuri.companies.models import Branch
from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.money import ZERO, calculate_percentage, round_money, sum_decimals
from dhuri.core.months import get_month, get_month_range
from dhuri.core.reports import (
    BRANCH_FILTER,
    PERIOD_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Headline,
    RecordLink,
    Report,
    ReportLink,
    ReportParams,
    ReportResult,
    fetch_report_page,
)
from dhuri.core.tables import Record
from dhuri.crm.models import Target
from dhuri.crm.permissions import TARGET_VIEW
from dhuri.documents.models import DocumentKind
from dhuri.documents.permissions import KIND_PERMISSIONS
from dhuri.sales_performance.achievements import (
    DOCUMENT,
    SIGNED_SUBTOTAL,
    build_sales_filter,
    select_sales,
    sum_sales_by_user,
)
from dhuri.sales_performance.calculations import prorate_target
from dhuri.sales_performance.salespeople import (
    CHART_USER_COUNT,
    SALESPERSON_FILTER,
    get_chosen_user_id,
    load_user_names,
)


@dataclass(frozen=True)
class SalesScope:
    sales_filter: ColumnElement[bool]
    headline_label: str
    has_targets: bool = True

    def build_chart(self, title: str, points: list[ChartPoint]) -> Chart:
        """Each of `points` has the achieved amount and then the target."""
        if self.has_targets:
            return Chart("bar", title, ["Achieved", "Target"], points)
        sales_points = [ChartPoint(point.label, point.values[:1], point.link) for point in points]
        return Chart("bar", title, ["Achieved"], sales_points)


def resolve_sales_scope(context: ReadContext, params: ReportParams) -> SalesScope:
    """A target has no branch, so a `branch_id` that narrows the caller's sales omits targets."""
    sales_filter = build_sales_filter(context, params.start_date, params.end_date)
    branches = context.session.exec(context.select_company_rows(Branch)).all()
    visible_count = sum(context.caller.has_branch(branch.id) for branch in branches)
    if params.branch_id and visible_count > 1:
        return SalesScope(
            sales_filter & (DOCUMENT.branch_id == params.branch_id),
            "Branch sales before GST (targets show under All branches)",
            has_targets=False,
        )
    if visible_count < len(branches):
        return SalesScope(sales_filter, "Sales before GST in your branches (targets cover all)")
    return SalesScope(sales_filter, "Sales before GST")


def list_prorated_targets(
    context: ReadContext, params: ReportParams, scope: SalesScope
) -> list[tuple[Target, Decimal]]:
    if not scope.has_targets:
        return []
    start_date, end_date, today = params.start_date, params.end_date, get_business_date()
    statement = context.select_rows(Target).where(
        col(Target.period).between(get_month(start_date), get_month(end_date))
    )
    if user_id := get_chosen_user_id(params):
        statement = statement.where(Target.user_id == user_id)
    return [
        (target, prorate_target(target.amount, target.period, start_date, end_date, today))
        for target in context.session.exec(statement)
    ]


def compare_with_target(achieved: Decimal, target: Decimal) -> Record:
    figures: Record = {"achieved": round_money(achieved)}
    if target:
        figures["target"] = target
        figures["shortfall"] = round_money(max(target - achieved, ZERO))
        figures["achieved_pct"] = calculate_percentage(achieved, target)
    return figures


def build_target_achievement(context: ReadContext, params: ReportParams) -> ReportResult:
    scope = resolve_sales_scope(context, params)
    sales = sum_sales_by_user(context, scope.sales_filter)
    targets: dict[UUID | None, Decimal] = defaultdict(Decimal)
    for target, amount in list_prorated_targets(context, params, scope):
        targets[target.user_id] += amount
    totals = compare_with_target(sum_decimals(sales.values()), sum_decimals(targets.values()))

    names = load_user_names(context)
    can_view_sales = all(map(context.caller.has_permission, SALESPERSON_SALES.permissions))
    rows = []
    for user_id in sales.keys() | targets.keys():
        row = compare_with_target(sales.get(user_id, ZERO), targets[user_id])
        row["salesperson"] = names[user_id] if user_id else "No salesperson"
        if user_id and can_view_sales:
            row["link"] = ReportLink(SALESPERSON_SALES.name, {SALESPERSON_FILTER.key: user_id})
        rows.append(row)
    rows.sort(key=lambda row: (-row["achieved"], row["salesperson"]))

    points = [
        ChartPoint(row["salesperson"], [row["achieved"], row.get("target", ZERO)], row.get("link"))
        for row in rows[:CHART_USER_COUNT]
    ]
    previous_filter = resolve_sales_scope(context, params.build_previous_period()).sales_filter
    previous_sales = context.session.scalar(
        select_sales(previous_filter, func.sum(SIGNED_SUBTOTAL))
    )
    headline = Headline(scope.headline_label, totals["achieved"], previous_value=previous_sales)
    return ReportResult(rows, totals, headline, scope.build_chart("Highest sales", points))


def build_salesperson_sales(context: ReadContext, params: ReportParams) -> ReportResult:
    scope = resolve_sales_scope(context, params)
    sales_filter = scope.sales_filter
    if user_id := get_chosen_user_id(params):
        sales_filter &= DOCUMENT.salesperson_id == user_id
    columns = (*DOCUMENT["id", "number", "date"], SIGNED_SUBTOTAL.label("amount"))
    statement = select_sales(sales_filter, *columns).order_by(
        DOCUMENT.date.desc(), DOCUMENT.id.desc()
    )
    rows, row_count = fetch_report_page(context, params, statement)
    add_party_names(context, rows)
    points = list_month_points(context, params, scope, sales_filter)
    total = sum_decimals(point.values[0] for point in points)
    return ReportResult(
        [row | {"link": RecordLink("document", row["id"])} for row in rows],
        {"amount": total},
        Headline(scope.headline_label, total),
        scope.build_chart("By month", points),
        row_count,
    )


def add_party_names(context: ReadContext, rows: list[Record]) -> None:
    """The index that orders `rows` lacks `party_name`, so only a page's names are read."""
    rows_by_id = {row["id"]: row for row in rows}
    statement = select(DOCUMENT.id, DOCUMENT.party_name).where(DOCUMENT.id.in_(rows_by_id))
    for named_row in context.fetch_rows(statement):
        rows_by_id[named_row["id"]].update(named_row)


def list_month_points(
    context: ReadContext, params: ReportParams, scope: SalesScope, sales_filter: ColumnElement[bool]
) -> list[ChartPoint]:
    month_column = func.left(DOCUMENT.date, len("YYYY-MM")).label("month")
    statement = select_sales(
        sales_filter, month_column, func.sum(SIGNED_SUBTOTAL).label("amount")
    ).group_by("month")
    sales = {row["month"]: row["amount"] for row in context.fetch_rows(statement)}
    targets: dict[str, Decimal] = defaultdict(Decimal)
    for target, amount in list_prorated_targets(context, params, scope):
        targets[target.period] += amount

    points = []
    for month in sorted(sales.keys() | targets.keys()):
        month_start, month_end = get_month_range(month)
        period = {
            "from": max(month_start, params.start_date),
            "to": min(month_end, params.end_date),
        }
        link = ReportLink(SALESPERSON_SALES.name, period)
        points.append(
            ChartPoint(f"{month_start:%b}", [sales.get(month, ZERO), targets[month]], link)
        )
    return points


TARGET_ACHIEVEMENT = Report(
    name="target-achievement",
    title="Target and achievement",
    section="CRM",
    description="Each salesperson's sales against the target",
    permissions=[TARGET_VIEW],
    filters=[PERIOD_FILTER, BRANCH_FILTER],
    columns=[
        Column("salesperson", "Salesperson"),
        Column("target", "Target", ColumnType.MONEY),
        Column("achieved", "Achieved", ColumnType.MONEY, is_key_figure=True),
        Column("shortfall", "Short by", ColumnType.MONEY),
        Column("achieved_pct", "Of target", ColumnType.PERCENT, is_key_figure=True),
    ],
    build=build_target_achievement,
    icon="bullseye-arrow",
)
SALESPERSON_SALES: Report = Report(
    name="salesperson-sales",
    title="Sales of a salesperson",
    section="CRM",
    description="The invoices and credit notes behind an achievement",
    permissions=[
        TARGET_VIEW,
        KIND_PERMISSIONS[DocumentKind.INVOICE].view,
        KIND_PERMISSIONS[DocumentKind.CREDIT_NOTE].view,
    ],
    filters=[PERIOD_FILTER, BRANCH_FILTER, SALESPERSON_FILTER],
    columns=[
        Column("date", "Date", ColumnType.DATE),
        Column("number", "Number", ColumnType.CODE),
        Column("party_name", "Customer"),
        Column("amount", "Before GST", ColumnType.MONEY),
    ],
    build=build_salesperson_sales,
    icon="account-cash-outline",
)

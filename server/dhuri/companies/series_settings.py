"""Shows and changes the prefix and starting number of each series, used yet or not."""

from dhuri.companies.models import Branch, NumberSeries
from dhuri.companies.numbering import (
    MAX_NUMBER_LENGTH,
    SERIES_KINDS,
    SeriesKind,
    ensure_series,
    format_number,
    resolve_series,
)
from dhuri.companies.schemas import SeriesPage, SeriesQuery, SeriesRead, SeriesUpdate
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date, get_year_start
from dhuri.core.errors import ConflictError, InvalidInputError, NotFoundError


def list_series(context: ReadContext, query: SeriesQuery) -> SeriesPage:
    current_year = get_year_start(get_business_date(), context.company.fy_start.month).year
    stored_series = context.session.exec(context.select_company_rows(NumberSeries)).all()
    items = []
    for kind, gstin in list_series_keys(context):
        series_of_kind = [series for series in stored_series if series.kind == kind.key]
        series = resolve_series(series_of_kind, kind, gstin, query.start_year or current_year)
        items.append(describe_series(kind, series))
    return SeriesPage(items=items)


def update_series(context: WriteContext, body: SeriesUpdate) -> SeriesRead:
    kind, gstin = SERIES_KINDS.get(body.kind), body.gstin or ""
    if kind is None or (kind, gstin) not in list_series_keys(context):
        raise NotFoundError("This number series was not found.")
    require_usable_prefix(context, body)

    series = ensure_series(context, kind, gstin, body.start_year)
    if body.starting_number != series.starting_number:
        if series.next_number > series.starting_number:
            raise ConflictError(
                "The starting number is fixed once a number has been issued.",
                field="starting_number",
            )
        series.starting_number = series.next_number = body.starting_number
    series.prefix = body.prefix
    return describe_series(kind, series)


def list_series_keys(context: ReadContext) -> list[tuple[SeriesKind, str]]:
    """Return each kind with each GSTIN that the caller's branches number it under."""
    branches = context.session.exec(context.select_company_rows(Branch))
    gstins = sorted(
        {branch.gstin or "" for branch in branches if context.caller.has_branch(branch.id)}
    )
    return [
        (kind, gstin)
        for kind in SERIES_KINDS.values()
        for gstin in (gstins if kind.is_per_gstin else [""])
    ]


def require_usable_prefix(context: ReadContext, body: SeriesUpdate) -> None:
    statement = context.select_company_rows(NumberSeries).where(NumberSeries.prefix == body.prefix)
    is_stored_elsewhere = any(
        (series.kind, series.gstin) != (body.kind, body.gstin or "")
        for series in context.session.exec(statement)
    )
    is_default_elsewhere = any(
        kind.default_prefix == body.prefix and kind.key != body.kind
        for kind in SERIES_KINDS.values()
    )
    if is_stored_elsewhere or is_default_elsewhere:
        raise ConflictError("Another series uses this prefix.", field="prefix")
    try:
        format_number(body.prefix, body.start_year, body.starting_number)
    except ConflictError as error:
        message = f"A number has at most {MAX_NUMBER_LENGTH} characters. Shorten the prefix."
        raise InvalidInputError(message, field="prefix") from error


def describe_series(kind: SeriesKind, series: NumberSeries) -> SeriesRead:
    return SeriesRead(
        kind=kind.key,
        label=kind.label or kind.key.replace("_", " ").capitalize(),
        gstin=series.gstin or None,
        start_year=series.start_year,
        prefix=series.prefix,
        starting_number=series.starting_number,
        next_number=series.next_number,
    )

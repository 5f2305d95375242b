from dhuri.companies.locations import get_location
from dhuri.companies.numbering import SeriesKind, allocate_number
from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.money import sum_decimals
from dhuri.inventory.counts import calculate_variances, post_variances
from dhuri.ledger.posting import PostingSource
from dhuri.warehouse.models import LocationCount
from dhuri.warehouse.schemas import LocationCountCreate

COUNT_SERIES = SeriesKind("stock_count", "CNT")


def create_location_count(context: WriteContext, body: LocationCountCreate) -> LocationCount:
    location = get_location(context, body.location_id)
    lines = {f"lines.{index}.": line for index, line in enumerate(body.lines)}
    variances = calculate_variances(context, location.id, lines)
    counted_at = max(variance.counted_at for variance in variances)
    date = get_business_date(counted_at)
    number = allocate_number(context, COUNT_SERIES, None, date)

    source = PostingSource(
        "location_count", body.id, date, ref_number=number, narration="Count difference"
    )
    post_variances(context, source, variances, body.id)
    values = [variance.value for variance in variances if variance.qty]
    count = LocationCount(
        id=body.id,
        number=number,
        location_id=location.id,
        branch_id=location.branch_id,
        counted_by_id=context.caller.user_id,
        counted_at=counted_at,
        line_count=len(variances),
        variance_count=len(values),
        shortage_value=sum_decimals(-value for value in values if value < 0),
        surplus_value=sum_decimals(value for value in values if value > 0),
    )
    return context.add_row(count)

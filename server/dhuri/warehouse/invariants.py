from collections.abc import Iterator

from sqlmodel import select

from dhuri.companies.numbering import check_series
from dhuri.core.context import ReadContext
from dhuri.warehouse.location_counts import COUNT_SERIES
from dhuri.warehouse.models import LocationCount


def check_count_numbers(context: ReadContext) -> Iterator[str]:
    statement = select(LocationCount.number).where(LocationCount.company_id == context.company.id)
    numbers = [(None, number) for number in context.session.exec(statement)]
    return check_series(context, COUNT_SERIES, numbers)

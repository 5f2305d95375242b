"""Consecutive numbers such as INV/26-27/0001, per kind, GSTIN and financial year."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import count

from sqlalchemy import bindparam
from sqlmodel import col

from dhuri.companies.models import NumberSeries
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_year_start
from dhuri.core.errors import ConflictError

# CGST rule 46 limits a number to 16 characters.
MAX_NUMBER_LENGTH = 16
HAS_KIND = col(NumberSeries.kind) == bindparam("kind")


@dataclass(frozen=True)
class SeriesKind:
    """Defining a kind adds it to `SERIES_KINDS`, and so to the number series settings."""

    key: str
    """Users see it with spaces for underscores, unless there is a `label`."""
    default_prefix: str
    label: str = ""
    is_per_gstin: bool = False
    """False for a kind that is numbered across the company, with a `gstin` of None."""

    def __post_init__(self) -> None:
        SERIES_KINDS[self.key] = self


SERIES_KINDS: dict[str, SeriesKind] = {}


def allocate_number(
    context: WriteContext, kind: SeriesKind, gstin: str | None, business_date: date
) -> str:
    """Take the next number. A rollback returns it, so the series has no gap."""
    return allocate_numbers(context, kind, gstin, business_date, number_count=1)[0]


def allocate_numbers(
    context: WriteContext,
    kind: SeriesKind,
    gstin: str | None,
    business_date: date,
    number_count: int,
) -> list[str]:
    if gstin and not kind.is_per_gstin:
        raise ValueError(f"series kind {kind.key!r} needs is_per_gstin=True to take gstin {gstin}")
    start_year = get_year_start(business_date, context.company.fy_start.month).year
    series = ensure_series(context, kind, gstin or "", start_year)
    sequences = range(series.next_number, series.next_number + number_count)
    series.next_number = sequences.stop
    return [format_number(series.prefix, start_year, sequence) for sequence in sequences]


def ensure_series(
    context: WriteContext, kind: SeriesKind, gstin: str, start_year: int
) -> NumberSeries:
    # Loaded series keep their unflushed changes, and a flush would write the numbered row twice.
    with context.session.no_autoflush:
        all_series = context.list_company_rows(NumberSeries, HAS_KIND, kind=kind.key)
    series = resolve_series(all_series, kind, gstin, start_year)
    return series if series in context.session else context.add_row(series)


def resolve_series(
    all_series: Sequence[NumberSeries], kind: SeriesKind, gstin: str, start_year: int
) -> NumberSeries:
    """Return the match among `all_series` of `kind`, or an unsaved series with the defaults."""
    series_by_year = {series.start_year: series for series in all_series if series.gstin == gstin}
    if start_year in series_by_year:
        return series_by_year[start_year]

    if series_by_year:
        prefix = series_by_year[max(series_by_year)].prefix
    else:
        prefix = choose_unused_prefix(kind.default_prefix, {series.prefix for series in all_series})
    return NumberSeries(kind=kind.key, gstin=gstin, start_year=start_year, prefix=prefix)


def choose_unused_prefix(default_prefix: str, used_prefixes: set[str]) -> str:
    """Return INV for the first GSTIN, INV2 for the second, and so on."""
    if default_prefix not in used_prefixes:
        return default_prefix
    candidates = (f"{default_prefix}{index}" for index in count(2))
    return next(prefix for prefix in candidates if prefix not in used_prefixes)


def format_number(prefix: str, start_year: int, sequence: int) -> str:
    """The year loses its hyphen when the number would otherwise exceed MAX_NUMBER_LENGTH."""
    for separator in ("-", ""):
        year = f"{start_year % 100:02}{separator}{(start_year + 1) % 100:02}"
        number = f"{prefix}/{year}/{sequence:04}"
        if len(number) <= MAX_NUMBER_LENGTH:
            return number
    raise ConflictError(f"Numbers that start with {prefix} have run out. Choose a shorter prefix.")


def check_series(
    context: ReadContext, kind: SeriesKind, issued_numbers: Iterable[tuple[str | None, str]]
) -> Iterator[str]:
    """Check that the (gstin, number) pairs in use are exactly those that `kind` has allocated."""
    sequences: dict[tuple[str, int], list[int]] = defaultdict(list)
    for gstin, number in issued_numbers:
        _, year, sequence = number.rsplit("/", 2)
        sequences[gstin or "", int(year[:2])].append(int(sequence))

    for series in context.list_company_rows(NumberSeries, HAS_KIND, kind=kind.key):
        actual = sorted(sequences.pop((series.gstin, series.start_year % 100), []))
        if actual != list(range(series.starting_number, series.next_number)):
            yield (
                f"series {series.prefix} of {series.start_year} has a gap or a duplicate between "
                f"{series.starting_number} and {series.next_number - 1}"
            )
    for gstin, short_year in sequences:
        yield f"kind {kind.key} has no series for gstin {gstin!r} and year {short_year:02}"

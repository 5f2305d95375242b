"""Forward scheduling with finite machine capacity. No database access."""

from bisect import insort
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from dhuri.core.dates import ONE_MINUTE
from dhuri.planning.work_calendar import WorkCalendar

Interval = tuple[datetime, datetime]
Bookings = list[tuple[int, int]]
"""Disjoint (start, end) offsets in one machine's calendar, in ascending order."""


@dataclass
class Job:
    """One operation. Without a `calendar`, `minutes` is elapsed time at a subcontractor."""

    id: UUID
    minutes: int
    earliest_start: datetime
    calendar: WorkCalendar | None = None
    # None has unlimited capacity.
    machine_id: UUID | None = None
    predecessor_ids: list[UUID] = field(default_factory=list)


def schedule_jobs(jobs: Sequence[Job]) -> dict[UUID, Interval]:
    """Give each job the first free interval after its predecessors. `jobs` is in priority order."""
    intervals: dict[UUID, Interval] = {}
    bookings: dict[UUID, Bookings] = defaultdict(list)
    for job in iterate_predecessors_first(jobs):
        ends = [intervals[job_id][1] for job_id in job.predecessor_ids if job_id in intervals]
        machine_bookings = bookings[job.machine_id] if job.machine_id else []
        intervals[job.id] = book_job(job, max([job.earliest_start, *ends]), machine_bookings)
    return intervals


def iterate_predecessors_first(jobs: Sequence[Job]) -> Iterator[Job]:
    """Traverse depth first, so that a predecessor inherits priority. A cycle loses one edge."""
    jobs_by_id = {job.id: job for job in jobs}
    visited_ids = set()
    stack = [(job, False) for job in reversed(jobs)]
    while stack:
        job, is_expanded = stack.pop()
        if is_expanded:
            yield job
        elif job.id not in visited_ids:
            visited_ids.add(job.id)
            stack.append((job, True))
            stack += [(jobs_by_id[job_id], False) for job_id in reversed(job.predecessor_ids)]


def book_job(job: Job, earliest_start: datetime, bookings: Bookings) -> Interval:
    """Add `job` to `bookings`, in the first gap that holds all of it."""
    if not job.calendar:
        return earliest_start, earliest_start + job.minutes * ONE_MINUTE
    offset = job.calendar.get_offset(earliest_start)
    for booked_start, booked_end in bookings:
        if offset + job.minutes <= booked_start:
            break
        offset = max(offset, booked_end)
    insort(bookings, (offset, offset + job.minutes))
    return job.calendar.get_interval(offset, job.minutes)

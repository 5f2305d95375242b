from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    ClockTime,
    CreateModel,
    Name,
    Note,
    Rate,
    Reason,
    RequestModel,
    Timestamp,
)
from dhuri.maintenance.models import (
    DEFAULT_START_TIME,
    DEFAULT_WORKING_HOURS,
    DEFAULT_WORKING_WEEKDAYS,
)

MAX_TASK_MINUTES = 7 * 24 * 60

WorkingHours = Annotated[Decimal, Field(ge=1, le=24, decimal_places=3)]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO weekday numbers: 1 is Monday."),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]
IntervalDays = Annotated[int, Field(ge=1, le=3650)]


class MachineUpdate(RequestModel):
    name: Name = OMITTED
    location_id: UUID = OMITTED
    start_time: ClockTime = DEFAULT_START_TIME
    working_hours: WorkingHours = DEFAULT_WORKING_HOURS
    working_weekdays: Weekdays = Field(list(DEFAULT_WORKING_WEEKDAYS))
    hourly_rate: Rate = ZERO
    archived: bool = False


class MachineCreate(MachineUpdate, CreateModel):
    name: Name
    location_id: UUID


class MaintenanceTaskUpdate(RequestModel):
    title: Name = OMITTED
    interval_days: IntervalDays = OMITTED
    duration_minutes: int = Field(60, ge=0, le=MAX_TASK_MINUTES)
    next_due: BusinessDate = OMITTED
    archived: bool = False


class MaintenanceTaskCreate(MaintenanceTaskUpdate, CreateModel):
    """`next_due` defaults to `interval_days` after `last_done`, or after today."""

    machine_id: UUID
    title: Name
    interval_days: IntervalDays
    last_done: BusinessDate | None = None


class MaintenanceCompletion(CreateModel):
    """`id` names the new history entry. `date` defaults to today."""

    date: BusinessDate | None = None
    notes: Note = ""


class BreakdownCreate(CreateModel):
    machine_id: UUID
    description: Reason
    started_at: Timestamp | None = None


class BreakdownResolution(RequestModel):
    ended_at: Timestamp | None = None
    repair_notes: Note = ""


class MachineRowQuery(PageQuery):
    machine_id: UUID | None = None

import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.ledger.permissions import STOCK_VIEW_COST

DEFAULT_START_TIME = datetime.time(9)
DEFAULT_WORKING_HOURS = Decimal(8)
DEFAULT_WORKING_WEEKDAYS = (1, 2, 3, 4, 5, 6)


class Machine(CompanyRow, table=True):
    __tablename__ = "machines"
    restricted_fields = dict.fromkeys(["hourly_rate"], STOCK_VIEW_COST)

    name: str = columns.string_column(120)
    location_id: UUID = columns.reference_column("locations")
    branch_id: UUID = columns.reference_column("branches")
    # In the business time zone. A working day belongs to the date on which it starts.
    start_time: datetime.time = DEFAULT_START_TIME
    working_hours: Decimal = columns.quantity_column(DEFAULT_WORKING_HOURS)
    # ISO weekday numbers: 1 is Monday and 7 is Sunday.
    working_weekdays: list[int] = columns.json_column(lambda: list(DEFAULT_WORKING_WEEKDAYS))
    hourly_rate: Decimal = columns.rate_column()
    archived: bool = False


class MachineRow(CompanyRow):
    """A row about one machine. `branch_id` is the machine's, which never changes."""

    machine_id: UUID = columns.reference_column("machines")
    branch_id: UUID = columns.uuid_column()


class MaintenanceTask(MachineRow, table=True):
    __tablename__ = "maintenance_tasks"

    title: str = columns.string_column(120)
    interval_days: int
    # The machine time that scheduling reserves on each due date.
    duration_minutes: int
    next_due: datetime.date
    last_done: datetime.date | None = None
    archived: bool = False


class MaintenanceLog(MachineRow, table=True):
    """One completion of a task, with the task's title and due date at that time."""

    __tablename__ = "maintenance_logs"
    __table_args__ = (Index(None, "company_id", "date"),)
    is_immutable = True

    task_id: UUID = columns.reference_column("maintenance_tasks")
    title: str = columns.string_column(120)
    due_date: datetime.date
    date: datetime.date
    notes: str = columns.string_column(500)
    user_id: UUID | None = columns.uuid_column()


class Breakdown(MachineRow, table=True):
    """The machine is down while `ended_at` is None. `downtime_minutes` is elapsed time."""

    __tablename__ = "breakdowns"
    __table_args__ = (Index(None, "company_id", "started_at"),)

    description: str = columns.string_column(500)
    started_at: datetime.datetime = columns.timestamp_column()
    ended_at: datetime.datetime | None = columns.optional_timestamp_column()
    downtime_minutes: int | None = None
    repair_notes: str = columns.string_column(500)
    user_id: UUID | None = columns.uuid_column()

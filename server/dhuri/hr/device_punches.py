"""Stores a biometric device's punches, and matches its user ids to a branch's employees."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from dhuri.companies.branches import get_branch, get_branch_or_default
from dhuri.core.context import ReadContext, WriteContext, build_ids_filter
from dhuri.core.dates import format_date, get_business_date
from dhuri.core.errors import InvalidInputError
from dhuri.core.limits import MAX_PAGE_SIZE
from dhuri.core.months import get_month
from dhuri.hr.attendance_rows import EmployeeDay, write_attendance
from dhuri.hr.attendance_schemas import (
    DeviceUser,
    PunchImport,
    PunchImportResult,
    UnmatchedDeviceUserList,
)
from dhuri.hr.entities import PUNCHES
from dhuri.hr.locks import load_locked_months
from dhuri.hr.models import Employee, Punch
from dhuri.hr.pairing import truncate_to_minute
from dhuri.hr.schedules import load_schedules


class PunchKey(NamedTuple):
    device_user_id: str | None
    at: datetime


def normalize_device_user_id(device_user_id: str) -> str:
    """Devices pad an id with zeros and spreadsheets strip them, so "0007" and "7" are one id."""
    return device_user_id.upper().lstrip("0") or "0"


def list_enrolled_employees(
    context: ReadContext, branch_id: UUID, normalized_ids: Collection[str | None]
) -> list[Employee]:
    """Return the branch's employees whose `device_user_id` is one of `normalized_ids`."""
    statement = select(col(Employee.id), col(Employee.device_user_id)).where(
        col(Employee.branch_id) == branch_id, col(Employee.device_user_id) != ""
    )
    employee_ids = [
        employee_id
        for employee_id, device_user_id in context.execute_query(statement)
        if normalize_device_user_id(device_user_id) in normalized_ids
    ]
    return context.list_company_rows(
        Employee, build_ids_filter(Employee.__table__.c.id), ids=employee_ids
    )


def match_punches(
    context: ReadContext, employees: Collection[Employee], punches: Collection[PunchKey]
) -> dict[PunchKey, EmployeeDay]:
    """Return the day of each punch that falls within the employment of its id's employee."""
    if not punches:
        return {}
    times = [punch.at for punch in punches]
    period = get_business_date(min(times)), get_business_date(max(times))
    schedules_by_device_user_id = defaultdict(list)
    for schedule in load_schedules(context, employees, *period).values():
        if device_user_id := schedule.employee.device_user_id:
            schedules_by_device_user_id[normalize_device_user_id(device_user_id)].append(schedule)

    days_by_punch = {}
    for punch in punches:
        for schedule in schedules_by_device_user_id.get(punch.device_user_id or "", ()):
            day = schedule.get_work_date(punch.at)
            if schedule.employee.is_employed_on(day):
                days_by_punch[punch] = EmployeeDay(schedule.employee.id, day)
    return days_by_punch


def omit_locked_days(
    days_by_punch: dict[PunchKey, EmployeeDay], locked_months: set[str]
) -> dict[PunchKey, EmployeeDay]:
    return {
        punch: key
        for punch, key in days_by_punch.items()
        if get_month(key.day) not in locked_months
    }


def import_punches(context: WriteContext, body: PunchImport) -> PunchImportResult:
    """Punches of a locked month are counted and skipped, because device logs are cumulative."""
    branch = get_branch_or_default(context, body.branch_id)
    punches = select_new_punches(context, branch.id, body)
    employees = list_enrolled_employees(
        context, branch.id, {punch.device_user_id for punch in punches}
    )
    matched_days = match_punches(context, employees, punches)
    locked_months = load_locked_months(context)
    open_days = omit_locked_days(matched_days, locked_months)
    unmatched_punches = [
        punch
        for punch in punches - matched_days.keys()
        if get_month(get_business_date(punch.at)) not in locked_months
    ]

    employee_ids: dict[PunchKey, UUID | None] = dict.fromkeys(unmatched_punches)
    employee_ids.update({punch: key.employee_id for punch, key in open_days.items()})
    records = [
        punch._asdict() | {"branch_id": branch.id, "employee_id": employee_id}
        for punch, employee_id in employee_ids.items()
    ]
    context.insert_records(Punch, records)
    write_attendance(context, employees, {key: {} for key in open_days.values()})
    return PunchImportResult(
        applied_count=len(open_days),
        duplicate_count=len(body.punches) - len(punches),
        unmatched_count=len(unmatched_punches),
        locked_count=len(punches) - len(records),
    )


def select_new_punches(context: ReadContext, branch_id: UUID, body: PunchImport) -> set[PunchKey]:
    """Seconds are dropped, because a device's reports omit what its log includes."""
    punches = {
        PunchKey(normalize_device_user_id(punch.device_user_id), truncate_to_minute(punch.at))
        for punch in body.punches
    }
    times = [punch.at for punch in punches]
    require_past_punch(max(times))
    statement = select(col(Punch.device_user_id), col(Punch.at)).where(
        col(Punch.branch_id) == branch_id,
        col(Punch.device_user_id).in_({punch.device_user_id for punch in punches}),
        col(Punch.at).between(min(times), max(times)),
    )
    return punches - {PunchKey(**row) for row in context.fetch_rows(statement)}


def require_past_punch(at: datetime) -> None:
    if get_business_date(at) > get_business_date():
        raise InvalidInputError(
            f"A punch is dated {format_date(get_business_date(at))}, which is in the future. "
            "Check the device's clock and date format."
        )


def list_stored_punches(
    context: ReadContext, branch_id: UUID, device_user_id: str, employee_id: UUID | None
) -> list[Punch]:
    statement = context.select_company_rows(Punch).filter_by(
        branch_id=branch_id,
        device_user_id=normalize_device_user_id(device_user_id),
        employee_id=employee_id,
    )
    return list(context.session.exec(statement))


def reassign_punches(
    context: WriteContext, employee: Employee, *, old_id: UUID | None, new_id: UUID | None
) -> None:
    """Change `employee_id` on the punches of the employee's device id, outside locked months."""
    if employee.device_user_id is None:
        return
    rows = list_stored_punches(context, employee.branch_id, employee.device_user_id, old_id)
    rows_by_punch = {PunchKey(row.device_user_id, row.at): row for row in rows}
    matched_days = match_punches(context, [employee], rows_by_punch)
    open_days = omit_locked_days(matched_days, load_locked_months(context))
    for punch in open_days:
        rows_by_punch[punch].employee_id = new_id
    write_attendance(context, [employee], {key: {} for key in open_days.values()})


def list_unmatched_device_users(context: ReadContext) -> UnmatchedDeviceUserList:
    columns = PUNCHES.table.c
    statement = (
        select(
            columns.branch_id,
            columns.device_user_id,
            func.count().label("punch_count"),
            func.min(columns.at).label("first_at"),
            func.max(columns.at).label("last_at"),
        )
        .where(PUNCHES.build_view_filter(context.caller), columns.employee_id.is_(None))
        .group_by(columns.branch_id, columns.device_user_id)
        .order_by(func.length(columns.device_user_id), columns.device_user_id)
        .limit(MAX_PAGE_SIZE)
    )
    return UnmatchedDeviceUserList.model_validate({"items": context.fetch_rows(statement)})


def discard_unmatched_punches(context: WriteContext, body: DeviceUser) -> UnmatchedDeviceUserList:
    branch = get_branch(context, body.branch_id)
    for punch in list_stored_punches(context, branch.id, body.device_user_id, employee_id=None):
        context.session.delete(punch)
    return list_unmatched_device_users(context)

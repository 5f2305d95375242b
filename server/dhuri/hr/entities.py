from sqlalchemy import func
from sqlmodel import col

from dhuri.core.entities import EVERY_MEMBER, Entity, History, register_entity
from dhuri.core.permissions import Permission
from dhuri.hr.models import (
    Attendance,
    AttendanceCorrection,
    AttendanceLock,
    Employee,
    EmployeeRow,
    LeaveAdjustment,
    LeaveRequest,
    LeaveType,
    PayComponent,
    PayRevision,
    Punch,
    RequestStatus,
    RosterEntry,
    Shift,
)
from dhuri.hr.permissions import (
    ATTENDANCE_IMPORT,
    ATTENDANCE_MARK,
    EMPLOYEE_VIEW_PAY,
    TEAM_LEAVE_PERMISSIONS,
    TEAM_PERMISSIONS,
)
from dhuri.hr.scopes import build_employee_filter, create_employee_scope


def register_employee_entity(
    model: type[EmployeeRow], label: str, history: History, *team_permissions: Permission
) -> Entity:
    scope = create_employee_scope(model, *team_permissions)
    return register_entity(Entity(model, label, EVERY_MEMBER, scope=scope, history=history))


SHIFTS = register_entity(Entity(Shift, "shift", EVERY_MEMBER))
LEAVE_TYPES = register_entity(Entity(LeaveType, "leave type", EVERY_MEMBER))
ATTENDANCE_LOCKS = register_entity(Entity(AttendanceLock, "attendance lock", EVERY_MEMBER))
PUNCHES = register_entity(Entity(Punch, "punch", [ATTENDANCE_IMPORT], is_synced=False))
EMPLOYEES = register_entity(
    Entity(
        Employee,
        "employee",
        EVERY_MEMBER,
        scope=lambda caller: build_employee_filter(caller, *TEAM_PERMISSIONS),
        # Offer letters, passbooks and identity documents are as confidential as pay.
        file_scope=lambda caller: build_employee_filter(caller, EMPLOYEE_VIEW_PAY),
    )
)
PAY_REVISIONS = register_entity(
    Entity(
        PayRevision,
        "pay revision",
        [EMPLOYEE_VIEW_PAY],
        scope=create_employee_scope(PayRevision, EMPLOYEE_VIEW_PAY),
        children={"components": PayComponent},
    )
)
ROSTER_ENTRIES = register_employee_entity(
    RosterEntry,
    "roster entry",
    History(col(RosterEntry.end_date) >= func.utc_date()),
    *TEAM_PERMISSIONS,
)
ATTENDANCE = register_employee_entity(Attendance, "attendance", History(), *TEAM_PERMISSIONS)
ATTENDANCE_CORRECTIONS = register_employee_entity(
    AttendanceCorrection,
    "correction",
    History(col(AttendanceCorrection.status) == RequestStatus.PENDING),
    ATTENDANCE_MARK,
)
LEAVE_REQUESTS = register_employee_entity(
    LeaveRequest,
    "leave request",
    History(col(LeaveRequest.status) == RequestStatus.PENDING),
    *TEAM_LEAVE_PERMISSIONS,
)
LEAVE_ADJUSTMENTS = register_employee_entity(
    LeaveAdjustment, "leave adjustment", History(), *TEAM_LEAVE_PERMISSIONS
)

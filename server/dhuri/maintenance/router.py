from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.maintenance import breakdowns, machines, tasks
from dhuri.maintenance.entities import BREAKDOWNS, MACHINES, MAINTENANCE_LOGS, MAINTENANCE_TASKS
from dhuri.maintenance.permissions import (
    MACHINE_CREATE,
    MACHINE_UPDATE,
    MAINTENANCE_PLAN,
    MAINTENANCE_RECORD,
)
from dhuri.maintenance.schemas import (
    BreakdownCreate,
    BreakdownResolution,
    MachineCreate,
    MachineRowQuery,
    MachineUpdate,
    MaintenanceCompletion,
    MaintenanceTaskCreate,
    MaintenanceTaskUpdate,
)

router = APIRouter(tags=["Maintenance"])

MachineReader = Annotated[Reader, allow_view(MACHINES)]
PlanWriter = Annotated[Writer, allow_write(MAINTENANCE_PLAN)]
RecordWriter = Annotated[Writer, allow_write(MAINTENANCE_RECORD)]
RowQuery = Annotated[MachineRowQuery, Query()]


@router.get("/machines", response_model=MACHINES.page_schema)
def list_machines(query: Annotated[PageQuery, Query()], reader: MachineReader) -> Response:
    return reader.run_query(list_page, MACHINES, query, sort_field="name")


@router.get("/machines/{machine_id}", response_model=MACHINES.read_schema)
def get_machine(machine_id: UUID, reader: MachineReader) -> Response:
    return reader.run_query(get_record, MACHINES, machine_id)


@router.post("/machines", status_code=201, response_model=MACHINES.read_schema)
def create_machine(
    body: MachineCreate, writer: Annotated[Writer, allow_write(MACHINE_CREATE)]
) -> Response:
    return writer.run_service(machines.create_machine, body)


@router.patch("/machines/{machine_id}", response_model=MACHINES.read_schema)
def update_machine(
    machine_id: UUID, body: MachineUpdate, writer: Annotated[Writer, allow_write(MACHINE_UPDATE)]
) -> Response:
    return writer.run_service(machines.update_machine, machine_id, body)


@router.get("/maintenance-tasks", response_model=MAINTENANCE_TASKS.page_schema)
def list_maintenance_tasks(query: RowQuery, reader: MachineReader) -> Response:
    return reader.run_query(list_page, MAINTENANCE_TASKS, query, sort_field="next_due")


@router.get("/maintenance-tasks/{task_id}", response_model=MAINTENANCE_TASKS.read_schema)
def get_maintenance_task(task_id: UUID, reader: MachineReader) -> Response:
    return reader.run_query(get_record, MAINTENANCE_TASKS, task_id)


@router.post("/maintenance-tasks", status_code=201, response_model=MAINTENANCE_TASKS.read_schema)
def create_maintenance_task(body: MaintenanceTaskCreate, writer: PlanWriter) -> Response:
    return writer.run_service(tasks.create_task, body)


@router.patch("/maintenance-tasks/{task_id}", response_model=MAINTENANCE_TASKS.read_schema)
def update_maintenance_task(
    task_id: UUID, body: MaintenanceTaskUpdate, writer: PlanWriter
) -> Response:
    return writer.run_service(tasks.update_task, task_id, body)


@router.post("/maintenance-tasks/{task_id}/complete", response_model=MAINTENANCE_TASKS.read_schema)
def complete_maintenance_task(
    task_id: UUID, body: MaintenanceCompletion, writer: RecordWriter
) -> Response:
    return writer.run_service(tasks.complete_task, task_id, body)


@router.get("/maintenance-logs", response_model=MAINTENANCE_LOGS.page_schema)
def list_maintenance_logs(query: RowQuery, reader: MachineReader) -> Response:
    return reader.run_query(
        list_page, MAINTENANCE_LOGS, query, sort_field="date", is_descending=True
    )


@router.get("/breakdowns", response_model=BREAKDOWNS.page_schema)
def list_breakdowns(query: RowQuery, reader: MachineReader) -> Response:
    return reader.run_query(
        list_page, BREAKDOWNS, query, sort_field="started_at", is_descending=True
    )


@router.get("/breakdowns/{breakdown_id}", response_model=BREAKDOWNS.read_schema)
def get_breakdown(breakdown_id: UUID, reader: MachineReader) -> Response:
    return reader.run_query(get_record, BREAKDOWNS, breakdown_id)


@router.post("/breakdowns", status_code=201, response_model=BREAKDOWNS.read_schema)
def report_breakdown(body: BreakdownCreate, writer: RecordWriter) -> Response:
    return writer.run_service(breakdowns.report_breakdown, body)


@router.post("/breakdowns/{breakdown_id}/resolve", response_model=BREAKDOWNS.read_schema)
def resolve_breakdown(
    breakdown_id: UUID, body: BreakdownResolution, writer: RecordWriter
) -> Response:
    return writer.run_service(breakdowns.resolve_breakdown, breakdown_id, body)

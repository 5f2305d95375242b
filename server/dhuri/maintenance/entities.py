from sqlmodel import col

from dhuri.core.entities import Entity, History, register_entity
from dhuri.maintenance.models import Breakdown, Machine, MaintenanceLog, MaintenanceTask
from dhuri.maintenance.permissions import MACHINE_VIEW

MACHINES = register_entity(Entity(Machine, "machine", [MACHINE_VIEW]))
MAINTENANCE_TASKS = register_entity(Entity(MaintenanceTask, "maintenance task", [MACHINE_VIEW]))
MAINTENANCE_LOGS = register_entity(
    Entity(MaintenanceLog, "maintenance entry", [MACHINE_VIEW], history=History())
)
BREAKDOWNS = register_entity(
    Entity(
        Breakdown,
        "breakdown",
        [MACHINE_VIEW],
        history=History(is_open=col(Breakdown.ended_at).is_(None)),
    )
)

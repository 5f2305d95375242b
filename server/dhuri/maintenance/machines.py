from uuid import UUID

from dhuri.companies.locations import get_store
from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.maintenance.models import Machine
from dhuri.maintenance.schemas import MachineCreate, MachineUpdate


def create_machine(context: WriteContext, body: MachineCreate) -> Machine:
    location = get_store(context, body.location_id)
    return context.add_row(Machine(**body.model_dump(), branch_id=location.branch_id))


def update_machine(context: WriteContext, machine_id: UUID, body: MachineUpdate) -> Machine:
    machine = context.get_row(Machine, machine_id)
    location = get_store(context, body.location_id or machine.location_id)
    if location.branch_id != machine.branch_id:
        raise ConflictError(
            "A machine stays in its branch. Archive it here and add it in the other branch.",
            field="location_id",
        )
    return machine.sqlmodel_update(body.get_changes())

from uuid import UUID

from dhuri.companies.locations import get_location
from dhuri.companies.models import STORE_LOCATION_TYPES, Location
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.maintenance.models import Machine
from dhuri.maintenance.schemas import MachineCreate, MachineUpdate


def create_machine(context: WriteContext, body: MachineCreate) -> Machine:
    location = get_machine_location(context, body.location_id)
    return context.add_row(Machine(**body.model_dump(), branch_id=location.branch_id))


def update_machine(context: WriteContext, machine_id: UUID, body: MachineUpdate) -> Machine:
    machine = context.get_row(Machine, machine_id)
    location = get_machine_location(context, body.location_id or machine.location_id)
    if location.branch_id != machine.branch_id:
        raise ConflictError(
            "A machine stays in its branch. Archive it here and add it in the other branch.",
            field="location_id",
        )
    return machine.sqlmodel_update(body.get_changes())


def get_machine_location(context: ReadContext, location_id: UUID) -> Location:
    location = get_location(context, location_id)
    if location.type not in STORE_LOCATION_TYPES:
        raise InvalidInputError("Choose a warehouse, factory or shop.", field="location_id")
    return location

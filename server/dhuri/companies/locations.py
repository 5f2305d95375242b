from operator import attrgetter
from uuid import UUID, uuid5

from sqlalchemy import and_, bindparam, true
from sqlmodel import col

from dhuri.companies.branches import get_branch
from dhuri.companies.entities import LOCATIONS
from dhuri.companies.models import STORE_LOCATION_TYPES, Location, LocationType
from dhuri.companies.schemas import LocationCreate, LocationUpdate
from dhuri.core.context import ReadContext, WriteContext, build_not_found_error
from dhuri.core.errors import InvalidInputError

VIRTUAL_LOCATION_NAMES = {
    LocationType.REJECTION: "Rejected stock",
    LocationType.WORK_IN_PROGRESS: "Work in progress",
    LocationType.SUBCONTRACTOR: "At {party_name}",
    LocationType.CUSTOMER_OWNED: "Material of {party_name}",
}
IS_BRANCH_STORE = and_(
    col(Location.branch_id) == bindparam("branch_id"), col(Location.type).in_(STORE_LOCATION_TYPES)
)


def get_location(context: ReadContext, location_id: UUID, field: str = "location_id") -> Location:
    """Return a store or rejection location that the caller may post to directly.

    Stock in any other location moves only through the record that put it there.
    """
    location = context.get_row(Location, location_id, field)
    if not context.caller.has_branch(location.branch_id):
        raise build_not_found_error(LOCATIONS, field)
    if location.type not in STORE_LOCATION_TYPES | {LocationType.REJECTION}:
        raise InvalidInputError("Choose a warehouse, factory or shop.", field=field)
    return location


def get_store(context: ReadContext, location_id: UUID, field: str = "location_id") -> Location:
    """Return a warehouse, factory or shop in one of the caller's branches."""
    location = get_location(context, location_id, field)
    if location.type not in STORE_LOCATION_TYPES:
        raise InvalidInputError("Choose a warehouse, factory or shop.", field=field)
    return location


def get_default_location(context: ReadContext, branch_id: UUID) -> Location:
    """Return the branch's oldest store."""
    stores = context.list_rows(Location, IS_BRANCH_STORE, branch_id=branch_id)
    if not stores:
        raise InvalidInputError("Add a stock location to this branch first.", field="branch_id")
    return min(stores, key=attrgetter("position"))


def derive_virtual_location_id(
    branch_id: UUID, location_type: LocationType, party_id: UUID | None = None
) -> UUID:
    """The app derives the same id, so that it can refer to the location before it exists."""
    return uuid5(branch_id, f"{location_type}:{party_id or ''}")


def ensure_virtual_location(
    context: WriteContext,
    branch_id: UUID,
    location_type: LocationType,
    party_id: UUID | None = None,
    party_name: str = "",
) -> Location:
    """Return the branch's virtual location, creating it on first use."""
    location_id = derive_virtual_location_id(branch_id, location_type, party_id)
    name = VIRTUAL_LOCATION_NAMES[location_type].format(party_name=party_name)
    return context.session.get(Location, location_id) or context.add_row(
        Location(
            id=location_id, branch_id=branch_id, name=name, type=location_type, party_id=party_id
        )
    )


def create_location(context: WriteContext, body: LocationCreate) -> Location:
    get_branch(context, body.branch_id)
    position = len(context.list_company_rows(Location, true()))
    return context.add_row(Location(**body.model_dump(), position=position))


def update_location(context: WriteContext, location_id: UUID, body: LocationUpdate) -> Location:
    location = get_location(context, location_id)
    if location.type not in STORE_LOCATION_TYPES:
        raise InvalidInputError("Dhuri manages this location itself, so it cannot be edited.")
    return location.sqlmodel_update(body.get_changes())

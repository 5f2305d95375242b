from sqlalchemy import ColumnElement, or_, true
from sqlmodel import col

from dhuri.companies.models import STORE_LOCATION_TYPES, Branch, CompanyLogo, Location, NumberSeries
from dhuri.companies.permissions import COMPANY_UPDATE
from dhuri.core.caller import Caller
from dhuri.core.entities import EVERY_MEMBER, Entity, cache_by_access, register_entity
from dhuri.core.tenancy import Company, Role, User


@cache_by_access
def build_location_scope(caller: Caller) -> ColumnElement[bool]:
    """A transfer can go to any store. The other locations reveal whom their branch works with."""
    if caller.branch_ids is None:
        return true()
    return or_(
        col(Location.type).in_(STORE_LOCATION_TYPES),
        caller.build_branch_filter(col(Location.branch_id)),
        caller.build_branch_filter(col(Location.to_branch_id)),
    )


COMPANIES = register_entity(Entity(Company, "company", EVERY_MEMBER))
COMPANY_LOGOS = register_entity(Entity(CompanyLogo, "logo", EVERY_MEMBER))
BRANCHES = register_entity(Entity(Branch, "branch", EVERY_MEMBER))
LOCATIONS = register_entity(Entity(Location, "location", EVERY_MEMBER, scope=build_location_scope))
ROLES = register_entity(Entity(Role, "role", EVERY_MEMBER))
USERS = register_entity(Entity(User, "user", EVERY_MEMBER))
NUMBER_SERIES = register_entity(Entity(NumberSeries, "number series", [COMPANY_UPDATE]))

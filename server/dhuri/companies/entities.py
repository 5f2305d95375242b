from dhuri.companies.models import Branch, CompanyLogo, Location, NumberSeries
from dhuri.companies.permissions import COMPANY_UPDATE
from dhuri.core.entities import EVERY_MEMBER, Entity, build_company_wide_scope, register_entity
from dhuri.core.tenancy import Company, Role, User

COMPANIES = register_entity(Entity(Company, "company", EVERY_MEMBER))
COMPANY_LOGOS = register_entity(Entity(CompanyLogo, "logo", EVERY_MEMBER))
BRANCHES = register_entity(Entity(Branch, "branch", EVERY_MEMBER))
LOCATIONS = register_entity(
    Entity(Location, "location", EVERY_MEMBER, scope=build_company_wide_scope)
)
ROLES = register_entity(Entity(Role, "role", EVERY_MEMBER))
USERS = register_entity(Entity(User, "user", EVERY_MEMBER))
NUMBER_SERIES = register_entity(Entity(NumberSeries, "number series", [COMPANY_UPDATE]))

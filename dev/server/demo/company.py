"""The demo company, its branches and its logins."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from random import Random
from string import ascii_uppercase, digits
from typing import Any, TypeVar
from uuid import UUID

from sqlmodel import select

from dev.server.logins import LOGINS, add_company_user, create_login
from dhuri.companies.branches import create_branch
from dhuri.companies.locations import create_location
from dhuri.companies.schemas import BranchCreate, FirstLocationCreate, LocationCreate
from dhuri.core.caller import Caller, build_user_caller
from dhuri.core.context import WriteContext
from dhuri.core.database import open_session
from dhuri.core.dates import get_business_date, get_day_start
from dhuri.core.permissions import RoleKey
from dhuri.core.runtime import Runtime
from dhuri.core.tenancy import User
from dhuri.core.transaction import open_write_context
from dhuri.onboarding.company_setup import create_company
from dhuri.onboarding.schemas import CompanyCreate

ResultT = TypeVar("ResultT")

COMPANY_PAN = "AAACZ0000S"
RAJKOT_ADDRESS = {
    "address": "Plot 14, Sample Industrial Estate",
    "city": "Rajkot",
    "pincode": "360002",
}
PUNE_ADDRESS = {"address": "Gala 7, Sample Logistics Park", "city": "Pune", "pincode": "411026"}


@dataclass
class DemoCompany:
    """What each module's loader receives. The id maps hold the records that other loaders use."""

    runtime: Runtime
    callers: dict[RoleKey, Caller] = field(default_factory=dict)
    branch_ids: dict[str, UUID] = field(default_factory=dict)
    """By name, as are `location_ids` and `party_ids`."""
    location_ids: dict[str, UUID] = field(default_factory=dict)
    party_ids: dict[str, UUID] = field(default_factory=dict)
    item_ids: dict[str, UUID] = field(default_factory=dict)
    """By SKU."""
    random: Random = field(default_factory=lambda: Random(1))

    def run_service(
        self, service: Callable[..., ResultT], *args: Any, role: RoleKey = RoleKey.OWNER
    ) -> ResultT:
        with open_write_context(self.runtime.engine, self.callers[role]) as context:
            return service(context, *args)


def get_relative_date(day_offset: int) -> date:
    return get_business_date() + timedelta(days=day_offset)


def get_relative_time(day_offset: int, hour: float = 11) -> datetime:
    return get_day_start(get_relative_date(day_offset)) + timedelta(hours=hour)


def build_gstin(state_code: str, pan: str) -> str:
    alphabet = digits + ascii_uppercase
    prefix = f"{state_code}{pan}1Z"
    products = (alphabet.index(char) * (index % 2 + 1) for index, char in enumerate(prefix))
    return prefix + alphabet[-sum(sum(divmod(product, 36)) for product in products) % 36]


def create_demo_company(runtime: Runtime) -> DemoCompany:
    identities = {
        RoleKey(user["role"]): create_login(runtime, user["name"], user["email"], user["phone"])
        for user in LOGINS["users"]
    }
    setup = CompanyCreate(
        name="Shakti Auto (demo)",
        gstin=build_gstin("24", COMPANY_PAN),
        state_code="24",
        branch=BranchCreate(name="Rajkot plant", **RAJKOT_ADDRESS),
        location=FirstLocationCreate(name="Main store"),
        **RAJKOT_ADDRESS,
    )
    create_company(runtime, identities[RoleKey.OWNER].id, setup)

    demo = DemoCompany(runtime)
    for role, identity in identities.items():
        if role != RoleKey.OWNER:
            add_company_user(runtime, setup.id, identity, role)
        with open_session(runtime.engine) as session:
            statement = select(User).filter_by(company_id=setup.id, auth_subject=identity.id)
            user = session.exec(statement).one()
            demo.callers[role] = build_user_caller(session, user, "demo-phone")
    demo.run_service(fill_profile)
    add_branches_and_locations(demo, setup)
    return demo


def fill_profile(context: WriteContext) -> None:
    context.company.sqlmodel_update(
        {
            "phone": "+919825000000",
            "email": "office@shakti.example",
            "bank_name": "Fictional Bank, Rajkot",
            "bank_account_number": "000011114410",
            "bank_ifsc": "DEMO0000123",
            "upi_id": "shakti@example",
        }
    )


def add_branches_and_locations(demo: DemoCompany, setup: CompanyCreate) -> None:
    depot = BranchCreate(name="Pune depot", gstin=build_gstin("27", COMPANY_PAN), **PUNE_ADDRESS)
    demo.run_service(create_branch, depot)
    demo.branch_ids = {branch.name: branch.id for branch in (setup.branch, depot)}
    demo.location_ids[setup.location.name] = setup.location.id
    for location in (
        LocationCreate(branch_id=setup.branch.id, name="Shop floor", type="factory"),
        LocationCreate(branch_id=depot.id, name="Pune godown"),
    ):
        demo.location_ids[location.name] = demo.run_service(create_location, location).id

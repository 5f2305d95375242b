from uuid import UUID

from dhuri.auth.identities import can_create_company
from dhuri.auth.models import Identity
from dhuri.companies.branches import create_branch
from dhuri.companies.entities import COMPANIES
from dhuri.companies.locations import create_location
from dhuri.companies.profile import get_deployment_fields
from dhuri.companies.roles import get_default_role
from dhuri.companies.schemas import LocationCreate
from dhuri.core.caller import Caller
from dhuri.core.context import WriteContext
from dhuri.core.database import open_session
from dhuri.core.errors import PermissionDeniedError
from dhuri.core.gst_codes import require_gstin_in_state
from dhuri.core.identifiers import generate_id
from dhuri.core.permissions import RoleKey
from dhuri.core.records import get_record
from dhuri.core.runtime import Runtime
from dhuri.core.tables import Record
from dhuri.core.tenancy import Company, User
from dhuri.core.transaction import open_new_company_context
from dhuri.onboarding.schemas import CompanyCreate


def create_company(
    runtime: Runtime, auth_subject: UUID, body: CompanyCreate, device_id: str = ""
) -> Record:
    """Create a company with every domain's default rows, owned by `auth_subject`."""
    require_gstin_in_state(body.gstin, body.state_code)
    with open_session(runtime.engine) as session:
        identity = session.get_one(Identity, auth_subject)
        if not can_create_company(session, runtime.settings, identity):
            raise PermissionDeniedError("Only the owner of a company can add another one here.")
    company = Company(
        **body.model_dump(exclude={"branch", "location"}),
        **get_deployment_fields(runtime.settings),
        sync_epoch=generate_id(),
    )
    owner_id = generate_id()
    caller = Caller(company.id, owner_id, is_owner=True, device_id=device_id)

    with open_new_company_context(runtime.engine, caller, company) as context:
        branch = create_branch(context, body.branch)
        create_location(context, LocationCreate(**body.location.model_dump(), branch_id=branch.id))
        for domain in runtime.domains:
            for seed_company in domain.company_seeders:
                seed_company(context)
        add_owner(context, owner_id, identity)
        return get_record(context, COMPANIES, company.id)


def add_owner(context: WriteContext, user_id: UUID, identity: Identity) -> None:
    context.add_row(
        User(
            id=user_id,
            auth_subject=identity.id,
            name=identity.name,
            email=identity.email,
            phone=identity.phone,
            role_ids=[str(get_default_role(context, RoleKey.OWNER).id)],
        )
    )

from operator import attrgetter
from uuid import UUID

from sqlalchemy import true

from dhuri.companies.entities import BRANCHES
from dhuri.companies.models import Branch
from dhuri.companies.schemas import BranchCreate, BranchUpdate
from dhuri.core.context import ReadContext, WriteContext, build_not_found_error
from dhuri.core.gst_codes import require_gstin_in_state


def get_branch(context: ReadContext, branch_id: UUID, field: str = "branch_id") -> Branch:
    """Return a branch that the caller may work in. Branch names alone are company-wide."""
    if not context.caller.has_branch(branch_id):
        raise build_not_found_error(BRANCHES, field)
    return context.get_row(Branch, branch_id, field)


def get_branch_or_default(context: ReadContext, branch_id: UUID | None) -> Branch:
    """Resolve an optional `branch_id`. The default is the caller's oldest branch."""
    if branch_id:
        return get_branch(context, branch_id)
    branches = sorted(context.list_rows(Branch, true()), key=attrgetter("position"))
    return next(branch for branch in branches if context.caller.has_branch(branch.id))


def create_branch(context: WriteContext, body: BranchCreate) -> Branch:
    company = context.company
    branch = Branch(**body.model_dump(), position=len(context.list_company_rows(Branch, true())))
    branch.state_code = body.state_code or (body.gstin or company.state_code)[:2]
    resolve_branch_gstin(context, branch)
    return context.add_row(branch)


def update_branch(context: WriteContext, branch_id: UUID, body: BranchUpdate) -> Branch:
    branch = get_branch(context, branch_id).sqlmodel_update(body.get_changes())
    resolve_branch_gstin(context, branch)
    return branch


def resolve_branch_gstin(context: ReadContext, branch: Branch) -> None:
    """The company's GSTIN covers its whole state, so a branch there never has a `gstin` of None."""
    if branch.gstin is None and branch.state_code == context.company.state_code:
        branch.gstin = context.company.gstin
    require_gstin_in_state(branch.gstin, branch.state_code)

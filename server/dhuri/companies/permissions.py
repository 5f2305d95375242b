from dhuri.core.permissions import ADMINISTRATION

COMPANY_UPDATE = ADMINISTRATION.define_permission("company.update", "Change company settings")
BRANCH_MANAGE = ADMINISTRATION.define_permission(
    "branch.manage", "Add and edit branches and locations"
)

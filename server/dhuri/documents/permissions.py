from collections.abc import Sequence
from typing import NamedTuple

from dhuri.core.permissions import (
    ADMINISTRATION,
    STAFF_ROLES,
    Permission,
    PermissionSection,
    RoleKey,
)
from dhuri.documents.kinds import KIND_RULES
from dhuri.documents.models import DocumentKind as Kind
from dhuri.pricing.models import TradeSide

SECTIONS = {
    TradeSide.SALES: PermissionSection("Sales"),
    TradeSide.PURCHASE: PermissionSection("Purchases"),
    None: PermissionSection("Stock"),
}
OFFICE_ROLES = (RoleKey.SALES, RoleKey.ACCOUNTANT)
DISPATCH_ROLES = (RoleKey.SALES, RoleKey.STORE_KEEPER)
MATERIAL_ROLES = (*DISPATCH_ROLES, RoleKey.SUPERVISOR)


class KindPermissions(NamedTuple):
    """Either one lets a user see documents of the kind."""

    view: Permission
    create: Permission


def define_kind_permissions(
    kind: Kind, view_roles: Sequence[RoleKey], create_roles: Sequence[RoleKey]
) -> KindPermissions:
    """Define keys such as `sales_order.view` and `sales_order.create`."""
    rules = KIND_RULES[kind]
    section, key = SECTIONS[rules.side], rules.label.replace(" ", "_")
    return KindPermissions(
        section.define_permission(f"{key}.view", f"See {rules.label}s", view_roles),
        section.define_permission(f"{key}.create", f"Make {rules.label}s", create_roles),
    )


KIND_PERMISSIONS = {
    kind: define_kind_permissions(kind, view_roles, create_roles)
    for kind, view_roles, create_roles in [
        (Kind.QUOTE, OFFICE_ROLES, (RoleKey.SALES,)),
        (Kind.SO, STAFF_ROLES, (RoleKey.SALES,)),
        (Kind.DELIVERY_CHALLAN, STAFF_ROLES, DISPATCH_ROLES),
        (Kind.INVOICE, OFFICE_ROLES, OFFICE_ROLES),
        (Kind.CREDIT_NOTE, OFFICE_ROLES, OFFICE_ROLES),
        (Kind.REQUISITION, STAFF_ROLES, MATERIAL_ROLES),
        (Kind.PO, STAFF_ROLES, (RoleKey.SALES,)),
        (Kind.GOODS_RECEIPT, STAFF_ROLES, DISPATCH_ROLES),
        (Kind.PURCHASE_BILL, OFFICE_ROLES, OFFICE_ROLES),
        (Kind.DEBIT_NOTE, OFFICE_ROLES, OFFICE_ROLES),
        (Kind.TRANSFER, STAFF_ROLES, MATERIAL_ROLES),
    ]
}
CREATE_PERMISSIONS = [permissions.create for permissions in KIND_PERMISSIONS.values()]
VIEW_PERMISSIONS = [permission for pair in KIND_PERMISSIONS.values() for permission in pair]

DOCUMENT_CANCEL = SECTIONS[TradeSide.SALES].define_permission(
    "document.cancel", "Cancel issued documents", STAFF_ROLES
)
CREDIT_LIMIT_EXCEED = SECTIONS[TradeSide.SALES].define_permission(
    "credit_limit.exceed", "Sell above a credit limit", [RoleKey.ACCOUNTANT]
)
OPENING_DOCUMENT_CREATE = PermissionSection("Accounts").define_permission(
    "opening_document.create", "Enter opening invoices and bills", [RoleKey.ACCOUNTANT]
)
WORKFLOW_MANAGE = ADMINISTRATION.define_permission("workflow.manage", "Set approval levels")

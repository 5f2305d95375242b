from dhuri.core.permissions import PermissionSection, RoleKey
from dhuri.ledger.permissions import STOCK_VIEW_COST

SECTION = PermissionSection("GST")

GST_VIEW = SECTION.define_permission(
    "gst.view", "See GST returns and registers", [RoleKey.ACCOUNTANT]
)
GST_MANAGE = SECTION.define_permission(
    "gst.manage", "Import GSTR-2B and change GST settings", [RoleKey.ACCOUNTANT]
)

RETURN_PERMISSIONS = (GST_VIEW, STOCK_VIEW_COST)
"""A return needs both, because its purchases and transfers reveal what stock costs."""

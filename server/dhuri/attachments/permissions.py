from dhuri.core.permissions import STAFF_ROLES, PermissionSection

SECTION = PermissionSection("Files")

LIBRARY_VIEW = SECTION.define_permission(
    "attachment.view_library", "Open the Documents library", STAFF_ROLES
)
ATTACHMENT_CREATE = SECTION.define_permission(
    "attachment.create", "Attach files and photos", STAFF_ROLES
)
ATTACHMENT_MANAGE = SECTION.define_permission(
    "attachment.manage", "Rename and delete files that others attached"
)

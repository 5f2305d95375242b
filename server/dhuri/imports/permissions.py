from dhuri.core.permissions import PermissionSection, RoleKey

IMPORT_RUN = PermissionSection("Moving in").define_permission(
    "import.run", "Import records from Tally or a spreadsheet", [RoleKey.ACCOUNTANT]
)

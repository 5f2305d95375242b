from dhuri.core.permissions import ADMINISTRATION

CUSTOM_FIELD_MANAGE = ADMINISTRATION.define_permission(
    "custom_field.manage", "Add and retire custom fields"
)

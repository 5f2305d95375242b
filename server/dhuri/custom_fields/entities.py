from dhuri.core.entities import EVERY_MEMBER, Entity, register_entity
from dhuri.custom_fields.models import CustomField

CUSTOM_FIELDS = register_entity(Entity(CustomField, "custom field", EVERY_MEMBER))

from dhuri.core.entities import EVERY_MEMBER, Entity, register_entity
from dhuri.holidays.models import Holiday

HOLIDAYS = register_entity(Entity(Holiday, "holiday", EVERY_MEMBER))

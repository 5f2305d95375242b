from dhuri.core.entities import Entity, register_entity
from dhuri.parties.models import Party
from dhuri.parties.permissions import PARTY_VIEW

PARTIES = register_entity(Entity(Party, "party", [PARTY_VIEW]))

from dhuri.core.entities import Entity, register_entity
from dhuri.parties.permissions import PARTY_VIEW
from dhuri.tds.models import TdsDeduction, TdsRate
from dhuri.tds.permissions import TDS_MANAGE, TDS_VIEW

TDS_RATES = register_entity(Entity(TdsRate, "TDS rate", [TDS_VIEW, TDS_MANAGE, PARTY_VIEW]))
TDS_DEDUCTIONS = register_entity(Entity(TdsDeduction, "TDS deduction", [TDS_VIEW], is_synced=False))

from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.gst_codes import require_gstin_in_state
from dhuri.custom_fields.values import CustomFieldSet
from dhuri.parties.models import Party
from dhuri.parties.schemas import PartyCreate, PartyUpdate


def create_party(context: WriteContext, body: PartyCreate) -> Party:
    require_gstin_in_state(body.gstin, body.state_code)
    context.require_reference("price_lists", body.price_list_id, "price_list_id")
    party = Party(**body.model_dump())
    party.custom = CustomFieldSet(context, Party).build_values(body.custom)
    return context.add_row(party)


def update_party(context: WriteContext, party_id: UUID, body: PartyUpdate) -> Party:
    context.require_reference("price_lists", body.price_list_id, "price_list_id")
    party = context.get_row(Party, party_id)
    party.custom = CustomFieldSet(context, Party).merge_values(party.custom, body.custom)
    party.sqlmodel_update(body.get_changes(exclude={"custom"}))
    require_gstin_in_state(party.gstin, party.state_code)
    return party

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.locations import get_default_location, get_location
from dhuri.core.context import ReadContext
from dhuri.custom_fields.definitions import load_custom_fields
from dhuri.documents.models import Document
from dhuri.documents.schemas import DocumentCreate
from dhuri.documents.workflows import list_workflows
from dhuri.inventory.models import Item
from dhuri.parties.models import Party


def preload_master_data(context: ReadContext, body: DocumentCreate) -> None:
    """Read the rows that `create_document` needs and that other postings seldom change."""
    branch = get_branch_or_default(context, body.branch_id)
    if location_id := body.from_location_id or body.to_location_id:
        get_location(context, location_id)
    else:
        get_default_location(context, branch.id)
    if body.party_id:
        context.get_row(Party, body.party_id)
    context.get_rows(Item, (line.item_id for line in body.lines if line.item_id))
    if body.submit:
        load_custom_fields(context, Document.__table__.name)
        list_workflows(context, body.kind)

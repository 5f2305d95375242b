"""Resolves a draft's header: its ids, its defaults and its copy of the party's details."""

from datetime import timedelta

from dhuri.companies.branches import get_branch, get_branch_or_default
from dhuri.companies.locations import get_default_location, get_location
from dhuri.companies.models import STORE_LOCATION_TYPES, Branch, Location
from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import EXPORT_STATE_CODE
from dhuri.core.tables import Record
from dhuri.documents.kinds import INBOUND_KINDS, KIND_RULES, NOTE_KINDS, PURCHASE_KINDS, SALES_KINDS
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.schemas import DocumentUpdate
from dhuri.documents.totals import ZERO_RATED_CATEGORIES, TaxTerms
from dhuri.parties.models import GstCategory, Party

HEADER_FIELDS = set(DocumentUpdate.model_fields) - {"lines", "submit", "at", "custom"}
INHERITED_FIELDS = {
    "party_id",
    "branch_id",
    "from_location_id",
    "to_location_id",
    "shipping_address",
    "destination_country",
    "is_tax_inclusive",
    "is_reverse_charge",
    "is_under_lut",
    "salesperson_id",
    "lead_id",
    "order_reference",
    "supplier_bill_number",
    "supplier_bill_date",
    "terms",
    "custom",
}
# A note reverses the tax of its source, whatever has happened to either registration since.
NOTE_TAX_FIELDS = {
    "branch_gstin",
    "party_gstin",
    "party_state_code",
    "gst_category",
    "place_of_supply",
    "is_reverse_charge",
    "is_under_lut",
}
# Changing a key field resets these fields to their defaults, unless the request also sets them.
DEPENDENT_FIELDS = {
    "party_id": ("place_of_supply", "due_date", "shipping_address"),
    "branch_id": ("place_of_supply", "from_location_id", "to_location_id"),
    "date": ("due_date",),
}
REFERENCE_ENTITY_NAMES = {"salesperson_id": "users", "lead_id": "leads"}


def inherit_header(document: Document, source: Document) -> None:
    document.sqlmodel_update(source.model_dump(include=INHERITED_FIELDS))
    if document.kind in NOTE_KINDS:
        document.from_location_id = source.to_location_id
        document.to_location_id = source.from_location_id
    else:
        document.place_of_supply = source.place_of_supply
        document.transport = source.transport
    if source.kind == DocumentKind.REQUISITION:
        document.promised_date = source.promised_date


def apply_header(
    context: ReadContext, document: Document, body: DocumentUpdate, source: Document | None
) -> tuple[Party | None, TaxTerms]:
    """Apply the fields that `body` sets, and refresh the defaults and the party's details."""
    values = merge_changes(document, body)
    for name, entity_name in REFERENCE_ENTITY_NAMES.items():
        if values[name] != getattr(document, name):
            context.require_reference(entity_name, values[name], name)

    branch = resolve_branch(context, document, values)
    party = None
    if document.kind == DocumentKind.TRANSFER:
        values |= describe_destination(context, values)
    elif KIND_RULES[document.kind].side and values["party_id"]:
        party = context.get_row(Party, values["party_id"], "party_id")
        values |= describe_counterparty(party) | {"gst_category": party.gst_category}
    else:
        values |= {"party_name": "", "party_gstin": None, "party_state_code": branch.state_code}
    values["party_id"] = party and party.id
    values["source_doc_id"] = source and source.id
    fill_defaults(document.kind, values, branch, party)
    if source and document.kind in NOTE_KINDS:
        values |= source.model_dump(include=NOTE_TAX_FIELDS)

    document.sqlmodel_update(values)
    return party, resolve_tax_terms(document, branch)


def merge_changes(document: Document, body: DocumentUpdate) -> Record:
    values = {name: getattr(document, name) for name in HEADER_FIELDS}
    changes = body.model_dump(include=body.model_fields_set & HEADER_FIELDS)
    for name, dependent_names in DEPENDENT_FIELDS.items():
        if name in changes and changes[name] != values[name]:
            values |= dict.fromkeys(dependent_names)
    if document.kind == DocumentKind.TRANSFER:
        values["to_location_id"] = document.to_location_id
    return values | changes


def resolve_branch(context: ReadContext, document: Document, values: Record) -> Branch:
    """Return the document's branch, and put it and its stock location in `values`."""
    is_inbound = document.kind in INBOUND_KINDS
    is_transfer = document.kind == DocumentKind.TRANSFER
    field = "to_location_id" if is_inbound else "from_location_id"
    location = get_location(context, values[field], field) if values[field] else None
    if is_transfer and values["branch_id"]:
        get_branch(context, values["branch_id"])
    if location and (is_transfer or not values["branch_id"]):
        values["branch_id"] = location.branch_id
    branch = get_branch_or_default(context, values["branch_id"])
    location = location or get_default_location(context, branch.id)

    if location.branch_id != branch.id:
        raise InvalidInputError(f"Choose a location of {branch.name}.", field=field)
    is_sale = document.kind in SALES_KINDS and not is_inbound
    if is_sale and location.type not in STORE_LOCATION_TYPES:
        raise InvalidInputError("Rejected stock is not for sale.", field=field)
    if not document.has_series_number:
        values["branch_gstin"] = branch.gstin
    elif branch.id != document.branch_id and branch.gstin != document.branch_gstin:
        message = f"{document.number} is numbered under another GSTIN. Duplicate it instead."
        raise ConflictError(message, field="branch_id")

    if not is_transfer:
        values.update(from_location_id=None, to_location_id=None)
    values.update({"branch_id": branch.id, field: location.id})
    return branch


def describe_destination(context: ReadContext, values: Record) -> Record:
    """A transfer may go to a branch that the caller does not work in."""
    field = "to_location_id"
    location = context.get_row(Location, values[field], field) if values[field] else None
    if location is None or location.type not in STORE_LOCATION_TYPES:
        raise InvalidInputError("Choose a warehouse, factory or shop.", field=field)
    branch = context.get_row(Branch, location.branch_id)
    return describe_counterparty(branch) | {
        "to_branch_id": branch.id,
        "place_of_supply": branch.state_code,
    }


def describe_counterparty(counterparty: Party | Branch) -> Record:
    address_fields = {"address", "city", "pincode", "state_code"}
    return {
        "party_name": counterparty.name,
        "party_gstin": counterparty.gstin,
        "party_state_code": counterparty.state_code,
        "billing_address": counterparty.model_dump(include=address_fields),
    }


def fill_defaults(kind: DocumentKind, values: Record, branch: Branch, party: Party | None) -> None:
    values["date"] = values["date"] or get_business_date()
    credit_period = timedelta(days=party.credit_days if party else 0)
    values["due_date"] = values["due_date"] or values["date"] + credit_period
    if values["due_date"] < values["date"]:
        raise InvalidInputError("The due date cannot be before the date.", field="due_date")

    customer = party if kind in SALES_KINDS else None
    if customer and customer.gst_category == GstCategory.OVERSEAS:
        default_state_code = EXPORT_STATE_CODE
    else:
        default_state_code = (customer or branch).state_code
        values["destination_country"] = ""
    values["place_of_supply"] = values["place_of_supply"] or default_state_code


def resolve_tax_terms(document: Document, branch: Branch) -> TaxTerms:
    if document.is_reverse_charge and document.kind not in PURCHASE_KINDS:
        raise InvalidInputError("Reverse charge applies to purchases.", field="is_reverse_charge")
    if document.kind not in SALES_KINDS or document.gst_category not in ZERO_RATED_CATEGORIES:
        document.is_under_lut = False
    terms = TaxTerms(
        kind=document.kind,
        branch_state_code=branch.state_code,
        branch_gstin=document.branch_gstin,
        party_state_code=document.party_state_code,
        party_gstin=document.party_gstin,
        gst_category=document.gst_category,
        place_of_supply=document.place_of_supply,
        is_tax_inclusive=document.is_tax_inclusive,
        is_reverse_charge=document.is_reverse_charge,
        is_under_lut=document.is_under_lut,
        is_opening=document.is_opening,
    )
    document.is_inter_state = terms.is_inter_state
    return terms

"""Creates and edits drafts. The last edit to reach the server wins."""

from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import resolve_entry_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.custom_fields.values import CustomFieldSet
from dhuri.documents.approval import submit_draft
from dhuri.documents.events import record_event
from dhuri.documents.headers import apply_header, inherit_header
from dhuri.documents.kinds import (
    KIND_RULES,
    NON_POSTING_KINDS,
    NOTE_KINDS,
    SALES_KINDS,
    SETTLED_KINDS,
)
from dhuri.documents.lines import build_lines, merge_stored_line
from dhuri.documents.links import (
    release_sources,
    require_convertible_source,
    reserve_sources,
    update_source_statuses,
)
from dhuri.documents.loading import LoadedDocument, Sources, get_editable_document, load_sources
from dhuri.documents.models import (
    Document,
    DocumentAction,
    DocumentKind,
    DocumentLine,
    DocumentStatus,
)
from dhuri.documents.numbering import assign_draft_number, assign_series_number
from dhuri.documents.origins import DocumentOrigin, apply_line_accounts, preserve_line_accounts
from dhuri.documents.permissions import KIND_PERMISSIONS, OPENING_DOCUMENT_CREATE
from dhuri.documents.posting import post_document
from dhuri.documents.schemas import (
    DocumentCreate,
    DocumentLineInput,
    DocumentSubmit,
    DocumentUpdate,
)
from dhuri.documents.statuses import UNISSUED_STATUSES
from dhuri.documents.supplier_bills import require_unused_supplier_bill_number
from dhuri.documents.totals import TaxTerms, calculate_line_amounts, calculate_totals
from dhuri.tds.deductions import estimate_tds


def create_document(context: WriteContext, body: DocumentCreate, origin_type: str = "") -> Document:
    """`origin_type` names the process that generated `body`, if no user entered it."""
    context.caller.require_permission(KIND_PERMISSIONS[body.kind].create)
    if body.is_opening:
        context.caller.require_permission(OPENING_DOCUMENT_CREATE)
    document = start_document(context, body)
    document.origin_type = origin_type
    return save_draft(context, document, [], body)


def create_generated_document(
    context: WriteContext, body: DocumentCreate, origin: DocumentOrigin
) -> Document:
    """Create a document for another record. The calling route checks the permission."""
    document = start_document(context, body)
    document.origin_type, document.origin_id = origin.ref_type, origin.ref_id
    return save_draft(context, document, [], body, origin)


def update_document(context: WriteContext, document_id: UUID, body: DocumentUpdate) -> Document:
    document = get_editable_document(context, document_id)
    if document.status != DocumentStatus.DRAFT:
        outcome = "cancelled" if document.status == DocumentStatus.CANCELLED else "submitted"
        message = f"{document.number} has already been {outcome}, so it cannot be changed."
        raise ConflictError(message, code="invalid_status")
    if document.origin_id and body.party_id not in (None, document.party_id):
        raise ConflictError(f"This is for work with {document.party_name}.", field="party_id")
    return save_draft(context, document, context.list_children(DocumentLine, document_id), body)


def submit_document(context: WriteContext, document_id: UUID, body: DocumentSubmit) -> Document:
    """Submit as an empty edit, so that the document takes the party's current details."""
    return update_document(context, document_id, DocumentUpdate(submit=True, at=body.at))


def start_document(context: ReadContext, body: DocumentCreate) -> Document:
    if body.is_opening and (
        body.kind not in SETTLED_KINDS or any(line.source_line_id for line in body.lines)
    ):
        message = "An opening entry is an invoice, a bill or a note with no source."
        raise InvalidInputError(message, field="is_opening")
    if body.is_opening and not body.number:
        raise InvalidInputError("Enter its number in your earlier books.", field="number")
    return Document(
        **body.model_dump(include={"id", "kind", "is_opening"}),
        number=body.number if body.is_opening else "",
        created_by_id=context.caller.user_id,
        salesperson_id=context.caller.user_id if body.kind in SALES_KINDS else None,
    )


def save_draft(
    context: WriteContext,
    document: Document,
    stored_lines: list[DocumentLine],
    body: DocumentUpdate,
    origin: DocumentOrigin | None = None,
) -> Document:
    """Save `document`, which is new when it has no `stored_lines`, and submit it on request."""
    stored_lines_by_id = {line.id: line for line in stored_lines}
    entries = [
        merge_stored_line(entry, stored_lines_by_id.get(entry.id))
        for entry in body.lines or [DocumentLineInput(id=line.id) for line in stored_lines]
    ]
    sources = load_draft_sources(context, document, stored_lines, entries)
    release_sources(LoadedDocument(document, stored_lines, sources))
    source_line_ids = (entry.source_line_id for entry in entries if entry.source_line_id)
    source = sources.find_document(next(source_line_ids, None))
    if source and not stored_lines:
        inherit_header(document, source)

    party, terms = apply_header(context, document, body, source)
    document.is_stock_return &= document.kind in NOTE_KINDS and not document.is_opening
    # A draft made from a requisition gets its supplier or its store in a later edit.
    if body.submit or not source:
        require_complete_header(document)
    apply_custom_values(context, document, body)
    require_unused_supplier_bill_number(context, document)
    lines = build_lines(context, document, party, terms, sources, entries)
    if origin:
        apply_line_accounts(lines, origin)
    elif document.origin_id:
        preserve_line_accounts(lines, stored_lines)
    apply_totals(document, lines, terms)
    reserve_sources(LoadedDocument(document, lines, sources))
    update_source_statuses(sources)

    if document.kind in NON_POSTING_KINDS:
        assign_series_number(context, document)
    if body.submit:
        submit_draft(context, LoadedDocument(document, lines, sources), party)
    if document.status in UNISSUED_STATUSES and not document.is_opening:
        assign_draft_number(context, document)
        if party and document.kind == DocumentKind.PURCHASE_BILL:
            document.tds = estimate_tds(context, party, document.subtotal, document.date)

    if not stored_lines:
        context.insert_rows(Document, [document])
    lines = context.replace_children(DocumentLine, document.id, lines, stored_lines)
    if body.submit:
        record_event(context, document, DocumentAction.SUBMITTED, is_new=not stored_lines)
    if document.status == DocumentStatus.APPROVED:
        post_document(
            context, LoadedDocument(document, lines, sources), resolve_entry_time(body.at)
        )
    return document


def load_draft_sources(
    context: ReadContext,
    document: Document,
    stored_lines: list[DocumentLine],
    entries: list[DocumentLineInput],
) -> Sources:
    """Load the sources of the stored and requested lines, and check those that are new."""
    stored_ids = {line.source_line_id for line in stored_lines}
    new_ids = {entry.source_line_id for entry in entries} - stored_ids
    sources = load_sources(context, stored_ids | new_ids)
    new_document_ids = (sources.lines[line_id].document_id for line_id in new_ids if line_id)
    for source in context.get_rows(Document, new_document_ids, "lines").values():
        require_convertible_source(source, document.kind)
    return sources


def apply_custom_values(context: ReadContext, document: Document, body: DocumentUpdate) -> None:
    """A converted, generated or opening document may never have passed through a form."""
    fields = CustomFieldSet(context, Document, document.kind)
    document.custom = fields.merge_values(document.custom, body.custom)
    if body.submit and not (document.source_doc_id or document.origin_type or document.is_opening):
        fields.require_values(document.custom)


def apply_totals(document: Document, lines: list[DocumentLine], terms: TaxTerms) -> None:
    line_amounts = [calculate_line_amounts(terms, line) for line in lines]
    for line, amounts in zip(lines, line_amounts, strict=True):
        line.sqlmodel_update(vars(amounts))
    document.sqlmodel_update(vars(calculate_totals(terms, line_amounts)))


def require_complete_header(document: Document) -> None:
    if KIND_RULES[document.kind].side and not document.party_id:
        raise InvalidInputError("Choose a party.", field="party_id")
    if document.from_location_id == document.to_location_id:
        raise InvalidInputError("Choose two different locations.", field="to_location_id")

from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError, NotFoundError
from dhuri.documents.drafts import create_document
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.links import require_convertible_source
from dhuri.documents.models import Document, DocumentLine
from dhuri.documents.schemas import DocumentConvert, DocumentCreate, DocumentLineInput


def convert_document(context: WriteContext, source_id: UUID, body: DocumentConvert) -> Document:
    source = context.get_row(Document, source_id)
    require_convertible_source(source, body.kind)
    source_lines = context.list_children(DocumentLine, source_id)
    takes_every_line = body.kind in NOTE_KINDS and not body.is_stock_return
    entries = body.lines or [
        DocumentLineInput(source_line_id=line.id)
        for line in source_lines
        if takes_every_line or line.converted_qty < line.base_qty
    ]
    if not entries:
        raise ConflictError(f"Nothing is left on {source.number}.", code="exceeds_source")
    if {line.id for line in source_lines}.isdisjoint(entry.source_line_id for entry in entries):
        raise NotFoundError(f"These lines are not on {source.number}.", field="lines")
    header = body.get_changes(exclude={"id", "lines"})
    return create_document(context, DocumentCreate(**header, id=body.id, lines=entries))

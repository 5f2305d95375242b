"""Loads a document with its lines and its sources, in a fixed number of queries."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import col, select

from dhuri.companies.branches import get_branch
from dhuri.core.context import ReadContext
from dhuri.core.errors import NotFoundError
from dhuri.documents.kinds import KIND_RULES
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.permissions import KIND_PERMISSIONS
from dhuri.ledger.posting import PostingSource


@dataclass(frozen=True)
class Sources:
    """The documents that some lines were converted from, with all of their lines."""

    documents: dict[UUID, Document] = field(default_factory=dict)
    lines: dict[UUID, DocumentLine] = field(default_factory=dict)

    def find_line(self, source_line_id: UUID | None) -> DocumentLine | None:
        return self.lines[source_line_id] if source_line_id else None

    def find_document(self, source_line_id: UUID | None) -> Document | None:
        return self.documents[self.lines[source_line_id].document_id] if source_line_id else None

    def find_kind(self, source_line_id: UUID | None) -> DocumentKind | None:
        document = self.find_document(source_line_id)
        return document.kind if document else None


@dataclass(frozen=True)
class LoadedDocument:
    document: Document
    lines: list[DocumentLine]
    sources: Sources


def get_editable_document(context: ReadContext, document_id: UUID) -> Document:
    """Return a document of a kind that the caller may make, from a branch that they work in."""
    document = context.get_row(Document, document_id)
    context.caller.require_permission(KIND_PERMISSIONS[document.kind].create)
    get_branch(context, document.branch_id)
    return document


def load_document(context: ReadContext, document: Document) -> LoadedDocument:
    lines = context.list_children(DocumentLine, document.id)
    sources = load_sources(context, (line.source_line_id for line in lines))
    return LoadedDocument(document, lines, sources)


def load_sources(context: ReadContext, source_line_ids: Iterable[UUID | None]) -> Sources:
    """Load from the whole company. The service that adds a link checks the caller's scope."""
    line_ids = {line_id for line_id in source_line_ids if line_id}
    if not line_ids:
        return Sources()
    document_ids = select(DocumentLine.document_id).where(col(DocumentLine.id).in_(line_ids))
    statement = context.select_company_rows(Document).where(col(Document.id).in_(document_ids))
    documents = {document.id: document for document in context.session.exec(statement)}
    lines = {line.id: line for line in context.list_children(DocumentLine, *documents)}
    if not line_ids <= lines.keys():
        raise NotFoundError("This document was not found.", field="lines")
    return Sources(documents, lines)


def list_later_documents(context: ReadContext, document: Document) -> list[Document]:
    """Return the documents that were converted from `document`, in every branch and status."""
    document_ids = select(DocumentLine.document_id).where(
        DocumentLine.source_document_id == document.id
    )
    statement = context.select_company_rows(Document).where(col(Document.id).in_(document_ids))
    return list(context.session.exec(statement))


def build_posting_source(document: Document, qualifier: str = "") -> PostingSource:
    """`qualifier` precedes the kind in the narration, as in "Cancelled invoice"."""
    label = f"{qualifier} {KIND_RULES[document.kind].label}".strip().capitalize()
    narration = f"{label} · {document.party_name}"
    return PostingSource("document", document.id, document.date, document.number, narration)

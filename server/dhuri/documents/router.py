from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Response

from dhuri.core.access import Reader, allow_view
from dhuri.core.records import get_record
from dhuri.documents.entities import DOCUMENTS

router = APIRouter(prefix="/documents", tags=["Documents"])


@router.get("/{document_id}", response_model=DOCUMENTS.read_schema)
def get_document(document_id: UUID, reader: Annotated[Reader, allow_view(DOCUMENTS)]) -> Response:
    return reader.run_query(get_record, DOCUMENTS, document_id)

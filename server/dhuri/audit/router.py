from typing import Annotated

from fastapi import APIRouter, Query, Response

from dhuri.audit import audit_logs, descriptions
from dhuri.audit.entities import AUDIT_LOGS
from dhuri.audit.schemas import AuditDescriptionPage, AuditedEntityPage, AuditLogQuery
from dhuri.core.access import Reader, allow_view

router = APIRouter(tags=["Audit"])

AuditReader = Annotated[Reader, allow_view(AUDIT_LOGS)]


@router.get("/audit-logs", response_model=AUDIT_LOGS.page_schema)
def list_audit_logs(query: Annotated[AuditLogQuery, Query()], reader: AuditReader) -> Response:
    return reader.run_query(audit_logs.list_audit_logs, query)


@router.get("/audit-logs/descriptions", response_model=AuditDescriptionPage)
def list_audit_descriptions(
    query: Annotated[AuditLogQuery, Query()], reader: AuditReader
) -> Response:
    """Return the entries of `GET /audit-logs` with labels, names and formatted values."""
    return reader.run_query(descriptions.list_descriptions, query)


@router.get("/audit-logs/entities", response_model=AuditedEntityPage)
def list_audited_entities(reader: AuditReader) -> Response:
    return reader.run_query(descriptions.list_audited_entities)

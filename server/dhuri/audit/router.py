from typing import Annotated

from fastapi import APIRouter, Query, Response

from dhuri.audit import audit_logs
from dhuri.audit.entities import AUDIT_LOGS
from dhuri.audit.schemas import AuditLogQuery
from dhuri.core.access import Reader, allow_view

router = APIRouter(tags=["Audit"])


@router.get("/audit-logs", response_model=AUDIT_LOGS.page_schema)
def list_audit_logs(
    query: Annotated[AuditLogQuery, Query()], reader: Annotated[Reader, allow_view(AUDIT_LOGS)]
) -> Response:
    return reader.run_query(audit_logs.list_audit_logs, query)

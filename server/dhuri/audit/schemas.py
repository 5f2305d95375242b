from uuid import UUID

from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import Name


class AuditLogQuery(PageQuery):
    entity: Name | None = None
    entity_id: UUID | None = None
    user_id: UUID | None = None

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.models import AuditAction
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import BusinessDate, Name


class AuditLogQuery(PageQuery):
    entity: Name | None = None
    entity_id: UUID | None = None
    user_id: UUID | None = None
    start_date: BusinessDate | None = Field(None, alias="from")
    end_date: BusinessDate | None = Field(None, alias="to")


class FieldChange(BaseModel):
    """User-facing text. An empty `before` or `after` means that there was no value."""

    label: str
    before: str
    after: str


class AuditDescription(BaseModel):
    id: UUID
    at: datetime
    user_name: str | None = Field(description="Null for a change that the server made itself.")
    device_id: str
    action: AuditAction
    entity: str
    entity_id: UUID
    entity_label: str
    record_name: str
    changes: list[FieldChange]


class AuditDescriptionPage(BaseModel):
    items: list[AuditDescription]
    next_cursor: str | None


class AuditedEntity(BaseModel):
    name: str
    label: str


class AuditedEntityPage(BaseModel):
    items: list[AuditedEntity]
    next_cursor: None = None

from sqlalchemy import ColumnElement, and_, exists, false, or_, true
from sqlmodel import col

from dhuri.audit.permissions import AUDIT_VIEW
from dhuri.core.caller import Caller
from dhuri.core.entities import ENTITIES, Entity, register_entity
from dhuri.core.models import AuditLog


def build_audit_scope(caller: Caller) -> ColumnElement[bool]:
    """Match entries whose record the caller can see. Only owners see those of deleted records."""
    if caller.is_owner:
        return true()
    conditions = [
        and_(
            col(AuditLog.entity) == entity.name,
            exists().where(
                entity.table.c.id == AuditLog.entity_id, entity.build_view_filter(caller)
            ),
        )
        for entity in ENTITIES.values()
        if entity.model is not AuditLog and entity.is_viewable_by(caller)
    ]
    return or_(false(), *conditions)


AUDIT_LOGS = register_entity(
    Entity(AuditLog, "audit entry", [AUDIT_VIEW], scope=build_audit_scope, is_synced=False)
)

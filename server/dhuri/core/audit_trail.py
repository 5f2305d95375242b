"""Merges a transaction's changes into one audit entry per record, with its lines nested."""

from dataclasses import dataclass, field
from functools import cache
from uuid import UUID

from dhuri.core.caller import Caller
from dhuri.core.dates import get_current_time
from dhuri.core.entities import ENTITIES_BY_MODEL
from dhuri.core.models import AuditAction
from dhuri.core.tables import ChildRow, Record, TenantRow

BOOKKEEPING_FIELDS = frozenset({"id", "company_id", "revision"})


@dataclass
class RowChange:
    """`before` is None for a created row, and `after` is None for a deleted row."""

    before: Record | None = field(default_factory=dict)
    after: Record | None = field(default_factory=dict)
    children: dict[tuple[str, UUID], "RowChange"] = field(default_factory=dict)

    def merge_change(self, before: Record | None, after: Record | None) -> None:
        """Keep each field's earliest `before` value and its latest `after` value."""
        self.before = None if before is None or self.before is None else before | self.before
        self.after = None if after is None else (self.after or {}) | after

    def get_action(self) -> AuditAction:
        if self.before is None:
            return AuditAction.CREATE
        return AuditAction.DELETE if self.after is None else AuditAction.UPDATE

    def nest_children(self) -> None:
        for (name, child_id), child in self.children.items():
            if self.before is not None and child.before is not None:
                self.before.setdefault(name, []).append({"id": child_id, **child.before})
            if self.after is not None and child.after is not None:
                self.after.setdefault(name, []).append({"id": child_id, **child.after})


class AuditTrail:
    def __init__(self, caller: Caller) -> None:
        self.caller = caller
        self.changes: dict[tuple[str, UUID], RowChange] = {}

    def record_change(
        self, model: type[TenantRow], values: Record, before: Record | None, after: Record | None
    ) -> None:
        if not model.is_audited:
            return
        audited_after = select_audited_fields(model, after)
        if audited_after != {}:
            change = self.get_row_change(model, values)
            change.merge_change(select_audited_fields(model, before), audited_after)

    def get_row_change(self, model: type[TenantRow], values: Record) -> RowChange:
        if not issubclass(model, ChildRow):
            return self.changes.setdefault((model.__table__.name, values["id"]), RowChange())
        entity = ENTITIES_BY_MODEL[model]
        parent = self.changes.setdefault((entity.name, values[model.parent_field]), RowChange())
        name = next(name for name, child_model in entity.children.items() if child_model is model)
        return parent.children.setdefault((name, values["id"]), RowChange())

    def build_records(self) -> list[Record]:
        now = get_current_time()
        for change in self.changes.values():
            change.nest_children()
        return [
            {
                "user_id": self.caller.user_id,
                "device_id": self.caller.device_id,
                "entity": entity_name,
                "entity_id": entity_id,
                "action": change.get_action(),
                "before": change.before,
                "after": change.after,
                "at": now,
            }
            for (entity_name, entity_id), change in self.changes.items()
        ]


@cache
def list_unaudited_fields(model: type[TenantRow]) -> frozenset[str]:
    return BOOKKEEPING_FIELDS | model.private_fields | model.unsent_fields | model.unaudited_fields


def select_audited_fields(model: type[TenantRow], values: Record | None) -> Record | None:
    if values is None:
        return None
    audited_values = values.copy()
    for name in list_unaudited_fields(model):
        audited_values.pop(name, None)
    return audited_values

"""The audit log in the user's words, for any entity."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import Table

from dhuri.audit.audit_logs import list_audit_logs
from dhuri.audit.entities import AUDIT_LOGS
from dhuri.audit.record_names import NAME_FIELDS, fetch_record_names
from dhuri.audit.schemas import (
    AuditDescription,
    AuditDescriptionPage,
    AuditedEntity,
    AuditedEntityPage,
    AuditLogQuery,
    FieldChange,
)
from dhuri.audit.wording import (
    UUID_PATTERN,
    ValueFormatter,
    capitalize_text,
    describe_date,
    describe_field,
)
from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES, Entity
from dhuri.core.permissions import PERMISSIONS
from dhuri.core.tables import ChildRow, Record
from dhuri.custom_fields.definitions import load_custom_fields
from dhuri.custom_fields.models import CustomFieldType
from dhuri.ledger.models import Account

INTERNAL_FIELDS = frozenset(
    {"id", "position", "sequence", "priority", "key", "sha256", "mime", "file_uri", "ref_id"}
    | {"ref_entity", "required_permissions", "custom"}
)
UNSET_TEXTS = frozenset({"", "No", "0", "0%", "₹0.00"})
"""Values that are left out of the description of a whole record."""


def list_audited_entities(context: ReadContext) -> AuditedEntityPage:
    items = [
        AuditedEntity(name=entity.name, label=capitalize_text(entity.label))
        for entity in ENTITIES.values()
        if entity.model.is_audited
        and entity is not AUDIT_LOGS
        and entity.is_viewable_by(context.caller)
    ]
    return AuditedEntityPage(items=sorted(items, key=lambda item: item.label.lower()))


def list_descriptions(context: ReadContext, query: AuditLogQuery) -> AuditDescriptionPage:
    page = list_audit_logs(context, query)
    mentioned_ids = set(map(UUID, UUID_PATTERN.findall(str(page["items"]))))
    accounts = context.session.exec(context.select_company_rows(Account))
    formatter = ValueFormatter(
        account_names={account.code: account.name for account in accounts},
        names_by_id=fetch_record_names(context, mentioned_ids),
        custom_fields=load_custom_fields(context),
    )
    return AuditDescriptionPage(
        items=[describe_entry(formatter, entry) for entry in page["items"]],
        next_cursor=page["next_cursor"],
    )


def describe_entry(formatter: ValueFormatter, entry: Record) -> AuditDescription:
    entity = ENTITIES[entry["entity"]]
    before, after = entry["before"] or {}, entry["after"] or {}
    former_name = next(filter(None, map(before.get, NAME_FIELDS)), "")
    return AuditDescription.model_validate(
        entry
        | {
            "user_name": formatter.names_by_id.get(str(entry["user_id"])),
            "entity_label": capitalize_text(entity.label),
            "record_name": formatter.names_by_id.get(str(entry["entity_id"]), former_name),
            "changes": list(describe_changes(formatter, entity, before, after)),
        }
    )


def describe_changes(
    formatter: ValueFormatter, entity: Entity, before: Record, after: Record
) -> Iterator[FieldChange]:
    yield from describe_fields(formatter, entity.table, before, after, omitted_field="permissions")
    yield from describe_custom_values(
        formatter, entity, before.get("custom", {}), after.get("custom", {})
    )
    yield from describe_permissions(before.get("permissions", []), after.get("permissions", []))
    for name, child_model in entity.children.items():
        old_lines = {line["id"]: line for line in before.get(name, ())}
        new_lines = {line["id"]: line for line in after.get(name, ())}
        for line_id in old_lines | new_lines:
            old_line, new_line = old_lines.get(line_id, {}), new_lines.get(line_id, {})
            change = describe_line(formatter, name, child_model, old_line, new_line)
            if change.before != change.after:
                yield change


def describe_fields(
    formatter: ValueFormatter, table: Table, before: Record, after: Record, omitted_field: str
) -> Iterator[FieldChange]:
    is_update = bool(before and after)
    for name in table.c.keys():  # noqa: SIM118 - iterating `table.c` gives columns
        old_value, new_value = before.get(name), after.get(name)
        if old_value == new_value or name in INTERNAL_FIELDS or name == omitted_field:
            continue
        old_text = formatter.describe_column(table, name, old_value)
        new_text = formatter.describe_column(table, name, new_value)
        if old_text != new_text and (is_update or (old_text or new_text) not in UNSET_TEXTS):
            yield FieldChange(label=describe_field(name), before=old_text, after=new_text)


def describe_custom_values(
    formatter: ValueFormatter, entity: Entity, old_values: Record, new_values: Record
) -> Iterator[FieldChange]:
    for field in formatter.custom_fields:
        before, after = (values.get(field.key, "") for values in (old_values, new_values))
        if field.entity == entity.name and before != after:
            if field.type == CustomFieldType.DATE:
                before, after = describe_date(before), describe_date(after)
            yield FieldChange(label=field.label, before=before, after=after)


def describe_permissions(old_keys: list[str], new_keys: list[str]) -> Iterator[FieldChange]:
    if old_keys == new_keys:
        return
    for key, permission in PERMISSIONS.items():
        before, after = (
            "Allowed" if key in keys else "Not allowed" for keys in (old_keys, new_keys)
        )
        if before != after:
            yield FieldChange(label=permission.label, before=before, after=after)


def describe_line(
    formatter: ValueFormatter, name: str, model: type[ChildRow], before: Record, after: Record
) -> FieldChange:
    changes = list(describe_fields(formatter, model.__table__, before, after, model.parent_field))
    line_name = formatter.names_by_id.get((before or after)["id"])
    return FieldChange(
        label=" · ".join(filter(None, (describe_field(name), line_name))),
        before=", ".join(f"{change.label}: {change.before}" for change in changes if change.before),
        after=", ".join(f"{change.label}: {change.after}" for change in changes if change.after),
    )

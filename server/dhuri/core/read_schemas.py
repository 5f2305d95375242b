"""Derives OpenAPI response models from tables, so that the two cannot disagree."""

from collections.abc import Mapping
from types import GenericAlias
from typing import Any

from pydantic import BaseModel, Field, create_model

from dhuri.core.tables import ChildRow, RestrictedFields, TenantRow


def build_read_schema(
    model: type[TenantRow],
    children: Mapping[str, type[ChildRow]],
    row_restricted_fields: RestrictedFields,
) -> type[BaseModel]:
    fields: dict[str, Any] = {}
    for name, model_field in model.model_fields.items():
        if permission := model.restricted_fields.get(name):
            description = f"Absent without the permission `{permission.key}`."
            fields[name] = (model_field.annotation, Field(None, description=description))
        elif permission := row_restricted_fields.get(name):
            description = f"Absent from some records without the permission `{permission.key}`."
            fields[name] = (model_field.annotation, Field(None, description=description))
        elif name not in model.private_fields and name != "company_id":
            fields[model_field.serialization_alias or name] = (model_field.annotation, ...)
    for name, child_model in children.items():
        child_schema = build_read_schema(child_model, {}, row_restricted_fields)
        fields[name] = (GenericAlias(list, child_schema), ...)
    return create_model(f"{model.__name__}Read", **fields)


def build_page_schema(model: type[TenantRow], read_schema: type[BaseModel]) -> type[BaseModel]:
    fields: dict[str, Any] = {"items": GenericAlias(list, read_schema), "next_cursor": str | None}
    return create_model(f"{model.__name__}Page", **fields)

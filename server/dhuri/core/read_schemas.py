"""Derives OpenAPI response models from tables, so that the two cannot disagree."""

from collections.abc import Callable, Mapping
from functools import cache
from types import GenericAlias
from typing import Any

from pydantic import BaseModel, Field, GetJsonSchemaHandler, create_model
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema, core_schema

from dhuri.core.tables import ChildRow, RestrictedFields, TenantRow


class DocumentedAs:
    """Annotates a response that routes encode themselves.

    The model is built only for the OpenAPI file, so a serving worker never holds its validators.
    """

    def __init__(self, build_model: Callable[[], type[BaseModel]]) -> None:
        self.get_model = cache(build_model)

    def __get_pydantic_json_schema__(
        self, _: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        # The handler emits a named definition only for a model nested in another schema.
        model_schema = self.get_model().__pydantic_core_schema__
        return handler(core_schema.json_or_python_schema(model_schema, model_schema))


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
        elif name not in {"company_id", *model.private_fields, *model.unsent_fields}:
            fields[model_field.serialization_alias or name] = (model_field.annotation, ...)
    for name, child_model in children.items():
        child_schema = build_read_schema(child_model, {}, row_restricted_fields)
        fields[name] = (GenericAlias(list, child_schema), ...)
    return create_model(f"{model.__name__}Read", **fields)


def build_page_schema(model: type[TenantRow], read_schema: type[BaseModel]) -> type[BaseModel]:
    fields: dict[str, Any] = {"items": GenericAlias(list, read_schema), "next_cursor": str | None}
    return create_model(f"{model.__name__}Page", **fields)

from typing import Annotated

from pydantic import Field

from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import OMITTED, Code, CreateModel, RequestModel
from dhuri.custom_fields.models import CustomFieldEntity, CustomFieldType

MAX_FIELD_COUNT = 50
"""For one entity, retired fields included."""
MAX_OPTION_COUNT = 100

CustomValue = Annotated[str, Field(max_length=500, coerce_numbers_to_str=True)]
CustomValues = Annotated[
    dict[Code, CustomValue | None],
    Field(
        max_length=MAX_FIELD_COUNT,
        description="Values by custom field id. Null clears a value, and an omitted id keeps it.",
    ),
]


class CustomFieldUpdate(RequestModel):
    """`entity` and `type` cannot change, because stored values depend on them."""

    name: Code = OMITTED
    options: list[Code] = Field([], max_length=MAX_OPTION_COUNT)
    document_kinds: list[Code] = Field(
        [], max_length=MAX_OPTION_COUNT, description="Empty applies the field to every kind."
    )
    is_required: bool = False
    is_printed: bool = False
    is_retired: bool = False


class CustomFieldCreate(CustomFieldUpdate, CreateModel):
    entity: CustomFieldEntity
    name: Code
    type: CustomFieldType = CustomFieldType.TEXT


class CustomFieldQuery(PageQuery):
    entity: CustomFieldEntity | None = None

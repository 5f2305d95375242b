from typing import Annotated

from pydantic import AfterValidator, AliasChoices, Field

from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import OMITTED, Code, CreateModel, RequestModel
from dhuri.custom_fields.models import CustomFieldEntity, CustomFieldType

MAX_FIELD_COUNT = 50
"""For one entity, retired fields included."""
MAX_OPTION_COUNT = 100
RESERVED_KEYS = frozenset({"constructor", "prototype"})
"""A JavaScript client cannot use these as plain object keys."""
LABEL_ALIASES = AliasChoices("label", "name")
"""Release 0.1.0 sends `name`."""


def validate_key(key: str) -> str:
    if key in RESERVED_KEYS:
        raise ValueError("This key is reserved. Choose another.")
    return key


FieldKey = Annotated[Code, Field(pattern=r"^[a-z][a-z0-9_]*$"), AfterValidator(validate_key)]
CustomValue = Annotated[str, Field(max_length=500, coerce_numbers_to_str=True)]
CustomValues = Annotated[
    dict[Code, CustomValue | None],
    Field(
        max_length=MAX_FIELD_COUNT,
        description="Values by field `key`. Null clears a value, and an omitted key keeps it.",
    ),
]


class CustomFieldUpdate(RequestModel):
    """`entity`, `key` and `type` cannot change, because stored values depend on them."""

    label: Code = Field(OMITTED, validation_alias=LABEL_ALIASES)
    options: list[Code] = Field([], max_length=MAX_OPTION_COUNT)
    document_kinds: list[Code] = Field(
        [], max_length=MAX_OPTION_COUNT, description="Empty applies the field to every kind."
    )
    is_required: bool = False
    is_printed: bool = False
    is_retired: bool = False


class CustomFieldCreate(CustomFieldUpdate, CreateModel):
    entity: CustomFieldEntity
    key: FieldKey | None = Field(None, description="Its key in `custom`. The default is `id`.")
    label: Code = Field(validation_alias=LABEL_ALIASES)
    type: CustomFieldType = CustomFieldType.TEXT


class CustomFieldQuery(PageQuery):
    entity: CustomFieldEntity | None = None

"""Validates the `custom` column of every entity that has one."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property
from typing import Annotated, Any

from pydantic import Field, TypeAdapter

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.schemas import BusinessDate
from dhuri.core.tables import CompanyRow
from dhuri.custom_fields.definitions import load_custom_fields
from dhuri.custom_fields.models import CustomField, CustomFieldType

NUMBER_PRECISION = 14
NUMBER_SCALE = 4

DATE_ADAPTER: TypeAdapter[Any] = TypeAdapter(BusinessDate)
NUMBER_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(
    Annotated[Decimal, Field(max_digits=NUMBER_PRECISION, decimal_places=NUMBER_SCALE)]
)

EXPECTED_VALUE_TEXTS = {
    CustomFieldType.NUMBER: "a number of up to 10 digits and 4 decimal places",
    CustomFieldType.DATE: "a date between 1900 and 2100",
    CustomFieldType.SELECT: "one of its choices",
}


@dataclass
class CustomFieldSet:
    """The custom fields of `model`. They are loaded with one query, when first needed."""

    context: ReadContext
    model: type[CompanyRow]
    document_kind: str | None = None

    @cached_property
    def fields_by_key(self) -> dict[str, CustomField]:
        fields = load_custom_fields(self.context, self.model.__table__.name)
        return {field.key: field for field in fields}

    def build_values(self, values: Mapping[str, str | None]) -> dict[str, str]:
        """Return the `custom` of a new record, which must have every required value."""
        normalized_values = self.merge_values({}, values)
        self.require_values(normalized_values)
        return normalized_values

    def merge_values(
        self, stored_values: Mapping[str, str], changes: Mapping[str, str | None]
    ) -> dict[str, str]:
        """Only a changed value is validated, so a later rule never blocks an unrelated edit."""
        values = dict(stored_values)
        for key, text in changes.items():
            if (text or None) == stored_values.get(key):
                continue
            field = self.get_field(key)
            if text:
                values[key] = normalize_value(field, text)
            elif field.is_required_for(self.document_kind):
                raise build_missing_value_error(field)
            else:
                del values[key]
        return values

    def require_values(self, values: Mapping[str, str]) -> None:
        for key, field in self.fields_by_key.items():
            if field.is_required_for(self.document_kind) and key not in values:
                raise build_missing_value_error(field)

    def get_field(self, key: str) -> CustomField:
        if key not in self.fields_by_key:
            message = "This record has no such custom field."
            raise InvalidInputError(message, field=f"custom.{key}")
        return self.fields_by_key[key]


def normalize_value(field: CustomField, text: str) -> str:
    """Return `text` as it is stored: a plain decimal, an ISO date, an option or the text itself."""
    try:
        if field.type == CustomFieldType.NUMBER:
            return f"{NUMBER_ADAPTER.validate_python(text).normalize():zf}"
        if field.type == CustomFieldType.DATE:
            return str(DATE_ADAPTER.validate_python(date.fromisoformat(text)))
    except (ValueError, ArithmeticError) as error:
        raise build_invalid_value_error(field) from error
    if field.type == CustomFieldType.SELECT and text not in field.options:
        raise build_invalid_value_error(field)
    return text


def build_missing_value_error(field: CustomField) -> InvalidInputError:
    return InvalidInputError(f"Fill in {field.label}.", field=f"custom.{field.key}")


def build_invalid_value_error(field: CustomField) -> InvalidInputError:
    message = f"{field.label} must be {EXPECTED_VALUE_TEXTS[field.type]}."
    return InvalidInputError(message, field=f"custom.{field.key}")

"""Reads custom fields as typed report fields."""

from sqlalchemy import Date, Numeric, String, cast

from dhuri.core.entities import ENTITIES
from dhuri.core.reports import ColumnType
from dhuri.custom_fields.models import CustomField, CustomFieldType
from dhuri.custom_fields.values import NUMBER_PRECISION, NUMBER_SCALE
from dhuri.report_builder.field_types import ReportField


def build_custom_field(field: CustomField) -> ReportField:
    """A retired field stays available, so that saved reports keep running."""
    # `field.key` could equal the key of a built-in report field.
    key = str(field.id)
    label = f"{field.label} (retired)" if field.is_retired else field.label
    text = ENTITIES[field.entity].table.c.custom[field.key].as_string()
    if field.type == CustomFieldType.NUMBER:
        number = cast(text, Numeric(NUMBER_PRECISION, NUMBER_SCALE))
        return ReportField(key, label, number, ColumnType.QUANTITY)
    if field.type == CustomFieldType.DATE:
        return ReportField(key, label, cast(text, Date), ColumnType.DATE)
    # The cast replaces the binary collation of JSON text, so that filters ignore case.
    options = {option: option for option in field.options}
    return ReportField(
        key, label, cast(text, String), options=options, allows_unlisted_options=True
    )

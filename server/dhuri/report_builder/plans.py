"""Describes the datasets, and resolves a definition against them, for one caller."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import InvalidInputError, PermissionDeniedError
from dhuri.custom_fields.definitions import load_custom_fields
from dhuri.custom_fields.models import CustomField
from dhuri.report_builder.datasets import DATASETS, DATASETS_BY_SECTION
from dhuri.report_builder.default_filters import iterate_default_filters
from dhuri.report_builder.field_types import ReportField
from dhuri.report_builder.fields import Dataset
from dhuri.report_builder.filters import (
    build_condition,
    build_date_ranges,
    list_filter_options,
    list_operators,
)
from dhuri.report_builder.schemas import (
    DatasetField,
    DatasetSummary,
    DatasetSummaryPage,
    ReportDefinition,
)
from dhuri.reports.catalogue import describe_options


@dataclass(frozen=True)
class QueryPlan:
    definition: ReportDefinition
    dataset: Dataset
    source: Select[Any]
    """The filtered rows, with no columns."""
    fields: list[ReportField]
    group_field: ReportField | None
    sort_field: ReportField | None
    required_permissions: list[str]
    has_period_filter: bool

    @property
    def summed_fields(self) -> list[ReportField]:
        return [field for field in self.fields if field.is_summed]


def list_datasets(context: ReadContext) -> DatasetSummaryPage:
    custom_fields = load_custom_fields(context)
    summaries = [
        describe_dataset(context.caller, section, dataset, custom_fields)
        for section, datasets in DATASETS_BY_SECTION.items()
        for dataset in datasets
        if dataset.entity.is_viewable_by(context.caller)
    ]
    return DatasetSummaryPage(items=summaries)


def describe_dataset(
    caller: Caller, section: str, dataset: Dataset, custom_fields: Sequence[CustomField]
) -> DatasetSummary:
    fields = dataset.build_fields(caller, custom_fields)
    return DatasetSummary(
        name=dataset.name,
        label=dataset.label,
        section=section,
        fields=[describe_field(field) for field in fields.values() if field.is_visible],
        default_columns=[key for key in dataset.default_keys.split() if fields[key].is_visible],
        default_filters=list(iterate_default_filters(caller, dataset, fields)),
    )


def describe_field(field: ReportField) -> DatasetField:
    return DatasetField(
        key=field.key,
        label=field.label,
        type=field.type,
        is_summed=field.is_summed,
        operators=list_operators(field),
        options=describe_options(list_filter_options(field)),
    )


def build_plan(context: ReadContext, definition: ReportDefinition) -> QueryPlan:
    """A hidden column is omitted. A hidden field in any other part would shape the result: 403."""
    dataset = get_dataset(context.caller, definition.entity)
    fields = dataset.build_fields(context.caller, load_custom_fields(context))
    criteria: list[ReportField] = []

    def get_field(key: str, path: str) -> ReportField:
        if key not in fields:
            raise InvalidInputError(f'There is no field "{key}" in {dataset.label}.', field=path)
        return fields[key]

    def add_criterion(key: str, path: str) -> ReportField:
        field = get_field(key, path)
        if not field.is_visible:
            raise build_hidden_field_error(field, path)
        criteria.append(field)
        return field

    columns = [get_field(key, "columns") for key in dict.fromkeys(definition.columns)]
    if not any(field.is_visible for field in columns):
        raise build_hidden_field_error(columns[0], "columns")

    source = dataset.select_rows(context.caller)
    date_ranges = build_date_ranges(get_business_date(), context.company.fy_start.month)
    for index, field_filter in enumerate(definition.filters):
        field = add_criterion(field_filter.field, f"filters.{index}.field")
        source = source.where(build_condition(field, field_filter, date_ranges, f"filters.{index}"))
    has_period_filter = any(field.key == dataset.period_key for field in criteria)
    if has_period_filter:
        source = dataset.force_period_indexes(source)
    else:
        source = dataset.force_covering_index(source)

    group_field = add_criterion(definition.group_by, "group_by") if definition.group_by else None
    if group_field and group_field.is_summed:
        message = f"{group_field.label} is totalled, so rows cannot be grouped by it."
        raise InvalidInputError(message, field="group_by")
    sort_field = add_criterion(definition.sort_by, "sort_by") if definition.sort_by else None

    visible_columns = [field for field in columns if field.is_visible]
    permission_keys = sorted({field.permission.key for field in criteria if field.permission})
    return QueryPlan(
        definition,
        dataset,
        source,
        visible_columns,
        group_field,
        sort_field,
        permission_keys,
        has_period_filter,
    )


def get_dataset(caller: Caller, name: str) -> Dataset:
    if name not in DATASETS:
        raise InvalidInputError("Choose what to report on.", field="entity")
    dataset = DATASETS[name]
    if dataset.entity.view_permissions:
        caller.require_permission(*dataset.entity.view_permissions)
    return dataset


def build_hidden_field_error(field: ReportField, path: str) -> PermissionDeniedError:
    return PermissionDeniedError(
        f"This report uses {field.label}, which you do not have permission to see.", field=path
    )

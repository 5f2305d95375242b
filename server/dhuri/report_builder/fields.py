"""Builds a dataset's fields for one caller.

Access rules are part of each field's SQL expression, so columns, filters, sorting, grouping and
totals all see the same values that the entity's own routes would return.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, case, select

from dhuri.core.caller import Caller
from dhuri.core.entities import ENTITIES, ENTITIES_BY_MODEL, Entity
from dhuri.core.index_hints import force_index
from dhuri.core.records import list_hidden_fields
from dhuri.core.tables import ChildRow, TenantRow
from dhuri.custom_fields.models import CustomField
from dhuri.report_builder.custom_fields import build_custom_field
from dhuri.report_builder.field_types import ReportField, build_field, build_label


class Relation(NamedTuple):
    source_field: str
    entity_name: str
    value_field: str = "name"
    key_field: str = "id"


RELATIONS = {
    "account": Relation("account", "accounts", key_field="code"),
    "account_group": Relation("account", "accounts", "group", key_field="code"),
    "branch": Relation("branch_id", "branches"),
    "employee": Relation("employee_id", "employees"),
    "employee_code": Relation("employee_id", "employees", "code"),
    "department": Relation("employee_id", "employees", "department"),
    "entered_by": Relation("user_id", "users"),
    "item": Relation("item_id", "items"),
    "finished_item": Relation("item_id", "items"),
    "sku": Relation("item_id", "items", "sku"),
    "unit": Relation("item_id", "items", "uom"),
    "item_hsn": Relation("item_id", "items", "hsn"),
    "barcode": Relation("item_id", "items", "barcode"),
    "lead": Relation("lead_id", "leads"),
    "leave_type": Relation("type", "leave_types", key_field="code"),
    "location": Relation("location_id", "locations"),
    "location_type": Relation("location_id", "locations", "type"),
    "machine": Relation("machine_id", "machines"),
    "owner": Relation("owner_user_id", "users"),
    "paid_from": Relation("payment_account", "accounts", key_field="code"),
    "party": Relation("party_id", "parties"),
    "party_city": Relation("party_id", "parties", "city"),
    "preferred_supplier": Relation("preferred_supplier_id", "parties"),
    "price_list": Relation("price_list_id", "price_lists"),
    "salesperson": Relation("salesperson_id", "users"),
    "shift": Relation("shift_id", "shifts"),
    "subcontractor": Relation("subcontractor_id", "parties"),
    "user": Relation("user_id", "users"),
    "work_order": Relation("work_order_id", "work_orders", "number"),
}


@dataclass(frozen=True)
class Dataset:
    """Each `*_keys` holds space-separated column names or keys of `RELATIONS`."""

    model: type[TenantRow]
    label: str
    default_keys: str
    """The columns of a new report."""
    other_keys: str = ""
    parent_keys: str = ""
    """For a child model. A parent's amount would repeat on each line, so list none."""
    ref_type: str = ""
    """The `refType` that opens a row, or its parent."""
    period_key: str = ""
    """For a table that grows: the date that a new report limits to this month."""
    conditions: Sequence[ColumnElement[bool]] = ()
    """Exclude rows that must count in no report."""
    covering_index: str = ""
    """Holds the fields that reports use most. Without a hint, MySQL would read every whole row."""

    @property
    def name(self) -> str:
        return str(self.model.__table__.name)

    @property
    def entity(self) -> Entity:
        return ENTITIES_BY_MODEL[self.model]

    def select_rows(self, caller: Caller) -> Select[Any]:
        """Start a query, with no columns, over the rows that `caller` may see."""
        table, parent_table = self.model.__table__, self.entity.table
        view_filter = self.entity.build_view_filter(caller)
        statement = select().select_from(table).where(view_filter, *self.conditions)
        if issubclass(self.model, ChildRow):
            is_parent = parent_table.c.id == table.c[self.model.parent_field]
            return statement.join(parent_table, is_parent)
        return statement

    def force_period_indexes(self, statement: Select[Any]) -> Select[Any]:
        """Read only the dates that a filter on `period_key` selects."""
        table = self.entity.table
        index_names = sorted(
            str(index.name)
            for index in table.indexes
            if {"company_id", self.period_key} <= set(index.columns.keys())
        )
        return force_index(statement, table, ", ".join(["PRIMARY", *index_names]))

    def force_covering_index(self, statement: Select[Any]) -> Select[Any]:
        if not self.covering_index:
            return statement
        return force_index(statement, self.entity.table, f"PRIMARY, {self.covering_index}")

    def build_fields(
        self, caller: Caller, custom_fields: Sequence[CustomField]
    ) -> dict[str, ReportField]:
        """A child model gets the `custom_fields` of its parent."""
        parent_keys = self.parent_keys.split()
        keys = [*self.default_keys.split(), *parent_keys, *self.other_keys.split()]
        fields = {
            key: resolve_field(caller, self.entity.model if key in parent_keys else self.model, key)
            for key in dict.fromkeys(keys)
        }
        own_fields = (field for field in custom_fields if field.entity == self.entity.name)
        return fields | {field.key: field for field in map(build_custom_field, own_fields)}


def resolve_field(caller: Caller, model: type[TenantRow], key: str) -> ReportField:
    relation = RELATIONS.get(key)
    if relation is None or relation.source_field not in model.__table__.c:
        return build_own_field(caller, model, key)

    entity = ENTITIES[relation.entity_name]
    field = build_own_field(caller, entity.model, relation.value_field)
    # A derived table keeps the related entity's scope filter from correlating with the outer query.
    related_rows = (
        select(entity.table.c[relation.key_field].label("key"), field.expression.label("value"))
        .add_columns(field.nullify_blank().label("nullified_value"))
        .where(entity.build_view_filter(caller))
        .subquery()
    )
    lookup_key = model.__table__.c[relation.source_field]
    is_related = related_rows.c.key == lookup_key
    lookup, nullified_lookup = (
        select(value).where(is_related).correlate(model.__table__).scalar_subquery()
        for value in related_rows.c["value", "nullified_value"]
    )
    is_source_visible = relation.source_field not in list_hidden_fields(model, caller)
    return replace(
        field,
        key=key,
        label=build_label(key),
        expression=lookup,
        nullified_lookup=nullified_lookup,
        lookup_key=lookup_key,
        is_visible=field.is_visible and is_source_visible and entity.is_viewable_by(caller),
    )


def build_own_field(caller: Caller, model: type[TenantRow], name: str) -> ReportField:
    entity, column = ENTITIES_BY_MODEL[model], model.__table__.c[name]
    value: ColumnElement[Any] = column
    permission = model.restricted_fields.get(name)
    restriction = entity.row_restriction
    if restriction and name in restriction.field_names:
        permission = permission or restriction.permission
        if not caller.has_permission(restriction.permission):
            selector = entity.table.c[restriction.selector_field]
            value = case((selector.in_(sorted(restriction.unrestricted_values)), column))
    is_visible = name not in list_hidden_fields(model, caller)
    return replace(build_field(column, value), permission=permission, is_visible=is_visible)

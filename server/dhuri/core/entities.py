"""The entity catalogue: the one place that says who sees which rows of a table.

Entity routes, `GET /sync`, id checks in services and the audit log all filter through it.
"""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from functools import cached_property, lru_cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Table, and_, false, or_, true

from dhuri.core.caller import Caller
from dhuri.core.identifiers import NIL_ID
from dhuri.core.permissions import Permission
from dhuri.core.read_schemas import DocumentedAs, build_page_schema, build_read_schema
from dhuri.core.tables import ChildRow, CompanyRow, Record, TenantRow

ScopeBuilder = Callable[[Caller], ColumnElement[bool]]

EVERY_MEMBER: Sequence[Permission] = ()
"""As `view_permissions`: every active user of the company may read the entity."""


@dataclass(frozen=True)
class History:
    """Limits a first pull to the open rows and the newest closed rows of a growing table."""

    is_open: ColumnElement[bool] = field(default_factory=false)
    group_field: str | None = None
    """The limit applies to each value of this column separately, such as a document's kind."""


@dataclass(frozen=True)
class RowRestriction:
    """Fields that need `permission` on some rows only, as a rate is a cost only on a purchase."""

    permission: Permission
    field_names: frozenset[str]
    """Fields of the record or of its children."""
    selector_field: str
    unrestricted_values: frozenset[str]
    """A row is restricted unless its `selector_field` has one of these values."""

    def get_redacted_fields(self, caller: Caller, selector_value: str | None) -> frozenset[str]:
        if selector_value in self.unrestricted_values or caller.has_permission(self.permission):
            return frozenset()
        return self.field_names

    def redact_record(self, caller: Caller, record: Record, child_names: Iterable[str]) -> None:
        """A partial record without `selector_field`, as in an audit entry, is restricted."""
        redacted_fields = self.get_redacted_fields(caller, record.get(self.selector_field))
        if not redacted_fields:
            return
        children = [child for name in child_names for child in record.get(name, ())]
        for values in (record, *children):
            for name in redacted_fields:
                values.pop(name, None)


@dataclass(frozen=True, eq=False)
class Entity:
    model: type[CompanyRow]
    label: str
    """The user-facing singular noun, in lower case."""
    view_permissions: Sequence[Permission]
    """Reading needs any one of these."""
    scope: ScopeBuilder | None = None
    """The rows that a caller may read or refer to. The default filters on `branch_id`."""
    children: Mapping[str, type[ChildRow]] = field(default_factory=dict)
    history: History | None = None
    is_synced: bool = True
    row_restriction: RowRestriction | None = None
    scope_reference_field: str | None = None
    """The column that names another record, when `scope` follows that record's visibility."""
    file_scope: ScopeBuilder | None = None
    """Narrows who may see and add the files attached to a row."""

    @property
    def table(self) -> Table:
        return self.model.__table__

    @cached_property
    def name(self) -> str:
        return str(self.table.name)

    @cached_property
    def read_model(self) -> type[BaseModel]:
        restriction = self.row_restriction
        fields = (
            dict.fromkeys(restriction.field_names, restriction.permission) if restriction else {}
        )
        return build_read_schema(self.model, self.children, fields)

    @cached_property
    def read_schema(self) -> Any:
        """The `response_model` of a route that returns one record."""
        return Annotated[Any, DocumentedAs(lambda: self.read_model)]

    @cached_property
    def page_schema(self) -> Any:
        return Annotated[Any, DocumentedAs(lambda: build_page_schema(self.model, self.read_model))]

    def is_viewable_by(self, caller: Caller) -> bool:
        return not self.view_permissions or caller.has_permission(*self.view_permissions)

    def build_scope_filter(self, caller: Caller) -> ColumnElement[bool]:
        """Match the rows of the caller's company and scope, whatever their view permission."""
        return and_(self.table.c.company_id == caller.company_id, self.build_row_scope(caller))

    def build_row_scope(self, caller: Caller) -> ColumnElement[bool]:
        """Match the caller's scope among the rows of their company."""
        if self.scope:
            return self.scope(caller)
        if caller.branch_ids is None or "branch_id" not in self.table.c:
            return true()
        return build_branch_scope(self.table, caller.branch_ids)

    def build_view_filter(self, caller: Caller) -> ColumnElement[bool]:
        """Match the rows that may be sent to the caller."""
        return self.build_scope_filter(caller) if self.is_viewable_by(caller) else false()


@lru_cache(maxsize=256)
def build_branch_scope(table: Table, branch_ids: frozenset[UUID]) -> ColumnElement[bool]:
    return or_(table.c.branch_id.in_(branch_ids), table.c.branch_id.is_(None))


def cache_by_access(build_scope: ScopeBuilder) -> ScopeBuilder:
    """Share a scope among users with equal roles and branches. It must not read `user_id`."""
    build_cached_scope = lru_cache(maxsize=64)(build_scope)
    return lambda caller: build_cached_scope(
        replace(caller, user_id=NIL_ID, device_id="", scope_version=0)
    )


ENTITIES: dict[str, Entity] = {}
ENTITIES_BY_MODEL: dict[type[TenantRow], Entity] = {}
"""A child model maps to its parent's entity."""


def register_entity(entity: Entity) -> Entity:
    ENTITIES[entity.name] = entity
    ENTITIES_BY_MODEL[entity.model] = entity
    for child_model in entity.children.values():
        ENTITIES_BY_MODEL[child_model] = entity
    return entity

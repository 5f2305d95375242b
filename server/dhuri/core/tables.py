"""Base classes of the business tables."""

from collections.abc import Callable, KeysView, Mapping
from functools import cache
from typing import Any, ClassVar, NamedTuple
from uuid import UUID

from sqlalchemy import Index, Table, event
from sqlalchemy.orm import Mapper
from sqlalchemy.orm.attributes import set_attribute
from sqlmodel import SQLModel

from dhuri.core.columns import big_integer_column, primary_key_column, uuid_column
from dhuri.core.permissions import Permission

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
}

Record = dict[str, Any]
"""A row as plain column values."""

RestrictedFields = Mapping[str, Permission]


class TenantRow(SQLModel):
    """A row that belongs to one company. The write transaction fills in `company_id`."""

    # Table rows are never validated, and unused validators would cost each worker memory.
    model_config = SQLModel.model_config | {"defer_build": True}

    __table__: ClassVar[Table]

    restricted_fields: ClassVar[RestrictedFields] = {}
    """Fields that every response omits unless the caller holds the permission."""

    private_fields: ClassVar[frozenset[str]] = frozenset()
    """Secrets and server internals: never sent, audited or backed up."""

    unsent_fields: ClassVar[frozenset[str]] = frozenset()
    """Derived fields that only the server reads: backed up, but never sent or audited."""

    unaudited_fields: ClassVar[frozenset[str]] = frozenset()
    """Derived fields whose changes sync but write no audit entry."""

    is_audited: ClassVar[bool] = True
    """False for a table that is derived entirely from audited rows."""

    is_immutable: ClassVar[bool] = False
    """True for a posted row, which only a reversal can correct."""

    id: UUID = primary_key_column()
    company_id: UUID = uuid_column()

    def __init__(self, **values: Any) -> None:
        """SQLModel assigns each field through two event systems, which a new row does not need."""
        defaults, field_names = get_field_defaults(type(self)), get_field_names(type(self))
        vars(self).update(
            defaults.constants
            | {
                name: factory()
                for name, factory in defaults.factories.items()
                if name not in values
            }
            | {name: value for name, value in values.items() if name in field_names}
        )

    def __setattr__(self, name: str, value: Any) -> None:
        """SQLModel assigns a field through SQLAlchemy, and then again through Pydantic."""
        if name in get_field_names(type(self)):
            set_attribute(self, name, value)
        else:
            super().__setattr__(name, value)


@cache
def get_field_names(model: type[TenantRow]) -> KeysView[str]:
    return model.model_fields.keys()


class FieldDefaults(NamedTuple):
    constants: Record
    factories: Mapping[str, Callable[..., Any]]


@cache
def get_field_defaults(model: type[TenantRow]) -> FieldDefaults:
    fields = {name: field for name, field in model.model_fields.items() if not field.is_required()}
    return FieldDefaults(
        {name: field.default for name, field in fields.items() if not field.default_factory},
        {name: field.default_factory for name, field in fields.items() if field.default_factory},
    )


class CompanyRow(TenantRow):
    """A top-level row. `revision` is the company revision that last changed it or its children."""

    scope_fields: ClassVar[frozenset[str]] = frozenset({"branch_id"})
    """Fields that decide who sees the row. Changing one writes a tombstone."""

    history_index_fields: ClassVar[tuple[str, ...]] = ()
    """Fields that `History` tests. In the revision index, they save reading old closed rows."""

    revision: int = big_integer_column()


class ChildRow(TenantRow):
    """A line that is synced, audited and returned nested in its parent's record."""

    parent_field: ClassVar[str]

    position: int = 0


@event.listens_for(CompanyRow, "instrument_class", propagate=True)
def add_revision_index(mapper: Mapper[Any], model: type[CompanyRow]) -> None:
    """Give every top-level table the index that `GET /sync` scans."""
    added_names = ("id", *model.history_index_fields) if model.history_index_fields else ()
    Index(None, *(mapper.local_table.c[name] for name in ("company_id", "revision", *added_names)))

"""The first argument of every service: the session, the caller and the company."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from itertools import count
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Executable, delete, insert
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from dhuri.core.bulk_statements import build_case_update, build_upsert
from dhuri.core.caller import Caller
from dhuri.core.change_tracking import ChangeTracker
from dhuri.core.entities import ENTITIES, ENTITIES_BY_MODEL, Entity
from dhuri.core.errors import InvalidInputError, NotFoundError
from dhuri.core.tables import ChildRow, CompanyRow, Record, TenantRow
from dhuri.core.tenancy import Company

RowT = TypeVar("RowT", bound=CompanyRow)
ChildT = TypeVar("ChildT", bound=ChildRow)
TenantRowT = TypeVar("TenantRowT", bound=TenantRow)

SEQUENCES_PER_REVISION = 1_000_000


def build_not_found_error(entity: Entity, field: str | None = None) -> NotFoundError:
    return NotFoundError(f"This {entity.label} was not found.", field=field)


@dataclass
class ReadContext:
    session: Session
    caller: Caller
    company: Company
    resolved_rows: dict[type, dict[UUID, Any]] = field(default_factory=dict, init=False)
    """What `get_rows` has found in the caller's scope, by model and id."""

    def select_rows(self, model: type[RowT]) -> SelectOfScalar[RowT]:
        """Start a query over the rows in the caller's company and scope."""
        return select(model).where(ENTITIES_BY_MODEL[model].build_scope_filter(self.caller))

    def select_company_rows(self, model: type[TenantRowT]) -> SelectOfScalar[TenantRowT]:
        """Start a query over the whole company, for rules that must see every branch."""
        return select(model).where(model.company_id == self.company.id)

    def get_row(self, model: type[RowT], row_id: UUID, field: str | None = None) -> RowT:
        """Resolve an id from a request. An id outside the caller's scope raises NotFoundError."""
        return self.get_rows(model, [row_id], field)[row_id]

    def get_rows(
        self, model: type[RowT], row_ids: Iterable[UUID], field: str | None = None
    ) -> dict[UUID, RowT]:
        """Resolve several ids with at most one query, as `get_row` does."""
        unique_ids = set(row_ids)
        # Bulk statements change a derived table without updating its ORM objects.
        rows_by_id = self.resolved_rows.setdefault(model, {}) if model.is_audited else {}
        if missing_ids := unique_ids.difference(rows_by_id):
            statement = self.select_rows(model).where(col(model.id).in_(missing_ids))
            rows_by_id.update((row.id, row) for row in self.session.exec(statement))
            if missing_ids.difference(rows_by_id):
                raise build_not_found_error(ENTITIES_BY_MODEL[model], field)
        return {row_id: rows_by_id[row_id] for row_id in sorted(unique_ids)}

    def require_reference(self, entity_name: str, row_id: UUID | None, field: str) -> None:
        """Check an optional id of an entity whose package the calling layer may not import."""
        if row_id is not None:
            self.get_row(ENTITIES[entity_name].model, row_id, field)

    def list_children(self, model: type[ChildT], *parent_ids: UUID) -> list[ChildT]:
        parent_column = model.__table__.c[model.parent_field]
        statement = self.select_company_rows(model).where(parent_column.in_(parent_ids))
        return list(self.session.exec(statement.order_by(parent_column, col(model.position))))

    def fetch_rows(self, statement: Executable) -> list[Record]:
        """Run `statement` without building ORM objects."""
        self.session.flush()
        result = self.session.connection().execute(statement)
        names = [str(name) for name in result.keys()]  # noqa: SIM118 - a Result is not a dict
        return [dict(zip(names, row, strict=True)) for row in result.all()]


@dataclass
class WriteContext(ReadContext):
    """Holds the company lock. Changes to loaded rows are stamped and audited when they flush."""

    tracker: ChangeTracker
    client_op_id: UUID | None = None
    sequence_counter: "count[int]" = field(default_factory=count)

    @property
    def revision(self) -> int:
        return self.tracker.revision

    def generate_sequence(self) -> int:
        """Return a number that increases in commit order across the company."""
        return self.revision * SEQUENCES_PER_REVISION + next(self.sequence_counter)

    def add_row(self, row: TenantRowT) -> TenantRowT:
        self.add_rows([row])
        return row

    def add_rows(self, rows: Iterable[TenantRow]) -> None:
        """Insert `rows` now, so that rows added later can refer to them by foreign key."""
        self.session.add_all(rows)
        self.session.flush()

    def delete_row(self, row: CompanyRow) -> None:
        """Delete `row` and its children."""
        for child_model in ENTITIES_BY_MODEL[type(row)].children.values():
            self.replace_children(child_model, row.id, [])
        self.session.delete(row)
        self.resolved_rows.pop(type(row), None)
        self.session.flush()

    def replace_children(
        self,
        model: type[ChildT],
        parent_id: UUID,
        children: Sequence[ChildT],
        loaded_children: Sequence[ChildT] | None = None,
    ) -> list[ChildT]:
        """Make `children` the parent's lines, in order. A stored line with the same id is kept.

        A caller that has already read the stored lines passes them as `loaded_children`.
        """
        if len({child.id for child in children}) < len(children):
            raise InvalidInputError("The same line appears twice.")
        if loaded_children is None:
            loaded_children = self.list_children(model, parent_id)
        stored_children = {child.id: child for child in loaded_children}
        current_children = []
        for position, child in enumerate(children):
            child.sqlmodel_update({model.parent_field: parent_id, "position": position})
            if stored_child := stored_children.pop(child.id, None):
                stored_child.sqlmodel_update(child, update={"company_id": self.company.id})
            current_children.append(stored_child or child)
        for removed_child in stored_children.values():
            self.session.delete(removed_child)
        self.session.flush()
        self.add_rows(current_children)
        return current_children

    def insert_records(self, model: type[TenantRow], records: Sequence[Record]) -> None:
        """Insert with one statement and no ORM objects. All `records` have the same keys."""
        if records:
            self.tracker.track_bulk_write(model, records)
            self.execute_bulk(insert(model.__table__), records)

    def update_rows(self, model: type[RowT], changes: Sequence[tuple[RowT, Record]]) -> None:
        """Give each row its new values with one statement, where a flush would send one per row.

        All the values have the same keys.
        """
        if not changes:
            return
        parameters: Record = {"revision": self.revision}
        for index, (row, values) in enumerate(changes):
            parameters[f"id_{index}"] = row.id
            parameters.update({f"{name}_{index}": value for name, value in values.items()})
        statement = build_case_update(model.__table__, tuple(changes[0][1]), len(changes))
        self.execute_bulk(statement, [parameters])
        for row, values in changes:
            before = {name: getattr(row, name) for name in values}
            self.tracker.track_change(model, vars(row) | values, before, values)
            self.tracker.stamped_rows.add((model, row.id))
            self.session.expire(row)

    def upsert_records(self, model: type[CompanyRow], records: Sequence[Record]) -> None:
        """Insert or overwrite rows of a derived table. Their ids must not come from a request."""
        if records:
            self.tracker.track_bulk_write(require_derived_table(model), records)
            self.execute_upsert(model, records, replaced_fields=tuple(records[0]))

    def increment_records(
        self, model: type[CompanyRow], records: Sequence[Record], amount_fields: Sequence[str]
    ) -> None:
        """Add `amount_fields` to the rows of a derived table, inserting those that are missing."""
        if records:
            self.tracker.track_bulk_write(require_derived_table(model), records)
            self.execute_upsert(model, records, ("revision",), tuple(amount_fields))

    def delete_records(self, model: type[CompanyRow], records: Sequence[Record]) -> None:
        """Delete rows of a derived table. Each record has `id`, and `branch_id` if it has one."""
        if records:
            self.tracker.track_bulk_delete(require_derived_table(model), records)
            record_ids = [record["id"] for record in records]
            self.execute_bulk(delete(model).where(col(model.id).in_(record_ids)), None)

    def execute_upsert(
        self,
        model: type[CompanyRow],
        records: Sequence[Record],
        replaced_fields: tuple[str, ...],
        added_fields: tuple[str, ...] = (),
    ) -> None:
        dialect, inserted_fields = self.session.get_bind().dialect, tuple(records[0])
        statement = build_upsert(dialect, model, inserted_fields, replaced_fields, added_fields)
        self.execute_bulk(statement, records)

    def execute_bulk(self, statement: Executable, records: Sequence[Record] | None) -> None:
        self.session.flush()
        self.session.connection().execute(statement, records)


def require_derived_table(model: type[RowT]) -> type[RowT]:
    if model.is_audited:
        raise TypeError(f"{model.__name__} has is_audited=True; change it through ORM objects")
    return model

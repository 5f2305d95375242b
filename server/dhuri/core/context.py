"""The first argument of every service: the session, the caller and the company."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from functools import cache, lru_cache
from itertools import count
from operator import attrgetter
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, CursorResult, Executable, bindparam, delete, true
from sqlalchemy.orm import make_transient_to_detached
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from dhuri.core.bulk_statements import execute_insert, execute_update
from dhuri.core.caller import Caller
from dhuri.core.change_tracking import ChangeTracker, get_values
from dhuri.core.entities import ENTITIES, ENTITIES_BY_MODEL, Entity
from dhuri.core.errors import InvalidInputError, NotFoundError
from dhuri.core.pipelining import PIPELINED
from dhuri.core.tables import ChildRow, CompanyRow, Record, TenantRow
from dhuri.core.tenancy import Company

RowT = TypeVar("RowT", bound=CompanyRow)
ChildT = TypeVar("ChildT", bound=ChildRow)
TenantRowT = TypeVar("TenantRowT", bound=TenantRow)

SEQUENCES_PER_REVISION = 1_000_000


def build_not_found_error(entity: Entity, field: str | None = None) -> NotFoundError:
    return NotFoundError(f"This {entity.label} was not found.", field=field)


@cache
def build_ids_filter(column: ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match the rows whose `column` is in the parameter `ids`."""
    return column.in_(bindparam("ids"))


@lru_cache(maxsize=256)
def select_matching_rows(
    model: type[TenantRow], condition: ColumnElement[bool]
) -> SelectOfScalar[Any]:
    """Building a short query and its cache key takes as long as running it, so it is built once."""
    return select(model).where(col(model.company_id) == bindparam("company_id"), condition)


@lru_cache(maxsize=256)
def apply_row_scope(statement: Any, scope: ColumnElement[bool]) -> Any:
    """A cached `statement` and a cached `scope` give a query whose cache key is already built."""
    return statement if scope is true() else statement.where(scope)


class RowQuery(NamedTuple):
    model: type[TenantRow]
    statement: SelectOfScalar[Any]
    parameters: Record


class QueryResult(NamedTuple):
    query: RowQuery
    rows: list[Any]


@dataclass
class ReadContext:
    session: Session
    caller: Caller
    company: Company
    resolved_rows: dict[type, dict[UUID, Any]] = field(default_factory=dict, init=False)
    """What `list_rows` has found in the caller's scope, by model and id."""

    def select_rows(self, model: type[RowT]) -> SelectOfScalar[RowT]:
        """Start a query over the rows in the caller's company and scope."""
        return select(model).where(ENTITIES_BY_MODEL[model].build_scope_filter(self.caller))

    def select_company_rows(self, model: type[TenantRowT]) -> SelectOfScalar[TenantRowT]:
        """Start a query over the whole company, for rules that must see every branch."""
        return select(model).where(model.company_id == self.company.id)

    def list_rows(
        self, model: type[RowT], condition: ColumnElement[bool], **parameters: object
    ) -> list[RowT]:
        """Return the matches in the caller's company and scope, by ascending id.

        In a frequent query, `condition` is a constant, and `parameters` fill its bindparams.
        """
        scope = ENTITIES_BY_MODEL[model].build_row_scope(self.caller)
        statement = apply_row_scope(select_matching_rows(model, condition), scope)
        rows = self.load_rows(RowQuery(model, statement, parameters))
        # Bulk statements change a derived table without updating its ORM objects.
        if model.is_audited:
            self.resolved_rows.setdefault(model, {}).update((row.id, row) for row in rows)
        return rows

    def list_company_rows(
        self, model: type[TenantRowT], condition: ColumnElement[bool], **parameters: object
    ) -> list[TenantRowT]:
        """As `list_rows`, over the whole company."""
        return self.load_rows(RowQuery(model, select_matching_rows(model, condition), parameters))

    def load_rows(self, query: RowQuery) -> list[Any]:
        parameters = query.parameters | {"company_id": self.company.id}
        rows = self.session.exec(query.statement, params=parameters)
        return sorted(rows.all(), key=attrgetter("id.int"))

    def get_row(self, model: type[RowT], row_id: UUID, field: str | None = None) -> RowT:
        """Resolve an id from a request. An id outside the caller's scope raises NotFoundError."""
        return self.get_rows(model, [row_id], field)[row_id]

    def get_rows(
        self, model: type[RowT], row_ids: Iterable[UUID], field: str | None = None
    ) -> dict[UUID, RowT]:
        """Resolve several ids with at most one query, as `get_row` does."""
        unique_ids = set(row_ids)
        resolved_rows = self.resolved_rows.get(model, {})
        rows = [resolved_rows[row_id] for row_id in unique_ids if row_id in resolved_rows]
        if missing_ids := unique_ids.difference(resolved_rows):
            has_id = build_ids_filter(model.__table__.c.id)
            rows += self.list_rows(model, has_id, ids=list(missing_ids))
        if len(rows) < len(unique_ids):
            raise build_not_found_error(ENTITIES_BY_MODEL[model], field)
        return {row.id: row for row in sorted(rows, key=attrgetter("id.int"))}

    def require_reference(self, entity_name: str, row_id: UUID | None, field: str) -> None:
        """Check an optional id of an entity whose package the calling layer may not import."""
        if row_id is not None:
            self.get_row(ENTITIES[entity_name].model, row_id, field)

    def list_children(self, model: type[ChildT], *parent_ids: UUID) -> list[ChildT]:
        """Return the children of each parent in order, by ascending parent id."""
        has_parent = build_ids_filter(model.__table__.c[model.parent_field])
        children = self.list_company_rows(model, has_parent, ids=parent_ids)
        return sorted(children, key=attrgetter(f"{model.parent_field}.int", "position"))

    def fetch_rows(self, statement: Executable, **parameters: object) -> list[Record]:
        """Run `statement` without building ORM objects. `parameters` fill its bindparams."""
        result = self.execute_query(statement, **parameters)
        names = [str(name) for name in result.keys()]  # noqa: SIM118 - a Result is not a dict
        return [dict(zip(names, row, strict=True)) for row in result.all()]

    def execute_query(self, statement: Executable, **parameters: object) -> CursorResult[Any]:
        """As `fetch_rows`, with each row as a tuple."""
        self.session.flush()
        return self.session.connection().execute(statement, parameters)


@dataclass
class WriteContext(ReadContext):
    """Holds the company lock. Changes to loaded rows are stamped and audited when they flush."""

    tracker: ChangeTracker
    client_op_id: UUID | None = None
    sequence_counter: "count[int]" = field(default_factory=count)
    preloaded_results: list[QueryResult] = field(default_factory=list)

    @property
    def revision(self) -> int:
        return self.tracker.revision

    def load_rows(self, query: RowQuery) -> list[Any]:
        for result in self.preloaded_results:
            if result.query == query and not self.has_changes():
                return result.rows.copy()
        return super().load_rows(query)

    def has_changes(self) -> bool:
        session = self.session
        return bool(self.tracker.has_changes() or session.new or session.dirty or session.deleted)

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
        current_children, new_children = [], []
        for position, child in enumerate(children):
            child.sqlmodel_update({model.parent_field: parent_id, "position": position})
            if stored_child := stored_children.pop(child.id, None):
                stored_child.sqlmodel_update(child, update={"company_id": self.company.id})
            else:
                new_children.append(child)
            current_children.append(stored_child or child)
        for removed_child in stored_children.values():
            self.session.delete(removed_child)
        self.session.flush()
        self.insert_rows(model, new_children)
        return current_children

    def insert_rows(self, model: type[TenantRowT], rows: Sequence[TenantRowT]) -> None:
        """As `add_rows`, in half the time, for new objects that no changed row refers to yet."""
        for row in rows:
            row.company_id = self.company.id
            self.tracker.stamp_row(row)
        self.insert_records(model, [get_values(row) for row in rows])
        for row in rows:
            make_transient_to_detached(row)
        self.session.add_all(rows)

    def insert_records(self, model: type[TenantRow], records: Sequence[Record]) -> None:
        """Insert with one statement and no ORM objects. All `records` have the same keys."""
        self.write_records(model, records)

    def update_records(
        self, model: type[CompanyRow], changes: Sequence[tuple[Record, Record]]
    ) -> None:
        """Update rows that have no ORM objects. Each change is (stored values, new values).

        The stored values have `id`, the model's `scope_fields` if any of them changes, and the keys
        of the new values, which are the same in every change.
        """
        if changes:
            records = self.tracker.track_bulk_update(model, changes)
            self.session.flush()
            execute_update(self.session.connection(), model, records)

    def upsert_records(self, model: type[CompanyRow], records: Sequence[Record]) -> None:
        """Insert or overwrite rows of a derived table. Their ids must not come from a request."""
        if records:
            replaced_fields = {*records[0], "revision"} - {"id"}
            self.write_records(require_derived_table(model), records, replaced_fields)

    def increment_records(
        self, model: type[CompanyRow], records: Sequence[Record], amount_fields: Sequence[str]
    ) -> None:
        """Add `amount_fields` to the rows of a derived table, inserting those that are missing."""
        # Only `GET /sync` reads a total's revision, and replacing it rewrites an index entry.
        replaced_fields = ["revision"] if ENTITIES_BY_MODEL[model].is_synced else []
        self.write_records(require_derived_table(model), records, replaced_fields, amount_fields)

    def delete_records(self, model: type[CompanyRow], records: Sequence[Record]) -> None:
        """Delete rows of a derived table. Each record has `id`, and `branch_id` if it has one."""
        if records:
            self.tracker.track_bulk_delete(require_derived_table(model), records)
            record_ids = [record["id"] for record in records]
            self.execute_bulk(delete(model).where(col(model.id).in_(record_ids)), None)

    def write_records(
        self,
        model: type[TenantRow],
        records: Sequence[Record],
        replaced_fields: Iterable[str] = (),
        added_fields: Iterable[str] = (),
    ) -> None:
        if records:
            self.tracker.track_bulk_write(model, records)
            self.session.flush()
            execute_insert(self.session.connection(), model, records, replaced_fields, added_fields)

    def execute_bulk(self, statement: Executable, records: Sequence[Record] | None) -> None:
        self.session.flush()
        self.session.connection().execute(statement, records, execution_options=PIPELINED)


def require_derived_table(model: type[RowT]) -> type[RowT]:
    if model.is_audited:
        raise TypeError(f"{model.__name__} has is_audited=True; change it through ORM objects")
    return model

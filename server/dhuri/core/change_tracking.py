"""Stamps and audits every row that a write transaction changes, so that no service has to."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm.attributes import get_history, instance_state, set_committed_value
from sqlmodel import Session

from dhuri.core.audit_trail import AuditTrail
from dhuri.core.bulk_statements import execute_insert, execute_update
from dhuri.core.caller import Caller
from dhuri.core.entities import ENTITIES, ENTITIES_BY_MODEL, Entity
from dhuri.core.identifiers import generate_id
from dhuri.core.models import AuditLog, Tombstone
from dhuri.core.tables import ChildRow, CompanyRow, Record, TenantRow
from dhuri.core.tenancy import Company

UPDATE_COMPANY = update(Company.__table__).where(Company.__table__.c.id == bindparam("row_id"))


class ChangeTracker:
    def __init__(self, company: Company, caller: Caller) -> None:
        self.company = company
        self.revision = company.latest_revision + 1
        self.audit_trail = AuditTrail(caller)
        self.changed_table_names: set[str] = set()
        self.parent_ids_to_stamp: dict[Entity, set[UUID]] = defaultdict(set)
        self.stamped_rows: set[tuple[type, UUID]] = set()
        self.tombstones: list[Record] = []
        self.rescoped_ids: set[UUID] = set()

    def has_changes(self) -> bool:
        return bool(self.changed_table_names or self.parent_ids_to_stamp)

    def track_flush(self, session: Session, *_: Any) -> None:
        """Handle the session's `before_flush` event."""
        for row in session.new:
            if isinstance(row, TenantRow):
                row.company_id = self.company.id
                self.stamp_row(row)
                values = get_values(row)
                self.track_change(type(row), values, None, values)
        updated_rows: dict[tuple[type[TenantRow], tuple[str, ...]], list[TenantRow]] = {}
        for row in session.dirty:
            if isinstance(row, TenantRow) and (field_names := self.track_update(row)):
                updated_rows.setdefault((type(row), field_names), []).append(row)
        for row in session.deleted:
            if isinstance(row, TenantRow):
                values = get_values(row)
                self.track_change(type(row), values, values, None)
        for (model, field_names), rows in updated_rows.items():
            if not may_refer_to_new_row(session, model):
                write_updates(session, rows, field_names)

    def track_update(self, row: TenantRow) -> tuple[str, ...]:
        """Return the names of the fields that have to be written."""
        before = get_replaced_values(row)
        if not before:
            return ()
        self.stamp_row(row)
        values = get_values(row)
        self.track_change(type(row), values, before, {name: values[name] for name in before})
        return tuple(sorted(before.keys() | (values.keys() & {"revision"})))

    def track_bulk_write(self, model: type[TenantRow], records: Sequence[Record]) -> None:
        """Fill in `id`, `company_id` and `revision` on each of `records`, and audit it as new."""
        for record in records:
            record["company_id"] = self.company.id
            if "id" not in record:
                record["id"] = generate_id()
            if issubclass(model, CompanyRow):
                record["revision"] = self.revision
            self.track_change(model, record, None, record)

    def track_bulk_update(
        self, model: type[CompanyRow], changes: Sequence[tuple[Record, Record]]
    ) -> list[Record]:
        """Audit each (stored values, new values), and return the stamped records to write."""
        for stored, after in changes:
            self.track_change(model, stored | after, {name: stored[name] for name in after}, after)
            self.stamped_rows.add((model, stored["id"]))
        return [
            after | {"id": stored["id"], "revision": self.revision} for stored, after in changes
        ]

    def track_bulk_delete(self, model: type[CompanyRow], records: Sequence[Record]) -> None:
        for record in records:
            self.track_change(model, record, record, None)

    def stamp_row(self, row: TenantRow) -> None:
        if isinstance(row, CompanyRow):
            row.revision = self.revision
            self.stamped_rows.add((type(row), row.id))

    def track_change(
        self, model: type[TenantRow], values: Record, before: Record | None, after: Record | None
    ) -> None:
        """`values` is the whole row. `before` is None on insert, and `after` is None on delete."""
        if before is not None and model.is_immutable:
            raise TypeError(f"{model.__name__} {values['id']} is immutable; post a reversal")
        self.audit_trail.record_change(model, values, before, after)
        if issubclass(model, ChildRow):
            self.parent_ids_to_stamp[ENTITIES_BY_MODEL[model]].add(values[model.parent_field])
        elif issubclass(model, CompanyRow):
            self.changed_table_names.add(model.__table__.name)
            if before is not None and (after is None or model.scope_fields & before.keys()):
                self.add_tombstone(model, values | before)
                if model.is_audited:
                    self.rescoped_ids.add(values["id"])

    def add_tombstone(self, model: type[CompanyRow], previous_values: Record) -> None:
        self.changed_table_names.add(Tombstone.__table__.name)
        self.tombstones.append(
            {
                "entity": model.__table__.name,
                "entity_id": previous_values["id"],
                "branch_id": previous_values.get("branch_id"),
            }
        )

    def rescope_referring_rows(self, session: Session) -> None:
        """Stamp and tombstone rows whose scope follows a record that was deleted or rescoped."""
        for entity in ENTITIES.values():
            if entity.scope_reference_field and self.rescoped_ids:
                reference = entity.table.c[entity.scope_reference_field]
                statement = select(entity.table.c.id).where(reference.in_(self.rescoped_ids))
                for row_id in session.scalars(statement):
                    self.parent_ids_to_stamp[entity].add(row_id)
                    self.add_tombstone(entity.model, {"id": row_id})

    def stamp_parents(self, session: Session) -> None:
        for entity, parent_ids in self.parent_ids_to_stamp.items():
            self.changed_table_names.add(entity.name)
            if any((entity.model, row_id) not in self.stamped_rows for row_id in parent_ids):
                statement = update(entity.table).where(entity.table.c.id.in_(parent_ids))
                session.connection().execute(statement, {"revision": self.revision})

    def stamp_records(self, records: Sequence[Record]) -> list[Record]:
        stamp = {"company_id": self.company.id, "revision": self.revision}
        return [record | stamp for record in records]

    def write_audit_entries(self, session: Session) -> None:
        """A row that changes again afterwards gets a second entry."""
        session.flush()
        if records := self.audit_trail.build_records():
            execute_insert(session.connection(), AuditLog, self.stamp_records(records))
            self.audit_trail.changes.clear()

    def write_bookkeeping(self, session: Session) -> None:
        """Write parent stamps, audit entries, tombstones and the company's new revision."""
        self.rescope_referring_rows(session)
        self.stamp_parents(session)
        self.write_audit_entries(session)

        connection = session.connection()
        if self.tombstones:
            execute_insert(connection, Tombstone, self.stamp_records(self.tombstones))

        changed_revisions = dict.fromkeys(map(str, self.changed_table_names), self.revision)
        # Not pipelined, so that an earlier statement's error is not mistaken for a failed commit.
        connection.execute(
            UPDATE_COMPANY,
            {
                "row_id": self.company.id,
                "latest_revision": self.revision,
                "entity_revisions": self.company.entity_revisions | changed_revisions,
            },
        )


def may_refer_to_new_row(session: Session, model: type[TenantRow]) -> bool:
    new_tables = {row.__table__ for row in session.new}
    return any(key.column.table in new_tables for key in model.__table__.foreign_keys)


def write_updates(session: Session, rows: Sequence[TenantRow], field_names: Sequence[str]) -> None:
    """Write `field_names` of `rows` in bulk, where the flush would send one statement per row."""
    records = [{name: getattr(row, name) for name in ("id", *field_names)} for row in rows]
    execute_update(session.connection(), type(rows[0]), records)
    for row, record in zip(rows, records, strict=True):
        for name in field_names:
            set_committed_value(row, name, record[name])


def get_values(row: TenantRow) -> Record:
    values = vars(row)
    return {name: values.get(name) for name in type(row).model_fields}


def get_replaced_values(row: TenantRow) -> Record:
    """Return the stored value of each field of `row` that has an unflushed change."""
    state = instance_state(row)
    assigned_fields = type(row).model_fields.keys() - state.unmodified
    histories = {name: get_history(row, name) for name in assigned_fields}
    return {
        name: history.deleted[0] if history.deleted else None
        for name, history in histories.items()
        if history.has_changes()
    }

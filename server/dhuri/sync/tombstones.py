"""Turns tombstones into the ids that one caller's cache must drop."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES
from dhuri.core.models import Tombstone
from dhuri.core.tables import Record
from dhuri.sync.cursor import list_synced_entities

TOMBSTONES = Tombstone.__table__


def select_tombstones(context: ReadContext) -> Select[Any]:
    caller, columns = context.caller, TOMBSTONES.c
    entities = [entity for entity in list_synced_entities() if entity.is_viewable_by(caller)]
    # A custom scope can show a row outside its own branch, as both ends see a transfer.
    custom_scope_names = [entity.name for entity in entities if entity.scope]
    return select(columns.id, columns.revision, columns.entity, columns.entity_id).where(
        columns.company_id == caller.company_id,
        columns.entity.in_([entity.name for entity in entities]),
        or_(
            caller.build_branch_filter(columns.branch_id),
            columns.branch_id.is_(None),
            columns.entity.in_(custom_scope_names),
        ),
    )


def list_deletions(context: ReadContext, tombstones: Sequence[Record]) -> dict[str, list[UUID]]:
    """Return the tombstones' ids by entity, except rows that the caller can still see."""
    ids_by_entity_name = defaultdict(set)
    for tombstone in tombstones:
        ids_by_entity_name[tombstone["entity"]].add(tombstone["entity_id"])

    deletions = {}
    for entity_name, row_ids in ids_by_entity_name.items():
        entity = ENTITIES[entity_name]
        statement = select(entity.table.c.id).where(
            entity.table.c.id.in_(row_ids), entity.build_view_filter(context.caller)
        )
        if removed_ids := row_ids - set(context.session.scalars(statement)):
            deletions[entity_name] = sorted(removed_ids)
    return deletions

"""Checks a stored BOM against its items and against the company's other BOMs."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Mapped
from sqlmodel import col, select

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.limits import MAX_BOM_DEPTH
from dhuri.inventory.models import Item
from dhuri.production.bom_graph import ItemGraph, find_cycle, measure_depth
from dhuri.production.models import Bom, BomByProduct, BomLine


def validate_structure(context: ReadContext, bom: Bom) -> None:
    lines = context.list_children(BomLine, bom.id)
    require_distinct_items("lines", lines, excluded_ids=set())
    by_products = context.list_children(BomByProduct, bom.id)
    require_distinct_items("by_products", by_products, excluded_ids={bom.item_id})
    if bom.archived:
        return

    components = load_item_graph(context, bom.item_id, col(Bom.item_id), col(BomLine.item_id))
    if cycle := find_cycle(components, bom.item_id):
        items = context.get_rows(Item, cycle)
        index = [line.item_id for line in lines].index(cycle[1])
        path = " → ".join(items[item_id].name for item_id in cycle)
        raise InvalidInputError(
            f"An item cannot be made from itself: {path}.",
            code="bom_cycle",
            field=f"lines.{index}.item_id",
        )
    assemblies = load_item_graph(context, bom.item_id, col(BomLine.item_id), col(Bom.item_id))
    depth = measure_depth(components, bom.item_id) + measure_depth(assemblies, bom.item_id)
    if depth > MAX_BOM_DEPTH:
        raise InvalidInputError(f"A BOM can be at most {MAX_BOM_DEPTH} levels deep.", field="lines")


def require_distinct_items(
    field: str, lines: Sequence[BomLine | BomByProduct], excluded_ids: set[UUID]
) -> None:
    used_ids = set(excluded_ids)
    for index, line in enumerate(lines):
        if line.item_id in used_ids:
            message = "This item is already in the BOM."
            raise InvalidInputError(message, field=f"{field}.{index}.item_id")
        used_ids.add(line.item_id)


def load_item_graph(
    context: ReadContext, item_id: UUID, source_column: Mapped[UUID], target_column: Mapped[UUID]
) -> ItemGraph:
    """Load the edges of active BOMs that are reachable from `item_id`, one query per level."""
    graph = defaultdict(set)
    visited_ids = set()
    level_ids = {item_id}
    while level_ids:
        visited_ids |= level_ids
        statement = (
            select(source_column, target_column)
            .join_from(Bom, BomLine, col(BomLine.bom_id) == Bom.id)
            .where(source_column.in_(level_ids), ~col(Bom.archived))
        )
        edges = context.session.exec(statement).all()
        for source_id, target_id in edges:
            graph[source_id].add(target_id)
        level_ids = {target_id for _, target_id in edges} - visited_ids
    return graph

"""Searches a graph of items, whose edges are BOM lines. No database access."""

from collections import deque
from collections.abc import Collection, Mapping
from uuid import UUID

ItemGraph = Mapping[UUID, Collection[UUID]]


def find_cycle(graph: ItemGraph, item_id: UUID) -> list[UUID] | None:
    """Return the shortest path from `item_id` back to itself, with both ends."""
    paths = deque([[item_id]])
    visited_ids = set()
    while paths:
        path = paths.popleft()
        for next_id in graph.get(path[-1], ()):
            if next_id == item_id:
                return [*path, item_id]
            if next_id not in visited_ids:
                visited_ids.add(next_id)
                paths.append([*path, next_id])
    return None


def measure_depth(graph: ItemGraph, item_id: UUID) -> int:
    """Return the edge count of the longest path from `item_id`. `graph` must be acyclic."""
    depth = 0
    level_ids = {item_id}
    while level_ids := {next_id for node_id in level_ids for next_id in graph.get(node_id, ())}:
        depth += 1
    return depth

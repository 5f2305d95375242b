"""Reads master data before the company lock, while another worker may be holding it."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from dhuri.core.context import QueryResult, ReadContext, RowQuery, WriteContext
from dhuri.core.entities import ENTITIES_BY_MODEL
from dhuri.core.errors import ApiError

Preloader = Callable[[ReadContext], object]
"""Makes the calls of `get_rows` and `list_rows` with which a service starts."""


@dataclass
class PreloadContext(ReadContext):
    results: list[QueryResult] = field(default_factory=list, init=False)

    def run_preloader(self, preloader: Preloader) -> None:
        # The service raises the error again if it still applies under the lock.
        with suppress(ApiError):
            preloader(self)
        # A query under the lock would return these objects with their old values.
        self.session.expunge_all()

    def load_rows(self, query: RowQuery) -> list[Any]:
        rows = super().load_rows(query)
        self.results.append(QueryResult(query, rows))
        return rows

    def transfer_current_results(self, context: WriteContext) -> None:
        """Give `context` the results from the tables that no transaction has changed since."""
        for result in self.results:
            if get_table_version(self, result.query) == get_table_version(context, result.query):
                context.session.add_all(result.rows)
                context.preloaded_results.append(result)


def get_table_version(context: ReadContext, query: RowQuery) -> tuple[UUID, int | None]:
    """A restore starts a new `sync_epoch`, in which revisions can repeat."""
    company = context.company
    return company.sync_epoch, company.entity_revisions.get(ENTITIES_BY_MODEL[query.model].name)

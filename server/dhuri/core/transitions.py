"""Status changes, checked against one transition table per entity."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, Protocol, TypeVar

from dhuri.core.errors import ConflictError

StatusT = TypeVar("StatusT", bound=StrEnum)


class HasStatus(Protocol[StatusT]):
    status: StatusT


@dataclass(frozen=True)
class TransitionTable(Generic[StatusT]):
    label: str
    """The user-facing singular noun of the entity, in lower case."""
    targets_by_status: Mapping[StatusT, Collection[StatusT]]

    def change_status(self, row: HasStatus[StatusT], status: StatusT) -> None:
        if status not in self.targets_by_status.get(row.status, ()):
            raise self.build_error(row.status)
        row.status = status

    def require_status(self, row: HasStatus[StatusT], *statuses: StatusT) -> None:
        if row.status not in statuses:
            raise self.build_error(row.status)

    def build_error(self, status: StatusT) -> ConflictError:
        return ConflictError(
            f"That cannot be done, because this {self.label} is marked {status.replace('_', ' ')}.",
            code="invalid_status",
        )

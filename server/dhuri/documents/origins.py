"""Lets a higher package generate an invoice or a bill that posts to its own accounts."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.documents.models import Document, DocumentLine


@dataclass(frozen=True)
class LineAccount:
    account: str
    accrued_value: Decimal | None = None
    """On a bill: the amount debited to `account`. The gap to the line is a price difference."""


@dataclass(frozen=True)
class DocumentOrigin:
    ref_type: str
    ref_id: UUID
    accounts_by_line_id: Mapping[UUID, LineAccount]


def apply_line_accounts(lines: Sequence[DocumentLine], origin: DocumentOrigin) -> None:
    for line in lines:
        if line_account := origin.accounts_by_line_id.get(line.id):
            if not line.is_service:
                raise ValueError(
                    f"accounts_by_line_id names line {line.id}, which is not a service"
                )
            line.account, line.cleared_value = line_account.account, line_account.accrued_value


def preserve_line_accounts(
    lines: Sequence[DocumentLine], stored_lines: Sequence[DocumentLine]
) -> None:
    """An edit may change a generated line's rate, but the origin record relies on its quantity."""
    lines_by_id = {line.id: line for line in lines}
    for stored in stored_lines:
        if not stored.account:
            continue
        line = lines_by_id.get(stored.id)
        if line is None or (line.item_id, line.base_qty) != (stored.item_id, stored.base_qty):
            raise ConflictError(
                f"The quantity of {stored.name} is fixed. Cancel this draft to bill another.",
                field="lines",
            )
        line.account, line.cleared_value = stored.account, stored.cleared_value


OriginRelease = Callable[[WriteContext, Document], None]
ORIGIN_RELEASES: dict[str, OriginRelease] = {}


def register_origin_release(ref_type: str, release: OriginRelease) -> None:
    """Have `release` undo what a cancelled document took from its origin of `ref_type`."""
    ORIGIN_RELEASES[ref_type] = release


def release_origin(context: WriteContext, document: Document) -> None:
    if release := ORIGIN_RELEASES.get(document.origin_type):
        release(context, document)

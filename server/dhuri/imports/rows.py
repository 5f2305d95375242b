"""Runs an importer over a request's rows, so that a refused row does not stop the others."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager

from pydantic import ValidationError

from dhuri.core.context import WriteContext
from dhuri.core.errors import ApiError
from dhuri.imports.schemas import ImportOutcome, RowOutcome, RowStatus, RowT, describe_invalid_row


def collect_outcomes(
    rows: Sequence[RowT | RowOutcome], import_row: Callable[[RowT], RowStatus]
) -> ImportOutcome:
    """`import_row` refuses a row by raising ApiError, and must have changed nothing by then."""

    def get_outcome(row: RowT) -> RowOutcome:
        try:
            return RowOutcome(line=row.line, status=import_row(row))
        except ValidationError as error:
            return describe_invalid_row(row.line, error)
        except ApiError as error:
            return RowOutcome(line=row.line, status=RowStatus.REFUSED, message=error.message)

    return ImportOutcome(
        rows=[row if isinstance(row, RowOutcome) else get_outcome(row) for row in rows]
    )


def import_rows_in_savepoints(
    context: WriteContext, rows: Sequence[RowT], import_row: Callable[[RowT], RowStatus]
) -> ImportOutcome:
    """As `collect_outcomes`, for an `import_row` that may raise after it has written."""
    return collect_outcomes(rows, open_savepoint(context)(import_row))


@contextmanager
def open_savepoint(context: WriteContext) -> Iterator[None]:
    """On an exception, undo the block's writes and drop the audit entries that it started."""
    audit_changes = context.tracker.audit_trail.changes
    earlier_keys = set(audit_changes)
    try:
        with context.session.begin_nested():
            yield
    except Exception:
        for key in audit_changes.keys() - earlier_keys:
            del audit_changes[key]
        context.resolved_rows.clear()
        raise

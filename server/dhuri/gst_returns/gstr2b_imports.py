from collections.abc import Sequence
from operator import itemgetter
from uuid import UUID

from sqlalchemy import select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date
from dhuri.core.errors import ConflictError
from dhuri.core.limits import MAX_IMPORT_ROW_COUNT
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tables import Record
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.gstr2b_file import MAX_NAME_LENGTH, Gstr2bStatement, build_file_error
from dhuri.gst_returns.gstr2b_near_pairs import store_near_pairs
from dhuri.gst_returns.gstr2b_open_entries import portal_rows
from dhuri.gst_returns.gstr2b_pairs import release_pairs, store_pairs
from dhuri.gst_returns.models import Gstr2bImport, Gstr2bRow
from dhuri.gst_returns.periods import list_registrations

KEY_FIELDS = ("kind", "supplier_gstin", "bill_number", "bill_date", "original_number")
get_row_key = itemgetter(*KEY_FIELDS)


def import_statements(
    context: WriteContext, statements: Sequence[Gstr2bStatement], file_name: str
) -> Gstr2bImport:
    """Files with one generation date are parts of one statement. A later date replaces them."""
    if len({(part.gstin, part.month_start, part.generated_on) for part in statements}) > 1:
        raise build_file_error("This ZIP holds several statements. Import them one at a time.")
    records = {get_row_key(row): row for part in statements for row in part.iterate_records()}
    if len(records) > MAX_IMPORT_ROW_COUNT:
        raise build_file_error(f"A file can hold up to {MAX_IMPORT_ROW_COUNT:,} bills.")

    stored = ensure_import(context, statements[0])
    is_same_statement = stored.generated_on == statements[0].generated_on
    stored_rows = list_stored_rows(context, stored.id)
    stale_rows = [
        row for row in stored_rows if not is_same_statement or get_row_key(row) in records
    ]
    delete_rows(context, stale_rows)
    header = {"import_id": stored.id, "gstin": stored.gstin, "month_start": stored.month_start}
    context.insert_records(Gstr2bRow, [record | header for record in records.values()])
    store_pairs(context, stored)

    skipped_sections = {name for part in statements for name in part.list_skipped_sections()}
    if is_same_statement:
        skipped_sections.update(stored.skipped_sections)
    stored.skipped_sections = sorted(skipped_sections)
    stored.generated_on = statements[0].generated_on
    stored.file_name = file_name[:MAX_NAME_LENGTH]
    stored.row_count = len(stored_rows) - len(stale_rows) + len(records)
    return stored


def ensure_import(context: WriteContext, statement: Gstr2bStatement) -> Gstr2bImport:
    if statement.gstin not in list_registrations(context):
        raise build_file_error(f"This GSTR-2B is for {statement.gstin}, which is not your GSTIN.")
    key: Record = {"gstin": statement.gstin, "month_start": statement.month_start}
    stored = context.session.exec(context.select_rows(Gstr2bImport).filter_by(**key)).first()
    if stored is None:
        return context.add_row(Gstr2bImport(**key, generated_on=statement.generated_on))
    if stored.generated_on > statement.generated_on:
        raise ConflictError(
            f"A newer GSTR-2B for this month, of {format_date(stored.generated_on)}, "
            "is already imported."
        )
    return stored


def list_stored_rows(context: ReadContext, import_id: UUID) -> list[Record]:
    rows = GSTR2B_ROWS.table.c
    return context.fetch_rows(select(rows.id, *rows[KEY_FIELDS]).where(rows.import_id == import_id))


def delete_rows(context: WriteContext, rows: Sequence[Record]) -> None:
    release_pairs(context, portal_rows.id.in_([row["id"] for row in rows]))
    context.delete_records(Gstr2bRow, rows)


def delete_import(context: WriteContext, import_id: UUID) -> DeletedRecord:
    stored = context.get_row(Gstr2bImport, import_id)
    delete_rows(context, list_stored_rows(context, import_id))
    context.delete_row(stored)
    store_near_pairs(context, stored.gstin)
    return DeletedRecord(id=import_id)

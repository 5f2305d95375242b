"""Converts a file to rows in a child process, within limits of size, memory and time."""

import io
import zipfile

from dhuri.core import process_limits
from dhuri.core.converters import run_converter
from dhuri.core.errors import InvalidInputError
from dhuri.core.limits import MAX_IMPORT_ROW_COUNT, MEGABYTE
from dhuri.imports.schemas import Workbook

MAX_EXPANDED_BYTES = 100 * MEGABYTE

TOO_LARGE_MESSAGE = (
    "This file is too large once opened. "
    f"Copy the table, up to {MAX_IMPORT_ROW_COUNT:,} rows, into a new workbook."
)
UNREADABLE_WORKBOOK_MESSAGE = (
    "This workbook could not be read. Open it in Excel and save it as XLSX or CSV."
)
UNREADABLE_TALLY_MESSAGE = (
    "This is not a complete file of Tally masters. Export the masters again as XML."
)
MESSAGES_BY_EXIT_CODE = {
    process_limits.EXIT_ENCRYPTED: "This workbook has a password. Save a copy without it.",
    process_limits.EXIT_TOO_LARGE: TOO_LARGE_MESSAGE,
}


def convert_workbook(content: bytes) -> Workbook:
    if measure_expanded_size(content) > MAX_EXPANDED_BYTES:
        raise InvalidInputError(TOO_LARGE_MESSAGE, field="file")
    return read_workbook("dhuri.imports.workbook_process", content, UNREADABLE_WORKBOOK_MESSAGE)


def convert_tally_masters(content: bytes) -> Workbook:
    return read_workbook("dhuri.imports.tally_process", content, UNREADABLE_TALLY_MESSAGE)


def read_workbook(module_name: str, content: bytes, unreadable_message: str) -> Workbook:
    messages = MESSAGES_BY_EXIT_CODE | {process_limits.EXIT_UNREADABLE: unreadable_message}
    return Workbook.model_validate_json(run_converter(module_name, content, messages))


def measure_expanded_size(content: bytes) -> int:
    """Return the size that an XLSX archive declares. An XLS file is not compressed."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            return sum(member.file_size for member in archive.infolist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        return len(content)

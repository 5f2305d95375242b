"""Converts a file to rows in a child process, within limits of size, memory and time."""

import io
import signal
import subprocess
import sys
import zipfile
from pathlib import Path
from threading import BoundedSemaphore

from dhuri.core.errors import InvalidInputError, RateLimitError
from dhuri.core.limits import MAX_IMPORT_ROW_COUNT, MEGABYTE
from dhuri.imports import process_limits
from dhuri.imports.schemas import Workbook

MAX_EXPANDED_BYTES = 100 * MEGABYTE
TIMEOUT_SECONDS = 30
CONVERSION_SLOTS = BoundedSemaphore(2)
IMPORT_ROOT_DIRECTORY = Path(__file__).parents[2]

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
    -signal.SIGABRT: TOO_LARGE_MESSAGE,
}


def convert_workbook(content: bytes) -> Workbook:
    if measure_expanded_size(content) > MAX_EXPANDED_BYTES:
        raise InvalidInputError(TOO_LARGE_MESSAGE, field="file")
    return run_converter("dhuri.imports.workbook_process", content, UNREADABLE_WORKBOOK_MESSAGE)


def convert_tally_masters(content: bytes) -> Workbook:
    return run_converter("dhuri.imports.tally_process", content, UNREADABLE_TALLY_MESSAGE)


def run_converter(module_name: str, content: bytes, unreadable_message: str) -> Workbook:
    if not CONVERSION_SLOTS.acquire(blocking=False):
        raise RateLimitError("The server is reading other files. Try again in a moment.")
    try:
        process = subprocess.run(
            [sys.executable, "-m", module_name],
            cwd=IMPORT_ROOT_DIRECTORY,
            input=content,
            capture_output=True,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )
    except subprocess.TimeoutExpired as error:
        raise InvalidInputError(TOO_LARGE_MESSAGE, field="file") from error
    except subprocess.CalledProcessError as error:
        message = MESSAGES_BY_EXIT_CODE.get(error.returncode, unreadable_message)
        raise InvalidInputError(message, field="file") from error
    finally:
        CONVERSION_SLOTS.release()
    return Workbook.model_validate_json(process.stdout)


def measure_expanded_size(content: bytes) -> int:
    """Return the size that an XLSX archive declares. An XLS file is not compressed."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            return sum(member.file_size for member in archive.infolist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        return len(content)

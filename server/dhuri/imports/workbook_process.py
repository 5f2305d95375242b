"""A script that reads a workbook from stdin and writes its visible sheets to stdout as JSON.

calamine allocates a sheet's whole bounding rectangle, and aborts the process when that fails. Two
distant cells in a 5 KB file take gigabytes, so it must not run inside a server worker.
"""

import io
import json
import sys
from decimal import Decimal

from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from dhuri.core.process_limits import (
    EXIT_ENCRYPTED,
    EXIT_TOO_LARGE,
    EXIT_UNREADABLE,
    limit_memory,
)

MAX_CELL_COUNT = 2_000_000
MAX_CHARACTER_COUNT = 30_000_000


def format_cell(value: object) -> str:
    if isinstance(value, CellError):
        return value.value
    # Excel shows 15 significant digits. The rest is binary noise, as in 0.1 + 0.2.
    return f"{Decimal(f'{value:.15g}'):f}" if isinstance(value, float) else str(value)


def read_sheets(content: bytes) -> list[dict[str, object]]:
    """Raise OverflowError past MAX_CELL_COUNT or MAX_CHARACTER_COUNT."""
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheets: list[dict[str, object]] = []
    cell_count = character_count = 0
    for metadata in workbook.sheets_metadata:
        if metadata.typ != SheetTypeEnum.WorkSheet or metadata.visible != SheetVisibleEnum.Visible:
            continue
        sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        last_row_index, last_column_index = sheet.end or (0, 0)
        cell_count += (last_row_index + 1) * (last_column_index + 1)
        if cell_count > MAX_CELL_COUNT:
            raise OverflowError(f"cell_count {cell_count} exceeds {MAX_CELL_COUNT}")
        values = sheet.to_python(skip_empty_area=False, preserve_errors=True)
        rows = [list(map(format_cell, row)) for row in values]
        character_count += sum(len(cell) for row in rows for cell in row)
        if character_count > MAX_CHARACTER_COUNT:
            raise OverflowError(f"character_count {character_count} exceeds {MAX_CHARACTER_COUNT}")
        sheets.append({"name": metadata.name, "rows": rows})
    return sheets


if __name__ == "__main__":
    limit_memory()
    try:
        sys.stdout.write(json.dumps({"sheets": read_sheets(sys.stdin.buffer.read())}))
    except PasswordError:
        sys.exit(EXIT_ENCRYPTED)
    except (MemoryError, OverflowError):
        sys.exit(EXIT_TOO_LARGE)
    except CalamineError as error:
        sys.exit(EXIT_TOO_LARGE if "limit exceeded" in str(error) else EXIT_UNREADABLE)

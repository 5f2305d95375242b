"""The logo is stored as a small data URI, so that it syncs and prints without a network."""

from base64 import b64encode
from typing import BinaryIO

from dhuri.companies.models import CompanyLogo
from dhuri.core.context import WriteContext
from dhuri.core.converters import run_converter
from dhuri.core.limits import MAX_LOGO_MEGAPIXEL_COUNT
from dhuri.core.process_limits import EXIT_TOO_LARGE, EXIT_UNREADABLE
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tables import Record

MAX_FILE_NAME_LENGTH = 120
MESSAGES_BY_EXIT_CODE = {
    EXIT_TOO_LARGE: f"Choose a picture of at most {MAX_LOGO_MEGAPIXEL_COUNT} megapixels.",
    EXIT_UNREADABLE: "Choose a PNG, JPEG or WebP picture.",
}


def encode_logo(file: BinaryIO) -> str:
    """Return the resized image in `file` as a PNG data URI."""
    png = run_converter("dhuri.companies.logo_process", file.read(), MESSAGES_BY_EXIT_CODE)
    return f"data:image/png;base64,{b64encode(png).decode()}"


def set_logo(context: WriteContext, file_name: str, data_uri: str) -> CompanyLogo:
    fields: Record = {"file_name": file_name[:MAX_FILE_NAME_LENGTH], "data_uri": data_uri}
    if logo := context.session.get(CompanyLogo, context.company.id):
        return logo.sqlmodel_update(fields)
    return context.add_row(CompanyLogo(id=context.company.id, **fields))


def delete_logo(context: WriteContext) -> DeletedRecord:
    context.delete_row(context.get_row(CompanyLogo, context.company.id))
    return DeletedRecord(id=context.company.id)

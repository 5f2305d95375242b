"""The logo is stored as a small data URI, so that it syncs and prints without a network."""

from base64 import b64encode
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from dhuri.companies.models import CompanyLogo
from dhuri.core.context import WriteContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tables import Record

# At most 310 KB as a data URI, which fits one value of a phone's storage.
LOGO_SIZE = (360, 160)
MAX_MEGAPIXEL_COUNT = 25
MAX_FILE_NAME_LENGTH = 120


def encode_logo(file: BinaryIO) -> str:
    """Return the image as a PNG data URI that fits LOGO_SIZE."""
    output = BytesIO()
    try:
        with Image.open(file, formats=["PNG", "JPEG", "WEBP"]) as image:
            if image.width * image.height > MAX_MEGAPIXEL_COUNT * 1_000_000:
                raise Image.DecompressionBombError(f"image size is {image.size}")
            ImageOps.exif_transpose(image, in_place=True)
            logo = image.convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"Choose a picture of at most {MAX_MEGAPIXEL_COUNT} megapixels."
        raise InvalidInputError(message, field="file") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("Choose a PNG, JPEG or WebP picture.", field="file") from error
    logo.thumbnail(LOGO_SIZE)
    logo.save(output, "PNG", icc_profile=None)
    return f"data:image/png;base64,{b64encode(output.getvalue()).decode()}"


def set_logo(context: WriteContext, file_name: str, data_uri: str) -> CompanyLogo:
    fields: Record = {"file_name": file_name[:MAX_FILE_NAME_LENGTH], "data_uri": data_uri}
    if logo := context.session.get(CompanyLogo, context.company.id):
        return logo.sqlmodel_update(fields)
    return context.add_row(CompanyLogo(id=context.company.id, **fields))


def delete_logo(context: WriteContext) -> DeletedRecord:
    context.delete_row(context.get_row(CompanyLogo, context.company.id))
    return DeletedRecord(id=context.company.id)

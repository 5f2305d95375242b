"""A converter process: reads an image from stdin, and writes it to stdout as a small PNG."""

import sys
from io import BytesIO

from PIL import Image, ImageOps

from dhuri.core.limits import MAX_LOGO_MEGAPIXEL_COUNT
from dhuri.core.process_limits import EXIT_TOO_LARGE, limit_memory

# At most 310 KB as a data URI, which fits one value of a phone's storage.
LOGO_SIZE = (360, 160)


def resize_image(content: bytes) -> bytes:
    with Image.open(BytesIO(content), formats=["PNG", "JPEG", "WEBP"]) as image:
        if image.width * image.height > MAX_LOGO_MEGAPIXEL_COUNT * 1_000_000:
            raise Image.DecompressionBombError(f"image size is {image.size}")
        ImageOps.exif_transpose(image, in_place=True)
        logo = image.convert("RGBA")
    logo.thumbnail(LOGO_SIZE)
    output = BytesIO()
    logo.save(output, "PNG", icc_profile=None)
    return output.getvalue()


if __name__ == "__main__":
    limit_memory()
    try:
        sys.stdout.buffer.write(resize_image(sys.stdin.buffer.read()))
    except (Image.DecompressionBombError, MemoryError):
        sys.exit(EXIT_TOO_LARGE)

import asyncio
import math
import struct
import zlib
from io import BytesIO

from fastapi import UploadFile

from dev.server.demo.company import DemoCompany, get_relative_time
from dhuri.attachments.files import create_file
from dhuri.attachments.schemas import DocumentFileUpload
from dhuri.attachments.storage import FileStorage

IMAGE_SIZE = 360
PAPER_SHADE, METAL_SHADE = 236, 96

CERTIFICATE = b"Fictional test certificate\nElement,Percent\nCarbon,0.41\nManganese,0.78\n"
AGREEMENT = b"Fictional supply agreement. Prices are firm for twelve months.\n"
CONTACTS = b"Fictional service contacts\nMachine,Supplier\nCNC lathes,Sample Machine Tools\n"


def load_attachments(demo: DemoCompany) -> None:
    flange = {"ref_type": "item", "ref_id": demo.item_ids["FG-FC12"]}
    steel = {"ref_type": "item", "ref_id": demo.item_ids["RM-EN8-32"]}
    supplier = {"ref_type": "party", "ref_id": demo.party_ids["Om Steel Traders"]}
    company_id = next(iter(demo.callers.values())).company_id
    storage = FileStorage(demo.runtime.settings.data_directory, company_id)
    for name, mime, content, day_offset, reference in [
        ("Flange drawing.png", "image/png", draw_flange(), -3, flange),
        ("Test certificate.csv", "text/csv", CERTIFICATE, -9, steel),
        ("Supply agreement.txt", "text/plain", AGREEMENT, -40, supplier),
        ("Service contacts.csv", "text/csv", CONTACTS, -75, {}),
    ]:
        upload = DocumentFileUpload(
            file=UploadFile(BytesIO(content), size=len(content), filename=name),
            mime=mime,
            at=get_relative_time(day_offset),
            **reference,
        )
        demo.run_service(create_file, upload, asyncio.run(storage.write_content(upload.file.file)))


def draw_flange() -> bytes:
    """Return a greyscale PNG of a flange with four bolt holes."""
    offsets = range(-IMAGE_SIZE // 2, IMAGE_SIZE // 2)
    scanlines = b"".join(bytes([0, *(calculate_shade(x, y) for x in offsets)]) for y in offsets)
    header = struct.pack(">2I5B", IMAGE_SIZE, IMAGE_SIZE, 8, 0, 0, 0, 0)
    chunks = [(b"IHDR", header), (b"IDAT", zlib.compress(scanlines)), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        len(data).to_bytes(4) + kind + data + zlib.crc32(kind + data).to_bytes(4)
        for kind, data in chunks
    )


def calculate_shade(x: int, y: int) -> int:
    radius = math.hypot(x, y)
    edge_distance = min(150 - radius, radius - 52, math.hypot(abs(x) - 75, abs(y) - 75) - 16)
    coverage = min(max(edge_distance, 0), 1)
    return round(PAPER_SHADE + (METAL_SHADE - PAPER_SHADE) * coverage)

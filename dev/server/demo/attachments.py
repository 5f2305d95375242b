import asyncio
from io import BytesIO
from itertools import product

from fastapi import UploadFile
from PIL import Image, ImageDraw, ImageFilter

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
    image = Image.new("L", (IMAGE_SIZE, IMAGE_SIZE), PAPER_SHADE)
    canvas, center = ImageDraw.Draw(image), IMAGE_SIZE // 2
    canvas.circle((center, center), 150, fill=METAL_SHADE)
    canvas.circle((center, center), 52, fill=PAPER_SHADE)
    for hole_center in product((center - 75, center + 75), repeat=2):
        canvas.circle(hole_center, 16, fill=PAPER_SHADE)
    output = BytesIO()
    image.filter(ImageFilter.SMOOTH).save(output, "PNG")
    return output.getvalue()

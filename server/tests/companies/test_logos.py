from base64 import b64decode
from io import BytesIO

import pytest
from PIL import Image

from tests.support.clients import add_user, read_success
from tests.support.images import encode_image


def upload_logo(client, content):
    return client.request("PUT", "/company/logo", files={"file": ("logo.png", content)})


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGBA", "PNG"), ("P", "PNG"), ("CMYK", "JPEG"), ("RGB", "WEBP")]
)
def test_logo_syncs_to_every_user_as_a_small_png(owner, mode, image_format):
    read_success(upload_logo(owner, encode_image(mode, (1800, 600), image_format)))

    [logo] = add_user(owner, "employee").get_json("/sync")["changes"]["company_logos"]

    image = Image.open(BytesIO(b64decode(logo["data_uri"].removeprefix("data:image/png;base64,"))))
    assert (image.format, image.size) == ("PNG", (360, 120))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image("RGB", (400, 400), "PNG")[:200]],
    ids=["empty", "svg", "truncated"],
)
def test_unreadable_picture_is_refused(owner, content):
    assert upload_logo(owner, content).json()["message"] == "Choose a PNG, JPEG or WebP picture."


def test_oversized_picture_is_refused(owner):
    response = upload_logo(owner, encode_image("1", (6000, 5000), "PNG"))

    assert response.json()["message"] == "Choose a picture of at most 25 megapixels."


def test_logo_is_removed(owner):
    read_success(upload_logo(owner, encode_image("RGB", (10, 10), "PNG")))

    assert owner.delete("/company/logo").status_code == 200
    assert owner.get("/company/logo").status_code == 404

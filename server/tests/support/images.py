from io import BytesIO

from PIL import Image


def encode_image(mode, size, image_format):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format)
    return output.getvalue()

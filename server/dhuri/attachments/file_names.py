"""Makes a client's file name and media type safe to store, show and send in a header."""

import re
from pathlib import PurePosixPath
from urllib.parse import quote

MAX_NAME_LENGTH = 120
MAX_EXTENSION_LENGTH = 10
DEFAULT_MIME = "application/octet-stream"

# Path separators, characters that Windows reserves, control characters, and the bidirectional
# overrides that can disguise an extension.
UNSAFE_CHARACTERS = re.compile(r'[/\\:*?"<>|\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]+')
MIME_PATTERN = re.compile(r"[a-z]{1,20}/[a-z0-9.+-]{1,99}")


def sanitize_file_name(name: str) -> str:
    """Return `name` as one path segment of at most MAX_NAME_LENGTH, with its extension."""
    safe_name = UNSAFE_CHARACTERS.sub("-", name).strip(". -") or "file"
    extension = PurePosixPath(safe_name).suffix[-MAX_EXTENSION_LENGTH:]
    return safe_name.removesuffix(extension)[: MAX_NAME_LENGTH - len(extension)] + extension


def normalize_mime(content_type: str) -> str:
    mime = content_type.partition(";")[0].strip().lower()
    return mime if MIME_PATTERN.fullmatch(mime) else DEFAULT_MIME


def format_content_disposition(name: str) -> str:
    """Use the encoded form of RFC 6266 unless `name` is safe in a header as it is."""
    encoded_name = quote(name, safe="")
    if encoded_name == name:
        return f'attachment; filename="{name}"'
    return f"attachment; filename*=utf-8''{encoded_name}"

"""Row identifiers."""

import secrets
import time
from uuid import UUID

NIL_ID = UUID(int=0)
"""Stands for "none" in a unique key, where SQL would treat each NULL as distinct."""


def generate_id() -> UUID:
    """Return a UUID version 7 (RFC 9562). Its time prefix keeps index inserts sequential."""
    milliseconds = time.time_ns() // 1_000_000
    high_bits = milliseconds << 16 | 0x7 << 12 | secrets.randbits(12)
    low_bits = 0b10 << 62 | secrets.randbits(62)
    return UUID(int=high_bits << 64 | low_bits)

"""Row identifiers."""

import secrets
import time
from uuid import UUID

NIL_ID = UUID(int=0)
"""Stands for "none" in a unique key, where SQL would treat each NULL as distinct."""


def generate_id() -> UUID:
    """Return a UUID version 7 (RFC 9562). Its time prefix keeps index inserts sequential."""
    milliseconds = time.time_ns() // 1_000_000
    high_random_bits, low_random_bits = divmod(secrets.randbits(12 + 62), 1 << 62)
    high_bits = milliseconds << 16 | 0x7 << 12 | high_random_bits
    low_bits = 0b10 << 62 | low_random_bits
    return UUID(int=high_bits << 64 | low_bits)

"""Row identifiers."""

import secrets
from time import time_ns
from uuid import UUID

NIL_ID = UUID(int=0)
"""Stands for "none" in a unique key, where SQL would treat each NULL as distinct."""


def generate_id() -> UUID:
    """Return a UUID version 7 with the sub-millisecond precision of RFC 9562 section 6.2.

    Rows made in one transaction therefore sort by id in the order in which they were made.
    """
    milliseconds, nanoseconds = divmod(time_ns(), 1_000_000)
    high_bits = milliseconds << 16 | 0x7 << 12 | nanoseconds * 4096 // 1_000_000
    low_bits = 0b10 << 62 | secrets.randbits(62)
    return UUID(int=high_bits << 64 | low_bits)

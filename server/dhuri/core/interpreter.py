"""Process-wide settings of a server that has imported all of its routes and models."""

import gc
import sys
from functools import cache

from sqlalchemy.orm import configure_mappers

# A request gives up the GIL at each query. At the default of 5 ms, regaining it 40 times from
# a thread that runs another company's import would add 200 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005
# At the default of 700 allocations, one page of a list triggers several collections.
GC_ALLOCATION_THRESHOLD = 10_000


@cache
def prepare_interpreter() -> None:
    """Run once: before the first request, and before workers fork."""
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    gc.collect()
    configure_mappers()
    # A collection would traverse every route and model, and copy the pages that workers share.
    gc.freeze()

import math
from unittest.mock import Mock

import pytest

from dhuri.core import heap_trimming


@pytest.mark.parametrize(("min_duration_seconds", "expected_count"), [(0, 1), (math.inf, 0)])
def test_only_a_long_request_trims_the_heap(
    http, monkeypatch, min_duration_seconds, expected_count
):
    malloc_trim = Mock()
    monkeypatch.setattr(heap_trimming, "malloc_trim", malloc_trim)
    monkeypatch.setattr(heap_trimming, "MIN_DURATION_SECONDS", min_duration_seconds)

    http.get("/health")

    assert malloc_trim.call_count == expected_count

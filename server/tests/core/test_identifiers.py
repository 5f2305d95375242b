from dhuri.core.identifiers import generate_id


def test_ids_of_one_millisecond_sort_in_the_order_of_generation(monkeypatch):
    clock_readings_ns = iter(range(0, 1_000_000, 1_000))
    with monkeypatch.context() as patch:
        patch.setattr("dhuri.core.identifiers.time_ns", lambda: next(clock_readings_ns))
        ids = [generate_id() for _ in range(1000)]

    assert ids == sorted(ids)

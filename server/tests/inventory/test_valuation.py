from datetime import UTC, date, datetime
from decimal import Decimal
from itertools import count
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from dhuri.core.tenancy import ValuationMethod
from dhuri.inventory.valuation import Layer, consume_layers

SEQUENCES = count()


def build_layer(qty, value, **overrides):
    received_at = datetime(2027, 1, 1, tzinfo=UTC)
    return Layer(uuid4(), Decimal(qty), Decimal(value), received_at, next(SEQUENCES), **overrides)


def test_fifo_consumes_the_oldest_layer_first():
    layers = [build_layer(qty=5, value=50), build_layer(qty=5, value=60)]

    assert consume_layers(layers, Decimal(7), ValuationMethod.FIFO).cost == 74


def test_lifo_consumes_the_newest_layer_first():
    layers = [build_layer(qty=5, value=50), build_layer(qty=5, value=60)]

    assert consume_layers(layers, Decimal(7), ValuationMethod.LIFO).cost == 80


def test_earliest_expiry_goes_before_an_older_layer():
    layers = [
        build_layer(qty=5, value=50, batch_number="LATE", expiry_date=date(2028, 1, 1)),
        build_layer(qty=5, value=60, batch_number="EARLY", expiry_date=date(2027, 6, 1)),
    ]

    consumption = consume_layers(layers, Decimal(1), ValuationMethod.FIFO)

    assert [part.batch_number for part in consumption.consumed_parts] == ["EARLY"]


@given(
    receipts=st.lists(
        st.tuples(st.decimals("0.001", 1000, places=3), st.decimals(0, 10**6, places=2)),
        min_size=1,
        max_size=6,
    ),
    requested_qty=st.decimals("0.001", 3000, places=3),
    method=st.sampled_from([ValuationMethod.FIFO, ValuationMethod.LIFO]),
)
def test_consumption_conserves_quantity_and_value(receipts, requested_qty, method):
    layers = [build_layer(qty, value) for qty, value in receipts]
    total_qty, total_value = map(sum, zip(*receipts, strict=True))
    qty = min(requested_qty, total_qty)

    consumption = consume_layers(layers, qty, method)

    remaining = {layer.id: layer for layer in [*layers, *consumption.remainders]}.values()
    assert sum(layer.qty for layer in remaining) == total_qty - qty
    assert sum(layer.value for layer in remaining if layer.qty) == total_value - consumption.cost

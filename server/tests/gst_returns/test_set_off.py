from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dhuri.gst_returns.amounts import TAX_FIELDS
from dhuri.gst_returns.set_off import TaxPosition, calculate_set_off


def calculate_rows(output_tax, credit, reverse_charge=(0, 0, 0)):
    """Each argument is (IGST, CGST, SGST)."""
    triples = (output_tax, reverse_charge, credit, (0, 0, 0), (0, 0, 0))
    amounts = [dict(zip(TAX_FIELDS, map(Decimal, triple), strict=True)) for triple in triples]
    return calculate_set_off(TaxPosition(*amounts))


@pytest.mark.parametrize(
    ("output_tax", "credit", "expected_cash", "expected_credit"),
    [
        pytest.param((0, 0, 100), (0, 100, 0), [0, 0, 100], [0, 100, 0], id="CGST never pays SGST"),
        pytest.param(
            (0, 100, 100), (100, 100, 0), [0, 0, 0], [0, 0, 0], id="IGST covers a shortfall"
        ),
        pytest.param((0, 100, 0), (100, 100, 0), [0, 0, 0], [0, 100, 0], id="IGST is used first"),
        pytest.param((150, 0, 0), (0, 100, 100), [0, 0, 0], [0, 0, 50], id="CGST precedes SGST"),
        pytest.param((0, 0, 0), (0, -40, -40), [0, 40, 40], [0, 0, 0], id="reversal is paid back"),
    ],
)
def test_credit_is_set_off_in_the_statutory_order(
    output_tax, credit, expected_cash, expected_credit
):
    rows = calculate_rows(output_tax, credit)

    assert [row.cash for row in rows] == expected_cash
    assert [row.closing_credit for row in rows] == expected_credit


def test_credit_never_pays_reverse_charge():
    rows = calculate_rows((0, 0, 0), (500, 0, 0), reverse_charge=(90, 0, 0))

    assert (rows[0].cash, rows[0].closing_credit) == (90, 500)


TRIPLES = st.tuples(*[st.integers(-500, 2000)] * 3)


@given(TRIPLES, TRIPLES)
def test_liability_equals_credit_used_plus_cash(output_tax, credit):
    rows = calculate_rows(output_tax, credit)

    assert sum(row.liability - row.used_credit - row.cash for row in rows) == 0
    assert all(row.cash >= 0 and row.closing_credit >= 0 for row in rows)

import json
from decimal import Decimal
from pathlib import Path
from types import SimpleNamespace

import pytest

from dhuri.documents.totals import TaxTerms, calculate_line_amounts, calculate_totals

VECTORS = json.loads((Path(__file__).parents[1] / "fixtures/document_totals.json").read_text())


def parse_line(line):
    return SimpleNamespace(**{name: Decimal(value) for name, value in line.items()})


def format_amounts(amounts):
    return {name: str(value) for name, value in vars(amounts).items()}


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_totals_match_the_shared_vectors(case):
    terms = TaxTerms(**VECTORS["default_terms"] | case["terms"])

    lines = [calculate_line_amounts(terms, parse_line(line)) for line in case["lines"]]

    assert case["expected"] == {
        "is_inter_state": terms.is_inter_state,
        "lines": [format_amounts(line) for line in lines],
        "totals": format_amounts(calculate_totals(terms, lines)),
    }

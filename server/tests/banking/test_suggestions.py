from datetime import date, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from dhuri.banking.suggestions import BankRow, BookEntry, suggest_matches

START_DATE = date(2025, 12, 1)


def build_row(day=0, amount=100, **values):
    return BankRow(uuid4(), START_DATE + timedelta(day), Decimal(amount), **values)


def build_entry(day=0, amount=100, **values):
    values = {"ref_type": "payment", "ref_id": uuid4()} | values
    return BookEntry(uuid4(), START_DATE + timedelta(day), Decimal(amount), **values)


def map_suggestions(rows, entries):
    return {
        suggestion.bank_txn_id: suggestion.entry_ids
        for suggestion in suggest_matches(rows, entries)
    }


@pytest.mark.parametrize(
    ("row", "entry", "expected"),
    [
        ({"day": 60, "reference": "000417"}, {"reference": "Chq no. 417"}, [("reference", True)]),
        ({"narration": "NEFT*ZZZZN26335/X"}, {"reference": "zzzzn26335"}, [("reference", True)]),
        (
            {"narration": "UPI/NAMUNA MOTORS PV"},
            {"party_name": "M/s Namuna Motors Pvt. Ltd."},
            [("party", True)],
        ),
        ({"day": 20, "narration": "NAMUNA"}, {"party_name": "Namuna"}, [("party", False)]),
        (
            {"narration": "NAMUNA", "reference": "417"},
            {"party_name": "Namuna", "reference": "418"},
            [("party", False)],
        ),
        ({"narration": "NAMUNA CORNER"}, {"party_name": "Namuna Motors"}, [("amount", False)]),
        ({"narration": "SMS QTR 3"}, {"reference": "3"}, [("amount", False)]),
        ({"reference": "NEFT"}, {"reference": "NEFT"}, [("amount", False)]),
        ({"reference": "417"}, {"reference": "417", "is_cancelled": True}, [("reference", False)]),
        ({}, {"is_cancelled": True}, []),
        ({"day": 11}, {}, []),
        ({"reference": "417", "amount": -100}, {"reference": "417"}, []),
    ],
)
def test_suggestion_states_its_basis_and_whether_it_is_exact(row, entry, expected):
    suggestions = suggest_matches([build_row(**row)], [build_entry(**entry)])

    assert [(suggestion.basis, suggestion.is_exact) for suggestion in suggestions] == expected


def test_entry_goes_to_the_row_with_the_closest_date():
    rows, entry = [build_row(day=0), build_row(day=5)], build_entry(day=4)

    assert map_suggestions(rows, [entry]) == {rows[1].id: [entry.id]}


def test_reference_outranks_a_closer_date():
    rows, entry = [build_row(), build_row(day=9, reference="417")], build_entry(reference="417")

    assert map_suggestions(rows, [entry]) == {rows[1].id: [entry.id]}


def test_identical_rows_get_different_entries():
    rows, entries = [build_row(), build_row()], [build_entry(), build_entry()]

    assert list(map_suggestions(rows, entries).values()) == [[entries[0].id], [entries[1].id]]


@pytest.mark.parametrize(
    "shared_values", [{"reference": "633900000103"}, {"party_name": "Namuna"}, {"ref_id": uuid4()}]
)
def test_related_entries_that_add_up_are_suggested_together(shared_values):
    row = build_row(narration="UPI/633900000103/NAMUNA")
    entries = [build_entry(amount=amount, **shared_values) for amount in (60, 40)]

    assert map_suggestions([row], entries) == {row.id: [entry.id for entry in entries]}


def test_unrelated_entries_that_add_up_are_not_suggested():
    assert suggest_matches([build_row()], [build_entry(amount=60), build_entry(amount=40)]) == []

from datetime import date

import pytest

from dhuri.companies.numbering import SeriesKind, allocate_number
from tests.support.clients import read_success
from tests.support.factories import create_branch

GATE_PASSES = SeriesKind("test_gate_pass", "TGP", is_per_gstin=True)
GSTIN = "24AAACT2727Q1Z2"


def update_series(owner, **overrides):
    body = {"kind": GATE_PASSES.key, "gstin": GSTIN, "start_year": 2026, "prefix": "sap"}
    return owner.request("PUT", "/number-series", body | overrides)


def allocate_gate_pass_number(owner, business_date=date(2027, 1, 8)):
    with owner.open_write_context() as context:
        return allocate_number(context, GATE_PASSES, GSTIN, business_date)


def test_unused_kind_is_listed_for_each_gstin(owner):
    create_branch(owner)

    rows = [row for row in owner.list_records("/number-series") if row["kind"] == GATE_PASSES.key]

    assert [(row["label"], row["gstin"]) for row in rows] == [
        ("Test gate pass", GSTIN),
        ("Test gate pass", "27AAACT2727Q1ZW"),
    ]


def test_first_number_follows_the_settings(owner):
    read_success(update_series(owner, starting_number=418))

    assert allocate_gate_pass_number(owner) == "SAP/26-27/0418"


def test_next_year_keeps_the_prefix_and_starts_at_one(owner):
    read_success(update_series(owner, starting_number=418))

    assert allocate_gate_pass_number(owner, date(2027, 4, 1)) == "SAP/27-28/0001"


def test_starting_number_is_fixed_after_first_use(owner):
    allocate_gate_pass_number(owner)

    assert update_series(owner, starting_number=418).status_code == 409


@pytest.mark.parametrize(
    "overrides",
    [
        {"prefix": "JV"},
        {"prefix": "A/B"},
        {"prefix": "A,B"},
        {"prefix": ""},
        {"prefix": "ABCDEF", "starting_number": 10_000},
    ],
)
def test_unusable_prefix_is_refused(owner, overrides):
    assert list(update_series(owner, **overrides).json()["field_errors"]) == ["prefix"]


def test_gstin_of_no_branch_is_not_found(owner):
    assert update_series(owner, gstin="27AAACT2727Q1ZW").status_code == 404

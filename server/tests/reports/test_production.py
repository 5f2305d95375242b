import pytest

from tests.production.factories import (
    create_machine,
    create_released_order,
    create_shaft_bom,
    create_steel,
    produce_lot,
)
from tests.support.reports import read_cells


@pytest.fixture
def order(owner):
    order = create_released_order(owner, create_shaft_bom(owner, create_steel(owner)))
    produce_lot(owner, order, 5)
    return produce_lot(owner, order, 3, rejected_qty=2)


def test_output_sums_the_inspected_lots(owner, order):
    table = owner.get_json("/reports/production-output")

    assert read_cells(table, "item", "lot_count", "accepted_qty", "rejected_qty") == [
        ("Shaft", 2, "8.000", "2.000")
    ]


def test_rejection_rate_is_of_the_chosen_stage(owner, order):
    assert owner.get_json("/reports/rejection")["headline"]["value"] == "20.0"
    assert owner.get_json("/reports/rejection", stage="document")["rows"] == []


def test_register_lists_the_newest_lot_first(owner, order):
    table = owner.get_json("/reports/inspection-register")

    assert read_cells(table, "ref_number", "accepted_qty") == [
        (order["number"], "3.000"),
        (order["number"], "5.000"),
    ]


def test_downtime_is_split_at_the_start_of_the_period(owner):
    body = {"machine_id": create_machine(owner)["id"], "description": "Spindle noise"}
    breakdown = owner.post_json("/breakdowns", body | {"started_at": "2026-05-31T22:00:00+05:30"})
    owner.post_json(
        f"/breakdowns/{breakdown['id']}/resolve", {"ended_at": "2026-06-01T03:30:00+05:30"}
    )

    table = owner.get_json("/reports/downtime", **{"from": "2026-06-01", "to": "2026-06-30"})

    assert read_cells(table, "machine", "hours", "previous") == [("CNC lathe", "3.50", "2.00")]

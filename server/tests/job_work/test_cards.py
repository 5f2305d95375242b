import json

import pytest

from tests.job_work.factories import (
    build_lines,
    create_card,
    create_job_worker,
    create_outward_card,
    get_card,
    record_return,
    request_card_action,
    request_return,
)
from tests.support.clients import add_user, create_company
from tests.support.factories import add_other_branch_user
from tests.support.responses import read_error


def test_rate_defaults_to_the_process_rate_of_the_party(owner):
    party = create_job_worker(owner)
    owner.post_json("/process-rates", {"party_id": party["id"], "process": "Plating", "rate": 6})

    card = create_card(owner, subcontractor_id=party["id"], process="plating")

    assert (card["status"], card["rate_per_unit"]) == ("open", "6.0000")


def test_second_rate_for_one_process_is_refused(owner):
    body = {"party_id": create_job_worker(owner)["id"], "process": "Plating", "rate": 6}
    owner.post_json("/process-rates", body)

    assert read_error(owner.post("/process-rates", body)) == (409, "duplicate", "process")


@pytest.mark.parametrize(
    ("direction", "field"), [("outward", "subcontractor_id"), ("inward", "customer_id")]
)
def test_card_needs_the_party_of_its_direction(owner, direction, field):
    response = owner.post("/job-cards", {"direction": direction, "process": "Plating"})

    assert read_error(response) == (422, "invalid_input", field)


def test_party_of_another_company_is_not_found(owner, http):
    party = create_job_worker(create_company(http))

    response = owner.post("/job-cards", {"subcontractor_id": party["id"], "process": "Plating"})

    assert response.status_code == 404


def test_rate_is_fixed_once_work_is_costed(owner, card, casting):
    path = f"/job-cards/{card['id']}"
    owner.patch_json(path, {"rate_per_unit": 4})

    assert record_return(owner, card, casting, 10)["cost"] == "40.00"
    assert read_error(owner.patch(path, {"rate_per_unit": 5})) == (409, "conflict", "rate_per_unit")


def test_store_keeper_moves_material_without_seeing_amounts(owner, card, casting):
    store_keeper = add_user(owner, "store_keeper")

    responses = [
        record_return(store_keeper, card, casting, 10),
        store_keeper.get_json("/sync")["changes"]["job_cards"],
        store_keeper.get_json("/reports/job-work-pending")["rows"],
    ]

    for field in ("rate_per_unit", "cost", "billed_cost", "taxable_value", "value"):
        assert f'"{field}"' not in json.dumps(responses)


def test_store_keeper_cannot_cancel_a_card(owner, card):
    assert request_card_action(add_user(owner, "store_keeper"), card, "cancel").status_code == 403


def test_card_of_another_branch_is_not_found(owner, card, casting):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert supervisor.list_records("/job-cards") == []
    assert request_return(supervisor, card, casting, 1).status_code == 404


def test_refused_dispatch_leaves_the_card_unchanged(owner, casting):
    card = create_outward_card(owner)

    response = request_card_action(owner, card, "record-material", lines=build_lines(casting, 1001))

    assert read_error(response) == (409, "not_enough_stock", "lines.0.qty")
    assert get_card(owner, card) == card

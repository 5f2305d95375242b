import pytest

from tests.support.clients import add_user, read_success
from tests.support.documents import (
    build_charge,
    build_document,
    build_source_line,
    convert_document,
    create_workflow,
    run_action,
    submit_document,
)
from tests.support.factories import create_party
from tests.support.leads import create_lead, reload_lead, request_lead_update, update_lead
from tests.support.responses import read_error, read_fields


@pytest.fixture
def customer(owner):
    return create_party(owner)


@pytest.fixture
def lead(owner):
    return create_lead(owner)


@pytest.fixture
def quotation(owner, customer, lead):
    return submit_quotation(owner, customer, lead)


def submit_quotation(client, customer, lead):
    lines = [build_charge(100, qty=10)]
    return submit_document(client, "QUOTE", customer, lines, lead_id=lead["id"])


def get_stage(client, lead):
    return reload_lead(client, lead)["stage"]


def test_quotation_moves_its_lead_to_proposal_and_fills_party_and_value(owner, customer):
    lead = create_lead(owner, value=0)

    submit_quotation(owner, customer, lead)

    assert read_fields(reload_lead(owner, lead), "stage", "party_id", "value") == (
        "proposal",
        customer["id"],
        "1000.00",
    )


def test_converting_the_quotation_wins_the_lead(owner, lead, quotation):
    order = convert_document(owner, quotation, "SO")

    assert read_fields(reload_lead(owner, lead), "stage", "order_id", "value") == (
        "won",
        order["id"],
        "50000.00",
    )


def test_draft_order_wins_the_lead_only_when_submitted(owner, lead, quotation):
    order = convert_document(owner, quotation, "SO", submit=False)
    assert get_stage(owner, lead) == "proposal"

    run_action(owner, order, "submit")

    assert get_stage(owner, lead) == "won"


def test_order_replayed_from_the_queue_wins_the_lead_at_its_device_time(
    owner, customer, lead, quotation
):
    body = build_document(
        "SO", customer, [build_source_line(quotation)], submit=True, at="2026-06-15T05:00:00Z"
    )

    read_success(owner.send_operation("POST", "/documents", body))

    assert read_fields(reload_lead(owner, lead), "stage", "closed_at") == (
        "won",
        "2026-06-15T05:00:00Z",
    )


def test_approver_without_lead_access_wins_the_lead(owner, lead, quotation):
    accountant = add_user(owner, "accountant")
    create_workflow(owner, "accountant", 1, "SO")
    order = convert_document(owner, quotation, "SO")
    assert get_stage(owner, lead) == "proposal"

    run_action(accountant, order, "approve")

    assert get_stage(owner, lead) == "won"


def test_order_that_joins_two_quotations_wins_both_leads(owner, customer, lead, quotation):
    second_lead = create_lead(owner)
    quotations = [quotation, submit_quotation(owner, customer, second_lead)]

    submit_document(owner, "SO", customer, [build_source_line(source) for source in quotations])

    assert [get_stage(owner, lead), get_stage(owner, second_lead)] == ["won", "won"]


def test_order_wins_a_lost_lead(owner, lead, quotation):
    update_lead(owner, lead, stage="lost", lost_reason="No reply")

    convert_document(owner, quotation, "SO")

    assert read_fields(reload_lead(owner, lead), "stage", "lost_reason") == ("won", "")


def test_lead_won_by_an_order_cannot_be_moved(owner, lead, quotation):
    convert_document(owner, quotation, "SO")

    assert read_error(request_lead_update(owner, lead, stage="qualified")) == (
        409,
        "invalid_status",
    )


def test_lead_reopens_when_its_last_order_is_cancelled(owner, lead, quotation):
    lines = [build_source_line(quotation, 5)]
    first, second = (convert_document(owner, quotation, "SO", lines=lines) for _ in range(2))

    run_action(owner, first, "cancel")
    assert read_fields(reload_lead(owner, lead), "stage", "order_id") == ("won", second["id"])

    run_action(owner, second, "cancel")
    assert read_fields(reload_lead(owner, lead), "stage", "order_id", "closed_at") == (
        "proposal",
        None,
        None,
    )

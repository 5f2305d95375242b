from random import Random
from uuid import UUID

import pytest

from dhuri.documents.kinds import KIND_RULES
from dhuri.documents.models import Document
from tests.support.clients import create_company
from tests.support.documents import (
    build_charge,
    build_document,
    build_line,
    request_action,
    submit_document,
)
from tests.support.factories import (
    create_branch,
    create_location,
    create_party,
    create_stocked_item,
    set_valuation,
)

STEP_COUNT = 120


def send_random_request(owner, random, documents, build_new_document):
    if len(documents) < 3 or random.random() < 0.2:
        return owner.post("/documents", build_new_document())
    document = random.choice(documents[-6:])
    target_kinds = KIND_RULES[document["kind"]].target_kinds
    if not target_kinds or random.random() < 0.35:
        return request_action(
            owner, document, random.choice(["submit", "cancel", "cancel", "close", "receive"])
        )
    line = {
        "source_line_id": random.choice(document["lines"])["id"],
        "qty": random.choice([None, 1, "0.333"]),
        "rate": random.choice([None, "7.77"]),
    }
    flags = {"submit": random.random() < 0.8, "is_stock_return": random.random() < 0.7}
    return request_action(
        owner, document, "convert", kind=random.choice(target_kinds), lines=[line], **flags
    )


@pytest.mark.parametrize("valuation", ["FIFO", "LIFO", "WAVG"])
def test_the_invariants_hold_after_random_operations(owner, valuation):
    random = Random(valuation)
    set_valuation(owner, valuation)
    party = create_party(owner, tds_section="194C")
    items = [create_stocked_item(owner, qty=30, unit_cost="3.333333") for _ in range(2)]
    depot_store = create_location(owner, branch_id=create_branch(owner)["id"])

    def build_new_document():
        kind = random.choice(list(KIND_RULES))
        lines = [
            build_line(item, random.randint(1, 9), random.choice([0, "33.3333", 250]))
            for item in random.choices(items, k=2)
        ]
        to_location_id = depot_store["id"] if kind == "TRANSFER" else None
        return build_document(kind, party, lines, to_location_id=to_location_id, submit=True)

    documents = []
    for _ in range(STEP_COUNT):
        response = send_random_request(owner, random, documents, build_new_document)
        assert response.status_code in (200, 201, 409, 422)
        if response.is_success:
            documents.append(response.json())

    assert len(documents) > STEP_COUNT / 4
    assert owner.find_invariant_violations() == []


def test_a_gap_in_a_number_series_is_reported(http):
    owner = create_company(http)
    invoice = submit_document(owner, "INVOICE", create_party(owner), [build_charge(100)])

    with owner.open_write_context() as context:
        context.get_row(Document, UUID(invoice["id"])).number = "INV/26-27/0002"

    assert owner.find_invariant_violations() == [
        "series INV of 2026 has a gap or a duplicate between 1 and 1"
    ]

import pytest

from tests.custom_fields.factories import add_field, change_field
from tests.hr.factories import create_employee
from tests.job_work.factories import bill_cards, create_outward_card, process_lot
from tests.production.factories import create_order, create_shaft_bom, create_steel
from tests.support.clients import create_company
from tests.support.documents import build_line, convert_document, create_draft, request_action
from tests.support.factories import create_item, create_party, create_stocked_item
from tests.support.leads import create_lead
from tests.support.responses import read_error, read_fields


def create_document(client, kind="SO", **overrides):
    lines = [build_line(create_stocked_item(client, 10))]
    return create_draft(client, kind, create_party(client), lines, **overrides)


def create_work_order(client, **overrides):
    return create_order(client, create_shaft_bom(client, create_steel(client)), **overrides)


RECORD_FACTORIES = {
    "items": create_item,
    "parties": create_party,
    "documents": create_document,
    "work_orders": create_work_order,
    "job_cards": create_outward_card,
    "employees": create_employee,
    "leads": create_lead,
}


def request_item(client, custom):
    return client.post("/items", {"sku": "S-1", "name": "Shaft", "custom": custom})


def request_change(client, entity, record, custom):
    return client.patch(f"/{entity.replace('_', '-')}/{record['id']}", {"custom": custom})


@pytest.mark.parametrize("entity", RECORD_FACTORIES)
def test_patch_changes_only_the_keys_that_it_names(owner, entity):
    kept_id, changed_id, cleared_id = (add_field(owner, entity, name) for name in "ABC")
    record = RECORD_FACTORIES[entity](
        owner, custom={kept_id: "a", changed_id: "b", cleared_id: "c"}
    )

    response = request_change(owner, entity, record, {changed_id: " new ", cleared_id: None})

    assert response.json()["custom"] == {kept_id: "a", changed_id: "new"}


@pytest.mark.parametrize("entity", RECORD_FACTORIES)
def test_value_is_stored_under_the_chosen_key(owner, entity):
    add_field(owner, entity, key="drawing", is_required=True)

    record = RECORD_FACTORIES[entity](owner, custom={"drawing": "D-1"})

    assert record["custom"] == {"drawing": "D-1"}


@pytest.mark.parametrize("entity", sorted(RECORD_FACTORIES.keys() - {"documents"}))
def test_new_record_needs_its_required_values(owner, entity):
    add_field(owner, entity, is_required=True)

    # A factory asserts success, and quotes the response when it fails.
    with pytest.raises(AssertionError, match="Fill in Drawing"):
        RECORD_FACTORIES[entity](owner)


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        ("text", "007", "007"),
        ("number", 1200, "1200"),
        ("number", "-12.50", "-12.5"),
        ("number", "-0.0", "0"),
        ("date", "2027-01-08", "2027-01-08"),
    ],
)
def test_value_is_normalized(owner, field_type, value, expected):
    field_id = add_field(owner, type=field_type)

    assert request_item(owner, {field_id: value}).json()["custom"] == {field_id: expected}


@pytest.mark.parametrize(
    ("definition", "values"),
    [
        ({"type": "text"}, ["x" * 501, ["a"], True]),
        ({"type": "number"}, ["heavy", "NaN", "1e9999999", "0.00001", "12345678901"]),
        ({"type": "date"}, ["2027-02-30", "08/01/2027", "0001-01-01", 0]),
        ({"type": "select", "options": ["EN8"]}, ["EN19"]),
    ],
)
def test_invalid_value_is_refused_at_its_field(owner, definition, values):
    field_id = add_field(owner, **definition)

    errors = {read_error(request_item(owner, {field_id: value})) for value in values}

    assert errors == {(422, "invalid_input", f"custom.{field_id}")}


def test_field_of_another_entity_or_company_is_refused(http, owner):
    for field_id in (add_field(owner, "parties"), add_field(create_company(http))):
        assert request_item(owner, {field_id: "D-1"}).status_code == 422


def test_required_value_cannot_be_cleared(owner):
    field_id = add_field(owner, is_required=True)
    item = create_item(owner, custom={field_id: "D-1"})

    response = request_change(owner, "items", item, {field_id: " "})

    assert response.json()["field_errors"] == {f"custom.{field_id}": "Fill in Drawing."}


def test_older_record_can_change_without_a_newly_required_value(owner):
    item = create_item(owner)
    add_field(owner, is_required=True)

    assert owner.patch_json(f"/items/{item['id']}", {"archived": True})["archived"]


def test_retired_field_keeps_its_values_and_is_not_required(owner):
    field_id = add_field(owner, is_required=True)
    item = create_item(owner, custom={field_id: "D-1"})

    change_field(owner, field_id, is_retired=True)

    assert owner.patch_json(f"/items/{item['id']}", {"name": "Pin"})["custom"] == {field_id: "D-1"}
    assert request_item(owner, {}).status_code == 201


def test_record_keeps_a_removed_option(owner):
    field_id = add_field(owner, type="select", options=["EN8", "EN19"])
    item = create_item(owner, custom={field_id: "EN19"})
    change_field(owner, field_id, options=["EN8"])

    response = request_change(owner, "items", item, {field_id: "EN19"})

    assert response.json()["custom"] == {field_id: "EN19"}


def test_document_needs_required_values_on_submission(owner):
    field_id = add_field(owner, "documents", is_required=True)
    draft = create_document(owner)

    response = request_action(owner, draft, "submit")

    assert read_error(response) == (422, "invalid_input", f"custom.{field_id}")


def test_conversion_carries_values_through_a_kind_without_the_field(owner):
    field_id = add_field(owner, "documents", document_kinds=["SO", "INVOICE"])
    order = create_document(owner, custom={field_id: "D-1"}, submit=True)

    challan = convert_document(owner, order, "DELIVERY_CHALLAN")

    assert convert_document(owner, challan, "INVOICE")["custom"] == {field_id: "D-1"}


def test_required_field_does_not_block_other_kinds_or_conversion(owner):
    add_field(owner, "documents", document_kinds=["INVOICE"], is_required=True)

    invoice = convert_document(owner, create_document(owner, submit=True), "INVOICE")

    assert read_fields(invoice, "status", "custom") == ("approved", {})


def test_required_field_does_not_block_planning(owner):
    bom = create_shaft_bom(owner, create_steel(owner, qty=1))
    owner.patch_json(f"/items/{bom['item_id']}", {"reorder_level": 50})
    add_field(owner, "documents", is_required=True)
    add_field(owner, "work_orders", is_required=True)

    result = owner.post_json("/material-plan/apply")

    assert (len(result["work_order_ids"]), len(result["requisition_ids"])) == (1, 1)


def test_required_field_does_not_block_the_bill_of_a_job_card(owner):
    card = create_outward_card(owner)
    process_lot(owner, card, create_stocked_item(owner, 10), 10)
    add_field(owner, "documents", is_required=True)

    bill = bill_cards(owner, card)

    assert bill["status"] == "approved"

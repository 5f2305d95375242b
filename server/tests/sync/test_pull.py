from uuid import uuid4

from dhuri.sync import history
from tests.support.clients import add_user, create_company, read_success
from tests.support.documents import build_line, run_action, submit_document
from tests.support.factories import (
    add_other_branch_user,
    create_item,
    create_party,
    create_stocked_item,
    move_stock,
)
from tests.support.vouchers import issue_untaxed_document


def pull_remaining_pages(client, first_page, limit):
    pages = [first_page]
    while pages[-1]["has_more"]:
        pages.append(client.get_json("/sync", since=pages[-1]["cursor"], limit=limit))
    return pages


def list_item_names(pages):
    return [item["name"] for page in pages for item in page["changes"].get("items", [])]


def test_full_pull_returns_records_as_the_entity_route_does(owner):
    item = create_item(owner)

    assert owner.get_json("/sync")["changes"]["items"] == [item]


def test_pull_returns_only_the_changes_after_the_cursor(owner):
    create_item(owner)
    cursor = owner.get_json("/sync")["cursor"]
    item = create_item(owner)

    assert owner.get_json("/sync", since=cursor)["changes"] == {"items": [item]}


def test_pages_deliver_rows_of_one_revision_exactly_once(owner):
    expected_ids = [account["id"] for account in owner.list_records("/accounts")]

    pages = pull_remaining_pages(owner, owner.get_json("/sync", limit=20), limit=20)

    pulled_ids = [row["id"] for page in pages for row in page["changes"].get("accounts", [])]
    assert sorted(pulled_ids) == sorted(expected_ids)


def test_row_changed_between_two_pages_arrives_before_the_pull_ends(owner):
    cursor = owner.get_json("/sync")["cursor"]
    create_item(owner, name="First")
    second_item = create_item(owner, name="Second")
    first_page = owner.get_json("/sync", since=cursor, limit=1)
    owner.patch_json(f"/items/{second_item['id']}", {"name": "Renamed"})

    pages = pull_remaining_pages(owner, first_page, limit=1)

    assert list_item_names(pages) == ["First", "Renamed"]


def test_pull_lists_the_operations_that_it_covers(owner):
    cursor, client_op_id = owner.get_json("/sync")["cursor"], str(uuid4())
    read_success(owner.send_operation("POST", "/items", {"sku": "A", "name": "Bolt"}, client_op_id))

    assert owner.get_json("/sync", since=cursor)["applied_op_ids"] == [client_op_id]


def test_used_up_layer_arrives_as_a_deletion(owner):
    item = create_stocked_item(owner, qty=5)
    first_page = owner.get_json("/sync")
    move_stock(owner, item, -5)

    deletions = owner.get_json("/sync", since=first_page["cursor"])["deletions"]

    assert deletions == {"stock_layers": [first_page["changes"]["stock_layers"][0]["id"]]}


def test_full_pull_holds_only_the_newest_closed_records(owner, monkeypatch):
    monkeypatch.setattr(history, "CLOSED_RECORD_LIMIT", 2)
    item = create_stocked_item(owner, qty=1)
    move_stock(owner, item, 2)
    move_stock(owner, item, 3)

    moves = owner.get_json("/sync")["changes"]["stock_moves"]

    assert [move["qty"] for move in moves] == ["2.000", "3.000"]


def test_later_pages_of_a_full_pull_keep_the_limit_of_each_kind(owner, monkeypatch):
    monkeypatch.setattr(history, "CLOSED_RECORD_LIMIT", 1)
    party, lines = create_party(owner), [build_line(create_item(owner))]
    documents = [
        run_action(owner, submit_document(owner, kind, party, lines), "cancel")
        for kind in ("QUOTE", "SO", "SO")
    ]

    pages = pull_remaining_pages(owner, owner.get_json("/sync", limit=1), limit=1)

    pulled_ids = [row["id"] for page in pages for row in page["changes"].get("documents", [])]
    assert pulled_ids == [documents[0]["id"], documents[2]["id"]]


def test_full_pull_holds_an_open_record_that_is_older_than_the_limit(owner, monkeypatch):
    monkeypatch.setattr(history, "CLOSED_RECORD_LIMIT", 1)
    party = create_party(owner)
    receipt = {"party_id": party["id"], "direction": "in", "mode": "cash"}
    owner.post_json("/payments", receipt | {"amount": 1})
    for amount in (2, 3):
        invoice = issue_untaxed_document(owner, party, amount)
        allocations = [{"document_id": invoice["id"], "amount": amount}]
        owner.post_json("/payments", receipt | {"amount": amount, "allocations": allocations})

    payments = owner.get_json("/sync")["changes"]["payments"]

    assert [payment["amount"] for payment in payments] == ["1.00", "3.00"]


def test_pull_holds_nothing_of_another_company(owner):
    create_item(create_company(owner.http))

    assert "items" not in owner.get_json("/sync")["changes"]


def test_pull_omits_entities_without_their_view_permission(owner):
    item = create_stocked_item(owner, qty=5)

    assert item["id"] not in add_user(owner, "employee").get("/sync").text


def test_pull_omits_stock_of_another_branch(owner):
    create_stocked_item(owner, qty=5)
    store_keeper = add_other_branch_user(owner, "store_keeper")

    changes = store_keeper.get_json("/sync")["changes"]

    assert changes.keys().isdisjoint({"stock_balances", "stock_layers", "stock_moves"})


def test_pull_omits_cost_without_the_cost_permission(owner):
    create_stocked_item(owner, qty=1, unit_cost="731.17", purchase_rate="731.17")

    assert "731.17" not in add_user(owner, "store_keeper").get("/sync").text


def test_change_of_branches_resets_the_cache(owner):
    store_keeper = add_user(owner, "store_keeper")
    cursor = store_keeper.get_json("/sync")["cursor"]
    owner.patch_json(f"/users/{store_keeper.user_id}", {"branch_ids": [owner.branch_id]})

    assert store_keeper.get_json("/sync", since=cursor)["is_reset"] is True


def test_new_sync_epoch_resets_the_cache(owner):
    cursor = owner.get_json("/sync")["cursor"]
    with owner.open_write_context() as context:
        context.company.sync_epoch = uuid4()

    assert owner.get_json("/sync", since=cursor)["is_reset"] is True

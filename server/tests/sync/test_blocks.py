from sqlalchemy import JSON, Column, String

from dhuri.sync import blocks, history
from tests.support.clients import add_user
from tests.support.documents import build_line, create_draft
from tests.support.factories import create_item, create_party, create_stocked_item, move_stock
from tests.support.sync_pages import decode_table, pull_records


def list_item_block_sizes(client):
    page = client.get_json("/sync", format="columnar")
    return [block["table"]["row_count"] for block in page["blocks"]["items"]]


def test_table_states_a_constant_once_and_indexes_repeated_values():
    columns = [Column(name, String) for name in ("sku", "uom", "hsn")]
    rows = [["A", "NOS", "84"], ["B", "KGS", "84"], ["C", "NOS", "84"], ["D", "NOS", "84"]]

    assert blocks.build_table(columns, rows, frozenset()) == {
        "row_count": 4,
        "template": {"sku": None, "uom": None, "hsn": "84"},
        "columns": {
            "sku": {"values": ("A", "B", "C", "D")},
            "uom": {"values": ["NOS", "KGS"], "indexes": [0, 1, 0, 0]},
        },
    }


def test_json_values_that_python_considers_equal_stay_distinct():
    table = blocks.build_table([Column("custom", JSON)], [[{"a": 1}], [{"a": True}]], frozenset())

    assert [type(row["custom"]["a"]) for row in decode_table(table)] == [int, bool]


def test_default_page_has_no_optional_member(owner):
    assert {"blocks", "predicted_cursors"}.isdisjoint(owner.get_json("/sync"))


def test_columnar_page_has_empty_changes(owner):
    assert owner.get_json("/sync", format="columnar")["changes"] == {}


def test_block_ends_at_the_row_limit(owner, monkeypatch):
    monkeypatch.setattr(blocks, "MAX_BLOCK_ROW_COUNT", 2)
    for _ in range(3):
        create_item(owner)

    assert list_item_block_sizes(owner) == [2, 1]


def test_row_above_the_byte_limit_gets_its_own_block(owner, monkeypatch):
    monkeypatch.setattr(blocks, "MAX_BLOCK_INPUT_BYTES", 1)
    for _ in range(2):
        create_item(owner)

    assert list_item_block_sizes(owner) == [1, 1]


def test_small_columnar_pages_keep_the_history_limit(owner, monkeypatch):
    monkeypatch.setattr(history, "CLOSED_RECORD_LIMIT", 3)
    item = create_stocked_item(owner, qty=10)
    for _ in range(4):
        move_stock(owner, item, -1)

    records = pull_records(owner, format="columnar", limit=2)

    assert len(records["stock_moves"]) == 3
    assert records == pull_records(owner)


def test_incremental_columnar_pull_has_the_changes_after_the_cursor(owner):
    create_item(owner)
    cursor = owner.get_json("/sync")["cursor"]
    item = create_item(owner, name='Bolt 1/2" \\ बोल्ट 🔩')

    assert pull_records(owner, since=cursor, format="columnar") == {"items": [item]}


def test_rates_are_redacted_from_purchases_only(owner):
    item = create_item(owner)
    create_draft(owner, "SO", create_party(owner), [build_line(item, rate=500)])
    create_draft(owner, "PO", create_party(owner, type="supplier"), [build_line(item, rate=321)])

    documents = pull_records(add_user(owner, "store_keeper"), format="columnar")["documents"]

    rates = {document["kind"]: document["lines"][0].get("rate") for document in documents}
    assert rates == {"SO": "500.0000", "PO": None}

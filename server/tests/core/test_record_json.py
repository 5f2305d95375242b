from tests.support.documents import build_line, create_draft
from tests.support.factories import create_item, create_party


def test_text_that_json_escapes_is_returned_unchanged(owner):
    name = 'Bolt 1/2" \\ बोल्ट 🔩'

    assert create_item(owner, name=name)["name"] == name


def test_document_of_500_lines_returns_all_of_them_in_order(owner):
    item = create_item(owner)
    lines = [build_line(item, qty=qty) for qty in range(1, 501)]

    draft = create_draft(owner, "QUOTE", create_party(owner), lines)

    assert [float(line["qty"]) for line in draft["lines"]] == list(range(1, 501))

import pytest

from dhuri.documents import queries
from tests.support.documents import build_line, create_draft
from tests.support.factories import add_other_branch_user, create_item, create_party


def create_quote(owner, party_name):
    party = create_party(owner, name=party_name)
    return create_draft(owner, "QUOTE", party, [build_line(create_item(owner))])


@pytest.mark.parametrize("max_id_count", [1, 3])
def test_search_lists_every_match_newest_first(owner, monkeypatch, max_id_count):
    monkeypatch.setattr(queries, "MAX_SEARCH_ID_COUNT", max_id_count)
    for party_name in ("Apex Gears", "Bright Pumps", "Gear House", "Zenith Gears"):
        create_quote(owner, party_name)

    documents = owner.list_records("/documents", kind="QUOTE", search="gear")

    party_names = [document["party_name"] for document in documents]
    assert party_names == ["Zenith Gears", "Gear House", "Apex Gears"]


def test_search_omits_a_match_in_another_branch(owner):
    create_quote(owner, "Apex Gears")
    seller = add_other_branch_user(owner, "sales")

    assert seller.list_records("/documents", search="gear") == []

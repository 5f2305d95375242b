from uuid import uuid4

import pytest

from dhuri.core.cursors import encode_cursor
from dhuri.core.pagination import PageCursor, PageQuery, list_page
from dhuri.inventory.entities import ITEMS
from dhuri.inventory.models import Item
from dhuri.parties.entities import PARTIES
from dhuri.parties.models import Party, PartyType
from tests.support.database import count_row_reads
from tests.support.factories import create_item


def test_next_cursor_continues_after_the_last_record(owner):
    for sku in ("C", "A", "B"):
        create_item(owner, sku=sku)
    first_page = owner.get_json("/items", limit=2)

    second_page = owner.get_json("/items", limit=2, cursor=first_page["next_cursor"])

    assert [item["sku"] for item in first_page["items"] + second_page["items"]] == ["A", "B", "C"]
    assert second_page["next_cursor"] is None


def test_malformed_cursor_is_refused(owner):
    assert owner.get("/items", cursor="not-a-cursor").status_code == 422


def test_page_size_above_the_limit_is_refused(owner):
    assert owner.get("/items", limit=1001).json()["field_errors"] == {
        "limit": "Enter 1000 or less."
    }


@pytest.mark.parametrize("sort_value", ["2026-06-01T09:00:00", "0001-01-01T00:00:00+05:30"])
def test_cursor_whose_timestamp_has_no_utc_form_is_refused(owner, sort_value):
    cursor = encode_cursor(PageCursor(sort_value=sort_value, id=uuid4()))

    assert owner.get("/stock-moves", cursor=cursor).json()["code"] == "invalid_cursor"


def test_page_does_not_read_the_rows_of_later_pages(owner):
    parties = [{"type": PartyType.CUSTOMER, "name": f"Party {index}"} for index in range(3000)]
    with owner.open_write_context() as context:
        context.insert_records(Party, parties)

    with owner.open_read_context() as context:
        initial_count = count_row_reads(context)
        list_page(context, PARTIES, PageQuery(limit=1000))

        assert count_row_reads(context) - initial_count < 1100


def test_first_page_in_the_order_of_a_unique_key_reads_only_its_own_rows(owner):
    with owner.open_write_context() as context:
        context.insert_records(Item, [{"sku": str(index)} for index in range(3000)])

    with owner.open_read_context() as context:
        initial_count = count_row_reads(context)
        list_page(context, ITEMS, PageQuery(limit=1000), sort_field="sku")

        assert count_row_reads(context) - initial_count < 1100

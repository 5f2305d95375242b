import json
import re

import pytest

from tests.backups.servers import download_backup, edit_manifest, read_members
from tests.gst_returns.gstr2b_files import (
    MATCHED,
    ONLY_IN_GSTR2B,
    build_invoice,
    enter_bill,
    enter_expense,
    import_invoices,
    list_results,
)
from tests.support.documents import run_action


@pytest.fixture
def near_bill(owner):
    """Store identical pairs of a bill and an expense, and return the bill of a near pair."""
    enter_bill(owner, supplier_bill_number="1")
    enter_expense(owner, supplier_bill_number="2")
    bill = enter_bill(owner)
    import_invoices(
        owner, build_invoice(inum="1"), build_invoice(inum="2"), build_invoice(igst=120)
    )
    return bill


def convert_to_revision_0046(content):
    """That schema has `book_has_input_credit`, and no pair flags, near pairs or snapshots."""
    members = read_members(content)
    for name in ("documents.json", "expenses.json"):
        members[name] = re.sub(rb',"has_gstr2b_pair":\w+', b"", members[name])
    members["gstr2b_rows.json"] = members["gstr2b_rows.json"].replace(
        b'"book_id":', b'"book_has_input_credit":true,"book_id":'
    )
    members["companies.json"] = members["companies.json"].replace(
        b',"latest_snapshot_date":null', b""
    )
    row_counts = json.loads(members["manifest.json"])["row_counts"]
    for name in ("gstr2b_near_pairs", "stock_snapshots"):
        del members[f"{name}.json"], row_counts[name]
    return edit_manifest(members, schema_revision="0046", row_counts=row_counts)


@pytest.mark.usefixtures("near_bill")
@pytest.mark.parametrize("convert_backup", [bytes, convert_to_revision_0046])
def test_restore_keeps_the_matches_and_pair_flags(owner, target, convert_backup):
    restored = target.restore_and_sign_in(owner, convert_backup(download_backup(owner)))

    assert list_results(restored) == list_results(owner)
    assert restored.find_invariant_violations() == []


def test_bill_cancelled_after_a_restore_leaves_its_near_pair(owner, target, near_bill):
    restored = target.restore_and_sign_in(owner, download_backup(owner))

    run_action(restored, near_bill, "cancel", reason="Entered twice")

    assert list_results(restored) == [ONLY_IN_GSTR2B, MATCHED, MATCHED]

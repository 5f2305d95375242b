import pytest

from tests.support.documents import build_source_line, convert_document, run_action
from tests.support.factories import get_account_balances
from tests.support.responses import read_fields
from tests.tds.factories import create_deductee, submit_bill

CHALLAN = {"month": "2026-06", "section": "194C", "bsr_code": "0510308", "challan_number": "42"}


@pytest.fixture
def party(owner):
    return create_deductee(owner)


@pytest.fixture
def bill(owner, party):
    return submit_bill(owner, party, 40_000)


def submit_note(owner, bill, amount, **overrides):
    lines = [build_source_line(bill, 1, rate=amount)]
    return convert_document(
        owner, bill, "DEBIT_NOTE", lines=lines, is_stock_return=False, **overrides
    )


def test_note_for_the_whole_bill_leaves_no_balance(owner, bill):
    convert_document(owner, bill, "DEBIT_NOTE")

    assert get_account_balances(owner) == {}


def test_note_gives_back_the_tax_on_its_value(owner, bill):
    note = submit_note(owner, bill, 10_000)

    assert read_fields(note, "tds", "applied_amount") == ("200.00", "11600.00")
    assert read_fields(get_account_balances(owner), "payable", "tds_payable") == (-34_800, -600)


def test_quarterly_statement_shows_the_bill_net_of_its_note(owner, bill):
    submit_note(owner, bill, 10_000)

    [row] = owner.get_json("/reports/tds-quarterly", quarter="2026-04-01")["rows"]

    assert read_fields(row, "ref_number", "taxed", "tds") == (bill["number"], "30000.00", "600.00")


def test_deposited_tax_counts_towards_the_next_bill(owner, party, bill):
    owner.post_json("/tds-deposits", CHALLAN | {"amount": 800})

    note = submit_note(owner, bill, 10_000)

    assert (note["tds"], submit_bill(owner, party, 25_000)["tds"]) == ("0.00", "300.00")


def test_tax_of_an_earlier_month_counts_towards_the_next_bill(owner, party, bill):
    note = submit_note(owner, bill, 10_000, date="2026-07-02")

    next_bill = submit_bill(owner, party, 25_000, date="2026-07-03")

    assert (note["tds"], next_bill["tds"]) == ("0.00", "300.00")


def test_cancelled_note_restores_the_tax(owner, bill):
    run_action(owner, submit_note(owner, bill, 10_000), "cancel")

    assert [due["amount"] for due in owner.list_records("/tds-dues")] == ["800.00"]
    assert get_account_balances(owner)["tds_payable"] == -800


def test_note_on_goods_gives_back_no_more_than_the_taxed_excess(owner):
    party = create_deductee(owner, "194Q", tds_mode="above_threshold")

    note = submit_note(owner, submit_bill(owner, party, 5_200_000), 500_000)

    assert note["tds"] == "200.00"

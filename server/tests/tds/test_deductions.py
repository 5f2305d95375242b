from decimal import Decimal

import pytest

from tests.support.documents import build_charge, build_document, convert_document, run_action
from tests.support.factories import get_account_balances
from tests.support.responses import read_error, read_fields
from tests.tds.factories import create_deductee, submit_bill


def test_tds_is_on_the_value_before_gst_and_reduces_the_payable(owner):
    bill = submit_bill(owner, create_deductee(owner), 40_000)

    assert read_fields(bill, "total", "tds") == ("47200.00", "800.00")
    assert read_fields(get_account_balances(owner), "payable", "tds_payable") == (-46_400, -800)
    [deduction] = owner.list_records("/tds-deductions")
    assert read_fields(deduction, "payment_code", "ref_number") == ("1024", "PB/26-27/0001")


@pytest.mark.parametrize(
    ("identity", "expected"),
    [
        ({"pan": None}, "2005.00"),
        ({"pan": None, "gstin": "24AAAFZ1234D1Z5"}, "201.00"),
        ({"pan": "AAAPZ1234D"}, "100.00"),
    ],
)
def test_the_pan_decides_the_rate(owner, identity, expected):
    assert submit_bill(owner, create_deductee(owner, **identity), 10_025)["tds"] == expected


@pytest.mark.parametrize(
    ("section", "amounts", "expected"),
    [
        ("194C", [30_000, 30_000, 30_000, 10_000, 5_000, 1_000], [0, 0, 0, 0, 2_100, 20]),
        ("194C", [40_000, 10_000, 60_000], [800, 0, 1_400]),
        ("194Q", [4_000_000, 2_000_000, 100_000], [0, 1_000, 100]),
        ("194J", [50_000, 1_000, 10_000], [0, 1_000, 5_100]),
        ("194J(ba)", [1_000], [100]),
    ],
)
def test_thresholds_defer_the_tax_until_they_are_exceeded(owner, section, amounts, expected):
    party = create_deductee(owner, section, tds_mode="above_threshold")

    assert [Decimal(submit_bill(owner, party, amount)["tds"]) for amount in amounts] == expected


@pytest.mark.parametrize(
    ("section", "earlier_date"), [("194J", "2026-03-31"), ("194I", "2026-05-31")]
)
def test_an_earlier_period_does_not_count(owner, section, earlier_date):
    party = create_deductee(owner, section, tds_mode="above_threshold")
    submit_bill(owner, party, 40_000, date=earlier_date)

    assert submit_bill(owner, party, 40_000)["tds"] == "0.00"


def test_parties_that_share_a_pan_share_a_threshold(owner):
    parties = [create_deductee(owner, "194J", tds_mode="above_threshold") for _ in range(2)]

    assert [submit_bill(owner, party, 40_000)["tds"] for party in parties] == ["0.00", "8000.00"]


def test_cancelled_and_debited_bills_do_not_count(owner):
    party = create_deductee(owner, "194J", tds_mode="above_threshold")
    run_action(owner, submit_bill(owner, party, 40_000), "cancel")
    convert_document(owner, submit_bill(owner, party, 40_000), "DEBIT_NOTE")

    assert submit_bill(owner, party, 40_000)["tds"] == "0.00"


def test_a_new_rate_applies_from_its_date(owner):
    party = create_deductee(owner)
    owner.post_json("/tds-rates", {"section": "194C", "rate": 3, "effective_from": "2026-07-01"})

    bills = [submit_bill(owner, party, 10_000, date=day) for day in ("2026-06-30", "2026-07-01")]

    assert [bill["tds"] for bill in bills] == ["200.00", "300.00"]


def test_a_section_without_a_rate_is_refused(owner):
    body = build_document("PURCHASE_BILL", create_deductee(owner, "195"), [build_charge(100)])

    assert read_error(owner.post("/documents", body)) == (409, "missing_tds_rate")

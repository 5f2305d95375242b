import pytest

from tests.support.factories import get_account_balances
from tests.support.responses import read_fields
from tests.support.vouchers import build_payment, create_payment, reverse_voucher
from tests.tds.factories import create_deductee, submit_bill


def test_tax_on_an_advance_is_due_in_the_month_of_payment(owner):
    create_payment(owner, create_deductee(owner), 49_000, tds=1_000)

    [due] = owner.list_records("/tds-dues")
    assert read_fields(due, "month", "section", "amount") == ("2026-06", "194C", "1000.00")
    assert get_account_balances(owner) == {
        "bank": -49_000,
        "payable": 50_000,
        "tds_payable": -1_000,
    }


@pytest.mark.parametrize("tds_mode", ["every_bill", "above_threshold"])
@pytest.mark.parametrize("advance_date", ["2026-03-31", "2026-06-01"])
def test_bills_bear_tax_only_beyond_the_advance(owner, tds_mode, advance_date):
    party = create_deductee(owner, tds_mode=tds_mode)
    create_payment(owner, party, 49_000, tds=1_000, date=advance_date)

    taxes = [submit_bill(owner, party, 40_000)["tds"] for _ in range(3)]

    assert taxes == ["0.00", "600.00", "800.00"]


def test_bill_below_the_thresholds_uses_up_its_advance(owner):
    party = create_deductee(owner, tds_mode="above_threshold")
    create_payment(owner, party, 19_600, tds=400, date="2026-03-01")
    submit_bill(owner, party, 20_000, date="2026-03-10")

    assert submit_bill(owner, party, 40_000)["tds"] == "800.00"


def test_reversed_advance_does_not_count(owner):
    party = create_deductee(owner)
    reverse_voucher(owner, "/payments", create_payment(owner, party, 49_000, tds=1_000))

    assert submit_bill(owner, party, 40_000)["tds"] == "800.00"


def test_payment_of_a_bill_cannot_bear_the_tax_again(owner):
    party = create_deductee(owner)
    submit_bill(owner, party, 40_000)
    body = build_payment(party, 45_600, tds=800, allocate_oldest_first=True)

    response = owner.post("/payments", body)

    assert (response.status_code, *response.json()["field_errors"]) == (422, "tds")

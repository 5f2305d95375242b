import pytest

from tests.support.factories import create_party


def test_gstin_is_trimmed_and_upper_cased(owner):
    assert create_party(owner, gstin=" 24aaacs1234f1z5 ")["gstin"] == "24AAACS1234F1Z5"


@pytest.mark.parametrize(
    ("gstin", "expected"),
    [
        ("24AAACS1234F1Z", "A GSTIN has 15 letters and digits."),
        ("00AAACS1234F1Z5", "A GSTIN starts with a valid state code."),
    ],
)
def test_invalid_gstin_is_reported_at_its_field(owner, gstin, expected):
    body = {"type": "customer", "name": "A", "state_code": "24", "gstin": gstin}

    assert owner.post("/parties", body).json()["field_errors"] == {"gstin": expected}


@pytest.mark.parametrize("phone", ["98250 00000", "+91 98250-00000", "09825000000"])
def test_contact_phone_is_stored_in_international_form(owner, phone):
    party = create_party(owner, contacts=[{"name": "Stores", "phone": phone}])

    assert party["contacts"][0]["phone"] == "+919825000000"


def test_update_keeps_the_fields_that_it_omits(owner):
    party = create_party(owner, credit_days=30)

    updated_party = owner.patch_json(f"/parties/{party['id']}", {"city": "Morbi"})

    assert (updated_party["city"], updated_party["credit_days"]) == ("Morbi", 30)

from datetime import date

from dhuri.companies.numbering import SeriesKind, allocate_number, check_series, format_number

INVOICES = SeriesKind("test_invoice", "TIN", is_per_gstin=True)
GSTIN = "24AAACT2727Q1Z2"
JANUARY = date(2027, 1, 8)


def allocate_invoice_number(owner, gstin=GSTIN, business_date=JANUARY):
    with owner.open_write_context() as context:
        return allocate_number(context, INVOICES, gstin, business_date)


def test_numbers_are_consecutive(owner):
    numbers = [allocate_invoice_number(owner), allocate_invoice_number(owner)]

    assert numbers == ["TIN/26-27/0001", "TIN/26-27/0002"]


def test_new_financial_year_starts_again_at_one(owner):
    allocate_invoice_number(owner)

    assert allocate_invoice_number(owner, business_date=date(2027, 4, 1)) == "TIN/27-28/0001"


def test_second_gstin_gets_its_own_prefix(owner):
    allocate_invoice_number(owner)

    assert allocate_invoice_number(owner, gstin="27AAACT2727Q1ZW") == "TIN2/26-27/0001"


def test_long_number_drops_the_hyphen_to_stay_within_16_characters():
    assert format_number("INV2", 2026, 100_000) == "INV2/2627/100000"


def test_series_check_reports_a_missing_number(owner):
    allocate_invoice_number(owner)
    second_number = allocate_invoice_number(owner)

    with owner.open_write_context() as context:
        violations = list(check_series(context, INVOICES, [(GSTIN, second_number)]))

    assert violations == ["series TIN of 2026 has a gap or a duplicate between 1 and 2"]

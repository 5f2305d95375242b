from tests.support.documents import build_line, convert_document, create_draft, submit_document
from tests.support.factories import create_party


def test_an_export_invoice_inherits_the_destination_country(owner, item):
    importer = create_party(owner, gst_category="overseas", state_code="96")
    order = submit_document(owner, "SO", importer, [build_line(item)], destination_country="Kenya")

    assert convert_document(owner, order, "INVOICE")["destination_country"] == "Kenya"


def test_a_domestic_sale_has_no_destination_country(owner, customer, item):
    draft = create_draft(owner, "SO", customer, [build_line(item)], destination_country="Kenya")

    assert draft["destination_country"] == ""

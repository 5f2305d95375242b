from tests.support.documents import build_line, submit_document
from tests.support.factories import create_branch, create_item, create_location, create_party
from tests.support.vouchers import create_payment

LOWEST_ID = "00000000-0000-4000-8000-0000000000b1"


def test_a_later_branch_with_a_lower_id_is_not_the_default(owner):
    create_branch(owner, id=LOWEST_ID)

    payment = create_payment(owner, create_party(owner), 100)

    assert payment["branch_id"] == owner.branch_id


def test_a_later_store_with_a_lower_id_is_not_the_default(owner):
    create_location(owner, id=LOWEST_ID)
    supplier = create_party(owner, type="supplier")

    receipt = submit_document(owner, "GOODS_RECEIPT", supplier, [build_line(create_item(owner))])

    assert receipt["to_location_id"] == owner.location_id

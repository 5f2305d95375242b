from tests.support.documents import build_charge, create_supplier, submit_document

FIRM_PAN = "AAAFZ1234D"


def create_deductee(owner, tds_section="194C", **overrides):
    return create_supplier(owner, **{"tds_section": tds_section, "pan": FIRM_PAN} | overrides)


def submit_bill(owner, party, amount, **overrides):
    return submit_document(owner, "PURCHASE_BILL", party, [build_charge(amount)], **overrides)

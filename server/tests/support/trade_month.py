"""June 2026 of a Gujarat company, for the tests of statements and returns.

Date    Entry                                       Taxable  CGST=SGST    IGST    TDS
1 Apr   Opening: bank 5,00,000 and cash 20,000
2 Jun   Bill, Om Steel, 100 at 500                   50,000      4,500
3 Jun   Bill, Pune Machining (27), 194C              40,000              7,200    800
5 Jun   Invoice, Sagar Tractors, 30 at 1,000         30,000      2,700
8 Jun   Invoice, Deccan Pumps (27), 40 at 2,000      80,000             14,400
10 Jun  Invoice, unregistered, 5 at 1,100, in cash    5,500        495
12 Jun  Credit note, Sagar returns 5                  5,000        450
14 Jun  Invoice, Sagar, cancelled
15 Jun  Freight from the bank, reverse charge        10,000        250
16 Jun  Rent, unpaid, 194I                           20,000      1,800          2,000
20 Jun  Sagar pays 29,000, with TDS 300 and a discount of 200
22 Jun  Kaveri Farm pays an advance of 15,000
25 Jun  Om Steel is paid 30,000
28 Jun  Cash of 5,000 is deposited
"""

from tests.support.documents import (
    build_charge,
    build_line,
    build_source_line,
    convert_document,
    create_supplier,
    run_action,
    submit_document,
)
from tests.support.factories import create_item, create_party
from tests.support.vouchers import create_expense, create_journal, create_payment

TRADE_MONTH = {"from": "2026-06-01", "to": "2026-06-30"}


def record_trade_month(owner):
    opening = {"kind": "opening_balance", "date": "2026-04-01"}
    create_journal(owner, "bank", "opening_balance", 500_000, **opening)
    create_journal(owner, "cash", "opening_balance", 20_000, **opening)
    item = create_item(owner)
    record_purchases(owner, item)
    record_sales(owner, item)
    record_expenses(owner)
    create_journal(owner, "bank", "cash", 5000, kind="transfer", date="2026-06-28")


def record_purchases(owner, item):
    steel = create_supplier(owner, gstin="24AAAFO1111A1Z5")
    contractor = create_supplier(
        owner, name="Pune Machining", state_code="27", gstin="27AAAFP2222B1Z5", tds_section="194C"
    )
    for party, line, number, date in (
        (steel, build_line(item, 100, 500), "OS-1", "2026-06-02"),
        (contractor, build_charge(40_000, hsn="9988"), "PM-7", "2026-06-03"),
    ):
        submit_document(
            owner,
            "PURCHASE_BILL",
            party,
            [line],
            date=date,
            supplier_bill_number=number,
            supplier_bill_date=date,
        )
    create_payment(owner, steel, 30_000, date="2026-06-25", allocate_oldest_first=True)


def record_sales(owner, item):
    sagar = create_party(owner, gstin="24AAAFS3333C1Z5")
    deccan = create_party(owner, name="Deccan Pumps", state_code="27", gstin="27AAAFD4444D1Z5")
    counter = create_party(owner, name="Counter sales", gst_category="unregistered")

    def issue_invoice(party, qty, rate, date):
        return submit_document(owner, "INVOICE", party, [build_line(item, qty, rate)], date=date)

    invoice = issue_invoice(sagar, 30, 1000, "2026-06-05")
    issue_invoice(deccan, 40, 2000, "2026-06-08")
    issue_invoice(counter, 5, 1100, "2026-06-10")
    returned_lines = [build_source_line(invoice, 5)]
    convert_document(
        owner, invoice, "CREDIT_NOTE", lines=returned_lines, is_stock_return=True, date="2026-06-12"
    )
    run_action(owner, issue_invoice(sagar, 2, 1000, "2026-06-14"), "cancel")

    create_payment(owner, counter, 6490, mode="cash", date="2026-06-10", allocate_oldest_first=True)
    create_payment(owner, sagar, 29_000, tds=300, discount=200, allocate_oldest_first=True)
    create_payment(owner, create_party(owner, name="Kaveri Farm"), 15_000, date="2026-06-22")


def record_expenses(owner):
    landlord = create_supplier(
        owner, name="Aji Estates", gstin="24AAAFA5555E1Z5", tds_section="194I"
    )
    create_expense(
        owner,
        10_000,
        account="purchased_services",
        payment_account="bank",
        gst_rate=5,
        is_reverse_charge=True,
        date="2026-06-15",
    )
    create_expense(
        owner,
        23_600,
        party_id=landlord["id"],
        payment_account=None,
        gst_rate=18,
        supplier_bill_number="AE-6",
        date="2026-06-16",
    )


def run_report(client, name, **filters):
    return client.get_json(f"/reports/{name}", **TRADE_MONTH | filters)

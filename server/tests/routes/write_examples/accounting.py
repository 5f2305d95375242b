from tests.routes.example import build_example
from tests.routes.records import DATE, INVOICE_ALLOCATIONS, repeat_request

OPEN_ITEM_ALLOCATIONS = [{"open_item_id": "{open_debit}", "amount": 10}]

ACCOUNTING_EXAMPLES = [
    repeat_request("account", name="Site cash"),
    build_example("PATCH /accounts/{account}", name="Renamed"),
    build_example("PUT /lock-date", lock_date="2026-04-30"),
    repeat_request("journal"),
    build_example("POST /journals/{journal}/reverse", reason="Mistake"),
    repeat_request("payment"),
    repeat_request("payment", allocations=OPEN_ITEM_ALLOCATIONS),
    build_example("POST /payments/{payment}/allocate", allocations=INVOICE_ALLOCATIONS),
    build_example("POST /payments/{payment}/allocate", allocations=OPEN_ITEM_ALLOCATIONS),
    build_example("POST /payments/{payment}/unallocate", target_id="{invoice}"),
    build_example("POST /payments/{payment}/reverse", reason="Mistake"),
    repeat_request("set_off"),
    repeat_request("set_off", allocations=OPEN_ITEM_ALLOCATIONS),
    build_example("DELETE /set-offs/{set_off}"),
    repeat_request("expense", party_id="{supplier}", gst_rate=18, supplier_bill_number="NEW"),
    build_example("POST /expenses/{expense}/reverse", reason="Mistake"),
    repeat_request("tds_rate", effective_from="2029-04-01"),
    build_example("PATCH /tds-rates/{tds_rate}", rate=4),
    build_example("DELETE /tds-rates/{tds_rate}"),
    repeat_request("tds_deposit", challan_number="00099"),
    build_example("POST /tds-deposits/{tds_deposit}/reverse", reason="Mistake"),
    repeat_request("statement", rows=[{"date": DATE, "amount": 1}]),
    build_example("DELETE /bank-imports/{bank_import}"),
    repeat_request("bank_match", matches=[{"bank_txn_id": "{bank_txn}", "ref_id": "{payment}"}]),
    repeat_request(
        "bank_match", matches=[{"bank_txn_id": "{bank_txn}", "entry_ids": ["{bank_entry}"]}]
    ),
    build_example("POST /bank-txns/{matched_txn}/unmatch"),
    build_example(
        "POST /gst-settings", effective_from=DATE, large_invoice_limit=9000, eway_bill_limit=9000
    ),
    repeat_request("gstr2b_import"),
    build_example("DELETE /gstr2b-imports/{gstr2b_import}"),
]

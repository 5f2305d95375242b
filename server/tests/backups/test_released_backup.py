"""Release 0.1.0 wrote this backup of the fictional demo company. Never regenerate it."""

from datetime import UTC, datetime
from pathlib import Path

import time_machine

from tests.support.clients import CompanyClient

BACKUP_PATH = Path(__file__).parents[1] / "fixtures" / "demo_backup_0.1.0.zip"
COMPANY_ID = "01a2f881-7df0-78a8-86cb-51c4313fbef5"
PERIOD = {"from": "2026-04-01", "to": "2027-01-09"}
# As release 0.1.0 reported them for PERIOD, by (report name, key of `totals`).
EXPECTED_TOTALS = {
    ("trial-balance", "debit"): "27693566.54",
    ("profit-loss", "net_profit"): "1180088.84",
    ("receivables-ageing", "total"): "3003904.00",
    ("payables-ageing", "days_61_90"): "201662.00",
    ("stock-valuation", "value"): "10351948.50",
    ("inventory-aging", "value_91"): "8774822.00",
    ("gst-hsn-register", "taxable"): "7122565.00",
    ("tds-register", "tds"): "28300.00",
    ("salary-register", "net"): "318644.00",
}
EXPECTED_CUSTOM_VALUES = {
    "Drawing number": "DRG-1180 rev C",
    "Material grade": "FG 260",
    "Net weight (kg)": "4.2",
}


@time_machine.travel(datetime(2027, 2, 1, tzinfo=UTC))
def test_backup_of_the_first_release_keeps_its_invariants_totals_and_custom_values(target):
    owner = CompanyClient(target.http, "", COMPANY_ID, "", "")

    restored = target.restore_and_sign_in(owner, BACKUP_PATH.read_bytes())

    totals = {
        (name, key): restored.get_json(f"/reports/{name}", **PERIOD)["totals"][key]
        for name, key in EXPECTED_TOTALS
    }
    labels = {field["key"]: field["label"] for field in restored.list_records("/custom-fields")}
    [drum] = (item for item in restored.list_records("/items") if item["sku"] == "FG-BD180")
    assert {labels[key]: value for key, value in drum["custom"].items()} == EXPECTED_CUSTOM_VALUES
    assert totals == EXPECTED_TOTALS
    assert restored.find_invariant_violations() == []

from dev.server.demo.company import DemoCompany, get_relative_date, get_relative_time
from dev.server.demo.document_entry import build_lines, enter_document
from dhuri.core.permissions import RoleKey
from dhuri.inventory.items import create_item
from dhuri.inventory.schemas import ItemCreate
from dhuri.warehouse.bins import set_bin
from dhuri.warehouse.location_counts import create_location_count
from dhuri.warehouse.schemas import BinUpdate, LocationCountCreate

GREASE_SKU = "BO-GR500"
SUPPLIER_NAME = "Aravali Bearings"
BIN_LABELS = {
    "BO-6204": "A-01",
    "BO-OS3552": "A-02",
    "BO-OS4062": "A-03",
    "BO-M1040": "B-01",
    "BO-CC30": "B-02",
    GREASE_SKU: "C-04",
    "FG-BD180": "D-01",
    "FG-HA4": "D-02",
    "FG-AS9": "D-03",
    "FG-FC12": "E-01",
    "FG-BR7": "E-02",
}

# (batch_number, qty, receipt_day_offset, expiry_day_offset)
BATCHES = [("GR-2291", 48, -20, -2), ("GR-2340", 72, -14, 21), ("GR-2417", 120, -8, 400)]


def load_warehouse(demo: DemoCompany) -> None:
    store_id = demo.location_ids["Main store"]
    load_batch_item(demo)
    for sku, label in BIN_LABELS.items():
        body = BinUpdate(item_id=demo.item_ids[sku], location_id=store_id, label=label)
        demo.run_service(set_bin, body, role=RoleKey.STORE_KEEPER)

    shared_fields = {"item_id": demo.item_ids[GREASE_SKU], "counted_at": get_relative_time(-3)}
    lines = [
        shared_fields | {"batch_number": batch_number, "counted_qty": qty}
        for batch_number, qty in [("GR-2291", 10), ("GR-2340", 73), ("GR-2417", 120)]
    ]
    count = LocationCountCreate(location_id=store_id, lines=lines)
    demo.run_service(create_location_count, count, role=RoleKey.STORE_KEEPER)


def load_batch_item(demo: DemoCompany) -> None:
    item = ItemCreate(
        sku=GREASE_SKU,
        name="Bearing grease 500 g",
        barcode="2000000000101",
        alternate_units=[{"uom": "BOX", "ratio": 12}],
        hsn="2710",
        gst_rate=18,
        sale_rate=260,
        purchase_rate=180,
        is_batch_tracked=True,
    )
    demo.item_ids[GREASE_SKU] = demo.run_service(create_item, item).id
    for batch_number, qty, day_offset, expiry_day_offset in BATCHES:
        batch = {"batch_number": batch_number, "expiry_date": get_relative_date(expiry_day_offset)}
        lines = [{"item_id": item.id, "qty": qty} | batch]
        enter_document(demo, "GOODS_RECEIPT", day_offset, SUPPLIER_NAME, lines)
    sold_lines = build_lines(demo, {GREASE_SKU: 36})
    enter_document(demo, "DELIVERY_CHALLAN", -6, "Sagar Tractors", sold_lines)
    ordered_lines = build_lines(demo, {"BO-6204": 40, "BO-OS3552": 100, GREASE_SKU: 24})
    enter_document(demo, "PO", -1, SUPPLIER_NAME, ordered_lines)

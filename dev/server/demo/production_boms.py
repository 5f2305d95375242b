from typing import Any
from uuid import UUID

from dev.server.demo.company import DemoCompany
from dhuri.core.context import WriteContext
from dhuri.inventory.items import create_item
from dhuri.inventory.schemas import ItemCreate
from dhuri.maintenance.models import Machine
from dhuri.production.boms import create_bom
from dhuri.production.schemas import BomCreate

# (sku, name, uom, hsn)
ITEMS = [
    ("SA-HB4", "Hub body HB-4", "NOS", "8708"),
    ("SC-TURN", "Steel turnings", "KGS", "7204"),
]

# Each component is (sku, qty, scrap_pct).
COMPONENTS = {
    "SA-HB4": [("RM-FC12", "1", 0), ("RM-EN8-32", "2", 10)],
    "FG-HA4": [
        ("SA-HB4", "1", 0),
        ("BO-6204", "2", 0),
        ("BO-OS3552", "1", 0),
        ("BO-M1040", "5", 0),
    ],
    "FG-AS9": [("RM-EN8-32", "5.2", 4), ("BO-CC30", "2", 0)],
    "FG-BD180": [("RM-BD180", "1", 0)],
    "FG-FC12": [("RM-FC12", "1", 0)],
    "FG-BR7": [("RM-MS4", "0.75", 8)],
}

# In-house: (process, machine, setup_minutes, run_minutes).
# Subcontracted: (process, party, lead_time_days, rate).
OPERATIONS = {
    "SA-HB4": [("Turning", "CNC Lathe 2", 40, "2"), ("Drilling", "VMC 1", 30, "1.5")],
    "FG-HA4": [("Assembly", "Assembly Bench", 15, "1.5")],
    "FG-AS9": [
        ("Cutting", "Bandsaw", 10, "1.5"),
        ("Turning", "CNC Lathe 1", 45, "3"),
        ("Heat treatment", "Bhadar Heat Treaters", 2, "95"),
        ("Grinding", "Cylindrical Grinder", 30, "2.5"),
    ],
    "FG-BD180": [("Turning", "CNC Lathe 2", 30, "3"), ("Drilling", "VMC 1", 20, "2")],
    "FG-FC12": [("Facing", "CNC Lathe 1", 20, "1.5"), ("Drilling", "VMC 1", 20, "1.2")],
    "FG-BR7": [("Cutting", "Bandsaw", 10, "0.3"), ("Zinc plating", "Aji Electroplating", 2, "6")],
}

TURNINGS_QUANTITIES = {"SA-HB4": "0.4", "FG-AS9": "0.9"}
TURNINGS_RATE = 28


def create_boms(context: WriteContext, demo: DemoCompany) -> dict[str, UUID]:
    """Return the BOM ids by SKU."""
    for sku, name, uom, hsn in ITEMS:
        item = ItemCreate(sku=sku, name=name, uom=uom, hsn=hsn, gst_rate=18)
        demo.item_ids[sku] = create_item(context, item).id
    machines = context.session.exec(context.select_rows(Machine))
    machine_ids = {machine.name: machine.id for machine in machines}

    def build_operation(process: str, workplace: str, *figures: object) -> dict[str, Any]:
        if workplace in machine_ids:
            names = ("process", "machine_id", "setup_minutes", "run_minutes")
        else:
            names = ("process", "subcontractor_id", "lead_time_days", "rate")
        workplace_id = (machine_ids | demo.party_ids)[workplace]
        return dict(zip(names, (process, workplace_id, *figures), strict=True))

    bom_ids = {}
    for sku, components in COMPONENTS.items():
        turnings_qty = TURNINGS_QUANTITIES.get(sku)
        turnings = {"item_id": demo.item_ids["SC-TURN"], "qty": turnings_qty, "rate": TURNINGS_RATE}
        bom = BomCreate(
            item_id=demo.item_ids[sku],
            lines=[
                {"item_id": demo.item_ids[component_sku], "qty": qty, "scrap_pct": scrap_pct}
                for component_sku, qty, scrap_pct in components
            ],
            by_products=[turnings] if turnings_qty else [],
            operations=[build_operation(*operation) for operation in OPERATIONS[sku]],
        )
        bom_ids[sku] = create_bom(context, bom).id
    return bom_ids

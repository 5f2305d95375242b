"""Optional custom fields, with fictional values on a few items and a party."""

from typing import Any

from dev.server.demo.company import DemoCompany, get_relative_date
from dhuri.custom_fields.definitions import create_custom_field
from dhuri.custom_fields.schemas import CustomFieldCreate
from dhuri.inventory.items import update_item
from dhuri.inventory.schemas import ItemUpdate
from dhuri.parties.parties import update_party
from dhuri.parties.schemas import PartyUpdate

# By SKU: drawing number, material grade and net weight.
ITEM_VALUES = {
    "FG-BD180": ("DRG-1180 rev C", "FG 260", "4.2"),
    "FG-HA4": ("DRG-2204 rev A", "SG 500/7", "6.85"),
    "FG-AS9": ("DRG-3309 rev B", "EN8", "5.4"),
}


def load_custom_fields(demo: DemoCompany) -> None:
    grades = sorted(grade for _, grade, _ in ITEM_VALUES.values())
    item_field_keys = (
        add_field(demo, entity="items", label="Drawing number", is_printed=True),
        add_field(demo, entity="items", label="Material grade", type="select", options=grades),
        add_field(demo, entity="items", label="Net weight (kg)", type="number"),
    )
    for sku, values in ITEM_VALUES.items():
        body = ItemUpdate(custom=dict(zip(item_field_keys, values, strict=True)))
        demo.run_service(update_item, demo.item_ids[sku], body)

    code_key = add_field(demo, entity="parties", label="Our vendor code", is_printed=True)
    contract_key = add_field(demo, entity="parties", label="Rate contract ends", type="date")
    party = PartyUpdate(custom={code_key: "V-20418", contract_key: str(get_relative_date(120))})
    demo.run_service(update_party, demo.party_ids["Deccan Pumps"], party)

    add_field(
        demo,
        entity="documents",
        label="Number of boxes",
        type="number",
        document_kinds=["DELIVERY_CHALLAN", "INVOICE"],
        is_printed=True,
    )
    add_field(demo, entity="work_orders", label="Heat number", is_printed=True)


def add_field(demo: DemoCompany, **definition: Any) -> str:
    return demo.run_service(create_custom_field, CustomFieldCreate(**definition)).key

from dev.server.demo.company import DemoCompany
from dhuri.parties.parties import update_party
from dhuri.parties.schemas import PartyUpdate
from dhuri.pricing.price_lists import create_price_list
from dhuri.pricing.schemas import PriceListCreate

# (name, side, party names, rate by min_qty by SKU)
PRICE_LISTS = [
    (
        "OEM contract",
        "sales",
        ["Sagar Tractors", "Kaveri Farm Machines", "Deccan Pumps"],
        {
            "FG-BD180": {0: 830, 100: 810, 500: 790},
            "FG-HA4": {0: 1600, 50: 1560},
            "FG-AS9": {0: 1150},
            "FG-FC12": {0: 355, 200: 342},
            "FG-BR7": {0: 92, 500: 88},
        },
    ),
    (
        "Dealers",
        "sales",
        ["Malwa Auto Spares", "Konkan Motor Stores"],
        {"FG-BD180": {0: 880, 50: 860}, "FG-HA4": {0: 1690}, "BO-6204": {0: 92, 100: "87.5"}},
    ),
    (
        "Steel rate contract",
        "purchase",
        ["Om Steel Traders"],
        {"RM-EN8-32": {0: 66, 2000: "64.5"}, "RM-MS4": {0: 58, 2000: 57}},
    ),
]


def load_pricing(demo: DemoCompany) -> None:
    for name, side, party_names, rates_by_sku in PRICE_LISTS:
        lines = [
            {"item_id": demo.item_ids[sku], "min_qty": min_qty, "rate": rate}
            for sku, rates in rates_by_sku.items()
            for min_qty, rate in rates.items()
        ]
        price_list = demo.run_service(
            create_price_list, PriceListCreate(name=name, side=side, lines=lines)
        )
        for party_name in party_names:
            change = PartyUpdate(price_list_id=price_list.id)
            demo.run_service(update_party, demo.party_ids[party_name], change)

from dev.server.demo.company import DemoCompany, get_relative_time
from dhuri.core.permissions import RoleKey
from dhuri.inventory.items import create_item
from dhuri.inventory.manual_moves import create_stock_move, create_stock_transfer
from dhuri.inventory.schemas import ItemCreate, StockMoveCreate, StockTransferCreate

OPENING_DAY_OFFSET = -150

# (sku, name, uom, hsn, cost, sale_rate, reorder_level, opening_qty, supplier)
ITEMS = [
    ("FG-BD180", "Brake drum 180 mm", "NOS", "8708", 540, 850, 200, 5200, None),
    ("FG-HA4", "Hub assembly HA-4", "NOS", "8708", 1080, 1640, 80, 2600, None),
    ("FG-AS9", "Axle shaft AS-9", "NOS", "8708", 760, 1180, 100, 2400, None),
    ("FG-FC12", "Flange FC-12", "NOS", "8708", 238, 365, 300, 6000, None),
    ("FG-BR7", "Bracket BR-7", "NOS", "8708", 58, 96, 500, 12000, None),
    ("RM-EN8-32", "EN8 round bar 32 mm", "KGS", "7214", 66, None, 1500, 6000, "Om Steel Traders"),
    ("RM-MS4", "MS sheet 4 mm", "KGS", "7208", 58, None, 800, 4200, "Om Steel Traders"),
    ("RM-FC12", "Flange casting FC-12", "NOS", "7325", 209, None, 500, 4000, "Saurashtra Castings"),
    ("RM-BD180", "Drum casting 180 mm", "NOS", "7325", 430, None, 300, 2000, "Saurashtra Castings"),
    ("BO-6204", "Bearing 6204 ZZ", "NOS", "8482", 62, 95, 600, 3450, "Aravali Bearings"),
    ("BO-OS3552", "Oil seal 35 × 52", "NOS", "4016", 18, 32, 400, 1200, "Aravali Bearings"),
    ("BO-OS4062", "Oil seal 40 × 62", "NOS", "4016", 22, 38, 100, 2, "Aravali Bearings"),
    ("BO-M1040", "Hex bolt M10 × 40", "NOS", "7318", 4, 7, 3000, 12600, "Sutlej Fasteners"),
    ("BO-CC30", "Circlip 30 mm", "NOS", "7318", 2, 4, 1000, 640, "Sutlej Fasteners"),
    ("PK-C5L", "Carton 5-ply, large", "NOS", "4819", 34, None, 200, 0, "Tapi Packaging"),
]


def load_inventory(demo: DemoCompany) -> None:
    store_id = demo.location_ids["Main store"]
    for index, row in enumerate(ITEMS, start=1):
        sku, name, uom, hsn, cost, sale_rate, reorder_level, opening_qty, supplier = row
        item = ItemCreate(
            sku=sku,
            name=name,
            # GS1 reserves the prefix 20 for codes that a business uses internally.
            barcode=f"20000000{index:05}",
            uom=uom,
            hsn=hsn,
            gst_rate=18,
            sale_rate=sale_rate,
            purchase_rate=cost if supplier else None,
            reorder_level=reorder_level,
            lead_time_days=7 if supplier else 3,
            preferred_supplier_id=demo.party_ids.get(supplier),
            is_manufactured=supplier is None,
        )
        demo.item_ids[sku] = demo.run_service(create_item, item).id
        if opening_qty:
            opening_stock = StockMoveCreate(
                item_id=item.id,
                location_id=store_id,
                qty=opening_qty,
                unit_cost=cost,
                at=get_relative_time(OPENING_DAY_OFFSET),
                is_opening_stock=True,
            )
            demo.run_service(create_stock_move, opening_stock)

    for sku, qty, day_offset in [("RM-EN8-32", "444.5", -6), ("BO-M1040", "1500", -2)]:
        transfer = StockTransferCreate(
            item_id=demo.item_ids[sku],
            from_location_id=store_id,
            to_location_id=demo.location_ids["Shop floor"],
            qty=qty,
            at=get_relative_time(day_offset),
        )
        demo.run_service(create_stock_transfer, transfer, role=RoleKey.STORE_KEEPER)

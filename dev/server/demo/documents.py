"""Five months of invoices and bills, then two weeks with every kind and status."""

from dev.server.demo.company import DemoCompany, get_relative_date, get_relative_time
from dev.server.demo.document_entry import (
    build_lines,
    enter_conversion,
    enter_document,
    take_first_line,
)
from dhuri.companies.roles import get_default_role
from dhuri.core.permissions import RoleKey
from dhuri.documents.approval import approve_document, reject_document
from dhuri.documents.cancellation import cancel_document, close_document
from dhuri.documents.schemas import (
    DocumentCreate,
    DocumentRejection,
    DocumentRemark,
    TransferReceipt,
    WorkflowCreate,
)
from dhuri.documents.transfers import receive_transfer
from dhuri.documents.workflows import create_workflow
from dhuri.parties.parties import create_party, update_party
from dhuri.parties.schemas import PartyCreate, PartyUpdate

LOT_SIZES = {"FG-BD180": 20, "FG-HA4": 10, "FG-AS9": 10, "FG-FC12": 25, "FG-BR7": 50}
CUSTOMERS_BY_BRANCH = {
    "Rajkot plant": [
        "Sagar Tractors",
        "Narmada Trailers",
        "Kaveri Farm Machines",
        "Malwa Auto Spares",
    ],
    "Pune depot": ["Deccan Pumps", "Konkan Motor Stores"],
}
# (branch, supplier, qty by SKU)
ROUTINE_PURCHASES = [
    ("Rajkot plant", "Om Steel Traders", {"RM-EN8-32": 2000, "RM-MS4": 1200}),
    ("Rajkot plant", "Saurashtra Castings", {"RM-FC12": 600, "RM-BD180": 400}),
    ("Pune depot", "Aravali Bearings", {"BO-6204": 300, "BO-OS3552": 200}),
]
TRANSPORT = {
    "transporter_name": "Sample Roadlines",
    "vehicle_number": "GJ03ZZ0001",
    "distance_km": 18,
}


def load_documents(demo: DemoCompany) -> None:
    stock_depot(demo)
    for index, day_offset in enumerate(range(-146, -14, 4)):
        enter_routine_invoice(demo, "Pune depot" if index % 4 == 3 else "Rajkot plant", day_offset)
    for index, day_offset in enumerate(range(-140, -14, 11)):
        branch_name, supplier, qty_by_sku = ROUTINE_PURCHASES[index % len(ROUTINE_PURCHASES)]
        fields = {"branch_id": demo.branch_ids[branch_name], **describe_supplier_bill(day_offset)}
        enter_document(
            demo, "PURCHASE_BILL", day_offset, supplier, build_lines(demo, qty_by_sku), **fields
        )

    enter_sales_chain(demo)
    enter_purchase_chain(demo)
    enter_service_bills(demo)
    duplicate = enter_routine_invoice(demo, "Rajkot plant", -6)
    demo.run_service(cancel_document, duplicate.id, DocumentRemark(reason="Entered twice"))
    for day_offset in (-5, -4, -2, -1, 0):
        enter_routine_invoice(demo, "Rajkot plant", day_offset)
    for day_offset in (-3, 0):
        enter_routine_invoice(demo, "Pune depot", day_offset)
    enter_open_documents(demo)
    enter_approvals(demo)


def describe_supplier_bill(day_offset: int) -> dict[str, object]:
    return {
        "supplier_bill_number": f"S-{900 + day_offset}",
        "supplier_bill_date": get_relative_date(day_offset),
    }


def enter_depot_transfer(demo: DemoCompany, day_offset: int, lot_count: int) -> DocumentCreate:
    lines = build_lines(demo, {sku: size * lot_count for sku, size in LOT_SIZES.items()})
    locations = {
        "from_location_id": demo.location_ids["Main store"],
        "to_location_id": demo.location_ids["Pune godown"],
    }
    return enter_document(
        demo, "TRANSFER", day_offset, None, lines, RoleKey.STORE_KEEPER, **locations
    )


def stock_depot(demo: DemoCompany) -> None:
    transfer = enter_depot_transfer(demo, -149, lot_count=60)
    demo.run_service(receive_transfer, transfer.id, TransferReceipt(at=get_relative_time(-147)))


def enter_routine_invoice(demo: DemoCompany, branch_name: str, day_offset: int) -> DocumentCreate:
    random = demo.random
    skus = random.sample(list(LOT_SIZES), 3)
    lines = build_lines(demo, {sku: LOT_SIZES[sku] * random.randint(3, 6) for sku in skus})
    customer = random.choice(CUSTOMERS_BY_BRANCH[branch_name])
    role = random.choice([RoleKey.SALES, RoleKey.SALES, RoleKey.OWNER])
    branch_id = demo.branch_ids[branch_name]
    return enter_document(demo, "INVOICE", day_offset, customer, lines, role, branch_id=branch_id)


def enter_sales_chain(demo: DemoCompany) -> None:
    customer, lines = "Sagar Tractors", build_lines(demo, {"FG-BD180": 300})
    quotation = enter_document(
        demo, "QUOTE", -14, customer, lines, terms="Ex works. Freight extra."
    )
    order_fields = {"order_reference": "ST/PO/1182", "promised_date": get_relative_date(3)}
    order = enter_conversion(
        demo, quotation, "SO", -13, lines=take_first_line(quotation, 300), **order_fields
    )
    invoice_lines = []
    for day_offset, qty in [(-11, 120), (-9, 80)]:
        challan_lines = take_first_line(order, qty)
        challan = enter_conversion(
            demo, order, "DELIVERY_CHALLAN", day_offset, lines=challan_lines, transport=TRANSPORT
        )
        invoice_lines += take_first_line(challan, qty)
    freight = {"name": "Freight", "hsn": "9965", "qty": 1, "rate": 1800, "gst_rate": 18}
    invoice = enter_document(demo, "INVOICE", -8, customer, [*invoice_lines, freight])
    enter_conversion(
        demo, invoice, "CREDIT_NOTE", -4, lines=take_first_line(invoice, 6), is_stock_return=True
    )
    enter_conversion(demo, order, "DELIVERY_CHALLAN", -1, lines=take_first_line(order, 40))


def enter_purchase_chain(demo: DemoCompany) -> None:
    lines = build_lines(demo, {"RM-EN8-32": 3000})
    requisition = enter_document(demo, "REQUISITION", -14, None, lines, RoleKey.SUPERVISOR)
    order_fields = {
        "party_id": demo.party_ids["Om Steel Traders"],
        "promised_date": get_relative_date(2),
    }
    order = enter_conversion(
        demo, requisition, "PO", -13, lines=take_first_line(requisition, 3000), **order_fields
    )
    receipt = enter_conversion(demo, order, "GOODS_RECEIPT", -9, lines=take_first_line(order, 1500))
    bill_lines = take_first_line(receipt, 1500, rate=65)
    bill = enter_conversion(
        demo, receipt, "PURCHASE_BILL", -8, lines=bill_lines, **describe_supplier_bill(-9)
    )
    enter_conversion(
        demo, bill, "DEBIT_NOTE", -5, lines=take_first_line(bill, 60), is_stock_return=True
    )
    enter_conversion(demo, order, "GOODS_RECEIPT", 0, lines=take_first_line(order, 800))


def enter_service_bills(demo: DemoCompany) -> None:
    """One bill bears TDS, and the other is under reverse charge."""
    contractor = "Girnar CNC Works"
    demo.run_service(update_party, demo.party_ids[contractor], PartyUpdate(tds_section="194C"))
    machining = {
        "name": "Fixture machining",
        "hsn": "9988",
        "qty": 1,
        "rate": 40_000,
        "gst_rate": 18,
    }
    enter_document(demo, "PURCHASE_BILL", -7, contractor, [machining], **describe_supplier_bill(-7))

    transporter = PartyCreate(
        type="supplier", name="Sample Roadlines", state_code="24", gst_category="unregistered"
    )
    demo.party_ids[transporter.name] = demo.run_service(create_party, transporter).id
    freight = {"name": "Road freight", "hsn": "9965", "qty": 1, "rate": 12_000, "gst_rate": 5}
    fields = describe_supplier_bill(-3) | {"is_reverse_charge": True}
    enter_document(demo, "PURCHASE_BILL", -3, transporter.name, [freight], **fields)


def enter_open_documents(demo: DemoCompany) -> None:
    closed = enter_document(
        demo, "SO", -12, "Malwa Auto Spares", build_lines(demo, {"FG-BR7": 400})
    )
    demo.run_service(
        close_document, closed.id, DocumentRemark(reason="The customer dropped the part")
    )
    for kind, day_offset, party_name, qty_by_sku, promised_day_offset in [
        ("SO", -10, "Narmada Trailers", {"FG-HA4": 60, "FG-AS9": 60}, -1),
        ("SO", -4, "Kaveri Farm Machines", {"FG-FC12": 250, "FG-BR7": 600}, 5),
        ("SO", -2, "Malwa Auto Spares", {"BO-6204": 200, "BO-OS4062": 150}, 9),
        ("QUOTE", -3, "Narmada Trailers", {"FG-AS9": 120}, 12),
        ("PO", -4, "Sutlej Fasteners", {"BO-M1040": 5000}, 3),
        ("REQUISITION", -2, None, {"PK-C5L": 400}, 4),
    ]:
        lines, promised_date = build_lines(demo, qty_by_sku), get_relative_date(promised_day_offset)
        enter_document(demo, kind, day_offset, party_name, lines, promised_date=promised_date)
    enter_document(
        demo, "INVOICE", 0, "Counter sales", build_lines(demo, {"BO-6204": 12}), submit=False
    )
    enter_depot_transfer(demo, -1, lot_count=4)


def enter_approvals(demo: DemoCompany) -> None:
    for kind, approve_above, role_key in [
        ("PO", 50_000, RoleKey.OWNER),
        ("QUOTE", 300_000, RoleKey.ACCOUNTANT),
        ("QUOTE", 600_000, RoleKey.OWNER),
    ]:
        role_id = demo.run_service(get_default_role, role_key).id
        level = WorkflowCreate(doc_kind=kind, approve_above=approve_above, approver_role_id=role_id)
        demo.run_service(create_workflow, level)

    rejected = enter_document(
        demo, "PO", -2, "Aravali Bearings", build_lines(demo, {"BO-6204": 2000})
    )
    demo.run_service(
        reject_document, rejected.id, DocumentRejection(reason="We have enough in stock")
    )
    enter_document(demo, "PO", -1, "Saurashtra Castings", build_lines(demo, {"RM-BD180": 300}))
    enter_document(demo, "PO", 0, "Om Steel Traders", build_lines(demo, {"RM-MS4": 900}))
    quotation = enter_document(
        demo, "QUOTE", 0, "Kaveri Farm Machines", build_lines(demo, {"FG-HA4": 400})
    )
    demo.run_service(approve_document, quotation.id, DocumentRemark(), role=RoleKey.ACCOUNTANT)

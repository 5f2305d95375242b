from decimal import Decimal

from dev.server.demo.company import DemoCompany, get_relative_time
from dhuri.core.context import WriteContext
from dhuri.core.permissions import RoleKey
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.quality.inspections import create_inspection
from dhuri.quality.schemas import QcInspectionCreate, QcTemplateCreate
from dhuri.quality.templates import create_template

STEEL_SKU = "RM-EN8-32"

CHECKLISTS = {
    "FG-FC12": [
        {"name": "Bore diameter", "unit": "mm", "min_value": "41.98", "max_value": "42.02"},
        {"name": "Face runout", "unit": "mm", "max_value": "0.05"},
        {"name": "No blowholes or burrs"},
    ],
    "FG-HA4": [
        {"name": "Bolt torque", "unit": "Nm", "min_value": "45", "max_value": "55"},
        {"name": "Bearing turns freely"},
    ],
    STEEL_SKU: [
        {"name": "Diameter", "unit": "mm", "min_value": "31.8", "max_value": "32.2"},
        {"name": "Hardness", "unit": "HB", "min_value": "201", "max_value": "255"},
        {"name": "Straight, with no cracks"},
    ],
}

STEEL_RESULTS = [{"measured_value": "32.05"}, {"measured_value": "228"}, {"pass": False}]
REJECTED_STEEL_QTY = Decimal(38)


def load_quality(demo: DemoCompany) -> None:
    for sku, params in CHECKLISTS.items():
        template = QcTemplateCreate(item_id=demo.item_ids[sku], params=params)
        demo.run_service(create_template, template, role=RoleKey.SUPERVISOR)
    demo.run_service(inspect_first_steel_receipt, demo, role=RoleKey.SUPERVISOR)


def inspect_first_steel_receipt(context: WriteContext, demo: DemoCompany) -> None:
    statement = (
        context.select_company_rows(DocumentLine)
        .join(Document)
        .where(Document.kind == DocumentKind.GOODS_RECEIPT)
        .where(DocumentLine.item_id == demo.item_ids[STEEL_SKU])
        .order_by(Document.date)
    )
    line = context.session.exec(statement).first()
    checks = zip(CHECKLISTS[STEEL_SKU], STEEL_RESULTS, strict=True)
    inspection = QcInspectionCreate(
        ref_type="document",
        ref_id=line.document_id,
        ref_line_id=line.id,
        params=[parameter | result for parameter, result in checks],
        accepted_qty=line.base_qty - REJECTED_STEEL_QTY,
        rejected_qty=REJECTED_STEEL_QTY,
        notes="One bar is bent near its end.",
        at=get_relative_time(-8),
    )
    create_inspection(context, inspection)

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import col

from dev.server.demo.company import DemoCompany, get_relative_date, get_relative_time
from dev.server.demo.production_boms import create_boms
from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time
from dhuri.core.permissions import RoleKey
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.statuses import OPEN_STATUSES
from dhuri.production import closing, materials, output, schemas, shop_floor, work_orders
from dhuri.production.models import WorkOrder, WorkOrderMaterial, WorkOrderOperation
from dhuri.quality.inspections import create_inspection
from dhuri.quality.schemas import QcInspectionCreate


@dataclass
class DemoPlant:
    context: WriteContext
    demo: DemoCompany
    bom_ids: dict[str, UUID]

    def plan_order(
        self, sku: str, qty: int, start_offset: int, end_offset: int, **fields: Any
    ) -> WorkOrder:
        body = schemas.WorkOrderCreate(
            bom_id=self.bom_ids[sku],
            qty=qty,
            location_id=self.demo.location_ids["Main store"],
            planned_start=get_relative_date(start_offset),
            planned_end=get_relative_date(end_offset),
            **fields,
        )
        return work_orders.create_work_order(self.context, body)

    def release_order(self, *args: Any, **fields: Any) -> WorkOrder:
        return work_orders.release_work_order(self.context, self.plan_order(*args, **fields).id)

    def find_sales_order_id(self, sku: str) -> UUID | None:
        statement = (
            self.context.select_rows(Document)
            .join(DocumentLine)
            .where(
                Document.kind == DocumentKind.SO,
                col(Document.status).in_(OPEN_STATUSES),
                DocumentLine.item_id == self.demo.item_ids[sku],
            )
        )
        sales_order = self.context.session.exec(statement).first()
        return sales_order.id if sales_order else None

    def issue_material(
        self, order: WorkOrder, day_offset: int, line_count: int | None = None
    ) -> None:
        lines = [
            {"item_id": material.item_id, "qty": material.required_qty}
            for material in self.context.list_children(WorkOrderMaterial, order.id)[:line_count]
        ]
        body = schemas.MaterialMove(lines=lines, at=get_relative_time(day_offset, 9))
        materials.issue_material(self.context, order.id, body)

    def start_operation(self, order: WorkOrder, index: int, at: datetime) -> WorkOrderOperation:
        operation = self.context.list_children(WorkOrderOperation, order.id)[index]
        shop_floor.start_operation(
            self.context, order.id, operation.id, schemas.ProductionEntry(at=at)
        )
        return operation

    def complete_operation(self, order: WorkOrder, index: int, day_offset: int) -> None:
        started_at = get_relative_time(day_offset, 9.5)
        operation = self.start_operation(order, index, started_at)
        minutes = float(operation.planned_minutes) * self.demo.random.uniform(0.9, 1.15)
        body = schemas.OperationCountEntry(
            good_qty=order.qty, at=started_at + timedelta(minutes=round(minutes))
        )
        shop_floor.finish_operation(self.context, order.id, operation.id, body)

    def run_operation(
        self, order: WorkOrder, index: int, elapsed_minutes: int, **counts: int
    ) -> UUID:
        started_at = get_current_time() - timedelta(minutes=elapsed_minutes)
        operation = self.start_operation(order, index, started_at)
        shop_floor.record_count(
            self.context, order.id, operation.id, schemas.OperationCountEntry(**counts)
        )
        return operation.id

    def record_output(self, order: WorkOrder, qty: int) -> None:
        output.record_output(self.context, order.id, schemas.OutputEntry(qty=qty))

    def produce_lot(
        self, order: WorkOrder, accepted_qty: int, rejected_qty: int, day_offset: int
    ) -> None:
        self.record_output(order, accepted_qty + rejected_qty)
        inspection = QcInspectionCreate(
            ref_type="work_order",
            ref_id=order.id,
            params=[
                {"name": "Dimensions", "pass": True},
                {"name": "Finish", "pass": not rejected_qty},
            ],
            accepted_qty=accepted_qty,
            rejected_qty=rejected_qty,
            at=get_relative_time(day_offset, 17),
        )
        create_inspection(self.context, inspection)


def load_production(demo: DemoCompany) -> None:
    bom_ids = demo.run_service(create_boms, demo, role=RoleKey.SUPERVISOR)
    demo.run_service(create_orders, demo, bom_ids, role=RoleKey.SUPERVISOR)


def create_orders(context: WriteContext, demo: DemoCompany, bom_ids: dict[str, UUID]) -> None:
    plant = DemoPlant(context, demo, bom_ids)
    create_closed_orders(plant)
    create_started_orders(plant)
    plant.release_order("FG-FC12", 300, 1, 3)
    plant.plan_order("SA-HB4", 250, 2, 6)
    plant.plan_order("FG-AS9", 400, 3, 9, due_date=get_relative_date(12))
    plant.plan_order("FG-BR7", 1500, 4, 7)


def create_closed_orders(plant: DemoPlant) -> None:
    hub_bodies = plant.release_order("SA-HB4", 220, -12, -9)
    plant.issue_material(hub_bodies, -12)
    for index in range(2):
        plant.complete_operation(hub_bodies, index, index - 12)
    plant.produce_lot(hub_bodies, 216, 4, -9)

    brackets = plant.release_order("FG-BR7", 2000, -8, -6)
    closure = schemas.WorkOrderClosure(
        reason="The customer changed the drawing.", at=get_relative_time(-8)
    )
    closing.cancel_work_order(plant.context, brackets.id, closure)


def create_started_orders(plant: DemoPlant) -> None:
    flanges = plant.release_order("FG-FC12", 150, -4, 0)
    plant.issue_material(flanges, -4)
    for index in range(2):
        plant.complete_operation(flanges, index, index - 4)
    plant.record_output(flanges, 150)

    hubs = plant.release_order(
        "FG-HA4", 200, -2, 3, sales_order_id=plant.find_sales_order_id("FG-HA4")
    )
    plant.issue_material(hubs, -2, line_count=2)
    plant.produce_lot(hubs, 96, 4, -1)
    plant.run_operation(hubs, 0, 205, good_qty=128, rejected_qty=4)
    plant.record_output(hubs, 32)

    shafts = plant.release_order("FG-AS9", 120, -3, 2, due_date=get_relative_date(-1))
    plant.issue_material(shafts, -3, line_count=1)
    plant.complete_operation(shafts, 0, -2)
    plant.run_operation(shafts, 1, 140, good_qty=34, rejected_qty=1)

    drums = plant.release_order("FG-BD180", 160, 0, 2)
    plant.issue_material(drums, -1)
    operation_id = plant.run_operation(drums, 0, 95, good_qty=22)
    pause = schemas.OperationPause(reason="Tool change")
    shop_floor.pause_operation(plant.context, drums.id, operation_id, pause)

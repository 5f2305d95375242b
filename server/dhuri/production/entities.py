from sqlmodel import col

from dhuri.core.entities import Entity, History, register_entity
from dhuri.production.models import (
    Bom,
    BomByProduct,
    BomLine,
    BomOperation,
    OperationCount,
    OperationTimeLog,
    WorkOrder,
    WorkOrderByProduct,
    WorkOrderMaterial,
    WorkOrderOperation,
)
from dhuri.production.permissions import BOM_VIEW, WORK_ORDER_VIEW
from dhuri.production.statuses import OPEN_STATUSES

BOMS = register_entity(
    Entity(
        Bom,
        "BOM",
        [BOM_VIEW],
        children={"lines": BomLine, "by_products": BomByProduct, "operations": BomOperation},
    )
)
WORK_ORDERS = register_entity(
    Entity(
        WorkOrder,
        "work order",
        [WORK_ORDER_VIEW],
        children={
            "materials": WorkOrderMaterial,
            "by_products": WorkOrderByProduct,
            "operations": WorkOrderOperation,
        },
        history=History(is_open=col(WorkOrder.status).in_(OPEN_STATUSES)),
    )
)
OPERATION_TIME_LOGS = register_entity(
    Entity(OperationTimeLog, "time log", [WORK_ORDER_VIEW], history=History())
)
OPERATION_COUNTS = register_entity(
    Entity(OperationCount, "shop floor count", [WORK_ORDER_VIEW], history=History())
)

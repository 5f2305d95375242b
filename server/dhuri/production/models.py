import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow
from dhuri.ledger.permissions import STOCK_VIEW_COST


class Bom(CompanyRow, table=True):
    """The quantities of its lines and by-products are for `output_qty` of the item."""

    __tablename__ = "boms"

    item_id: UUID = columns.reference_column("items")
    # Tells the BOMs of one item apart.
    name: str = columns.string_column(120)
    output_qty: Decimal = columns.quantity_column()
    # An item with no default BOM uses its oldest active one.
    is_default: bool = False
    notes: str = columns.string_column(500)
    archived: bool = False


class BomChild(ChildRow):
    parent_field = "bom_id"

    bom_id: UUID = columns.reference_column("boms")


class BomLine(BomChild, table=True):
    """A component. It is a sub-assembly when its item has a BOM."""

    __tablename__ = "bom_lines"

    item_id: UUID = columns.reference_column("items")
    qty: Decimal = columns.quantity_column()
    scrap_pct: Decimal = columns.percent_column()


class BomByProduct(BomChild, table=True):
    __tablename__ = "bom_by_products"
    restricted_fields = dict.fromkeys(["rate"], STOCK_VIEW_COST)

    item_id: UUID = columns.reference_column("items")
    qty: Decimal = columns.quantity_column()
    # The value of one unit, which is deducted from the cost of the main output.
    rate: Decimal = columns.rate_column()


class RateBasis(StrEnum):
    HOURLY = "hourly"
    PIECE = "piece"


class OperationDefinition(ChildRow):
    """The fields that a work order's operation copies from the BOM's."""

    process: str = columns.string_column(120)
    machine_id: UUID | None = columns.reference_column("machines")
    setup_minutes: Decimal = columns.quantity_column()
    # For one unit of output, whatever the BOM's `output_qty`. So is a piece rate.
    run_minutes: Decimal = columns.quantity_column()
    rate_basis: RateBasis = columns.enum_column(RateBasis, RateBasis.HOURLY)
    rate: Decimal = columns.rate_column()
    is_subcontracted: bool = False
    subcontractor_id: UUID | None = columns.reference_column("parties")
    # The time that a subcontracted operation takes.
    lead_time_days: int = 0


class BomOperation(BomChild, OperationDefinition, table=True):
    __tablename__ = "bom_operations"
    restricted_fields = dict.fromkeys(["rate"], STOCK_VIEW_COST)


class WorkOrderStatus(StrEnum):
    PLANNED = "planned"
    RELEASED = "released"
    IN_PROGRESS = "in_progress"
    QC = "qc"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class WorkOrder(CompanyRow, table=True):
    __tablename__ = "work_orders"
    __table_args__ = (
        Index(None, "company_id", "id"),
        Index(None, "company_id", "status"),
        Index(None, "company_id", "number"),
        Index(None, "sales_order_id"),
    )
    restricted_fields = dict.fromkeys(["output_value", "written_off_value"], STOCK_VIEW_COST)

    number: str = columns.string_column(16)
    status: WorkOrderStatus = columns.enum_column(WorkOrderStatus, WorkOrderStatus.PLANNED)
    branch_id: UUID = columns.reference_column("branches")
    # Supplies the components. It also receives the output unless `output_location_id` is set.
    location_id: UUID = columns.reference_column("locations")
    output_location_id: UUID | None = columns.reference_column("locations")
    bom_id: UUID = columns.reference_column("boms")
    bom_output_qty: Decimal = columns.quantity_column()
    item_id: UUID = columns.reference_column("items")
    item_name: str = columns.string_column(120)
    uom: str = columns.string_column(3)
    qty: Decimal = columns.quantity_column()
    # Runs each in-house operation for which the BOM names no machine of this branch.
    machine_id: UUID | None = columns.reference_column("machines")
    planned_start: datetime.date
    planned_end: datetime.date
    due_date: datetime.date | None = None
    sales_order_id: UUID | None = columns.uuid_column()
    sales_order_number: str = columns.string_column(40)
    sales_order_line_id: UUID | None = columns.uuid_column()
    batch_number: str = columns.string_column(40)
    expiry_date: datetime.date | None = None
    notes: str = columns.string_column(500)
    # The output so far. QC divides it into `produced_qty` and `rejected_qty`.
    recorded_qty: Decimal = columns.quantity_column()
    produced_qty: Decimal = columns.quantity_column()
    rejected_qty: Decimal = columns.quantity_column()
    output_value: Decimal = columns.money_column()
    written_off_value: Decimal = columns.money_column()
    # When the order last entered status QC.
    production_ended_at: datetime.datetime | None = columns.optional_timestamp_column()
    closing_reason: str = columns.string_column(500)
    closed_at: datetime.datetime | None = columns.optional_timestamp_column()
    custom: dict[str, str] = columns.json_column(dict)

    @property
    def inspected_qty(self) -> Decimal:
        return self.produced_qty + self.rejected_qty

    @property
    def uninspected_qty(self) -> Decimal:
        return self.recorded_qty - self.inspected_qty


class WorkOrderChild(ChildRow):
    parent_field = "work_order_id"

    work_order_id: UUID = columns.reference_column("work_orders")


class WorkOrderItemLine(WorkOrderChild):
    item_id: UUID = columns.reference_column("items")
    item_name: str = columns.string_column(120)
    uom: str = columns.string_column(3)
    # For the order's `bom_output_qty`.
    bom_qty: Decimal = columns.quantity_column()


class WorkOrderMaterial(WorkOrderItemLine, table=True):
    __tablename__ = "work_order_materials"
    restricted_fields = dict.fromkeys(["planned_cost", "cost"], STOCK_VIEW_COST)

    scrap_pct: Decimal = columns.percent_column()
    required_qty: Decimal = columns.quantity_column()
    # Everything that left a store for the order, less returns. `cost` is its value.
    issued_qty: Decimal = columns.quantity_column()
    # Used by output that awaits QC, and consumed when that output is inspected.
    pending_qty: Decimal = columns.quantity_column()
    consumed_qty: Decimal = columns.quantity_column()
    planned_cost: Decimal = columns.money_column()
    cost: Decimal = columns.money_column()


class WorkOrderByProduct(WorkOrderItemLine, table=True):
    __tablename__ = "work_order_by_products"
    restricted_fields = dict.fromkeys(["rate", "value"], STOCK_VIEW_COST)

    rate: Decimal = columns.rate_column()
    expected_qty: Decimal = columns.quantity_column()
    received_qty: Decimal = columns.quantity_column()
    value: Decimal = columns.money_column()


class OperationStatus(StrEnum):
    PENDING = "pending"
    RUNNING = "running"
    PAUSED = "paused"
    FINISHED = "finished"


class WorkOrderOperation(WorkOrderChild, OperationDefinition, table=True):
    __tablename__ = "work_order_operations"
    restricted_fields = dict.fromkeys(
        ["rate", "planned_cost", "cost", "job_card_cost", "absorbed_cost"], STOCK_VIEW_COST
    )

    planned_minutes: Decimal = columns.quantity_column()
    scheduled_start: datetime.datetime | None = columns.optional_timestamp_column()
    scheduled_end: datetime.datetime | None = columns.optional_timestamp_column()
    status: OperationStatus = columns.enum_column(OperationStatus, OperationStatus.PENDING)
    status_changed_at: datetime.datetime | None = columns.optional_timestamp_column()
    # A start that synced after the order closed. It leaves `status` unchanged.
    late_run_started_at: datetime.datetime | None = columns.optional_timestamp_column()
    # The user who last started it.
    operator_id: UUID | None = columns.uuid_column()
    pause_reason: str = columns.string_column(500)
    # The sum of its time logs, which excludes a run that has not ended.
    actual_minutes: Decimal = columns.quantity_column()
    good_qty: Decimal = columns.quantity_column()
    rejected_qty: Decimal = columns.quantity_column()
    planned_cost: Decimal = columns.money_column()
    cost: Decimal = columns.money_column()
    # True while its counts come from job cards, which excludes counting it on the shop floor.
    has_job_card: bool = False
    open_job_card_count: int = 0
    # None until a job card reports a cost, which then replaces `rate`.
    job_card_cost: Decimal | None = columns.money_column(default=None)
    # The part of `cost` that has been added to stock or written off.
    absorbed_cost: Decimal = columns.money_column()


class ShopFloorEntry(CompanyRow):
    is_immutable = True

    branch_id: UUID = columns.uuid_column()
    work_order_id: UUID = columns.reference_column("work_orders")
    operation_id: UUID = columns.reference_column("work_order_operations")
    machine_id: UUID | None = columns.reference_column("machines")
    user_id: UUID | None = columns.reference_column("users")
    date: datetime.date


class OperationTimeLog(ShopFloorEntry, table=True):
    """One run of an operation, written when it ends. `user_id` and `date` are of its start."""

    __tablename__ = "operation_time_logs"
    __table_args__ = (Index(None, "company_id", "started_at"), Index(None, "company_id", "date"))

    started_at: datetime.datetime = columns.timestamp_column()
    ended_at: datetime.datetime = columns.timestamp_column()
    minutes: Decimal = columns.quantity_column()
    pause_reason: str = columns.string_column(500)


class OperationCount(ShopFloorEntry, table=True):
    """Pieces counted at an operation. A negative quantity corrects an earlier count."""

    __tablename__ = "operation_counts"
    __table_args__ = (Index(None, "company_id", "at"), Index(None, "company_id", "date"))

    good_qty: Decimal = columns.quantity_column()
    rejected_qty: Decimal = columns.quantity_column()
    at: datetime.datetime = columns.timestamp_column()

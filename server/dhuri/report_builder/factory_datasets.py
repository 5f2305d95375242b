from dhuri.inventory.models import Item, StockBalance, StockCount, StockLayer, StockMove
from dhuri.job_work.models import (
    JobCard,
    JobChallan,
    JobConsumption,
    JobMaterialLine,
    JobReturnLine,
    ProcessRate,
)
from dhuri.maintenance.models import Breakdown, Machine, MaintenanceLog, MaintenanceTask
from dhuri.production.models import (
    BomLine,
    BomOperation,
    OperationCount,
    OperationTimeLog,
    WorkOrder,
    WorkOrderByProduct,
    WorkOrderMaterial,
    WorkOrderOperation,
)
from dhuri.quality.models import QcInspection
from dhuri.report_builder.fields import Dataset
from dhuri.warehouse.models import Bin

STOCK_DATASETS = (
    Dataset(
        Item,
        "Items",
        "name sku uom sale_rate",
        "barcode hsn gst_rate gst_treatment purchase_rate latest_cost reorder_level "
        "lead_time_days preferred_supplier is_manufactured is_service is_batch_tracked archived",
        ref_type="item",
    ),
    Dataset(
        StockBalance,
        "Item stock by location",
        "item sku location qty",
        "unit value branch location_type barcode item_hsn counted_at needs_recount",
    ),
    Dataset(
        StockLayer,
        "Stock by receipt and batch",
        "item location received_at qty_remaining",
        "sku unit batch_number expiry_date branch location_type",
    ),
    Dataset(
        StockMove,
        "Stock movements",
        "date item location qty",
        "sku unit unit_cost value batch_number ref_number narration branch location_type",
        period_key="date",
    ),
    Dataset(
        StockCount,
        "Stock counts",
        "counted_at item counted_qty difference_qty",
        "sku unit location branch batch_number difference_value",
        period_key="counted_at",
    ),
    Dataset(Bin, "Bins", "item location label", "sku branch"),
)

PRODUCTION_DATASETS = (
    Dataset(
        WorkOrder,
        "Work orders",
        "number item status qty",
        "sku uom produced_qty rejected_qty output_value written_off_value planned_start "
        "planned_end due_date closed_at machine location branch sales_order_number batch_number",
        ref_type="work_order",
    ),
    Dataset(
        WorkOrderMaterial,
        "Work order materials",
        "number item required_qty issued_qty",
        "sku uom consumed_qty scrap_pct planned_cost cost",
        "number finished_item status planned_start branch",
        ref_type="work_order",
    ),
    Dataset(
        WorkOrderOperation,
        "Work order operations",
        "number process status actual_minutes",
        "machine subcontractor planned_minutes good_qty rejected_qty planned_cost cost",
        "number finished_item planned_start branch",
        ref_type="work_order",
    ),
    Dataset(
        WorkOrderByProduct,
        "Work order by-products",
        "number item expected_qty received_qty",
        "sku uom rate value",
        "number finished_item status planned_start branch",
        ref_type="work_order",
    ),
    Dataset(
        BomLine,
        "BOM components",
        "finished_item item qty scrap_pct",
        "sku unit",
        "finished_item name is_default archived",
        ref_type="bom",
    ),
    Dataset(
        BomOperation,
        "BOM operations",
        "finished_item process machine run_minutes",
        "setup_minutes rate_basis rate subcontractor",
        "finished_item name is_default archived",
        ref_type="bom",
    ),
    Dataset(
        OperationCount,
        "Shop floor counts",
        "date machine good_qty rejected_qty",
        "work_order entered_by branch",
        period_key="date",
    ),
    Dataset(
        OperationTimeLog,
        "Shop floor time",
        "date machine entered_by minutes",
        "work_order pause_reason branch",
        period_key="date",
    ),
    Dataset(
        QcInspection,
        "QC inspections",
        "at item accepted_qty rejected_qty",
        "sku unit ref_type ref_number notes entered_by branch",
        ref_type="qc_inspection",
        period_key="at",
        conditions=(~QcInspection.__table__.c.is_reversed,),
    ),
    Dataset(
        Machine,
        "Machines",
        "name location working_hours",
        "branch hourly_rate archived",
        ref_type="machine",
    ),
    Dataset(
        MaintenanceTask,
        "Maintenance tasks",
        "title machine next_due",
        "interval_days duration_minutes last_done branch archived",
        ref_type="maintenance_task",
    ),
    Dataset(
        MaintenanceLog, "Maintenance done", "date title machine", "due_date notes entered_by branch"
    ),
    Dataset(
        Breakdown,
        "Breakdowns",
        "started_at machine description downtime_minutes",
        "ended_at repair_notes entered_by branch",
    ),
)

JOB_CARD_KEYS = "number date direction status party process branch"
JOB_WORK_DATASETS = (
    Dataset(
        JobCard,
        "Job cards",
        "number party process status received_qty",
        "date direction due_date closed_on rate_per_unit rejected_qty cost billed_qty billed_cost "
        "material_cost written_off_value work_order_number goods_type branch",
        ref_type="job_card",
    ),
    Dataset(
        JobMaterialLine,
        "Job work material",
        "number party item qty settled_qty",
        "sku uom batch_number taxable_value original_challan_number return_by",
        JOB_CARD_KEYS,
        ref_type="job_card",
    ),
    Dataset(
        JobReturnLine,
        "Job work returns",
        "number party item qty rejected_qty",
        "sku uom batch_number consumed_qty unprocessed_qty loss_qty scrap_qty cost",
        JOB_CARD_KEYS,
        ref_type="job_card",
    ),
    Dataset(
        JobChallan,
        "Job work challans",
        "date number party kind",
        "party_challan_number party_challan_date vehicle_number eway_bill_number is_reversed",
        "direction party process branch",
        ref_type="job_card",
    ),
    Dataset(
        JobConsumption,
        "Own material used on jobs",
        "date number party item qty",
        "sku uom batch_number value",
        "number party process branch",
        ref_type="job_card",
    ),
    Dataset(ProcessRate, "Process rates", "party process rate"),
)

"""Create the tables of dhuri.production."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "boms",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("output_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("notes", sa.String(500), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_boms_item_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_boms_company_id_revision"), "boms", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "bom_by_products",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("bom_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.ForeignKeyConstraint(["bom_id"], ["boms.id"], name=op.f("fk_bom_by_products_bom_id")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_bom_by_products_item_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "bom_lines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("bom_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("scrap_pct", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.ForeignKeyConstraint(["bom_id"], ["boms.id"], name=op.f("fk_bom_lines_bom_id")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_bom_lines_item_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "bom_operations",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("process", sa.String(120), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=True),
        sa.Column("setup_minutes", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("run_minutes", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rate_basis", sa.String(32), nullable=False),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("is_subcontracted", sa.Boolean(), nullable=False),
        sa.Column("subcontractor_id", sa.BINARY(16), nullable=True),
        sa.Column("lead_time_days", sa.Integer(), nullable=False),
        sa.Column("bom_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(["bom_id"], ["boms.id"], name=op.f("fk_bom_operations_bom_id")),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_bom_operations_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["subcontractor_id"], ["parties.id"], name=op.f("fk_bom_operations_subcontractor_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "work_orders",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.String(16), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("output_location_id", sa.BINARY(16), nullable=True),
        sa.Column("bom_id", sa.BINARY(16), nullable=False),
        sa.Column("bom_output_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("item_name", sa.String(120), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=True),
        sa.Column("planned_start", sa.Date(), nullable=False),
        sa.Column("planned_end", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("sales_order_id", sa.BINARY(16), nullable=True),
        sa.Column("sales_order_number", sa.String(40), nullable=False),
        sa.Column("sales_order_line_id", sa.BINARY(16), nullable=True),
        sa.Column("batch_number", sa.String(40), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.String(500), nullable=False),
        sa.Column("recorded_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("produced_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rejected_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("output_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("written_off_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("production_ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("closing_reason", sa.String(500), nullable=False),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("custom", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(["bom_id"], ["boms.id"], name=op.f("fk_work_orders_bom_id")),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_work_orders_branch_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_work_orders_item_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_work_orders_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_work_orders_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["output_location_id"], ["locations.id"], name=op.f("fk_work_orders_output_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_work_orders_company_id_number"),
        "work_orders",
        ["company_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_company_id_revision"),
        "work_orders",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_company_id_status"),
        "work_orders",
        ["company_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_sales_order_id"), "work_orders", ["sales_order_id"], unique=False
    )
    op.create_table(
        "work_order_by_products",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("work_order_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("item_name", sa.String(120), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("bom_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("expected_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("received_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_work_order_by_products_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"],
            ["work_orders.id"],
            name=op.f("fk_work_order_by_products_work_order_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "work_order_materials",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("work_order_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("item_name", sa.String(120), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("bom_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("scrap_pct", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("required_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("issued_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("pending_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("consumed_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("planned_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_work_order_materials_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"],
            ["work_orders.id"],
            name=op.f("fk_work_order_materials_work_order_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "work_order_operations",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("process", sa.String(120), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=True),
        sa.Column("setup_minutes", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("run_minutes", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rate_basis", sa.String(32), nullable=False),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("is_subcontracted", sa.Boolean(), nullable=False),
        sa.Column("subcontractor_id", sa.BINARY(16), nullable=True),
        sa.Column("lead_time_days", sa.Integer(), nullable=False),
        sa.Column("work_order_id", sa.BINARY(16), nullable=False),
        sa.Column("planned_minutes", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("scheduled_start", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("scheduled_end", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("status_changed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("late_run_started_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("operator_id", sa.BINARY(16), nullable=True),
        sa.Column("pause_reason", sa.String(500), nullable=False),
        sa.Column("actual_minutes", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("good_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rejected_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("planned_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("has_job_card", sa.Boolean(), nullable=False),
        sa.Column("open_job_card_count", sa.Integer(), nullable=False),
        sa.Column("job_card_cost", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("absorbed_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_work_order_operations_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["subcontractor_id"],
            ["parties.id"],
            name=op.f("fk_work_order_operations_subcontractor_id"),
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"],
            ["work_orders.id"],
            name=op.f("fk_work_order_operations_work_order_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "operation_counts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("work_order_id", sa.BINARY(16), nullable=False),
        sa.Column("operation_id", sa.BINARY(16), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=True),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("good_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rejected_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_operation_counts_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["work_order_operations.id"],
            name=op.f("fk_operation_counts_operation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_operation_counts_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_operation_counts_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_operation_counts_company_id_date"),
        "operation_counts",
        ["company_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_operation_counts_company_id_revision"),
        "operation_counts",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "operation_time_logs",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("work_order_id", sa.BINARY(16), nullable=False),
        sa.Column("operation_id", sa.BINARY(16), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=True),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("minutes", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("pause_reason", sa.String(500), nullable=False),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_operation_time_logs_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["work_order_operations.id"],
            name=op.f("fk_operation_time_logs_operation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_operation_time_logs_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_operation_time_logs_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_operation_time_logs_company_id_date"),
        "operation_time_logs",
        ["company_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_operation_time_logs_company_id_revision"),
        "operation_time_logs",
        ["company_id", "revision"],
        unique=False,
    )

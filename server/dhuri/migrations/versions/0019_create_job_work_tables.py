"""Create the tables of dhuri.job_work."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "return_limits",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("goods_type", sa.String(32), nullable=False),
        sa.Column("month_count", sa.Integer(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id",
            "goods_type",
            "effective_from",
            name=op.f("uq_return_limits_company_id_goods_type_effective_from"),
        ),
    )
    op.create_index(
        op.f("ix_return_limits_company_id_revision"),
        "return_limits",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "process_rates",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("process", sa.String(120), nullable=False),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.ForeignKeyConstraint(
            ["party_id"], ["parties.id"], name=op.f("fk_process_rates_party_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("party_id", "process", name=op.f("uq_process_rates_party_id_process")),
    )
    op.create_index(
        op.f("ix_process_rates_company_id_revision"),
        "process_rates",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "job_cards",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.String(16), nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("party_name", sa.String(120), nullable=False),
        sa.Column("subcontractor_id", sa.BINARY(16), nullable=True),
        sa.Column("customer_id", sa.BINARY(16), nullable=True),
        sa.Column("process", sa.String(120), nullable=False),
        sa.Column("rate_per_unit", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("gst_rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("goods_type", sa.String(32), nullable=False),
        sa.Column("work_order_id", sa.BINARY(16), nullable=True),
        sa.Column("work_order_number", sa.String(16), nullable=False),
        sa.Column("operation_id", sa.BINARY(16), nullable=True),
        sa.Column("notes", sa.String(500), nullable=False),
        sa.Column("received_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rejected_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("billed_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("billed_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("material_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("written_off_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("closed_on", sa.Date(), nullable=True),
        sa.Column("closing_reason", sa.String(500), nullable=False),
        sa.Column("custom", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_job_cards_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["parties.id"], name=op.f("fk_job_cards_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_job_cards_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"], ["work_order_operations.id"], name=op.f("fk_job_cards_operation_id")
        ),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_job_cards_party_id")),
        sa.ForeignKeyConstraint(
            ["subcontractor_id"], ["parties.id"], name=op.f("fk_job_cards_subcontractor_id")
        ),
        sa.ForeignKeyConstraint(
            ["work_order_id"], ["work_orders.id"], name=op.f("fk_job_cards_work_order_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_job_cards_company_id_revision"),
        "job_cards",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_job_cards_company_id_status"), "job_cards", ["company_id", "status"], unique=False
    )
    op.create_table(
        "job_billings",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("job_card_id", sa.BINARY(16), nullable=False),
        sa.Column("document_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("allocations", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_job_billings_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_card_id"], ["job_cards.id"], name=op.f("fk_job_billings_job_card_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "job_challans",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("job_card_id", sa.BINARY(16), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("is_issued", sa.Boolean(), nullable=False),
        sa.Column("number", sa.String(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("branch_gstin", sa.String(15), nullable=True),
        sa.Column("party_gstin", sa.String(15), nullable=True),
        sa.Column("party_state_code", sa.String(2), nullable=False),
        sa.Column("party_challan_number", sa.String(40), nullable=False),
        sa.Column("party_challan_date", sa.Date(), nullable=True),
        sa.Column("vehicle_number", sa.String(40), nullable=False),
        sa.Column("notes", sa.String(500), nullable=False),
        sa.Column("linked_card_id", sa.BINARY(16), nullable=True),
        sa.Column("linked_party_id", sa.BINARY(16), nullable=True),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("reversal_reason", sa.String(500), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_card_id"], ["job_cards.id"], name=op.f("fk_job_challans_job_card_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_job_challans_company_id_date"),
        "job_challans",
        ["company_id", "date"],
        unique=False,
    )
    op.create_table(
        "job_consumptions",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("job_card_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("item_name", sa.String(120), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("batch_number", sa.String(40), nullable=False),
        sa.Column("value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_job_consumptions_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_card_id"], ["job_cards.id"], name=op.f("fk_job_consumptions_job_card_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "job_material_lines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("job_card_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("item_name", sa.String(120), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("batch_number", sa.String(40), nullable=False),
        sa.Column("challan_id", sa.BINARY(16), nullable=False),
        sa.Column("taxable_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("gst_rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("settled_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("original_challan_number", sa.String(40), nullable=False),
        sa.Column("original_challan_date", sa.Date(), nullable=False),
        sa.Column("return_by", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["challan_id"], ["job_challans.id"], name=op.f("fk_job_material_lines_challan_id")
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_job_material_lines_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_card_id"], ["job_cards.id"], name=op.f("fk_job_material_lines_job_card_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "job_return_lines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("job_card_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("item_name", sa.String(120), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("batch_number", sa.String(40), nullable=False),
        sa.Column("challan_id", sa.BINARY(16), nullable=False),
        sa.Column("rejected_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("source_item_id", sa.BINARY(16), nullable=False),
        sa.Column("source_item_name", sa.String(120), nullable=False),
        sa.Column("source_uom", sa.String(3), nullable=False),
        sa.Column("consumed_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("unprocessed_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("loss_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("scrap_item_id", sa.BINARY(16), nullable=True),
        sa.Column("scrap_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("settlements", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("taxable_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("billed_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["challan_id"], ["job_challans.id"], name=op.f("fk_job_return_lines_challan_id")
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_job_return_lines_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_card_id"], ["job_cards.id"], name=op.f("fk_job_return_lines_job_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["scrap_item_id"], ["items.id"], name=op.f("fk_job_return_lines_scrap_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["source_item_id"], ["items.id"], name=op.f("fk_job_return_lines_source_item_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )

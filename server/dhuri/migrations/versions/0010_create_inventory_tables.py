"""Create the tables of dhuri.inventory."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "stock_month_totals",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("counterpart_location_id", sa.BINARY(16), nullable=False),
        sa.Column("in_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("out_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id",
            "item_id",
            "month",
            "location_id",
            "counterpart_location_id",
            name="uq_stock_month_totals_key",
        ),
    )
    op.create_index(
        op.f("ix_stock_month_totals_company_id_revision"),
        "stock_month_totals",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        "ix_stock_month_totals_covering",
        "stock_month_totals",
        [
            "company_id",
            "item_id",
            "month",
            "location_id",
            "counterpart_location_id",
            "in_qty",
            "out_qty",
            "value",
        ],
        unique=False,
    )
    op.create_table(
        "items",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("sku", sa.String(40), nullable=False),
        sa.Column("barcode", sa.String(64), nullable=True),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("alternate_units", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("gst_rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("gst_treatment", sa.String(32), nullable=False),
        sa.Column("sale_rate", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.Column("purchase_rate", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.Column("latest_cost", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("has_default_cost", sa.Boolean(), nullable=False),
        sa.Column("reorder_level", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("lead_time_days", sa.Integer(), nullable=False),
        sa.Column("preferred_supplier_id", sa.BINARY(16), nullable=True),
        sa.Column("is_manufactured", sa.Boolean(), nullable=False),
        sa.Column("is_service", sa.Boolean(), nullable=False),
        sa.Column("is_batch_tracked", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("custom", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["preferred_supplier_id"], ["parties.id"], name=op.f("fk_items_preferred_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "barcode", name=op.f("uq_items_company_id_barcode")),
        sa.UniqueConstraint("company_id", "sku", name=op.f("uq_items_company_id_sku")),
    )
    op.create_index(op.f("ix_items_company_id_name"), "items", ["company_id", "name"], unique=False)
    op.create_index(
        op.f("ix_items_company_id_revision"), "items", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "stock_balances",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("holder_id", sa.BINARY(16), nullable=True),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("counted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("needs_recount", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stock_balances_item_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_stock_balances_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_stock_balances_company_id_revision"),
        "stock_balances",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_balances_holder_id"), "stock_balances", ["holder_id"], unique=False
    )
    op.create_table(
        "stock_counts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("location_count_id", sa.BINARY(16), nullable=True),
        sa.Column("batch_number", sa.String(40), nullable=True),
        sa.Column("counted_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("counted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("difference_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("difference_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stock_counts_item_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_stock_counts_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_stock_counts_company_id_revision"),
        "stock_counts",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_counts_location_count_id"),
        "stock_counts",
        ["location_count_id"],
        unique=False,
    )
    op.create_table(
        "stock_moves",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("holder_id", sa.BINARY(16), nullable=True),
        sa.Column("client_op_id", sa.BINARY(16), nullable=True),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("batch_number", sa.String(40), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("counterpart_location_id", sa.BINARY(16), nullable=True),
        sa.Column("ref_type", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=False),
        sa.Column("ref_line_id", sa.BINARY(16), nullable=True),
        sa.Column("ref_number", sa.String(40), nullable=False),
        sa.Column("narration", sa.String(500), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stock_moves_item_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_stock_moves_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_stock_moves_company_id_at"), "stock_moves", ["company_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_stock_moves_company_id_date"), "stock_moves", ["company_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_stock_moves_company_id_revision"),
        "stock_moves",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_moves_item_id_at"), "stock_moves", ["item_id", "at"], unique=False
    )
    op.create_index(op.f("ix_stock_moves_ref_id"), "stock_moves", ["ref_id"], unique=False)
    op.create_table(
        "stock_layers",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("holder_id", sa.BINARY(16), nullable=True),
        sa.Column("balance_id", sa.BINARY(16), nullable=False),
        sa.Column("qty_remaining", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("value_remaining", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("batch_number", sa.String(40), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["balance_id"], ["stock_balances.id"], name=op.f("fk_stock_layers_balance_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stock_layers_item_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_stock_layers_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_stock_layers_company_id_revision"),
        "stock_layers",
        ["company_id", "revision"],
        unique=False,
    )

"""Create the tables of dhuri.documents."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "trade_entries",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("document_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_trade_entries_company_id_revision"),
        "trade_entries",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trade_entries_company_id_side_date"),
        "trade_entries",
        ["company_id", "side", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trade_entries_document_id"), "trade_entries", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_trade_entries_item_id_date"), "trade_entries", ["item_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_trade_entries_party_id_date"), "trade_entries", ["party_id", "date"], unique=False
    )
    op.create_table(
        "trade_month_totals",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("dimension", sa.String(32), nullable=False),
        sa.Column("key_id", sa.BINARY(16), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id",
            "side",
            "dimension",
            "key_id",
            "month",
            "branch_id",
            name="uq_trade_month_totals_key",
        ),
    )
    op.create_index(
        op.f("ix_trade_month_totals_company_id_revision"),
        "trade_month_totals",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        "ix_trade_month_totals_covering",
        "trade_month_totals",
        [
            "company_id",
            "side",
            "dimension",
            "key_id",
            "month",
            "branch_id",
            "qty",
            "amount",
            "cost",
        ],
        unique=False,
    )
    op.create_table(
        "last_rates",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("discount_pct", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("document_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_last_rates_branch_id")
        ),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_last_rates_party_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_last_rates_company_id_revision"),
        "last_rates",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "sales_day_totals",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("invoice_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_sales_day_totals_branch_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_sales_day_totals_company_id_revision"),
        "sales_day_totals",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "workflows",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("doc_kind", sa.String(32), nullable=False),
        sa.Column("approve_above", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("approver_role_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(
            ["approver_role_id"], ["roles.id"], name=op.f("fk_workflows_approver_role_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_workflows_company_id_revision"),
        "workflows",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("number", sa.String(40), nullable=False),
        sa.Column("has_series_number", sa.Boolean(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("promised_date", sa.Date(), nullable=True),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_gstin", sa.String(15), nullable=True),
        sa.Column("from_location_id", sa.BINARY(16), nullable=True),
        sa.Column("to_location_id", sa.BINARY(16), nullable=True),
        sa.Column("to_branch_id", sa.BINARY(16), nullable=True),
        sa.Column("party_id", sa.BINARY(16), nullable=True),
        sa.Column("party_name", sa.String(120), nullable=False),
        sa.Column("party_gstin", sa.String(15), nullable=True),
        sa.Column("party_state_code", sa.String(2), nullable=False),
        sa.Column("gst_category", sa.String(32), nullable=False),
        sa.Column("billing_address", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("shipping_address", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("place_of_supply", sa.String(2), nullable=False),
        sa.Column("destination_country", sa.String(120), nullable=False),
        sa.Column("is_inter_state", sa.Boolean(), nullable=False),
        sa.Column("is_tax_inclusive", sa.Boolean(), nullable=False),
        sa.Column("is_reverse_charge", sa.Boolean(), nullable=False),
        sa.Column("is_under_lut", sa.Boolean(), nullable=False),
        sa.Column("is_stock_return", sa.Boolean(), nullable=False),
        sa.Column("is_opening", sa.Boolean(), nullable=False),
        sa.Column("is_closed_short", sa.Boolean(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("sgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("igst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("round_off", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tds", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("settled_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("applied_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("source_doc_id", sa.BINARY(16), nullable=True),
        sa.Column("origin_type", sa.String(40), nullable=False),
        sa.Column("origin_id", sa.BINARY(16), nullable=True),
        sa.Column("lead_id", sa.BINARY(16), nullable=True),
        sa.Column("salesperson_id", sa.BINARY(16), nullable=True),
        sa.Column("created_by_id", sa.BINARY(16), nullable=True),
        sa.Column("approver_role_id", sa.BINARY(16), nullable=True),
        sa.Column("next_approver_role_ids", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("order_reference", sa.String(120), nullable=False),
        sa.Column("supplier_bill_number", sa.String(40), nullable=False),
        sa.Column("supplier_bill_date", sa.Date(), nullable=True),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("notes", sa.String(500), nullable=False),
        sa.Column("transport", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("shipping_bill", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("eway_bill_number", sa.String(14), nullable=False),
        sa.Column("eway_bill_date", sa.Date(), nullable=True),
        sa.Column("irn", sa.String(64), nullable=False),
        sa.Column("irn_ack_number", sa.String(40), nullable=False),
        sa.Column("irn_ack_date", sa.Date(), nullable=True),
        sa.Column("signed_qr", sa.Text(), nullable=False),
        sa.Column("custom", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_documents_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_location_id"], ["locations.id"], name=op.f("fk_documents_from_location_id")
        ),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_documents_lead_id")),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_documents_party_id")),
        sa.ForeignKeyConstraint(
            ["salesperson_id"], ["users.id"], name=op.f("fk_documents_salesperson_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_branch_id"], ["branches.id"], name=op.f("fk_documents_to_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_location_id"], ["locations.id"], name=op.f("fk_documents_to_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_documents_company_id_kind_date"),
        "documents",
        ["company_id", "kind", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_company_id_revision"),
        "documents",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_company_id_status_kind"),
        "documents",
        ["company_id", "status", "kind"],
        unique=False,
    )
    op.create_index(op.f("ix_documents_origin_id"), "documents", ["origin_id"], unique=False)
    op.create_index(
        op.f("ix_documents_party_id_supplier_bill_number"),
        "documents",
        ["party_id", "supplier_bill_number"],
        unique=False,
    )
    op.create_index(
        "ix_documents_tax_covering",
        "documents",
        [
            "company_id",
            "kind",
            "date",
            "status",
            "branch_id",
            "branch_gstin",
            "party_id",
            "party_gstin",
            "is_opening",
            "is_reverse_charge",
            "subtotal",
            "igst",
            "cgst",
            "sgst",
        ],
        unique=False,
    )
    op.create_table(
        "document_events",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("document_id", sa.BINARY(16), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("role_id", sa.BINARY(16), nullable=True),
        sa.Column("reason", sa.String(500), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_document_events_document_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "document_lines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("document_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=True),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("description", sa.String(500), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("is_service", sa.Boolean(), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("unit_ratio", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("base_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("batch_number", sa.String(40), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("discount_pct", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("gst_rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("gst_treatment", sa.String(32), nullable=False),
        sa.Column("taxable", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("sgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("igst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("source_document_id", sa.BINARY(16), nullable=True),
        sa.Column("source_line_id", sa.BINARY(16), nullable=True),
        sa.Column("converted_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("delivered_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("billed_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("adjusted_taxable", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("cleared_value", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_document_lines_document_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_document_lines_item_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_document_lines_source_document_id"),
        "document_lines",
        ["source_document_id"],
        unique=False,
    )
    op.create_index(
        "ix_document_lines_tax_covering",
        "document_lines",
        [
            "document_id",
            "id",
            "item_id",
            "source_document_id",
            "hsn",
            "uom",
            "name",
            "is_service",
            "gst_rate",
            "gst_treatment",
            "qty",
            "taxable",
            "igst",
            "cgst",
            "sgst",
            "tax",
        ],
        unique=False,
    )

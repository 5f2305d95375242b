"""Create the tables of dhuri.gst_returns."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_table(
        "gst_settings",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("large_invoice_limit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("eway_bill_limit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("state_eway_bill_limits", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("hsn_digit_count", sa.Integer(), nullable=False),
        sa.Column("is_e_invoice_required", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "effective_from", name=op.f("uq_gst_settings_company_id_effective_from")
        ),
    )
    op.create_index(
        op.f("ix_gst_settings_company_id_revision"),
        "gst_settings",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "gstr2b_imports",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("gstin", sa.String(15), nullable=False),
        sa.Column("month_start", sa.Date(), nullable=False),
        sa.Column("generated_on", sa.Date(), nullable=False),
        sa.Column("file_name", sa.String(120), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("skipped_sections", sa.JSON(none_as_null=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id",
            "gstin",
            "month_start",
            name=op.f("uq_gstr2b_imports_company_id_gstin_month_start"),
        ),
    )
    op.create_index(
        op.f("ix_gstr2b_imports_company_id_revision"),
        "gstr2b_imports",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "gstr2b_rows",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("import_id", sa.BINARY(16), nullable=False),
        sa.Column("gstin", sa.String(15), nullable=False),
        sa.Column("month_start", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("supplier_gstin", sa.String(15), nullable=False),
        sa.Column("supplier_name", sa.String(120), nullable=False),
        sa.Column("bill_number", sa.String(40), nullable=False),
        sa.Column("bill_date", sa.Date(), nullable=False),
        sa.Column("original_number", sa.String(40), nullable=False),
        sa.Column("original_date", sa.Date(), nullable=True),
        sa.Column("place_of_supply", sa.String(2), nullable=False),
        sa.Column("is_reverse_charge", sa.Boolean(), nullable=False),
        sa.Column("has_input_credit", sa.Boolean(), nullable=False),
        sa.Column("taxable", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("igst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("sgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"], ["gstr2b_imports.id"], name=op.f("fk_gstr2b_rows_import_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_gstr2b_rows_company_id_gstin_month_start"),
        "gstr2b_rows",
        ["company_id", "gstin", "month_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_gstr2b_rows_company_id_revision"),
        "gstr2b_rows",
        ["company_id", "revision"],
        unique=False,
    )

"""Create tax_month_totals, and fill it from the issued documents."""

import sqlalchemy as sa
from alembic import op

revision = "0036"
down_revision = "0035"

KEY = (
    *("company_id", "branch_gstin", "kind", "month", "branch_id"),
    *("is_registered", "is_stock_return", "is_under_lut", "is_reverse_charge"),
    *("hsn", "uom", "gst_rate", "is_service"),
)
BACKFILL = f"""
INSERT INTO tax_month_totals ({", ".join(KEY)}, id, revision, name, qty, taxable, igst, cgst, sgst)
SELECT header.company_id, branch_gstin, kind, SUBDATE(date, DAYOFMONTH(date) - 1), branch_id,
    party_gstin IS NOT NULL
        AND NOT (place_of_supply = '96' OR gst_category = 'overseas' AND is_under_lut),
    is_stock_return, is_under_lut, is_reverse_charge, hsn, uom, gst_rate, is_service,
    MIN(line.id), MAX(header.revision), MIN(line.name),
    SUM(line.qty), SUM(line.taxable), SUM(line.igst), SUM(line.cgst), SUM(line.sgst)
FROM documents AS header
JOIN document_lines AS line ON line.document_id = header.id
WHERE (kind IN ('INVOICE', 'CREDIT_NOTE', 'PURCHASE_BILL', 'DEBIT_NOTE')
        OR kind = 'TRANSFER' AND party_gstin != branch_gstin)
    AND status IN ('approved', 'partially_done', 'done')
    AND branch_gstin IS NOT NULL AND NOT is_opening
GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13
"""


def upgrade() -> None:
    op.create_table(
        "tax_month_totals",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_gstin", sa.String(15), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("is_registered", sa.Boolean(), nullable=False),
        sa.Column("is_stock_return", sa.Boolean(), nullable=False),
        sa.Column("is_under_lut", sa.Boolean(), nullable=False),
        sa.Column("is_reverse_charge", sa.Boolean(), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("uom", sa.String(3), nullable=False),
        sa.Column("gst_rate", sa.Numeric(7, 3), nullable=False),
        sa.Column("is_service", sa.Boolean(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("qty", sa.Numeric(18, 3), nullable=False),
        sa.Column("taxable", sa.Numeric(18, 2), nullable=False),
        sa.Column("igst", sa.Numeric(18, 2), nullable=False),
        sa.Column("cgst", sa.Numeric(18, 2), nullable=False),
        sa.Column("sgst", sa.Numeric(18, 2), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(*KEY, name="uq_tax_month_totals_key"),
        sa.Index(op.f("ix_tax_month_totals_company_id_revision"), "company_id", "revision"),
    )
    op.execute(BACKFILL)

"""Flag the bills and expenses that are in a stored GSTR-2B pair, and index the others."""

import sqlalchemy as sa
from alembic import op

revision = "0047"
down_revision = "0046"

INDEX_COLUMNS = {
    "documents": (
        "company_id branch_gstin has_gstr2b_pair kind date status is_opening branch_id "
        "party_gstin party_name supplier_bill_number supplier_bill_date igst cgst sgst"
    ),
    "expenses": (
        "company_id branch_gstin has_gstr2b_pair status date gst_rate has_input_credit branch_id "
        "supplier_gstin supplier_name supplier_bill_number supplier_bill_date igst cgst sgst"
    ),
}


def upgrade() -> None:
    for table_name, column_names in INDEX_COLUMNS.items():
        op.add_column(table_name, sa.Column("has_gstr2b_pair", sa.Boolean(), nullable=False))
        op.execute(
            f"UPDATE gstr2b_rows STRAIGHT_JOIN {table_name} AS bills "
            "ON bills.id = gstr2b_rows.book_id AND bills.company_id = gstr2b_rows.company_id "
            "SET bills.has_gstr2b_pair = TRUE"
        )
        op.create_index(op.f(f"ix_{table_name}_pair_covering"), table_name, column_names.split())
    op.drop_index(op.f("ix_gstr2b_rows_by_book_date"), "gstr2b_rows")
    op.drop_column("gstr2b_rows", "book_has_input_credit")

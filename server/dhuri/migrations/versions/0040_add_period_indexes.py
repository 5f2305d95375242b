"""Add the indexes from which reports read a short period."""

from alembic import op

revision = "0040"
down_revision = "0039"

# Each is a table, and the columns that follow company_id.
INDEXES = {
    "ix_job_cards_company_id_date": "job_cards date",
    "ix_stock_month_totals_by_month": (
        "stock_month_totals month item_id location_id counterpart_location_id in_qty out_qty value"
    ),
    "ix_trade_entries_covering": (
        "trade_entries side date item_id party_id branch_id qty amount cost"
    ),
    "ix_trade_month_totals_by_month": (
        "trade_month_totals side dimension month key_id branch_id qty amount cost"
    ),
}


def upgrade() -> None:
    for index_name, definition in INDEXES.items():
        table_name, *column_names = definition.split()
        op.create_index(op.f(index_name), table_name, ["company_id", *column_names])
    op.drop_index(op.f("ix_trade_entries_company_id_side_date"), "trade_entries")

"""Add the indexes that order the lists of growing tables, and that cover the reports."""

from alembic import op

revision = "0038"
down_revision = "0037"

# Each is a table, and the columns that follow company_id.
LIST_INDEXES = (
    "audit_logs entity revision",
    "audit_logs user_id revision",
    "bank_txns date",
    "breakdowns started_at",
    "document_files at",
    "documents date",
    "last_rates date",
    "ledger_entries date",
    "location_counts counted_at",
    "maintenance_logs date",
    "operation_counts at",
    "operation_time_logs started_at",
    "qc_inspections ref_type at",
    "roster_entries end_date",
    "set_offs date",
    "stock_counts counted_at",
)
COVERING_INDEXES = {
    "ix_attendance_covering": (
        "attendance date id employee_id status leave_part late_minutes overtime_minutes piece_qty"
    ),
    "ix_ledger_entries_account_covering": (
        "ledger_entries account date id branch_id party_id ref_id is_stock_posting debit credit"
    ),
    "ix_open_items_date_covering": "open_items date id ref_id",
    "ix_stock_balances_covering": "stock_balances item_id location_id qty value",
    "ix_stock_moves_covering": (
        "stock_moves date item_id location_id counterpart_location_id qty value"
    ),
}
REPLACED_INDEXES = {
    "ix_attendance_company_id_date": "attendance",
    "ix_ledger_entries_company_id_account_date": "ledger_entries",
    "ix_stock_moves_company_id_date": "stock_moves",
}


def upgrade() -> None:
    for definition in LIST_INDEXES:
        table_name, *column_names = definition.split()
        index_name = f"ix_{table_name}_company_id_{'_'.join(column_names)}"
        op.create_index(op.f(index_name), table_name, ["company_id", *column_names])
    for index_name, definition in COVERING_INDEXES.items():
        table_name, *column_names = definition.split()
        op.create_index(index_name, table_name, ["company_id", *column_names])
    for index_name, table_name in REPLACED_INDEXES.items():
        op.drop_index(op.f(index_name), table_name)

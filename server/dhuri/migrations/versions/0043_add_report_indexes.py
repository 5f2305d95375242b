"""Add the indexes that cover the report builder, and the ageing and attendance reports."""

from alembic import op

revision = "0043"
down_revision = "0042"

# Each is a table, and the columns.
INDEXES = {
    "ix_aged_stock_moves_by_receipt": (
        "aged_stock_moves company_id received_on date item_id location_id qty value"
    ),
    "ix_attendance_by_employee": (
        "attendance employee_id date company_id status in_time worked_minutes late_minutes "
        "overtime_minutes manual_overtime_minutes piece_qty leave_part is_leave_paid"
    ),
    "ix_attendance_by_status": (
        "attendance company_id status leave_part employee_id date late_minutes overtime_minutes "
        "piece_qty worked_minutes"
    ),
    "ix_documents_list_covering": (
        "documents company_id kind date status branch_id approver_role_id party_id "
        "salesperson_id branch_gstin party_gstin is_opening has_series_number number subtotal total"
    ),
    "ix_payment_allocations_payment_id_id_amount": "payment_allocations payment_id id amount",
}


def upgrade() -> None:
    for index_name, definition in INDEXES.items():
        table_name, *column_names = definition.split()
        op.create_index(op.f(index_name), table_name, column_names)

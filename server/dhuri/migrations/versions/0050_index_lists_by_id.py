"""Let a list that is ordered by id read one page, without sorting all of the company's rows."""

from alembic import op

revision = "0050"
down_revision = "0049"

TABLE_NAMES = "bins job_cards leads parties party_balances stock_balances work_orders"


def upgrade() -> None:
    for table_name in TABLE_NAMES.split():
        op.create_index(op.f(f"ix_{table_name}_company_id_id"), table_name, ["company_id", "id"])

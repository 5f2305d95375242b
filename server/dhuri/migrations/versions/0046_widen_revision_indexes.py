"""Let a first pull skip old closed documents and open items in the index, without reading rows."""

from alembic import op

revision = "0046"
down_revision = "0045"

ADDED_COLUMNS = {"documents": ["id", "kind", "status"], "open_items": ["id", "open_amount"]}


def upgrade() -> None:
    for table_name, added_names in ADDED_COLUMNS.items():
        column_names = ["company_id", "revision", *added_names]
        op.create_index(op.f(f"ix_{table_name}_{'_'.join(column_names)}"), table_name, column_names)
        op.drop_index(op.f(f"ix_{table_name}_company_id_revision"), table_name)

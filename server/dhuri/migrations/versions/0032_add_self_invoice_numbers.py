"""Add self_invoice_number. Earlier purchases get none, because their returns may be filed."""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    for table_name in ("documents", "expenses"):
        op.add_column(table_name, sa.Column("self_invoice_number", sa.String(16), nullable=False))

"""Add the columns that track TDS on advances and debit notes. Earlier rows have none of either."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column("tds_deductions", sa.Column("prepaid_amount", sa.Numeric(18, 2), nullable=False))
    op.add_column("tds_deductions", sa.Column("note_id", sa.BINARY(16)))

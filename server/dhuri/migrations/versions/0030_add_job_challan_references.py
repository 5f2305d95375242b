"""Add the e-way bill of a job work challan, and the declared value of its lines."""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.add_column("job_challans", sa.Column("transport", sa.JSON(none_as_null=True)))
    op.add_column("job_challans", sa.Column("eway_bill_number", sa.String(14), nullable=False))
    op.add_column("job_challans", sa.Column("eway_bill_date", sa.Date()))
    # Existing lines stay null, because their value may be the cost.
    op.add_column("job_material_lines", sa.Column("declared_value", sa.Numeric(18, 2)))

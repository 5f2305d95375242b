"""Record the order in which branches and locations are created. Existing ones stay in id order."""

import sqlalchemy as sa
from alembic import op

revision = "0045"
down_revision = "0044"


def upgrade() -> None:
    for table_name in ("branches", "locations"):
        op.add_column(table_name, sa.Column("position", sa.Integer, nullable=False))

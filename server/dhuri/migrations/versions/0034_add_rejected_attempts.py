"""Record the latest rejected attempt of an operation."""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"


def upgrade() -> None:
    op.add_column(
        "operations",
        sa.Column("rejected_attempt", sa.BigInteger(), nullable=False, server_default="0"),
    )

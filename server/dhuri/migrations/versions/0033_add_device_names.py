"""Add the name by which a person recognises a signed-in device. Earlier sessions have none."""

import sqlalchemy as sa
from alembic import op

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    op.add_column("device_sessions", sa.Column("device_name", sa.String(120), nullable=False))

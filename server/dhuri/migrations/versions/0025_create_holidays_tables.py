"""Create the tables of dhuri.holidays."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.create_table(
        "holidays",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_holidays_branch_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_holidays_company_id_date"), "holidays", ["company_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_holidays_company_id_revision"),
        "holidays",
        ["company_id", "revision"],
        unique=False,
    )

"""Create the tables of dhuri.warehouse."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_table(
        "bins",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("label", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_bins_item_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_bins_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_bins_company_id_revision"), "bins", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "location_counts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.String(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("counted_by_id", sa.BINARY(16), nullable=True),
        sa.Column("counted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("variance_count", sa.Integer(), nullable=False),
        sa.Column("shortage_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("surplus_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_location_counts_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_location_counts_company_id_revision"),
        "location_counts",
        ["company_id", "revision"],
        unique=False,
    )

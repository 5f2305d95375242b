"""Create the tables of dhuri.pricing."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "price_lists",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_price_lists_company_id_name")),
    )
    op.create_index(
        op.f("ix_price_lists_company_id_revision"),
        "price_lists",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "price_list_lines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("price_list_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("min_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_price_list_lines_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["price_list_id"], ["price_lists.id"], name=op.f("fk_price_list_lines_price_list_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "price_list_id",
            "item_id",
            "min_qty",
            name=op.f("uq_price_list_lines_price_list_id_item_id_min_qty"),
        ),
    )

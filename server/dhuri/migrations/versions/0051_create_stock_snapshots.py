"""Create stock_snapshots, which a scheduled job fills, and drop an unused index."""

import sqlalchemy as sa
from alembic import op

revision = "0051"
down_revision = "0050"

KEY = ("company_id", "date", "item_id", "location_id", "counterpart_location_id")


def upgrade() -> None:
    op.drop_index("ix_aged_stock_moves_by_receipt", "aged_stock_moves")
    op.add_column("companies", sa.Column("latest_snapshot_date", sa.Date(), nullable=True))
    op.create_table(
        "stock_snapshots",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("counterpart_location_id", sa.BINARY(16), nullable=False),
        sa.Column("in_qty", sa.Numeric(18, 3), nullable=False),
        sa.Column("out_qty", sa.Numeric(18, 3), nullable=False),
        sa.Column("value", sa.Numeric(18, 2), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(*KEY, name="uq_stock_snapshots_key"),
        sa.Index(op.f("ix_stock_snapshots_company_id_revision"), "company_id", "revision"),
        sa.Index("ix_stock_snapshots_covering", *KEY, "in_qty", "out_qty", "value"),
    )

"""Copy the dates of the payment and of the settled record to each allocation."""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"

COLUMN_NAMES = ("payment_date", "target_date")
BACKFILL = """
UPDATE payment_allocations AS allocations
JOIN payments ON payments.id = allocations.payment_id
LEFT JOIN documents ON documents.id = allocations.document_id
LEFT JOIN open_items ON open_items.id = allocations.open_item_id
SET allocations.payment_date = payments.date,
    allocations.target_date = COALESCE(documents.date, open_items.date)
"""


def upgrade() -> None:
    for name in COLUMN_NAMES:
        op.add_column("payment_allocations", sa.Column(name, sa.Date()))
    op.execute(BACKFILL)
    for name in COLUMN_NAMES:
        op.alter_column("payment_allocations", name, existing_type=sa.Date(), nullable=False)
    op.create_index(
        "ix_payment_allocations_dates", "payment_allocations", ["company_id", *COLUMN_NAMES]
    )

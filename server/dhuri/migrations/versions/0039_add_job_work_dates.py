"""Store the date of a job's own material, and date each job card by its first challan."""

import sqlalchemy as sa
from alembic import op

revision = "0039"
down_revision = "0038"

BACKFILLS = (
    """
    UPDATE job_consumptions SET date = (
        SELECT MIN(moves.date) FROM stock_moves AS moves
        WHERE moves.ref_id = job_consumptions.job_card_id
            AND moves.ref_line_id = job_consumptions.id
    )
    """,
    """
    UPDATE job_cards
    JOIN (
        SELECT job_card_id, MIN(date) AS first_date FROM job_challans
        WHERE NOT is_reversed GROUP BY job_card_id
    ) AS challans ON challans.job_card_id = job_cards.id
    SET job_cards.date = LEAST(job_cards.date, challans.first_date)
    """,
)


def upgrade() -> None:
    op.add_column("job_consumptions", sa.Column("date", sa.Date()))
    for statement in BACKFILLS:
        op.execute(statement)
    op.alter_column("job_consumptions", "date", existing_type=sa.Date(), nullable=False)

"""Give each custom field a `label`, and as its `key` the id under which its values are stored."""

import sqlalchemy as sa
from alembic import op

revision = "0041"
down_revision = "0040"

BACKFILL = """
    UPDATE custom_fields SET label = name, `key` = LOWER(CONCAT_WS(
        '-', HEX(SUBSTR(id, 1, 4)), HEX(SUBSTR(id, 5, 2)), HEX(SUBSTR(id, 7, 2)),
        HEX(SUBSTR(id, 9, 2)), HEX(SUBSTR(id, 11))
    ))
"""


def upgrade() -> None:
    op.add_column("custom_fields", sa.Column("key", sa.String(40), nullable=False))
    op.add_column("custom_fields", sa.Column("label", sa.String(40), nullable=False))
    op.execute(BACKFILL)

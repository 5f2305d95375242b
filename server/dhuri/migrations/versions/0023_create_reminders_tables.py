"""Create the tables of dhuri.reminders."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.create_table(
        "notification_rules",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("day_offsets", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("repeat_days", sa.Integer(), nullable=False),
        sa.Column("send_time", sa.Time(), nullable=False),
        sa.Column("role_ids", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("channels", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("subject_template", sa.String(120), nullable=False),
        sa.Column("body_template", sa.Text(), nullable=False),
        sa.Column("sms_template", sa.String(500), nullable=False),
        sa.Column("placeholders", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("default_templates", sa.JSON(none_as_null=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "kind", name=op.f("uq_notification_rules_company_id_kind")
        ),
    )
    op.create_index(
        op.f("ix_notification_rules_company_id_revision"),
        "notification_rules",
        ["company_id", "revision"],
        unique=False,
    )

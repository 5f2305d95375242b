"""Create the tables of dhuri.notifications."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "notification_preferences",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("email_opt_in", sa.Boolean(), nullable=False),
        sa.Column("sms_opt_in", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_notification_preferences_company_id_revision"),
        "notification_preferences",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_preferences_user_id"),
        "notification_preferences",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=True),
        sa.Column("ref_type", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_notifications_company_id_is_read"),
        "notifications",
        ["company_id", "is_read"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_company_id_revision"),
        "notifications",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=True),
        sa.Column("ref_type", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("channel", sa.String(32), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=True),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("notification_id", sa.BINARY(16), nullable=True),
        sa.Column("requested_by_id", sa.BINARY(16), nullable=True),
        sa.Column("recipient_name", sa.String(120), nullable=False),
        sa.Column("address", sa.String(254), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("status_detail", sa.String(500), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lease_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("finished_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_outbox_messages_company_id_created_at"),
        "outbox_messages",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_company_id_finished_at"),
        "outbox_messages",
        ["company_id", "finished_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_company_id_revision"),
        "outbox_messages",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_party_id_created_at"),
        "outbox_messages",
        ["party_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_status_channel_next_attempt_at"),
        "outbox_messages",
        ["status", "channel", "next_attempt_at"],
        unique=False,
    )

"""Create the tables of dhuri.crm."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "leads",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=True),
        sa.Column("owner_user_id", sa.BINARY(16), nullable=False),
        sa.Column("stage", sa.String(32), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("expected_close", sa.Date(), nullable=True),
        sa.Column("requirement", sa.String(500), nullable=False),
        sa.Column("contact_name", sa.String(120), nullable=False),
        sa.Column("phone", sa.String(16), nullable=True),
        sa.Column("email", sa.String(254), nullable=True),
        sa.Column("city", sa.String(120), nullable=False),
        sa.Column("contacts", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("next_follow_up", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("follow_up_type", sa.String(32), nullable=False),
        sa.Column("follow_up_note", sa.String(120), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("lost_reason", sa.String(500), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=True),
        sa.Column("custom", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_leads_branch_id")),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_leads_owner_user_id")
        ),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_leads_party_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_leads_company_id_email"), "leads", ["company_id", "email"], unique=False
    )
    op.create_index(
        op.f("ix_leads_company_id_next_follow_up"),
        "leads",
        ["company_id", "next_follow_up"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_company_id_phone"), "leads", ["company_id", "phone"], unique=False
    )
    op.create_index(
        op.f("ix_leads_company_id_revision"), "leads", ["company_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_leads_order_id"), "leads", ["order_id"], unique=False)
    op.create_table(
        "targets",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("period", sa.String(7), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_targets_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_targets_company_id_revision"), "targets", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("lead_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("follow_up_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("stage", sa.String(32), nullable=True),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_activities_lead_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_activities_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_activities_company_id_at"), "activities", ["company_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_activities_company_id_revision"),
        "activities",
        ["company_id", "revision"],
        unique=False,
    )

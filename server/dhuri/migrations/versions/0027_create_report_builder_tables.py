"""Create the tables of dhuri.report_builder."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.create_table(
        "report_defs",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("owner_user_id", sa.BINARY(16), nullable=True),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("entity", sa.String(40), nullable=False),
        sa.Column("columns", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("filters", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("group_by", sa.String(40), nullable=True),
        sa.Column("date_grouping", sa.String(32), nullable=False),
        sa.Column("is_summary", sa.Boolean(), nullable=False),
        sa.Column("sort_by", sa.String(40), nullable=True),
        sa.Column("is_descending", sa.Boolean(), nullable=False),
        sa.Column("required_permissions", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_report_defs_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_report_defs_company_id_revision"),
        "report_defs",
        ["company_id", "revision"],
        unique=False,
    )

"""Create the tables of dhuri.quality."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_table(
        "qc_inspections",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("ref_type", sa.String(32), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=False),
        sa.Column("ref_line_id", sa.BINARY(16), nullable=True),
        sa.Column("ref_number", sa.String(40), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=True),
        sa.Column("params", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("accepted_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rejected_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("notes", sa.String(500), nullable=False),
        sa.Column("photo_uri", sa.String(500), nullable=True),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_qc_inspections_branch_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_qc_inspections_item_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_qc_inspections_company_id_at"),
        "qc_inspections",
        ["company_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_qc_inspections_company_id_revision"),
        "qc_inspections",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_qc_inspections_ref_id"), "qc_inspections", ["ref_id"], unique=False)
    op.create_table(
        "qc_templates",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("params", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_qc_templates_item_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_qc_templates_company_id_revision"),
        "qc_templates",
        ["company_id", "revision"],
        unique=False,
    )

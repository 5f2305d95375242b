"""Create the tables of dhuri.tds."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "tds_rates",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("section", sa.String(40), nullable=False),
        sa.Column("is_for_individuals", sa.Boolean(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("description", sa.String(120), nullable=False),
        sa.Column("current_section", sa.String(40), nullable=False),
        sa.Column("payment_code", sa.String(40), nullable=False),
        sa.Column("rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("no_pan_rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("bill_threshold", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("period_threshold", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("threshold_period", sa.String(32), nullable=False),
        sa.Column("is_excess_only", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "section", "is_for_individuals", "effective_from", name="uq_tds_rates_key"
        ),
    )
    op.create_index(
        op.f("ix_tds_rates_company_id_revision"),
        "tds_rates",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tds_deductions",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("pan", sa.String(10), nullable=True),
        sa.Column("section", sa.String(40), nullable=False),
        sa.Column("current_section", sa.String(40), nullable=False),
        sa.Column("payment_code", sa.String(40), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("base_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("taxed_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("ref_type", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=False),
        sa.Column("ref_number", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_tds_deductions_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["party_id"], ["parties.id"], name=op.f("fk_tds_deductions_party_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_tds_deductions_company_id_date"),
        "tds_deductions",
        ["company_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tds_deductions_company_id_pan"),
        "tds_deductions",
        ["company_id", "pan"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tds_deductions_company_id_revision"),
        "tds_deductions",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_tds_deductions_ref_id"), "tds_deductions", ["ref_id"], unique=False)

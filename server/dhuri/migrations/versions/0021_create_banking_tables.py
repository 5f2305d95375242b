"""Create the tables of dhuri.banking."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "bank_imports",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("file_name", sa.String(120), nullable=False),
        sa.Column("column_mapping", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("imported_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_bank_imports_company_id_revision"),
        "bank_imports",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "bank_txns",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("import_id", sa.BINARY(16), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("narration", sa.String(500), nullable=False),
        sa.Column("reference", sa.String(40), nullable=False),
        sa.Column("balance", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("is_matched", sa.Boolean(), nullable=False),
        sa.Column("matched_payment_id", sa.BINARY(16), nullable=True),
        sa.ForeignKeyConstraint(
            ["import_id"], ["bank_imports.id"], name=op.f("fk_bank_txns_import_id")
        ),
        sa.ForeignKeyConstraint(
            ["matched_payment_id"], ["payments.id"], name=op.f("fk_bank_txns_matched_payment_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_bank_txns_company_id_account_date"),
        "bank_txns",
        ["company_id", "account", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bank_txns_company_id_revision"),
        "bank_txns",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "bank_matches",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("bank_txn_id", sa.BINARY(16), nullable=False),
        sa.Column("entry_id", sa.BINARY(16), nullable=False),
        sa.Column("ref_type", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=False),
        sa.Column("ref_number", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(
            ["bank_txn_id"], ["bank_txns.id"], name=op.f("fk_bank_matches_bank_txn_id")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["ledger_entries.id"], name=op.f("fk_bank_matches_entry_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("entry_id", name=op.f("uq_bank_matches_entry_id")),
    )

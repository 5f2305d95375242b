"""Create the tables of dhuri.ledger."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("code", sa.String(40), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("group", sa.String(32), nullable=False),
        sa.Column("bank_account_number", sa.String(40), nullable=False),
        sa.Column("bank_ifsc", sa.String(11), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_accounts_company_id_code")),
    )
    op.create_index(
        op.f("ix_accounts_company_id_revision"),
        "accounts",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "account_day_totals",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("debit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("credit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_account_day_totals_branch_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id",
            "date",
            "account",
            "branch_id",
            name=op.f("uq_account_day_totals_company_id_date_account_branch_id"),
        ),
    )
    op.create_index(
        op.f("ix_account_day_totals_company_id_revision"),
        "account_day_totals",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "journals",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.String(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("reference", sa.String(120), nullable=False),
        sa.Column("narration", sa.String(500), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reversed_on", sa.Date(), nullable=True),
        sa.Column("reversal_reason", sa.String(500), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_journals_branch_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_journals_company_id_date"), "journals", ["company_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_journals_company_id_revision"),
        "journals",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("posting_id", sa.BINARY(16), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("debit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("credit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=True),
        sa.Column("ref_type", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=False),
        sa.Column("ref_number", sa.String(40), nullable=False),
        sa.Column("narration", sa.String(500), nullable=False),
        sa.Column("is_stock_posting", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_ledger_entries_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["party_id"], ["parties.id"], name=op.f("fk_ledger_entries_party_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_ledger_entries_company_id_account_date"),
        "ledger_entries",
        ["company_id", "account", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_company_id_revision"),
        "ledger_entries",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_party_id_date"),
        "ledger_entries",
        ["party_id", "date"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entries_ref_id"), "ledger_entries", ["ref_id"], unique=False)
    op.create_table(
        "open_items",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("ref_type", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.BINARY(16), nullable=False),
        sa.Column("number", sa.String(40), nullable=False),
        sa.Column("reference", sa.String(120), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("open_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_open_items_branch_id")
        ),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_open_items_party_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_open_items_company_id_open_amount"),
        "open_items",
        ["company_id", "open_amount"],
        unique=False,
    )
    op.create_index(
        op.f("ix_open_items_company_id_revision"),
        "open_items",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_open_items_ref_id"), "open_items", ["ref_id"], unique=False)
    op.create_table(
        "party_balances",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("receivable", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("payable", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_party_balances_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["party_id"], ["parties.id"], name=op.f("fk_party_balances_party_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_party_balances_company_id_revision"),
        "party_balances",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "journal_lines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("journal_id", sa.BINARY(16), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("party_id", sa.BINARY(16), nullable=True),
        sa.Column("debit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("credit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["journal_id"], ["journals.id"], name=op.f("fk_journal_lines_journal_id")
        ),
        sa.ForeignKeyConstraint(
            ["party_id"], ["parties.id"], name=op.f("fk_journal_lines_party_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )

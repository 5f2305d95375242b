"""Create the tables of dhuri.payments."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "expenses",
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
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("payment_account", sa.String(40), nullable=True),
        sa.Column("bank_txn_id", sa.BINARY(16), nullable=True),
        sa.Column("party_id", sa.BINARY(16), nullable=True),
        sa.Column("supplier_name", sa.String(120), nullable=False),
        sa.Column("supplier_gstin", sa.String(15), nullable=True),
        sa.Column("supplier_state_code", sa.String(2), nullable=False),
        sa.Column("supplier_bill_number", sa.String(40), nullable=False),
        sa.Column("supplier_bill_date", sa.Date(), nullable=False),
        sa.Column("branch_gstin", sa.String(15), nullable=True),
        sa.Column("place_of_supply", sa.String(2), nullable=False),
        sa.Column("hsn", sa.String(8), nullable=False),
        sa.Column("is_reverse_charge", sa.Boolean(), nullable=False),
        sa.Column("has_input_credit", sa.Boolean(), nullable=False),
        sa.Column("gst_rate", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("taxable", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("sgst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("igst", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("round_off", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tds", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tds_section", sa.String(40), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_expenses_branch_id")),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_expenses_party_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_expenses_company_id_date"), "expenses", ["company_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_expenses_company_id_revision"),
        "expenses",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_supplier_bill_number"), "expenses", ["supplier_bill_number"], unique=False
    )
    op.create_table(
        "payments",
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
        sa.Column("party_id", sa.BINARY(16), nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tds", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("mode", sa.String(40), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("bank_txn_id", sa.BINARY(16), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_payments_branch_id")),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_payments_party_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_payments_company_id_date"), "payments", ["company_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_payments_company_id_revision"),
        "payments",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "set_offs",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("source_id", sa.BINARY(16), nullable=False),
        sa.Column("source_number", sa.String(40), nullable=False),
        sa.Column("target_id", sa.BINARY(16), nullable=False),
        sa.Column("target_number", sa.String(40), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_set_offs_branch_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_set_offs_company_id_revision"),
        "set_offs",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tds_deposits",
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
        sa.Column("month", sa.String(7), nullable=False),
        sa.Column("section", sa.String(40), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("interest", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("payment_account", sa.String(40), nullable=False),
        sa.Column("bsr_code", sa.String(7), nullable=False),
        sa.Column("challan_number", sa.String(5), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_tds_deposits_branch_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_tds_deposits_company_id_revision"),
        "tds_deposits",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "payment_allocations",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.BINARY(16), nullable=False),
        sa.Column("document_id", sa.BINARY(16), nullable=True),
        sa.Column("open_item_id", sa.BINARY(16), nullable=True),
        sa.Column("number", sa.String(40), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_payment_allocations_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["open_item_id"], ["open_items.id"], name=op.f("fk_payment_allocations_open_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_payment_allocations_payment_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )

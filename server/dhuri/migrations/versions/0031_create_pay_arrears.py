"""Create the table of arrears from backdated pay revisions."""

import sqlalchemy as sa
from alembic import op

revision = "0031"
down_revision = "0030"

AMOUNT_NAMES = (
    *("gross", "esi_wage", "pf_wage", "pension_wage"),
    *("pf", "employer_pf", "employer_pension", "pf_charges"),
)


def upgrade() -> None:
    op.create_table(
        "pay_arrears",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("month", sa.String(7), nullable=False),
        sa.Column("paid_month", sa.String(7), nullable=True),
        *(sa.Column(name, sa.Numeric(18, 2), nullable=False) for name in AMOUNT_NAMES),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_pay_arrears_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_pay_arrears_company_id_revision"), "pay_arrears", ["company_id", "revision"]
    )

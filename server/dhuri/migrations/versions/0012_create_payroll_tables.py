"""Create the tables of dhuri.payroll."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "payroll_rates",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("state_code", sa.String(2), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("terms", sa.JSON(none_as_null=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id",
            "kind",
            "state_code",
            "effective_from",
            name=op.f("uq_payroll_rates_company_id_kind_state_code_effective_from"),
        ),
    )
    op.create_index(
        op.f("ix_payroll_rates_company_id_revision"),
        "payroll_rates",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "payroll_runs",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("gross", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pf", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("esi", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pt", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tds", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("advance_recovery", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("net", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("employer_pf", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pf_charges", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("employer_esi", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("month", sa.String(7), nullable=False),
        sa.Column("name", sa.String(40), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("employee_count", sa.Integer(), nullable=False),
        sa.Column("paid_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("calculated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("posted_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "month", name=op.f("uq_payroll_runs_company_id_month")),
    )
    op.create_index(
        op.f("ix_payroll_runs_company_id_revision"),
        "payroll_runs",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "salary_payments",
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
        sa.Column("run_id", sa.BINARY(16), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("employee_ids", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_salary_payments_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["payroll_runs.id"], name=op.f("fk_salary_payments_run_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_salary_payments_company_id_revision"),
        "salary_payments",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "employee_advances",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("number", sa.String(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("reference", sa.String(120), nullable=False),
        sa.Column("narration", sa.String(500), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reversed_on", sa.Date(), nullable=True),
        sa.Column("reversal_reason", sa.String(500), nullable=False),
        sa.Column("account", sa.String(40), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("instalment", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("recovered_amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_employee_advances_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_employee_advances_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_employee_advances_company_id_revision"),
        "employee_advances",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "payslip_adjustments",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("run_id", sa.BINARY(16), nullable=False),
        sa.Column("extra_pay", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("extra_pay_name", sa.String(120), nullable=False),
        sa.Column("tds", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("advance_recovery", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_payslip_adjustments_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["payroll_runs.id"], name=op.f("fk_payslip_adjustments_run_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_payslip_adjustments_company_id_revision"),
        "payslip_adjustments",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "payslips",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("gross", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pf", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("esi", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pt", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tds", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("advance_recovery", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("net", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("employer_pf", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pf_charges", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("employer_esi", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("run_id", sa.BINARY(16), nullable=False),
        sa.Column("month", sa.String(7), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("employee_code", sa.String(40), nullable=False),
        sa.Column("employee_name", sa.String(120), nullable=False),
        sa.Column("department", sa.String(120), nullable=False),
        sa.Column("designation", sa.String(120), nullable=False),
        sa.Column("doj", sa.Date(), nullable=False),
        sa.Column("uan", sa.String(12), nullable=False),
        sa.Column("esi_number", sa.String(10), nullable=False),
        sa.Column("pan", sa.String(10), nullable=True),
        sa.Column("pt_state", sa.String(2), nullable=True),
        sa.Column("bank_account_suffix", sa.String(4), nullable=False),
        sa.Column("month_days", sa.Integer(), nullable=False),
        sa.Column("paid_days", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("unpaid_days", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("overtime_minutes", sa.Integer(), nullable=False),
        sa.Column("piece_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("earnings", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("is_pf_member", sa.Boolean(), nullable=False),
        sa.Column("pf_wage", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pension_wage", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("employer_pension", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("is_esi_covered", sa.Boolean(), nullable=False),
        sa.Column("esi_wage", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_payslips_branch_id")),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_payslips_employee_id")
        ),
        sa.ForeignKeyConstraint(["run_id"], ["payroll_runs.id"], name=op.f("fk_payslips_run_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("run_id", "employee_id", name=op.f("uq_payslips_run_id_employee_id")),
    )
    op.create_index(
        op.f("ix_payslips_company_id_month"), "payslips", ["company_id", "month"], unique=False
    )
    op.create_index(
        op.f("ix_payslips_company_id_revision"),
        "payslips",
        ["company_id", "revision"],
        unique=False,
    )

"""Create the tables of dhuri.hr."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "attendance_locks",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("month", sa.String(7), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "month", name=op.f("uq_attendance_locks_company_id_month")
        ),
    )
    op.create_index(
        op.f("ix_attendance_locks_company_id_revision"),
        "attendance_locks",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "leave_types",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("code", sa.String(40), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("is_paid", sa.Boolean(), nullable=False),
        sa.Column("days_per_year", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("max_carry_forward_days", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("start_year", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_leave_types_company_id_code")),
    )
    op.create_index(
        op.f("ix_leave_types_company_id_revision"),
        "leave_types",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("grace_minutes", sa.Integer(), nullable=False),
        sa.Column("full_day_minutes", sa.Integer(), nullable=False),
        sa.Column("min_overtime_minutes", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_shifts_company_id_revision"), "shifts", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "employees",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("code", sa.String(40), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("department", sa.String(120), nullable=False),
        sa.Column("designation", sa.String(120), nullable=False),
        sa.Column("phone", sa.String(16), nullable=True),
        sa.Column("gender", sa.String(32), nullable=True),
        sa.Column("doj", sa.Date(), nullable=False),
        sa.Column("exit_date", sa.Date(), nullable=True),
        sa.Column("exit_reason", sa.String(32), nullable=True),
        sa.Column("shift_id", sa.BINARY(16), nullable=False),
        sa.Column("weekly_offs", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("device_user_id", sa.String(40), nullable=True),
        sa.Column("basic", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("pf", sa.Boolean(), nullable=False),
        sa.Column("esi", sa.Boolean(), nullable=False),
        sa.Column("pt_state", sa.String(2), nullable=True),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column("uan", sa.String(12), nullable=False),
        sa.Column("esi_number", sa.String(10), nullable=False),
        sa.Column("pan", sa.String(10), nullable=True),
        sa.Column("bank_name", sa.String(120), nullable=False),
        sa.Column("bank_account_number", sa.String(40), nullable=False),
        sa.Column("bank_ifsc", sa.String(11), nullable=False),
        sa.Column("custom", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_employees_branch_id")
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_employees_shift_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_employees_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_employees_company_id_code")),
        sa.UniqueConstraint("user_id", name=op.f("uq_employees_user_id")),
    )
    op.create_index(
        op.f("ix_employees_company_id_revision"),
        "employees",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "attendance",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("in_time", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("out_time", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("worked_minutes", sa.Integer(), nullable=True),
        sa.Column("late_minutes", sa.Integer(), nullable=False),
        sa.Column("overtime_minutes", sa.Integer(), nullable=False),
        sa.Column("manual_status", sa.String(32), nullable=True),
        sa.Column("manual_in_time", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("manual_out_time", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("manual_overtime_minutes", sa.Integer(), nullable=True),
        sa.Column("piece_qty", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("note", sa.String(500), nullable=False),
        sa.Column("leave_part", sa.String(32), nullable=True),
        sa.Column("is_leave_paid", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_attendance_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("employee_id", "date", name=op.f("uq_attendance_employee_id_date")),
    )
    op.create_index(
        op.f("ix_attendance_company_id_date"), "attendance", ["company_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_attendance_company_id_revision"),
        "attendance",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "attendance_corrections",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reason", sa.String(500), nullable=False),
        sa.Column("decided_by_user_id", sa.BINARY(16), nullable=True),
        sa.Column("decision_note", sa.String(500), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("in_time", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("out_time", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_attendance_corrections_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_attendance_corrections_company_id_revision"),
        "attendance_corrections",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "leave_adjustments",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("days", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("reason", sa.String(500), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_leave_adjustments_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_leave_adjustments_company_id_revision"),
        "leave_adjustments",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "leave_requests",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reason", sa.String(500), nullable=False),
        sa.Column("decided_by_user_id", sa.BINARY(16), nullable=True),
        sa.Column("decision_note", sa.String(500), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("from", sa.Date(), nullable=False),
        sa.Column("to", sa.Date(), nullable=False),
        sa.Column("day_part", sa.String(32), nullable=False),
        sa.Column("dates", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_leave_requests_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_leave_requests_company_id_revision"),
        "leave_requests",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "pay_revisions",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("pay_basis", sa.String(32), nullable=False),
        sa.Column("overtime_rule", sa.String(32), nullable=False),
        sa.Column("overtime_multiplier", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("overtime_hourly_rate", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_pay_revisions_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "employee_id",
            "effective_from",
            name=op.f("uq_pay_revisions_employee_id_effective_from"),
        ),
    )
    op.create_index(
        op.f("ix_pay_revisions_company_id_revision"),
        "pay_revisions",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "punches",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=True),
        sa.Column("device_user_id", sa.String(40), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_punches_branch_id")),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_punches_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "branch_id", "device_user_id", "at", name=op.f("uq_punches_branch_id_device_user_id_at")
        ),
    )
    op.create_index(
        op.f("ix_punches_company_id_revision"), "punches", ["company_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_punches_employee_id_at"), "punches", ["employee_id", "at"], unique=False
    )
    op.create_table(
        "roster_entries",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("employee_id", sa.BINARY(16), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("shift_id", sa.BINARY(16), nullable=False),
        sa.Column("weekly_offs", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("priority", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_roster_entries_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_roster_entries_shift_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_roster_entries_company_id_revision"),
        "roster_entries",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_roster_entries_employee_id_end_date"),
        "roster_entries",
        ["employee_id", "end_date"],
        unique=False,
    )
    op.create_table(
        "pay_components",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("pay_revision_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("is_pf_wage", sa.Boolean(), nullable=False),
        sa.Column("is_esi_wage", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pay_revision_id"],
            ["pay_revisions.id"],
            name=op.f("fk_pay_components_pay_revision_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )

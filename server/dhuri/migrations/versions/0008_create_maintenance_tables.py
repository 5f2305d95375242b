"""Create the tables of dhuri.maintenance."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "machines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("working_hours", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("working_weekdays", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_machines_branch_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_machines_location_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_machines_company_id_revision"),
        "machines",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "breakdowns",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("description", sa.String(500), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("downtime_minutes", sa.Integer(), nullable=True),
        sa.Column("repair_notes", sa.String(500), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_breakdowns_machine_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_breakdowns_company_id_revision"),
        "breakdowns",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "maintenance_tasks",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("title", sa.String(120), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("next_due", sa.Date(), nullable=False),
        sa.Column("last_done", sa.Date(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_maintenance_tasks_machine_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_maintenance_tasks_company_id_revision"),
        "maintenance_tasks",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "maintenance_logs",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("machine_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("task_id", sa.BINARY(16), nullable=False),
        sa.Column("title", sa.String(120), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("notes", sa.String(500), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_maintenance_logs_machine_id")
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["maintenance_tasks.id"], name=op.f("fk_maintenance_logs_task_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_maintenance_logs_company_id_revision"),
        "maintenance_logs",
        ["company_id", "revision"],
        unique=False,
    )

"""Create the tables of dhuri.core."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # MySQL and MariaDB both have this collation, and their defaults differ.
    op.execute("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci")
    op.create_table(
        "audit_logs",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("device_id", sa.String(100), nullable=False),
        sa.Column("entity", sa.String(64), nullable=False),
        sa.Column("entity_id", sa.BINARY(16), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("before", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("after", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_audit_logs_company_id_at"), "audit_logs", ["company_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_logs_company_id_revision"),
        "audit_logs",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_logs_entity_id"), "audit_logs", ["entity_id"], unique=False)
    op.create_table(
        "companies",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("gstin", sa.String(15), nullable=True),
        sa.Column("state_code", sa.String(2), nullable=False),
        sa.Column("fy_start", sa.Date(), nullable=False),
        sa.Column("valuation", sa.String(32), nullable=False),
        sa.Column("lock_date", sa.Date(), nullable=True),
        sa.Column("address", sa.String(500), nullable=False),
        sa.Column("city", sa.String(120), nullable=False),
        sa.Column("pincode", sa.String(6), nullable=False),
        sa.Column("phone", sa.String(16), nullable=True),
        sa.Column("email", sa.String(254), nullable=True),
        sa.Column("bank_name", sa.String(120), nullable=False),
        sa.Column("bank_account_number", sa.String(40), nullable=False),
        sa.Column("bank_ifsc", sa.String(11), nullable=False),
        sa.Column("upi_id", sa.String(120), nullable=False),
        sa.Column("deployment", sa.String(6), nullable=False),
        sa.Column("api_base_url", sa.String(200), nullable=False),
        sa.Column("latest_revision", sa.BigInteger(), nullable=False),
        sa.Column("entity_revisions", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("sync_epoch", sa.BINARY(16), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_companies_company_id_revision"),
        "companies",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("auth_subject", sa.BINARY(16), nullable=False),
        sa.Column("device_id", sa.String(100), nullable=False),
        sa.Column("refresh_token_hash", sa.String(64), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.String(64), nullable=False),
        sa.Column("refreshed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_device_sessions_auth_subject"), "device_sessions", ["auth_subject"], unique=False
    )
    op.create_table(
        "operations",
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("client_op_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("request_hash", sa.String(64), nullable=False),
        sa.Column("response_body", mysql.LONGBLOB(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "client_op_id"),
    )
    op.create_index(
        op.f("ix_operations_user_id_revision"), "operations", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "roles",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("key", sa.String(32), nullable=True),
        sa.Column("permissions", sa.JSON(none_as_null=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_roles_company_id_name")),
    )
    op.create_index(
        op.f("ix_roles_company_id_revision"), "roles", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entity", sa.String(64), nullable=False),
        sa.Column("entity_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_tombstones_company_id_revision"),
        "tombstones",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("auth_subject", sa.BINARY(16), nullable=True),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("phone", sa.String(16), nullable=True),
        sa.Column("email", sa.String(254), nullable=True),
        sa.Column("role_ids", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("branch_ids", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("scope_version", sa.Integer(), nullable=False),
        sa.Column("access_code_hash", sa.String(64), nullable=True),
        sa.Column("access_code_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("signed_out_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "auth_subject", "company_id", name=op.f("uq_users_auth_subject_company_id")
        ),
    )
    op.create_index(op.f("ix_users_access_code_hash"), "users", ["access_code_hash"], unique=False)
    op.create_index(
        op.f("ix_users_company_id_revision"), "users", ["company_id", "revision"], unique=False
    )

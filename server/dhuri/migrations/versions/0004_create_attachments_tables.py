"""Create the tables of dhuri.attachments."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "document_files",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("ref_type", sa.String(40), nullable=True),
        sa.Column("ref_entity", sa.String(40), nullable=True),
        sa.Column("ref_id", sa.BINARY(16), nullable=True),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("mime", sa.String(120), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("file_uri", sa.String(120), nullable=False),
        sa.Column("storage_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_document_files_company_id_revision"),
        "document_files",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_document_files_ref_id"), "document_files", ["ref_id"], unique=False)

"""Let the reminder pass total the unpaid invoices from the index, without reading their rows."""

from alembic import op

revision = "0049"
down_revision = "0048"

COLUMN_NAMES = "company_id status kind party_id branch_id date due_date total tds settled_amount"


def upgrade() -> None:
    op.create_index(op.f("ix_documents_status_covering"), "documents", COLUMN_NAMES.split())
    op.drop_index(op.f("ix_documents_company_id_status_kind"), "documents")

"""Add the near pairs of GSTR-2B rows and bills. Views compute them until the next import."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0048"
down_revision = "0047"


def upgrade() -> None:
    column_types: dict[str, sa.types.TypeEngine[Any]] = {
        "id": sa.BINARY(16),
        "company_id": sa.BINARY(16),
        "revision": sa.BigInteger(),
        "gstin": sa.String(15),
        "row_id": sa.BINARY(16),
        "month_start": sa.Date(),
        "serial_hash": sa.BigInteger(),
        "status": sa.String(32),
        "remark": sa.String(500),
        "portal_tax": sa.Numeric(18, 2),
        "book_tax": sa.Numeric(18, 2),
        "ref_type": sa.String(40),
        "number": sa.String(40),
        "date": sa.Date(),
        "branch_id": sa.BINARY(16),
        "has_input_credit": sa.Boolean(),
        "supplier_name": sa.String(120),
        "supplier_gstin": sa.String(15),
        "bill_number": sa.String(40),
        "bill_date": sa.Date(),
    }
    op.create_table(
        "gstr2b_near_pairs",
        *(sa.Column(name, type_, nullable=False) for name, type_ in column_types.items()),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_gstr2b_near_pairs_company_id_revision", "company_id", "revision"),
        sa.Index(
            "ix_gstr2b_near_pairs_by_hash",
            "company_id",
            "gstin",
            "serial_hash",
            "row_id",
            "revision",
        ),
    )

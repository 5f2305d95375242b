"""Let a QC inspection be reversed."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"

LOT_COSTS = """
    SELECT inspections.id, inspections.ref_id, SUM(entries.credit)
    FROM qc_inspections AS inspections
    JOIN ledger_entries AS entries
        ON entries.ref_id = inspections.ref_id AND entries.revision = inspections.revision
    WHERE entries.account = 'process_cost_absorbed' AND entries.narration = 'Process cost'
    GROUP BY inspections.id, inspections.ref_id
"""
ABSORBED_COSTS = """
    SELECT work_order_id, id, absorbed_cost FROM work_order_operations WHERE absorbed_cost > 0
"""
COSTS_UPDATE = sa.text(
    "UPDATE qc_inspections SET operation_costs = :costs WHERE id = :id"
).bindparams(sa.bindparam("costs", type_=sa.JSON))


def upgrade() -> None:
    op.add_column("qc_inspections", sa.Column("operation_costs", sa.JSON(none_as_null=True)))
    op.add_column("qc_inspections", sa.Column("is_reversed", sa.Boolean(), nullable=False))
    op.add_column("qc_inspections", sa.Column("reversal_reason", sa.String(500), nullable=False))
    op.execute("UPDATE qc_inspections SET operation_costs = '{}'")
    backfill_operation_costs(op.get_bind())
    op.alter_column("qc_inspections", "operation_costs", existing_type=sa.JSON(), nullable=False)


def backfill_operation_costs(connection: sa.Connection) -> None:
    """The ledger has only each lot's total, which is split as the order's absorbed cost is."""
    absorbed_costs: dict[bytes, dict[str, Decimal]] = defaultdict(dict)
    for order_id, operation_id, cost in connection.exec_driver_sql(ABSORBED_COSTS):
        absorbed_costs[order_id][str(UUID(bytes=operation_id))] = cost
    for inspection_id, order_id, lot_cost in connection.exec_driver_sql(LOT_COSTS).all():
        costs = split_cost(lot_cost, absorbed_costs[order_id])
        connection.execute(COSTS_UPDATE, {"id": inspection_id, "costs": costs})


def split_cost(cost: Decimal, weights: dict[str, Decimal]) -> dict[str, str]:
    shares = {}
    remaining_weight = sum(weights.values(), Decimal(0))
    for key, weight in weights.items():
        share = round(cost * weight / remaining_weight, 2)
        shares[key] = str(share)
        cost -= share
        remaining_weight -= weight
    return shares

from sqlalchemy import or_
from sqlmodel import col

from dhuri.core.entities import Entity, History, RowRestriction, register_entity
from dhuri.job_work.models import (
    JobBilling,
    JobCard,
    JobChallan,
    JobConsumption,
    JobDirection,
    JobMaterialLine,
    JobReturnLine,
    ProcessRate,
    ReturnLimit,
)
from dhuri.job_work.permissions import JOB_CARD_VIEW, PROCESS_RATE_MANAGE, RETURN_LIMIT_MANAGE
from dhuri.job_work.statuses import OPEN_STATUSES
from dhuri.ledger.permissions import STOCK_VIEW_COST

# On an inward card these are a selling price and the customer's declared value.
AMOUNT_FIELDS = frozenset({"rate_per_unit", "cost", "billed_cost", "taxable_value"})

JOB_CARDS = register_entity(
    Entity(
        JobCard,
        "job card",
        [JOB_CARD_VIEW],
        children={
            "challans": JobChallan,
            "out_lines": JobMaterialLine,
            "in_lines": JobReturnLine,
            "consumptions": JobConsumption,
            "billings": JobBilling,
        },
        history=History(
            is_open=or_(
                col(JobCard.status).in_(OPEN_STATUSES),
                col(JobCard.billed_qty) < JobCard.received_qty,
            )
        ),
        row_restriction=RowRestriction(
            STOCK_VIEW_COST, AMOUNT_FIELDS, "direction", frozenset({JobDirection.INWARD})
        ),
    )
)
PROCESS_RATES = register_entity(
    Entity(ProcessRate, "process rate", [JOB_CARD_VIEW, PROCESS_RATE_MANAGE])
)
RETURN_LIMITS = register_entity(
    Entity(ReturnLimit, "job work time limit", [JOB_CARD_VIEW, RETURN_LIMIT_MANAGE])
)

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, History, RowRestriction, cache_by_access, register_entity
from dhuri.documents.derived_models import (
    LastRate,
    SalesDayTotal,
    TaxMonthTotal,
    TradeEntry,
    TradeMonthTotal,
)
from dhuri.documents.kinds import KIND_RULES, SALES_KINDS
from dhuri.documents.models import (
    TAX_VALUE_FIELDS,
    Document,
    DocumentEvent,
    DocumentKind,
    DocumentLine,
    Workflow,
)
from dhuri.documents.permissions import (
    CREATE_PERMISSIONS,
    KIND_PERMISSIONS,
    VIEW_PERMISSIONS,
    WORKFLOW_MANAGE,
)
from dhuri.documents.statuses import OPEN_STATUSES, UNISSUED_STATUSES
from dhuri.ledger.permissions import LEDGER_VIEW, STOCK_VIEW_COST
from dhuri.pricing.models import TradeSide

TAX_FIELDS = frozenset({"cgst", "sgst", "igst", "tax", "tds"})
TOTAL_FIELDS = frozenset({"subtotal", "round_off", "total", "settled_amount", "applied_amount"})
PRICE_FIELDS = frozenset({"rate", "discount_pct", "taxable", "adjusted_taxable"})

# The amounts of a purchase, a requisition or a transfer reveal what the stock costs.
COST_RESTRICTION = RowRestriction(
    STOCK_VIEW_COST,
    TAX_FIELDS | TOTAL_FIELDS | TAX_VALUE_FIELDS | PRICE_FIELDS,
    "kind",
    SALES_KINDS,
)


@cache_by_access
def build_document_scope(caller: Caller) -> ColumnElement[bool]:
    """Both ends see a transfer, and an approver sees whatever waits for their role."""
    kinds = [kind for kind, pair in KIND_PERMISSIONS.items() if caller.has_permission(*pair)]
    return and_(
        or_(col(Document.kind).in_(kinds), col(Document.approver_role_id).in_(caller.role_ids)),
        or_(
            caller.build_branch_filter(col(Document.branch_id)),
            caller.build_branch_filter(col(Document.to_branch_id)),
        ),
    )


@cache_by_access
def build_last_rate_scope(caller: Caller) -> ColumnElement[bool]:
    sides = {
        rules.side
        for kind, rules in KIND_RULES.items()
        if rules.side and caller.has_permission(KIND_PERMISSIONS[kind].create)
    }
    if not caller.has_permission(STOCK_VIEW_COST):
        sides.discard(TradeSide.PURCHASE)
    return and_(col(LastRate.side).in_(sides), caller.build_branch_filter(col(LastRate.branch_id)))


DOCUMENTS = register_entity(
    Entity(
        Document,
        "document",
        VIEW_PERMISSIONS,
        scope=build_document_scope,
        children={"lines": DocumentLine, "events": DocumentEvent},
        history=History(col(Document.status).in_([*UNISSUED_STATUSES, *OPEN_STATUSES]), "kind"),
        row_restriction=COST_RESTRICTION,
    )
)
WORKFLOWS = register_entity(
    Entity(Workflow, "approval level", [WORKFLOW_MANAGE, *VIEW_PERMISSIONS])
)
SALES_DAY_TOTALS = register_entity(
    Entity(SalesDayTotal, "sales total", KIND_PERMISSIONS[DocumentKind.INVOICE])
)
TRADE_ENTRIES = register_entity(Entity(TradeEntry, "trade entry", [LEDGER_VIEW], is_synced=False))
TRADE_MONTH_TOTALS = register_entity(
    Entity(TradeMonthTotal, "trade total", [LEDGER_VIEW], is_synced=False)
)
TAX_MONTH_TOTALS = register_entity(
    Entity(TaxMonthTotal, "tax total", [LEDGER_VIEW], is_synced=False)
)
LAST_RATES = register_entity(
    Entity(
        LastRate,
        "last rate",
        CREATE_PERMISSIONS,
        scope=build_last_rate_scope,
        history=History(group_field="side"),
    )
)

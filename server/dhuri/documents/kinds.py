"""What distinguishes the kinds of document."""

from collections.abc import Collection
from dataclasses import dataclass

from dhuri.documents.models import DocumentKind as Kind
from dhuri.pricing.models import TradeSide


@dataclass(frozen=True)
class KindRules:
    label: str
    """The user-facing singular noun, in lower case."""
    default_prefix: str
    side: TradeSide | None
    """None for an internal document, which has no party."""
    target_kinds: Collection[Kind] = ()


SALES, PURCHASE = TradeSide.SALES, TradeSide.PURCHASE

KIND_RULES = {
    Kind.QUOTE: KindRules("quotation", "QT", SALES, [Kind.SO]),
    Kind.SO: KindRules("sales order", "SO", SALES, [Kind.DELIVERY_CHALLAN, Kind.INVOICE]),
    Kind.DELIVERY_CHALLAN: KindRules("delivery challan", "DC", SALES, [Kind.INVOICE]),
    Kind.INVOICE: KindRules("invoice", "INV", SALES, [Kind.CREDIT_NOTE]),
    Kind.CREDIT_NOTE: KindRules("credit note", "CN", SALES),
    Kind.REQUISITION: KindRules("requisition", "REQ", None, [Kind.PO, Kind.TRANSFER]),
    Kind.PO: KindRules("purchase order", "PO", PURCHASE, [Kind.GOODS_RECEIPT, Kind.PURCHASE_BILL]),
    Kind.GOODS_RECEIPT: KindRules("goods receipt", "GRN", PURCHASE, [Kind.PURCHASE_BILL]),
    Kind.PURCHASE_BILL: KindRules("purchase bill", "PB", PURCHASE, [Kind.DEBIT_NOTE]),
    Kind.DEBIT_NOTE: KindRules("debit note", "DN", PURCHASE),
    Kind.TRANSFER: KindRules("transfer", "TR", None),
}

SALES_KINDS = frozenset(kind for kind, rules in KIND_RULES.items() if rules.side == SALES)
PURCHASE_KINDS = frozenset(kind for kind, rules in KIND_RULES.items() if rules.side == PURCHASE)

NON_POSTING_KINDS = frozenset({Kind.QUOTE, Kind.SO, Kind.REQUISITION, Kind.PO})
"""These change neither stock nor the ledger, and take their series number when first saved."""

ORDER_KINDS = frozenset({Kind.SO, Kind.PO})
DELIVERY_KINDS = frozenset({Kind.DELIVERY_CHALLAN, Kind.GOODS_RECEIPT})
BILL_KINDS = frozenset({Kind.INVOICE, Kind.PURCHASE_BILL})
NOTE_KINDS = frozenset({Kind.CREDIT_NOTE, Kind.DEBIT_NOTE})

SETTLED_KINDS = BILL_KINDS | NOTE_KINDS
"""These change a party's balance, and become done by settlement."""

INBOUND_KINDS = frozenset(
    {Kind.REQUISITION, Kind.PO, Kind.GOODS_RECEIPT, Kind.PURCHASE_BILL, Kind.CREDIT_NOTE}
)
"""These use `to_location_id`. A transfer uses both locations, and the rest `from_location_id`."""

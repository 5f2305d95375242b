import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow
from dhuri.inventory.models import GstTreatment
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.parties.models import GstCategory


class DocumentKind(StrEnum):
    QUOTE = "QUOTE"
    SO = "SO"
    DELIVERY_CHALLAN = "DELIVERY_CHALLAN"
    INVOICE = "INVOICE"
    CREDIT_NOTE = "CREDIT_NOTE"
    REQUISITION = "REQUISITION"
    PO = "PO"
    GOODS_RECEIPT = "GOODS_RECEIPT"
    PURCHASE_BILL = "PURCHASE_BILL"
    DEBIT_NOTE = "DEBIT_NOTE"
    TRANSFER = "TRANSFER"


class DocumentStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    PARTIALLY_DONE = "partially_done"
    DONE = "done"
    CANCELLED = "cancelled"


SEARCH_FIELDS = ("number", "party_name", "supplier_bill_number", "order_reference")
DOCUMENT_STATUS_INDEX = "ix_documents_status_covering"
DOCUMENT_SEARCH_INDEX = "ix_documents_search_covering"
DOCUMENT_TAX_INDEX = "ix_documents_tax_covering"
DOCUMENT_LIST_INDEX = "ix_documents_list_covering"
DOCUMENT_INWARD_INDEX = "ix_documents_inward_covering"
DOCUMENT_OUTWARD_INDEX = "ix_documents_outward_covering"
DOCUMENT_PAIR_INDEX = "ix_documents_pair_covering"
RETURN_KEY = ("company_id", "branch_gstin", "kind", "date", "status", "is_opening")
TAX_VALUE_FIELDS = frozenset({"taxed_value", "untaxed_value", "consignment_value"})


class Document(CompanyRow, table=True):
    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "company_id", "date"),
        Index(None, "company_id", "kind", "date"),
        # Covers the totals of the reminder pass.
        Index(
            DOCUMENT_STATUS_INDEX,
            *("company_id", "status", "kind", "party_id", "branch_id", "date", "due_date"),
            *("total", "tds", "settled_amount"),
        ),
        Index(None, "party_id", "supplier_bill_number"),
        Index(None, "origin_id"),
        Index(DOCUMENT_SEARCH_INDEX, "company_id", "kind", *SEARCH_FIELDS),
        # Covers the counts and totals of the registers, and the tax history of a set-off.
        Index(
            DOCUMENT_TAX_INDEX,
            *("company_id", "kind", "date", "status", "branch_id", "branch_gstin", "party_id"),
            *("party_gstin", "is_opening", "is_reverse_charge", "subtotal", "igst", "cgst", "sgst"),
        ),
        # Covers the report builder's totals, the sales by salesperson and the number ranges.
        Index(
            DOCUMENT_LIST_INDEX,
            *("company_id", "kind", "date", "status", "branch_id"),
            *("approver_role_id", "party_id", "salesperson_id", "branch_gstin", "party_gstin"),
            *("is_opening", "has_series_number", "number", "subtotal", "total"),
        ),
        # These cover the pre-filing checks and the GSTR-2B match.
        # With a 16th column, MySQL would no longer read `id` from the index.
        Index(None, "company_id", "party_gstin"),
        Index(
            DOCUMENT_INWARD_INDEX,
            *(*RETURN_KEY, "party_gstin", "party_name", "supplier_bill_number"),
            *("supplier_bill_date", "place_of_supply", "is_reverse_charge", "igst", "cgst", "sgst"),
        ),
        Index(
            DOCUMENT_OUTWARD_INDEX,
            *(*RETURN_KEY, "party_gstin", "party_id", "gst_category", "place_of_supply"),
            *("is_under_lut", "irn", "eway_bill_number", "consignment_value"),
        ),
        Index(
            DOCUMENT_PAIR_INDEX,
            *("company_id", "branch_gstin", "has_gstr2b_pair", "kind", "date", "status"),
            *("is_opening", "branch_id", "party_gstin", "party_name", "supplier_bill_number"),
            *("supplier_bill_date", "igst", "cgst", "sgst"),
        ),
    )
    scope_fields = frozenset({"branch_id", "to_branch_id", "approver_role_id"})
    history_index_fields = ("kind", "status")
    unaudited_fields = TAX_VALUE_FIELDS
    unsent_fields = frozenset({"has_gstr2b_pair"})

    kind: DocumentKind = columns.enum_column(DocumentKind)
    status: DocumentStatus = columns.enum_column(DocumentStatus, DocumentStatus.DRAFT)
    number: str = columns.string_column(40)
    # False for a draft number, and for the original number of an opening document.
    has_series_number: bool = False
    date: datetime.date
    due_date: datetime.date
    # The delivery date of an order or requisition, or the last day on which a quotation is valid.
    promised_date: datetime.date | None = None
    branch_id: UUID = columns.reference_column("branches")
    branch_gstin: str | None = columns.string_column(15, default=None)
    from_location_id: UUID | None = columns.reference_column("locations")
    to_location_id: UUID | None = columns.reference_column("locations")
    # On a transfer: the receiving branch, which the other party_ fields then describe.
    to_branch_id: UUID | None = columns.reference_column("branches")

    party_id: UUID | None = columns.reference_column("parties")
    party_name: str = columns.string_column(120)
    party_gstin: str | None = columns.string_column(15, default=None)
    party_state_code: str = columns.string_column(2)
    gst_category: GstCategory = columns.enum_column(GstCategory, GstCategory.REGULAR)
    billing_address: dict[str, Any] | None = columns.json_column(lambda: None)
    shipping_address: dict[str, Any] | None = columns.json_column(lambda: None)

    place_of_supply: str = columns.string_column(2)
    # Empty unless the document is an export sale.
    destination_country: str = columns.string_column(120)
    is_inter_state: bool = False
    is_tax_inclusive: bool = False
    is_reverse_charge: bool = False
    # A zero-rated SEZ or export sale under a letter of undertaking.
    is_under_lut: bool = False
    is_stock_return: bool = False
    # A balance from earlier books: no stock and no tax, outside GST returns and sales figures.
    is_opening: bool = False
    is_closed_short: bool = False

    subtotal: Decimal = columns.money_column()
    cgst: Decimal = columns.money_column()
    sgst: Decimal = columns.money_column()
    igst: Decimal = columns.money_column()
    round_off: Decimal = columns.money_column()
    total: Decimal = columns.money_column()
    tds: Decimal = columns.money_column()
    settled_amount: Decimal = columns.money_column()
    # On a note: the part of `settled_amount` that its approval set against `source_doc_id`.
    applied_amount: Decimal = columns.money_column()
    # Sums of lines, set on issue for the kinds in a GST return. Each is None without such lines.
    taxed_value: Decimal | None = columns.money_column(default=None)
    untaxed_value: Decimal | None = columns.money_column(default=None)
    # On a document with goods: the taxed lines that did not move on a challan, with their tax,
    # and at most `total`.
    consignment_value: Decimal | None = columns.money_column(default=None)

    # The first source. Each line names its own.
    source_doc_id: UUID | None = columns.uuid_column()
    # The record of a higher package, such as a job card, that generated the document.
    origin_type: str = columns.string_column(40)
    origin_id: UUID | None = columns.uuid_column()
    lead_id: UUID | None = columns.reference_column("leads")
    salesperson_id: UUID | None = columns.reference_column("users")
    created_by_id: UUID | None = columns.uuid_column()
    # While submitted: the role whose approval is due, and the roles that follow it.
    approver_role_id: UUID | None = columns.uuid_column()
    next_approver_role_ids: list[str] = columns.json_column(list)

    order_reference: str = columns.string_column(120)
    supplier_bill_number: str = columns.string_column(40)
    supplier_bill_date: datetime.date | None = None
    # True while a GSTR-2B row has this document as its `book_id`.
    has_gstr2b_pair: bool = False
    self_invoice_number: str = columns.string_column(16)
    terms: str = columns.text_column()
    notes: str = columns.string_column(500)

    transport: dict[str, Any] | None = columns.json_column(lambda: None)
    shipping_bill: dict[str, Any] | None = columns.json_column(lambda: None)
    eway_bill_number: str = columns.string_column(14)
    eway_bill_date: datetime.date | None = None
    irn: str = columns.string_column(64)
    irn_ack_number: str = columns.string_column(40)
    irn_ack_date: datetime.date | None = None
    signed_qr: str = columns.text_column()
    custom: dict[str, str] = columns.json_column(dict)

    @property
    def outstanding_amount(self) -> Decimal:
        return self.total - self.tds - self.settled_amount


class DocumentLine(ChildRow, table=True):
    """`qty` and `rate` are in `uom`. Every other quantity is in the item's own unit."""

    __tablename__ = "document_lines"
    __table_args__ = (
        Index(None, "source_document_id"),
        # Covers the GST returns. It replaces the implicit index of the `document_id` foreign key.
        Index(
            "ix_document_lines_tax_covering",
            *("document_id", "id", "item_id", "source_document_id", "hsn", "uom", "name"),
            *("is_service", "gst_rate", "gst_treatment", "qty"),
            *("taxable", "igst", "cgst", "sgst", "tax"),
        ),
    )
    parent_field = "document_id"
    restricted_fields = dict.fromkeys(["cleared_value"], STOCK_VIEW_COST)
    unaudited_fields = frozenset(
        {"converted_qty", "delivered_qty", "billed_qty", "adjusted_taxable", "cleared_value"}
    )

    document_id: UUID = columns.reference_column("documents")
    # None on a charge that is not in the item list, such as freight.
    item_id: UUID | None = columns.reference_column("items")
    name: str = columns.string_column(120)
    description: str = columns.string_column(500)
    hsn: str = columns.string_column(8)
    is_service: bool = False
    uom: str = columns.string_column(3)
    unit_ratio: Decimal = columns.quantity_column(default=Decimal(1))
    qty: Decimal = columns.quantity_column()
    base_qty: Decimal = columns.quantity_column()
    batch_number: str = columns.string_column(40)
    expiry_date: datetime.date | None = None

    rate: Decimal = columns.rate_column()
    discount_pct: Decimal = columns.percent_column()
    gst_rate: Decimal = columns.percent_column()
    gst_treatment: GstTreatment = columns.enum_column(GstTreatment, GstTreatment.TAXABLE)
    taxable: Decimal = columns.money_column()
    cgst: Decimal = columns.money_column()
    sgst: Decimal = columns.money_column()
    igst: Decimal = columns.money_column()
    tax: Decimal = columns.money_column()

    source_document_id: UUID | None = columns.uuid_column()
    source_line_id: UUID | None = columns.uuid_column()
    # Taken by later documents, drafts included. On an invoice or a bill: the returned quantity.
    converted_qty: Decimal = columns.quantity_column()
    # On an order or a transfer: shipped or received. Drafts do not count, here or in `billed_qty`.
    delivered_qty: Decimal = columns.quantity_column()
    billed_qty: Decimal = columns.quantity_column()
    # The value of the rate-difference notes against the line, drafts included.
    adjusted_taxable: Decimal = columns.money_column()

    # Replaces the default income or expense account. Only a calling service sets it.
    account: str = columns.string_column(40)
    # On a bill: the accrual that the line clears. On a goods receipt: what bills have cleared.
    cleared_value: Decimal | None = columns.money_column(default=None)


class DocumentAction(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    RECEIVED = "received"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class DocumentEvent(ChildRow, table=True):
    """One step of a document's history. `role_id` is the level that approved or rejected."""

    __tablename__ = "document_events"
    parent_field = "document_id"
    is_immutable = True

    document_id: UUID = columns.reference_column("documents")
    action: DocumentAction = columns.enum_column(DocumentAction)
    user_id: UUID | None = columns.uuid_column()
    role_id: UUID | None = columns.uuid_column()
    reason: str = columns.string_column(500)
    at: datetime.datetime = columns.timestamp_column()


class Workflow(CompanyRow, table=True):
    """One approval level. A document passes every level that its total exceeds, lowest first."""

    __tablename__ = "workflows"

    doc_kind: DocumentKind = columns.enum_column(DocumentKind)
    approve_above: Decimal = columns.money_column()
    approver_role_id: UUID = columns.reference_column("roles")

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dhuri.core.identifier_types import GstRate, Hsn, Pincode, StateCode, UnitCode, require_pattern
from dhuri.core.limits import MAX_LINE_COUNT
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    CreateModel,
    LongText,
    Money,
    Note,
    OptionalCode,
    Percent,
    PositiveQuantity,
    Rate,
    Reason,
    RequestModel,
    ShortText,
    Timestamp,
)
from dhuri.custom_fields.schemas import CustomValues
from dhuri.documents.models import DocumentKind, DocumentStatus
from dhuri.inventory.schemas import BatchNumber
from dhuri.pricing.models import TradeSide

EwayBillNumber = Annotated[
    str, require_pattern(r"[0-9]{12}|[0-9]{14}", "An e-way bill number has 12 or 14 digits.")
]
Irn = Annotated[
    str,
    require_pattern(r"[0-9A-F]{64}", "An IRN has 64 letters and digits."),
    AfterValidator(lambda irn: irn.lower()),
]
TransporterId = Annotated[
    str, require_pattern(r"[0-9A-Z]{15}", "A transporter ID has 15 letters and digits.")
]


class TransportMode(StrEnum):
    ROAD = "road"
    RAIL = "rail"
    AIR = "air"
    SHIP = "ship"


class Transport(RequestModel):
    mode: TransportMode = TransportMode.ROAD
    transporter_name: ShortText = ""
    transporter_id: TransporterId = ""
    vehicle_number: OptionalCode = ""
    distance_km: int | None = Field(None, ge=0, le=4000)
    receipt_number: OptionalCode = Field("", description="Of the lorry or railway receipt.")
    receipt_date: BusinessDate | None = None


class ShippingBill(RequestModel):
    number: OptionalCode = ""
    date: BusinessDate | None = None
    port_code: OptionalCode = ""


class DocumentAddress(RequestModel):
    label: ShortText = ""
    address: Note = ""
    city: ShortText = ""
    pincode: Pincode = ""
    state_code: StateCode


class DocumentLineInput(CreateModel):
    """A null field comes from the stored line with this id, the source line, or the item."""

    item_id: UUID | None = Field(None, description="Null on a charge, which needs `name`.")
    source_line_id: UUID | None = None
    qty: PositiveQuantity | None = Field(None, description="Default: the source's remainder.")
    uom: UnitCode | None = None
    rate: Rate | None = None
    discount_pct: Percent | None = None
    gst_rate: GstRate | None = None
    name: ShortText | None = Field(None, description="Used on a charge only, as is `hsn`.")
    hsn: Hsn | None = None
    description: Note | None = None
    batch_number: BatchNumber | None = None
    expiry_date: BusinessDate | None = None


DocumentLines = Annotated[list[DocumentLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class DocumentSubmit(RequestModel):
    at: Timestamp | None = Field(None, description="When the user entered it. Default: now.")


class DocumentUpdate(DocumentSubmit):
    """A null branch, date, due date, place of supply or location asks for the default."""

    party_id: UUID | None = None
    branch_id: UUID | None = None
    date: BusinessDate | None = None
    due_date: BusinessDate | None = None
    promised_date: BusinessDate | None = None
    place_of_supply: StateCode | None = None
    destination_country: ShortText = ""
    from_location_id: UUID | None = None
    to_location_id: UUID | None = None
    shipping_address: DocumentAddress | None = None
    transport: Transport | None = None
    is_tax_inclusive: bool = False
    is_reverse_charge: bool = False
    is_under_lut: bool = False
    is_stock_return: bool = False
    salesperson_id: UUID | None = None
    lead_id: UUID | None = None
    order_reference: ShortText = ""
    supplier_bill_number: OptionalCode = ""
    supplier_bill_date: BusinessDate | None = None
    terms: LongText = ""
    notes: Note = ""
    lines: DocumentLines = OMITTED
    submit: bool = Field(False, description="Saves and submits in one transaction.")
    custom: CustomValues = Field({})


class DocumentConvert(DocumentUpdate, CreateModel):
    """Omitted fields come from the source. Without `lines`, every remaining quantity converts."""

    kind: DocumentKind


class DocumentCreate(DocumentConvert):
    """Lines may name source lines of several documents. Omitted fields come from the first."""

    lines: DocumentLines
    is_opening: bool = False
    number: OptionalCode = Field("", description="The original number of an opening document.")


class DocumentRemark(RequestModel):
    reason: Note = ""


class DocumentRejection(RequestModel):
    reason: Reason


class DocumentReferencesUpdate(RequestModel):
    """What becomes known only after a document is issued."""

    transport: Transport | None = None
    shipping_bill: ShippingBill | None = None
    eway_bill_number: EwayBillNumber = ""
    eway_bill_date: BusinessDate | None = None
    irn: Irn = ""
    irn_ack_number: OptionalCode = ""
    irn_ack_date: BusinessDate | None = None
    signed_qr: LongText = ""


class TransferReceiptLine(RequestModel):
    line_id: UUID
    qty: PositiveQuantity = Field(description="In the item's own unit.")


class TransferReceipt(DocumentSubmit):
    lines: list[TransferReceiptLine] | None = Field(
        None,
        min_length=1,
        max_length=MAX_LINE_COUNT,
        description="Default: all that is in transit.",
    )


class DocumentQuery(PageQuery):
    kind: DocumentKind | None = None
    status: DocumentStatus | None = None
    party_id: UUID | None = None
    branch_id: UUID | None = None
    lead_id: UUID | None = None
    origin_id: UUID | None = None
    source_document_id: UUID | None = Field(None, description="The source of any line.")
    date_from: BusinessDate | None = None
    date_to: BusinessDate | None = None
    is_overdue: bool = False
    search: ShortText = Field("", description="Part of a number or of the party's name.")


class LastRateQuery(PageQuery):
    party_id: UUID | None = None
    item_id: UUID | None = None
    side: TradeSide | None = None


class WorkflowUpdate(RequestModel):
    approve_above: Money = OMITTED
    approver_role_id: UUID = OMITTED


class WorkflowCreate(CreateModel):
    doc_kind: DocumentKind
    approve_above: Money
    approver_role_id: UUID

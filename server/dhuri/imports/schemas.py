from enum import StrEnum
from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from dhuri.core.dates import get_business_date
from dhuri.core.error_handlers import describe_validation_error
from dhuri.core.identifier_types import OptionalGstin, UnitCode
from dhuri.core.limits import MAX_LINE_COUNT
from dhuri.core.money import ZERO
from dhuri.core.schemas import (
    BusinessDate,
    Code,
    Money,
    Name,
    OptionalCode,
    Percent,
    PositiveMoney,
    PositiveQuantity,
    Quantity,
    Rate,
    RequestModel,
    ShortText,
    SignedMoney,
    UnitCost,
)
from dhuri.hr.employee_schemas import EmployeeCreate
from dhuri.inventory.schemas import BatchNumber, ItemCreate
from dhuri.parties.schemas import PartyCreate
from dhuri.pricing.models import TradeSide

# A request holds the company lock, so it takes fewer rows where each is posted on its own.
MAX_BULK_ROW_COUNT = 1000
MAX_POSTED_ROW_COUNT = 25


class WorkbookSheet(BaseModel):
    name: str
    rows: list[list[str]] = Field(description="From row 1. Dates and times are in ISO 8601.")
    line_numbers: list[int] | None = Field(
        None, description="Where each row starts in an XML file."
    )


class Workbook(BaseModel):
    sheets: list[WorkbookSheet]


class RowStatus(StrEnum):
    ADDED = "added"
    UPDATED = "updated"
    EXISTING = "existing"
    REFUSED = "refused"


class RowOutcome(BaseModel):
    line: int
    status: RowStatus
    message: str = Field("", description="Why the row was refused.")
    field: str = Field("", description="The dotted path of a value that has the wrong format.")


class ImportOutcome(BaseModel):
    rows: list[RowOutcome]


class ImportRow(RequestModel):
    line: int = Field(ge=1, description="Identifies the row in the response.")


def describe_invalid_row(line: int, error: ValidationError) -> RowOutcome:
    detail = error.errors()[0]
    return RowOutcome(
        line=line,
        status=RowStatus.REFUSED,
        message=describe_validation_error(detail),
        field=".".join(map(str, detail["loc"])),
    )


def capture_row_error(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Replace an invalid row with its RowOutcome, so that it does not fail the whole request."""
    try:
        return validate(value)
    except ValidationError as error:
        return describe_invalid_row(ImportRow.model_validate(value).line, error)


RowT = TypeVar("RowT", bound=ImportRow)
ImportRows = list[Annotated[RowT, WrapValidator(capture_row_error)]]


class ImportRequest(RequestModel, Generic[RowT]):
    rows: ImportRows[RowT] = Field(max_length=MAX_POSTED_ROW_COUNT)
    is_preview: bool = Field(False, description="Reports each row's outcome, and saves nothing.")


class OpeningDate(RequestModel):
    date: BusinessDate = Field(default_factory=lambda: get_business_date())


class OpeningStock(RequestModel):
    qty: PositiveQuantity
    value: Money | None = Field(None, description="Default: `qty` times `unit_cost`.")
    unit_cost: UnitCost | None = Field(None, description="Default: as on stock in.")
    batch_number: BatchNumber = ""
    expiry_date: BusinessDate | None = None


class ItemImportRow(ItemCreate, ImportRow):
    sku: OptionalCode = Field("", description="Default: the next free generated code.")
    opening_stock: OpeningStock | None = None


class ItemImport(ImportRequest[ItemImportRow], OpeningDate):
    rows: ImportRows[ItemImportRow] = Field(max_length=MAX_BULK_ROW_COUNT)
    location_id: UUID | None = None


class ItemReference(RequestModel):
    item: Name = Field(description="The item's SKU or its name.")
    uom: UnitCode | None = Field(None, description="One of the item's units.")


class StockImportRow(ItemReference, OpeningStock, ImportRow):
    location: ShortText = Field("", description="A name. Default: the request's `location_id`.")


class StockImport(ImportRequest[StockImportRow], OpeningDate):
    rows: ImportRows[StockImportRow] = Field(max_length=MAX_BULK_ROW_COUNT)
    location_id: UUID | None = None


class PartyImportRow(PartyCreate, ImportRow):
    opening_balance: SignedMoney = Field(ZERO, description="Positive for a debit.")


class PartyImport(ImportRequest[PartyImportRow], OpeningDate):
    branch_id: UUID | None = None


class DocumentImportRow(ImportRow):
    kind: Literal["INVOICE", "CREDIT_NOTE", "PURCHASE_BILL", "DEBIT_NOTE"]
    party: Name
    gstin: OptionalGstin = Field(None, description="Chooses among parties of the same name.")
    number: Code
    date: BusinessDate
    due_date: BusinessDate | None = None
    amount: PositiveMoney = Field(description="What is still outstanding.")


class DocumentImport(ImportRequest[DocumentImportRow]):
    branch_id: UUID | None = None


class PriceImportRow(ItemReference, ImportRow):
    min_qty: Quantity = ZERO
    rate: Rate


class PriceImport(ImportRequest[PriceImportRow]):
    rows: ImportRows[PriceImportRow] = Field(max_length=MAX_BULK_ROW_COUNT)
    name: Name = Field(description="The price list, which is created if it does not exist.")
    side: TradeSide = TradeSide.SALES


class BomImportComponent(ItemReference):
    qty: PositiveQuantity
    scrap_pct: Percent = ZERO


class BomImportRow(ImportRow):
    product: Name = Field(description="The item's SKU or its name.")
    name: ShortText = ""
    output_qty: PositiveQuantity
    components: list[BomImportComponent] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class BomImport(ImportRequest[BomImportRow]):
    """Each row is a whole BOM."""


class EmployeeImportRow(EmployeeCreate, ImportRow):
    """The request's `branch_id` applies to a row without its own."""


class EmployeeImport(ImportRequest[EmployeeImportRow]):
    branch_id: UUID | None = None

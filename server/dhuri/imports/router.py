from collections.abc import Callable
from typing import Annotated, Any, TypeVar

from fastapi import APIRouter, Response, UploadFile

from dhuri.core.access import JSON_MEDIA_TYPE, Writer, allow_member_read, allow_write
from dhuri.core.context import WriteContext
from dhuri.imports import boms, conversion, documents, employees, items, parties, prices, stock
from dhuri.imports.permissions import IMPORT_RUN
from dhuri.imports.schemas import (
    BomImport,
    DocumentImport,
    EmployeeImport,
    ImportOutcome,
    ImportRequest,
    ItemImport,
    PartyImport,
    PriceImport,
    StockImport,
    Workbook,
)

router = APIRouter(prefix="/imports", tags=["Imports"])

ImportWriter = Annotated[Writer, allow_write(IMPORT_RUN)]
BodyT = TypeVar("BodyT", bound=ImportRequest[Any])


class PreviewRollbackError(Exception):
    """Carries a preview's outcome out of the transaction, which the exception rolls back."""

    def __init__(self, outcome: ImportOutcome) -> None:
        self.outcome = outcome


def run_import(
    writer: Writer, service: Callable[[WriteContext, BodyT], ImportOutcome], body: BodyT
) -> Response:
    def import_rows(context: WriteContext) -> ImportOutcome:
        outcome = service(context, body)
        if body.is_preview:
            raise PreviewRollbackError(outcome)
        return outcome

    try:
        return writer.run_service(import_rows)
    except PreviewRollbackError as preview:
        return Response(preview.outcome.model_dump_json(), media_type=JSON_MEDIA_TYPE)


@router.post("/workbook", dependencies=[allow_member_read()])
def convert_workbook(file: UploadFile) -> Workbook:
    """Return the visible sheets of an XLS or XLSX file as text. Nothing is stored."""
    return conversion.convert_workbook(file.file.read())


@router.post("/tally-masters", dependencies=[allow_member_read()])
def convert_tally_masters(file: UploadFile) -> Workbook:
    """Return the items, parties and opening bills of a Tally XML export. Nothing is stored."""
    return conversion.convert_tally_masters(file.file.read())


@router.post("/items", response_model=ImportOutcome)
def import_items(body: ItemImport, writer: ImportWriter) -> Response:
    return run_import(writer, items.import_items, body)


@router.post("/opening-stock", response_model=ImportOutcome)
def import_stock(body: StockImport, writer: ImportWriter) -> Response:
    return run_import(writer, stock.import_stock, body)


@router.post("/parties", response_model=ImportOutcome)
def import_parties(body: PartyImport, writer: ImportWriter) -> Response:
    return run_import(writer, parties.import_parties, body)


@router.post("/opening-documents", response_model=ImportOutcome)
def import_documents(body: DocumentImport, writer: ImportWriter) -> Response:
    return run_import(writer, documents.import_documents, body)


@router.post("/prices", response_model=ImportOutcome)
def import_prices(body: PriceImport, writer: ImportWriter) -> Response:
    return run_import(writer, prices.import_prices, body)


@router.post("/boms", response_model=ImportOutcome)
def import_boms(body: BomImport, writer: ImportWriter) -> Response:
    return run_import(writer, boms.import_boms, body)


@router.post("/employees", response_model=ImportOutcome)
def import_employees(body: EmployeeImport, writer: ImportWriter) -> Response:
    return run_import(writer, employees.import_employees, body)

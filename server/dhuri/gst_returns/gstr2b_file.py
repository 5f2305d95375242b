"""Reads the portal's GSTR-2B download: one JSON file, or a ZIP of them. No database access."""

import json
import zlib
from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from io import BytesIO
from time import strptime
from typing import Annotated
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, is_zipfile

from pydantic import (
    AfterValidator,
    AliasChoices,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    model_validator,
)

from dhuri.core.errors import InvalidInputError
from dhuri.core.identifier_types import Gstin
from dhuri.core.limits import MAX_FILE_BYTES, MEGABYTE
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.schemas import BusinessDate, Code, OptionalCode, RequestModel
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import AMOUNT_FIELDS
from dhuri.gst_returns.models import Gstr2bKind

WRONG_FILE_MESSAGE = "This is not a GSTR-2B JSON file. Download the JSON from the GST portal."
CREDIT_NOTE_TYPES = ("C", "ISDC")
MAX_NAME_LENGTH = 120


def create_date_parser(date_format: str) -> BeforeValidator:
    return BeforeValidator(lambda text: date(*strptime(str(text).strip(), date_format)[:3]))


PortalDate = Annotated[BusinessDate, create_date_parser("%d-%m-%Y")]
PortalAmount = Annotated[Decimal, Field(gt=-(10**13), lt=10**13), AfterValidator(round_money)]


class PortalModel(RequestModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    @model_validator(mode="before")
    @classmethod
    def omit_blank_fields(cls, values: object) -> object:
        if not isinstance(values, dict):
            return values
        return {key: value for key, value in values.items() if value not in (None, "")}


class PortalAmounts(PortalModel):
    taxable: PortalAmount = Field(ZERO, alias="txval")
    igst: PortalAmount = ZERO
    cgst: PortalAmount = ZERO
    sgst: PortalAmount = ZERO


class PortalDocument(PortalAmounts):
    bill_number: Code = Field(validation_alias=AliasChoices("inum", "ntnum", "boenum", "docnum"))
    bill_date: PortalDate = Field(validation_alias=AliasChoices("dt", "boedt", "docdt"))
    original_number: OptionalCode = Field(
        "", validation_alias=AliasChoices("oinum", "ontnum", "odocnum")
    )
    original_date: PortalDate | None = Field(
        None, validation_alias=AliasChoices("oidt", "ontdt", "odocdt")
    )
    place_of_supply: Annotated[str, AfterValidator(lambda code: code.zfill(2))] = Field(
        "", alias="pos", max_length=2
    )
    is_reverse_charge: bool = Field(False, alias="rev")
    # "T" marks credit that is temporarily unavailable.
    credit_flag: str = Field("Y", validation_alias=AliasChoices("itcavl", "itcelg"))
    type: str = Field("", validation_alias=AliasChoices("typ", "doctyp"))
    # Version 3 has the amounts here, for each rate, and version 4 on the document.
    items: list[PortalAmounts] = Field(default_factory=list)


class PortalSupplier(PortalModel):
    ctin: str = Field(pattern=r"^[0-9A-Za-z]{15}$")
    trdnm: str = ""
    documents: list[PortalDocument] = Field(
        validation_alias=AliasChoices("inv", "nt", "boe", "doclist")
    )


Suppliers = Annotated[list[PortalSupplier], Field(default_factory=list)]


class PortalSections(PortalModel):
    model_config = ConfigDict(extra="allow")

    b2b: Suppliers
    b2ba: Suppliers
    ecom: Suppliers
    ecoma: Suppliers
    cdnr: Suppliers
    cdnra: Suppliers
    isd: Suppliers
    isda: Suppliers
    impgsez: Suppliers
    impg: list[PortalDocument] = Field(default_factory=list)


class Gstr2bStatement(PortalModel):
    gstin: Gstin
    month_start: Annotated[BusinessDate, create_date_parser("%m%Y")] = Field(alias="rtnprd")
    generated_on: PortalDate = Field(alias="gendt")
    docdata: PortalSections = Field(default_factory=lambda: PortalSections.model_validate({}))

    def list_skipped_sections(self) -> list[str]:
        return [name for name, entries in (self.docdata.model_extra or {}).items() if entries]

    def iterate_records(self) -> Iterator[Record]:
        data = self.docdata
        for kind, suppliers in (
            (Gstr2bKind.INVOICE, data.b2b + data.b2ba + data.ecom + data.ecoma),
            (Gstr2bKind.DEBIT_NOTE, data.cdnr + data.cdnra),
            (Gstr2bKind.DISTRIBUTED_CREDIT, data.isd + data.isda),
            (Gstr2bKind.BILL_OF_ENTRY, data.impgsez),
        ):
            for supplier in suppliers:
                for document in supplier.documents:
                    yield build_record(document, kind, supplier.ctin.upper(), supplier.trdnm)
        for document in data.impg:
            yield build_record(document, Gstr2bKind.BILL_OF_ENTRY, "", "Customs")


def build_record(document: PortalDocument, kind: Gstr2bKind, gstin: str, name: str) -> Record:
    is_credit_note = document.type.upper() in CREDIT_NOTE_TYPES
    if kind == Gstr2bKind.DEBIT_NOTE and document.type.upper() not in ("C", "D"):
        raise build_file_error(f"Note {document.bill_number} is marked neither credit nor debit.")
    parts = document.items or [document]
    if not any(part.model_fields_set.intersection(AMOUNT_FIELDS) for part in parts):
        raise build_file_error(f"Bill {document.bill_number} has no amounts in this file.")
    sign = -1 if is_credit_note else 1
    return document.model_dump(exclude={"credit_flag", "type", "items"}) | {
        "kind": Gstr2bKind.CREDIT_NOTE if is_credit_note else kind,
        "supplier_gstin": gstin,
        "supplier_name": name[:MAX_NAME_LENGTH] or gstin,
        "has_input_credit": document.credit_flag.upper() == "Y",
        **{key: sum_decimals(sign * getattr(part, key) for part in parts) for key in AMOUNT_FIELDS},
    }


def build_file_error(message: str) -> InvalidInputError:
    return InvalidInputError(message, code="unreadable_file", field="file")


def read_statements(content: bytes) -> list[Gstr2bStatement]:
    members = read_archive(content) if is_zipfile(BytesIO(content)) else [content]
    if not members:
        raise build_file_error(WRONG_FILE_MESSAGE)
    return list(map(parse_statement, members))


def read_archive(content: bytes) -> list[bytes]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            members = [
                member
                for member in archive.infolist()
                if member.filename.lower().endswith(".json")
                and not member.filename.startswith("__MACOSX/")
            ]
            if sum(member.file_size for member in members) > MAX_FILE_BYTES:
                limit = MAX_FILE_BYTES // MEGABYTE
                raise build_file_error(f"This ZIP holds over {limit} MB. Import its files singly.")
            # zipfile expands the other methods in full, whatever `file_size` declares.
            if any(member.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for member in members):
                raise build_file_error(
                    "This ZIP is packed in an unusual way. Import its JSON file."
                )
            return [archive.open(member).read(member.file_size) for member in members]
    except (BadZipFile, RuntimeError, EOFError, ValueError, zlib.error) as error:
        raise build_file_error("This ZIP could not be opened. Download it again.") from error


def parse_statement(content: bytes) -> Gstr2bStatement:
    try:
        root = json.loads(content, parse_float=Decimal)
    except json.JSONDecodeError as error:
        message = f"The file is damaged at line {error.lineno}. Download it again."
        raise build_file_error(message if error.pos else WRONG_FILE_MESSAGE) from error
    except (ValueError, ArithmeticError, RecursionError) as error:
        raise build_file_error(WRONG_FILE_MESSAGE) from error
    data = root.get("data", root) if isinstance(root, dict) else None
    if not isinstance(data, dict) or "rtnprd" not in data:
        raise build_file_error(WRONG_FILE_MESSAGE)
    try:
        return Gstr2bStatement.model_validate(data)
    except ValidationError as error:
        detail = error.errors()[0]
        path = " > ".join(str(key + 1 if isinstance(key, int) else key) for key in detail["loc"])
        fault = "nothing" if detail["type"] == "missing" else f'"{detail["input"]!s:.40}"'
        message = f"The file has {fault} at {path}, which cannot be read. Download it again."
        raise build_file_error(message) from error

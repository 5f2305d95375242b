"""Enters demo documents by party name, SKU and day offset."""

from typing import Any

from dev.server.demo.company import DemoCompany, get_relative_date, get_relative_time
from dhuri.core.permissions import RoleKey
from dhuri.core.tables import Record
from dhuri.documents.conversion import convert_document
from dhuri.documents.drafts import create_document
from dhuri.documents.schemas import DocumentConvert, DocumentCreate


def build_common_fields(kind: str, day_offset: int) -> Record:
    date, entered_at = get_relative_date(day_offset), get_relative_time(day_offset)
    return {"kind": kind, "date": date, "at": entered_at, "submit": True}


def build_lines(demo: DemoCompany, qty_by_sku: dict[str, int]) -> list[Record]:
    return [{"item_id": demo.item_ids[sku], "qty": qty} for sku, qty in qty_by_sku.items()]


def enter_document(
    demo: DemoCompany,
    kind: str,
    day_offset: int,
    party_name: str | None,
    lines: list[Record],
    role: RoleKey = RoleKey.SALES,
    **fields: Any,
) -> DocumentCreate:
    """Return the request, which holds the ids of the document and its lines."""
    party_id = party_name and demo.party_ids[party_name]
    body = DocumentCreate(
        **build_common_fields(kind, day_offset) | fields, party_id=party_id, lines=lines
    )
    demo.run_service(create_document, body, role=role)
    return body


def enter_conversion(
    demo: DemoCompany, source: DocumentConvert, kind: str, day_offset: int, **fields: Any
) -> DocumentConvert:
    body = DocumentConvert(**build_common_fields(kind, day_offset) | fields)
    demo.run_service(convert_document, source.id, body, role=RoleKey.SALES)
    return body


def take_first_line(source: DocumentConvert, qty: int, **fields: Any) -> list[Record]:
    return [{"source_line_id": source.lines[0].id, "qty": qty, **fields}]

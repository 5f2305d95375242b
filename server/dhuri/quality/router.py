from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.quality import inspections, reversal, templates
from dhuri.quality.entities import QC_INSPECTIONS, QC_TEMPLATES
from dhuri.quality.permissions import QC_CREATE, QC_TEMPLATE_MANAGE
from dhuri.quality.schemas import (
    QcInspectionCreate,
    QcInspectionQuery,
    QcInspectionReversal,
    QcTemplateCreate,
    QcTemplateQuery,
    QcTemplateUpdate,
)

router = APIRouter(tags=["Quality"])

InspectionReader = Annotated[Reader, allow_view(QC_INSPECTIONS)]
InspectionWriter = Annotated[Writer, allow_write(QC_CREATE)]
TemplateReader = Annotated[Reader, allow_view(QC_TEMPLATES)]
TemplateWriter = Annotated[Writer, allow_write(QC_TEMPLATE_MANAGE)]


@router.get("/qc-inspections", response_model=QC_INSPECTIONS.page_schema)
def list_qc_inspections(
    query: Annotated[QcInspectionQuery, Query()], reader: InspectionReader
) -> Response:
    return reader.run_query(list_page, QC_INSPECTIONS, query, sort_field="at", is_descending=True)


@router.get("/qc-inspections/{inspection_id}", response_model=QC_INSPECTIONS.read_schema)
def get_qc_inspection(inspection_id: UUID, reader: InspectionReader) -> Response:
    return reader.run_query(get_record, QC_INSPECTIONS, inspection_id)


@router.post("/qc-inspections", status_code=201, response_model=QC_INSPECTIONS.read_schema)
def create_qc_inspection(body: QcInspectionCreate, writer: InspectionWriter) -> Response:
    return writer.run_service(inspections.create_inspection, body)


@router.post("/qc-inspections/{inspection_id}/reverse", response_model=QC_INSPECTIONS.read_schema)
def reverse_qc_inspection(
    inspection_id: UUID, body: QcInspectionReversal, writer: InspectionWriter
) -> Response:
    return writer.run_service(reversal.reverse_inspection, inspection_id, body)


@router.get("/qc-templates", response_model=QC_TEMPLATES.page_schema)
def list_qc_templates(
    query: Annotated[QcTemplateQuery, Query()], reader: TemplateReader
) -> Response:
    return reader.run_query(list_page, QC_TEMPLATES, query)


@router.get("/qc-templates/{template_id}", response_model=QC_TEMPLATES.read_schema)
def get_qc_template(template_id: UUID, reader: TemplateReader) -> Response:
    return reader.run_query(get_record, QC_TEMPLATES, template_id)


@router.post("/qc-templates", status_code=201, response_model=QC_TEMPLATES.read_schema)
def create_qc_template(body: QcTemplateCreate, writer: TemplateWriter) -> Response:
    return writer.run_service(templates.create_template, body)


@router.patch("/qc-templates/{template_id}", response_model=QC_TEMPLATES.read_schema)
def update_qc_template(
    template_id: UUID, body: QcTemplateUpdate, writer: TemplateWriter
) -> Response:
    return writer.run_service(templates.update_template, template_id, body)


@router.delete("/qc-templates/{template_id}", response_model=DeletedRecord)
def delete_qc_template(template_id: UUID, writer: TemplateWriter) -> Response:
    return writer.run_service(templates.delete_template, template_id)

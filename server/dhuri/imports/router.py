from fastapi import APIRouter, UploadFile

from dhuri.core.access import allow_member_read
from dhuri.imports import workbooks
from dhuri.imports.schemas import Workbook

router = APIRouter(tags=["Imports"])


@router.post("/imports/workbook", dependencies=[allow_member_read()])
def convert_workbook(file: UploadFile) -> Workbook:
    """Return the visible sheets of an XLS or XLSX file as text. Nothing is stored."""
    return workbooks.convert_workbook(file.file.read())

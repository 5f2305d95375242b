from pydantic import BaseModel, Field


class WorkbookSheet(BaseModel):
    name: str
    rows: list[list[str]] = Field(description="From row 1. Dates and times are in ISO 8601.")


class Workbook(BaseModel):
    sheets: list[WorkbookSheet]

from uuid import UUID

from pydantic import Field

from dhuri.core.schemas import OMITTED, BusinessDate, CreateModel, Name, RequestModel


class HolidayUpdate(RequestModel):
    date: BusinessDate = OMITTED
    name: Name = OMITTED
    branch_id: UUID | None = Field(None, description="Null applies the holiday to every branch.")


class HolidayCreate(HolidayUpdate, CreateModel):
    date: BusinessDate
    name: Name

from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    CreateModel,
    Name,
    Note,
    OptionalCode,
    Quantity,
    Reason,
    RequestModel,
    Timestamp,
)
from dhuri.core.tables import Record
from dhuri.quality.models import InspectionRefType

MAX_PARAMETER_COUNT = 100

Measurement = Annotated[Decimal, Field(max_digits=14, decimal_places=4)]


class QcParameter(RequestModel):
    """Both limits are optional and inclusive."""

    name: Name
    unit: OptionalCode = ""
    min_value: Measurement | None = None
    max_value: Measurement | None = None

    @model_validator(mode="after")
    def validate_limits(self) -> Self:
        if self.min_value is not None and not self.is_within_limits(self.min_value):
            raise ValueError(f"The upper limit of {self.name} is below its lower limit.")
        return self

    def is_within_limits(self, value: Decimal) -> bool:
        return (self.min_value is None or value >= self.min_value) and (
            self.max_value is None or value <= self.max_value
        )

    def build_record(self) -> Record:
        return self.model_dump(mode="json", by_alias=True)


class QcParameterResult(QcParameter):
    """`pass` may be left out when `measured_value` and a limit decide it."""

    measured_value: Measurement | None = None
    is_passed: bool | None = Field(None, alias="pass")

    @model_validator(mode="after")
    def resolve_result(self) -> Self:
        has_limit = self.min_value is not None or self.max_value is not None
        if has_limit and self.measured_value is not None:
            is_within_limits = self.is_within_limits(self.measured_value)
            if self.is_passed and not is_within_limits:
                raise ValueError(f"{self.name} is outside its limits, so it cannot pass.")
            if self.is_passed is None:
                self.is_passed = is_within_limits
        if self.is_passed is None:
            raise ValueError(f"Mark {self.name} as pass or fail.")
        return self


class QcTemplateUpdate(RequestModel):
    params: list[QcParameter] = Field(min_length=1, max_length=MAX_PARAMETER_COUNT)


class QcTemplateCreate(QcTemplateUpdate, CreateModel):
    item_id: UUID


class QcTemplateQuery(PageQuery):
    item_id: UUID | None = None


class QcInspectionCreate(CreateModel):
    ref_type: InspectionRefType = Field(description="`document` means a goods receipt.")
    ref_id: UUID
    ref_line_id: UUID | None = Field(
        None, description="The line of a goods receipt. Defaults to its only stock line."
    )
    item_id: UUID | None = Field(None, description="Read only when `ref_type` is `job_card`.")
    params: list[QcParameterResult] = Field([], max_length=MAX_PARAMETER_COUNT)
    accepted_qty: Quantity = ZERO
    rejected_qty: Quantity = ZERO
    notes: Note = ""
    photo_uri: Note | None = None
    at: Timestamp | None = None


class QcInspectionReversal(RequestModel):
    reason: Reason


class QcInspectionQuery(QcTemplateQuery):
    ref_type: InspectionRefType | None = None
    ref_id: UUID | None = None

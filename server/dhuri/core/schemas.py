"""Base models and field types for request bodies. Each type fits the column of the same name."""

import warnings
from datetime import UTC, date, datetime, time
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.warnings import UnsupportedFieldAttributeWarning

from dhuri.core.identifiers import generate_id
from dhuri.core.money import round_money, round_quantity, round_rate, round_unit_cost
from dhuri.core.tables import Record

# FastAPI gives each body an alias that has no effect. It silences this warning while it builds a
# route, but a deferred validator is built later.
warnings.filterwarnings("ignore", category=UnsupportedFieldAttributeWarning)

OMITTED: Any = None
"""The default of a field that a PATCH body may leave out but may not set to null."""


class RequestModel(BaseModel):
    # A worker builds the validators of only those routes that it serves.
    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False, defer_build=True)

    def get_changes(self, exclude: set[str] | None = None) -> Record:
        """Return the top-level fields that the request set. Nested models keep their defaults."""
        return self.model_dump(include=self.model_fields_set, exclude=exclude)


class CreateModel(RequestModel):
    id: UUID = Field(default_factory=generate_id, description="Lets offline work refer to the row.")


class DeletedRecord(BaseModel):
    id: UUID


def validate_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("Enter hours and minutes only, such as 09:00.")
    return value


# The rounding validators only normalise the scale: extra decimal places are rejected first.
SignedMoney = Annotated[
    Decimal, Field(max_digits=15, decimal_places=2), AfterValidator(round_money)
]
Money = Annotated[
    Decimal, Field(ge=0, max_digits=15, decimal_places=2), AfterValidator(round_money)
]
PositiveMoney = Annotated[
    Decimal, Field(gt=0, max_digits=15, decimal_places=2), AfterValidator(round_money)
]
SignedQuantity = Annotated[
    Decimal, Field(max_digits=12, decimal_places=3), AfterValidator(round_quantity)
]
Quantity = Annotated[
    Decimal, Field(ge=0, max_digits=12, decimal_places=3), AfterValidator(round_quantity)
]
PositiveQuantity = Annotated[
    Decimal, Field(gt=0, max_digits=12, decimal_places=3), AfterValidator(round_quantity)
]
Rate = Annotated[Decimal, Field(ge=0, max_digits=14, decimal_places=4), AfterValidator(round_rate)]
UnitCost = Annotated[
    Decimal, Field(ge=0, max_digits=16, decimal_places=6), AfterValidator(round_unit_cost)
]
Percent = Annotated[Decimal, Field(ge=0, le=100, decimal_places=3), AfterValidator(round_quantity)]
DayCount = Annotated[int, Field(ge=0, le=3650)]

Name = Annotated[str, Field(min_length=1, max_length=120)]
Code = Annotated[str, Field(min_length=1, max_length=40)]
OptionalCode = Annotated[str, Field(max_length=40)]
ShortText = Annotated[str, Field(max_length=120)]
Note = Annotated[str, Field(max_length=500)]
Reason = Annotated[str, Field(min_length=1, max_length=500)]
LongText = Annotated[str, Field(max_length=4000)]

BusinessDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 1, 1))]
ClockTime = Annotated[time, AfterValidator(validate_clock_time)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
]

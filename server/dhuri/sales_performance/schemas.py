from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel

from dhuri.core.schemas import BusinessDate


class AchievementQuery(BaseModel):
    date_from: BusinessDate
    date_to: BusinessDate


class Achievement(BaseModel):
    user_id: UUID | None
    amount: Decimal


class AchievementPage(BaseModel):
    items: list[Achievement]
    next_cursor: None = None

from typing import Annotated

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, allow_view
from dhuri.crm.entities import TARGETS
from dhuri.sales_performance.achievements import list_achievements
from dhuri.sales_performance.schemas import AchievementPage, AchievementQuery

router = APIRouter(tags=["CRM"])


@router.get("/sales-achievements", response_model=AchievementPage)
def list_sales_achievements(
    query: Annotated[AchievementQuery, Query()], reader: Annotated[Reader, allow_view(TARGETS)]
) -> Response:
    return reader.run_query(list_achievements, query)

from calendar import monthrange
from datetime import date
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.job_work.models import GoodsType, ReturnLimit
from dhuri.job_work.schemas import ReturnLimitCreate, ReturnLimitUpdate

GST_START_DATE = date(2017, 7, 1)
# CGST section 143 sets no limit for moulds, dies, jigs, fixtures and tools.
DEFAULT_MONTH_COUNTS = {GoodsType.INPUTS: 12, GoodsType.CAPITAL_GOODS: 36}


def seed_return_limits(context: WriteContext) -> None:
    records = [
        {"goods_type": goods_type, "month_count": month_count, "effective_from": GST_START_DATE}
        for goods_type, month_count in DEFAULT_MONTH_COUNTS.items()
    ]
    context.insert_records(ReturnLimit, records)


def create_return_limit(context: WriteContext, body: ReturnLimitCreate) -> ReturnLimit:
    current_limit = find_return_limit(context, body.goods_type, body.effective_from)
    if current_limit and current_limit.effective_from == body.effective_from:
        message = "These goods already have a limit from this date."
        raise ConflictError(message, code="duplicate", field="effective_from")
    return context.add_row(ReturnLimit(**body.model_dump()))


def update_return_limit(
    context: WriteContext, limit_id: UUID, body: ReturnLimitUpdate
) -> ReturnLimit:
    return context.get_row(ReturnLimit, limit_id).sqlmodel_update(body.get_changes())


def find_return_limit(
    context: ReadContext, goods_type: GoodsType, business_date: date
) -> ReturnLimit | None:
    statement = (
        context.select_company_rows(ReturnLimit)
        .where(ReturnLimit.goods_type == goods_type, ReturnLimit.effective_from <= business_date)
        .order_by(col(ReturnLimit.effective_from).desc())
    )
    return context.session.exec(statement).first()


def find_return_deadline(
    context: ReadContext, goods_type: GoodsType, dispatch_date: date
) -> date | None:
    limit = find_return_limit(context, goods_type, dispatch_date)
    if limit is None:
        return None
    year_offset, month_index = divmod(dispatch_date.month - 1 + limit.month_count, 12)
    year, month = dispatch_date.year + year_offset, month_index + 1
    return date(year, month, min(dispatch_date.day, monthrange(year, month)[1]))

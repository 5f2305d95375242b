from dhuri.companies.scopes import require_all_branches
from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import InvalidInputError
from dhuri.ledger.schemas import LockDate


def set_lock_date(context: WriteContext, body: LockDate) -> LockDate:
    require_all_branches(context, "The lock")
    if body.lock_date and body.lock_date > get_business_date():
        raise InvalidInputError("Choose today or an earlier date.", field="lock_date")
    context.company.lock_date = body.lock_date
    return body

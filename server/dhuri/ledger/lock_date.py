from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import InvalidInputError, PermissionDeniedError
from dhuri.ledger.schemas import LockDate


def set_lock_date(context: WriteContext, body: LockDate) -> LockDate:
    if context.caller.branch_ids is not None:
        raise PermissionDeniedError("The lock covers every branch, so it needs access to them all.")
    if body.lock_date and body.lock_date > get_business_date():
        raise InvalidInputError("Choose today or an earlier date.", field="lock_date")
    context.company.lock_date = body.lock_date
    return body

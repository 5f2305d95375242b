"""The status changes that leave requests and attendance corrections share."""

from dhuri.core.context import WriteContext
from dhuri.core.transitions import TransitionTable
from dhuri.hr.models import EmployeeRequest, RequestStatus

REQUEST_TRANSITIONS = TransitionTable[RequestStatus](
    "request",
    {
        RequestStatus.PENDING: {
            RequestStatus.APPROVED,
            RequestStatus.REJECTED,
            RequestStatus.CANCELLED,
        },
        RequestStatus.APPROVED: {RequestStatus.CANCELLED},
    },
)


def record_decision(
    context: WriteContext, request: EmployeeRequest, status: RequestStatus, note: str = ""
) -> None:
    REQUEST_TRANSITIONS.change_status(request, status)
    request.decided_by_user_id = context.caller.user_id
    request.decision_note = note

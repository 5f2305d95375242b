from dhuri.core.dates import get_current_time
from dhuri.core.transitions import TransitionTable
from dhuri.notifications.models import MessageStatus as Status
from dhuri.notifications.models import OutboxMessage

MAX_DETAIL_LENGTH = 500
PENDING_STATUSES = (Status.QUEUED, Status.RETRYING, Status.NOT_CONFIGURED)

MESSAGE_TRANSITIONS = TransitionTable[Status](
    "message", {**dict.fromkeys(PENDING_STATUSES, tuple(Status)), Status.FAILED: (Status.QUEUED,)}
)


def set_message_status(message: OutboxMessage, status: Status, detail: str = "") -> None:
    MESSAGE_TRANSITIONS.change_status(message, status)
    message.status_detail = detail[:MAX_DETAIL_LENGTH]
    message.finished_at = None if status in PENDING_STATUSES else get_current_time()

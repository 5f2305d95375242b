from dhuri.core.transitions import TransitionTable
from dhuri.job_work.models import JobCardStatus as Status

OPEN_STATUSES = (Status.OPEN, Status.MATERIAL_SENT, Status.PARTLY_RECEIVED)
STATUSES_AFTER_RETURN = (Status.PARTLY_RECEIVED, Status.COMPLETED, Status.CANCELLED)

CARD_TRANSITIONS = TransitionTable[Status](
    "job card",
    {
        Status.OPEN: (Status.MATERIAL_SENT, Status.CANCELLED),
        Status.MATERIAL_SENT: STATUSES_AFTER_RETURN,
        Status.PARTLY_RECEIVED: STATUSES_AFTER_RETURN,
    },
)

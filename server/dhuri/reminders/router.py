from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.notifications.entities import OUTBOX_MESSAGES
from dhuri.notifications.permissions import REMINDER_SEND
from dhuri.reminders.entities import NOTIFICATION_RULES
from dhuri.reminders.manual_reminders import queue_payment_reminder
from dhuri.reminders.permissions import RULE_MANAGE
from dhuri.reminders.rules import update_rule
from dhuri.reminders.schemas import NotificationRuleUpdate, PaymentReminderCreate

router = APIRouter(tags=["Reminders"])

RuleReader = Annotated[Reader, allow_view(NOTIFICATION_RULES)]
RuleWriter = Annotated[Writer, allow_write(RULE_MANAGE)]


@router.get("/notification-rules", response_model=NOTIFICATION_RULES.page_schema)
def list_notification_rules(query: Annotated[PageQuery, Query()], reader: RuleReader) -> Response:
    return reader.run_query(list_page, NOTIFICATION_RULES, query)


@router.get("/notification-rules/{rule_id}", response_model=NOTIFICATION_RULES.read_schema)
def get_notification_rule(rule_id: UUID, reader: RuleReader) -> Response:
    return reader.run_query(get_record, NOTIFICATION_RULES, rule_id)


@router.patch("/notification-rules/{rule_id}", response_model=NOTIFICATION_RULES.read_schema)
def update_notification_rule(
    rule_id: UUID, body: NotificationRuleUpdate, writer: RuleWriter
) -> Response:
    return writer.run_service(update_rule, rule_id, body)


@router.post("/payment-reminders", status_code=201, response_model=OUTBOX_MESSAGES.page_schema)
def create_payment_reminder(
    body: PaymentReminderCreate, writer: Annotated[Writer, allow_write(REMINDER_SEND)]
) -> Response:
    return writer.run_service(queue_payment_reminder, body)

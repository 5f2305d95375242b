"""Queues the payment reminder that a user asks for with "Remind now"."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID, uuid5

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_current_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.documents.models import Document, DocumentKind
from dhuri.notifications.consent import get_consented_address
from dhuri.notifications.models import Channel, OutboxMessage, ReminderKind
from dhuri.parties.models import Party
from dhuri.reminders.debts import list_party_debts
from dhuri.reminders.schemas import PaymentReminderCreate

CHANNEL_LABELS = {Channel.EMAIL: "e-mail", Channel.SMS: "SMS"}


def queue_payment_reminder(
    context: WriteContext, body: PaymentReminderCreate
) -> list[OutboxMessage]:
    """Queue a message for each branch and channel, or make an equal pending message due now."""
    party = context.get_row(Party, body.party_id, "party_id")
    amounts = sum_debts_by_branch(context, party, body.document_id)
    addresses = resolve_addresses(party, body.channels)
    ref_id = body.document_id or party.id
    statement = context.select_rows(OutboxMessage).where(
        OutboxMessage.party_id == party.id,
        OutboxMessage.ref_id == ref_id,
        col(OutboxMessage.finished_at).is_(None),
    )
    pending_messages = {
        (row.branch_id, row.channel): row for row in context.session.exec(statement)
    }

    messages = []
    for branch_id, amount in amounts.items():
        for channel, address in addresses.items():
            message = pending_messages.get((branch_id, channel)) or OutboxMessage(
                id=uuid5(body.id, f"{branch_id}:{channel}"),
                kind=ReminderKind.PAYMENT,
                channel=channel,
                party_id=party.id,
                branch_id=branch_id,
                ref_type="document" if body.document_id else "party",
                ref_id=ref_id,
                recipient_name=party.name,
                address=address,
            )
            message.amount = amount
            message.requested_by_id = context.caller.user_id
            message.next_attempt_at = get_current_time()
            messages.append(message)
    context.add_rows(messages)
    return messages


def sum_debts_by_branch(
    context: ReadContext, party: Party, document_id: UUID | None
) -> dict[UUID, Decimal]:
    if document_id:
        document = context.get_row(Document, document_id, "document_id")
        if document.kind != DocumentKind.INVOICE or document.party_id != party.id:
            raise InvalidInputError("Choose an invoice of this party.", field="document_id")
    amounts: dict[UUID, Decimal] = defaultdict(Decimal)
    for debt in list_party_debts(context, party.id):
        if context.caller.has_branch(debt.branch_id) and document_id in (None, debt.ref_id):
            amounts[debt.branch_id] += debt.amount
    if not amounts:
        raise ConflictError(
            "Nothing is left to pay, once payments and credit notes are counted.",
            code="nothing_outstanding",
        )
    return amounts


def resolve_addresses(party: Party, requested_channels: list[Channel]) -> dict[Channel, str]:
    channels = requested_channels or list(Channel)
    addresses = {
        channel: address
        for channel in channels
        if (address := get_consented_address(party, channel))
    }
    if not addresses or len(addresses) < len(requested_channels):
        labels = [CHANNEL_LABELS[channel] for channel in channels if channel not in addresses]
        raise ConflictError(
            f"{party.name} has not agreed to reminders by {' or '.join(labels)}, "
            "or has no address for them.",
            code="not_opted_in",
            field="channels",
        )
    return addresses

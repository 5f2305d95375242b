"""The one rule for whether a party or a user may be sent a message."""

from typing import Protocol

from dhuri.notifications.models import Channel


class Contact(Protocol):
    email: str | None
    phone: str | None
    email_opt_in: bool
    sms_opt_in: bool


def get_consented_address(contact: Contact, channel: Channel) -> str | None:
    """Return None unless `contact` has opted in to `channel` and has an address on it."""
    if channel == Channel.EMAIL:
        return contact.email if contact.email_opt_in else None
    return contact.phone if contact.sms_opt_in else None

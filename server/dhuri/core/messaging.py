"""Interfaces for outgoing e-mail and SMS. `create_app` receives their implementations."""

from typing import Protocol


class DeliveryError(Exception):
    """The message was not accepted for delivery. Sending it again may succeed."""


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmsGateway(Protocol):
    def send_sms(self, phone: str, body: str) -> None: ...

"""Outgoing e-mail and SMS: the interfaces, and the implementations that settings configure."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from string import Template
from typing import Protocol

import httpx

from dhuri.core.settings import Settings

DELIVERY_TIMEOUT_SECONDS = 15
REJECTED_HTTP_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.UNPROCESSABLE_ENTITY)


class DeliveryError(Exception):
    """The message was not accepted for delivery. Sending it again may succeed."""


class MessageRejectedError(DeliveryError):
    """The recipient or the content was refused permanently, so a retry would fail too."""


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmsGateway(Protocol):
    def send_sms(self, phone: str, body: str) -> None: ...


@dataclass(frozen=True)
class SmtpMailSender:
    settings: Settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        # smtplib verifies neither the certificate nor the host name unless it is given a context.
        tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        try:
            with self.open_connection(tls_context) as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=tls_context)
                if settings.smtp_username:
                    connection.login(
                        settings.smtp_username, settings.smtp_password.get_secret_value()
                    )
                connection.send_message(self.build_message(recipient, subject, body))
        except smtplib.SMTPRecipientsRefused as error:
            raise build_smtp_error(*next(iter(error.recipients.values()))) from error
        except smtplib.SMTPDataError as error:
            raise build_smtp_error(error.smtp_code, error.smtp_error) from error
        except OSError as error:
            raise DeliveryError(f"SMTP host {settings.smtp_host} failed: {error}") from error

    def open_connection(self, tls_context: ssl.SSLContext) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=DELIVERY_TIMEOUT_SECONDS, context=tls_context
            )
        return smtplib.SMTP(host, port, timeout=DELIVERY_TIMEOUT_SECONDS)

    def build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        _, sender_address = parseaddr(self.settings.smtp_from)
        message = EmailMessage()
        message["From"] = self.settings.smtp_from
        message["To"] = recipient
        # A subject can quote a name that contains a line break, which a header cannot.
        # EmailMessage would also decode "=?" as the start of an RFC 2047 encoded word.
        message["Subject"] = " ".join(subject.split()).replace("=?", "= ?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body, cte="quoted-printable")
        return message


def build_smtp_error(code: int, reply: bytes | str) -> DeliveryError:
    """RFC 5321 makes a 5xx reply permanent, and a 4xx reply transient."""
    error_type = MessageRejectedError if code >= 500 else DeliveryError
    text = reply.decode(errors="replace") if isinstance(reply, bytes) else reply
    return error_type(f"SMTP server replied {code} {text}")


@dataclass(frozen=True)
class HttpSmsGateway:
    """Posts `sms_gateway_fields`, with $phone, $phone_digits and $message substituted."""

    settings: Settings

    def send_sms(self, phone: str, body: str) -> None:
        variables = {"phone": phone, "phone_digits": phone.removeprefix("+"), "message": body}
        fields = {
            name: Template(template).safe_substitute(variables)
            for name, template in self.settings.sms_gateway_fields.items()
        }
        is_json = self.settings.sms_gateway_format == "json"
        try:
            response = httpx.post(
                str(self.settings.sms_gateway_url),
                headers=self.settings.sms_gateway_headers,
                json=fields if is_json else None,
                data=None if is_json else fields,
                timeout=DELIVERY_TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            raise DeliveryError(f"SMS gateway request failed: {type(error).__name__}") from error
        if not response.is_success:
            is_rejected = response.status_code in REJECTED_HTTP_STATUSES
            error_type = MessageRejectedError if is_rejected else DeliveryError
            raise error_type(f"SMS gateway returned status {response.status_code}")


def build_mail_sender(settings: Settings) -> MailSender | None:
    return SmtpMailSender(settings) if settings.smtp_host else None


def build_sms_gateway(settings: Settings) -> SmsGateway | None:
    return HttpSmsGateway(settings) if settings.sms_gateway_url else None

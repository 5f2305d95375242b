"""Outgoing e-mail and SMS: the interfaces, and the implementations that settings configure."""

import json
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from http import HTTPStatus
from http.client import HTTPException, responses
from string import Template
from typing import Protocol
from urllib.error import HTTPError
from urllib.parse import urlencode
from urllib.request import HTTPRedirectHandler, Request, build_opener

from dhuri.core.settings import Settings

DELIVERY_TIMEOUT_SECONDS = 15
REJECTED_HTTP_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.UNPROCESSABLE_ENTITY)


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
    return error_type(f"The mail server replied: {text}")


class NoRedirectHandler(HTTPRedirectHandler):
    """Makes a redirect an error: following it would send the gateway's key to another URL."""

    def redirect_request(self, *_: object) -> None:
        return None


@dataclass(frozen=True)
class HttpSmsGateway:
    """Posts `sms_gateway_fields`, with $phone, $phone_digits and $message substituted."""

    settings: Settings

    def send_sms(self, phone: str, body: str) -> None:
        request = self.build_request(phone, body)
        try:
            build_opener(NoRedirectHandler).open(request, timeout=DELIVERY_TIMEOUT_SECONDS).close()
        except HTTPError as error:
            is_rejected = error.code in REJECTED_HTTP_STATUSES
            error_type = MessageRejectedError if is_rejected else DeliveryError
            reason = responses.get(error.code, error.code)
            raise error_type(f"The SMS provider replied: {reason}") from error
        except (OSError, HTTPException) as error:
            raise DeliveryError(f"SMS gateway request failed: {type(error).__name__}") from error

    def build_request(self, phone: str, body: str) -> Request:
        variables = {"phone": phone, "phone_digits": phone.removeprefix("+"), "message": body}
        fields = {
            name: Template(template).safe_substitute(variables)
            for name, template in self.settings.sms_gateway_fields.items()
        }
        if self.settings.sms_gateway_format == "json":
            content, content_type = json.dumps(fields), "application/json"
        else:
            content, content_type = urlencode(fields), "application/x-www-form-urlencoded"
        headers = {"Content-Type": content_type, "User-Agent": "Dhuri"}
        return Request(
            str(self.settings.sms_gateway_url),
            content.encode(),
            headers | self.settings.sms_gateway_headers,
        )


def build_mail_sender(settings: Settings) -> MailSender | None:
    return SmtpMailSender(settings) if settings.smtp_host else None


def build_sms_gateway(settings: Settings) -> SmsGateway | None:
    return HttpSmsGateway(settings) if settings.sms_gateway_url else None

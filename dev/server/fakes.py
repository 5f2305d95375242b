"""Stand-ins for the mail server and the SMS gateway."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class SentMessage:
    recipient: str
    subject: str
    body: str


@dataclass
class FakeMessageSender:
    """Implements MailSender and SmsGateway. It prints each message and keeps it in `messages`."""

    messages: list[SentMessage] = field(default_factory=list)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.messages.append(SentMessage(recipient, subject, body))
        print(f"To {recipient}: {subject}\n{body}", flush=True)

    def send_sms(self, phone: str, body: str) -> None:
        self.send_mail(phone, "SMS", body)

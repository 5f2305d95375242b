"""A real SMTP listener on loopback."""

import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


class MailListener:
    """Listens inside a `with` block. Outside it, connections to `port` are refused."""

    def __init__(self, **controller_options):
        self.controller_options = controller_options | {"ready_timeout": STARTUP_TIMEOUT_SECONDS}
        self.messages = []
        self.recipients = []
        self.recipient_reply = "250 OK"
        with socket.create_server((HOST, 0)) as listener:
            self.port = listener.getsockname()[1]

    def __enter__(self):
        self.controller = Controller(self, HOST, self.port, **self.controller_options)
        self.controller.start()
        return self

    def __exit__(self, *_):
        self.controller.stop()

    def build_settings_fields(self, security="none"):
        return {
            "smtp_host": HOST,
            "smtp_port": self.port,
            "smtp_security": security,
            "smtp_from": "Works <erp@example.com>",
        }

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 - aiosmtpd's hook name
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

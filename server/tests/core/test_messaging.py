import json
import ssl
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from ipaddress import ip_address
from threading import Thread
from urllib.parse import parse_qs

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import ValidationError

from dhuri.core.messaging import (
    DeliveryError,
    MessageRejectedError,
    build_mail_sender,
    build_sms_gateway,
)
from dhuri.core.settings import Settings
from tests.support.mail import HOST, MailListener


def build_settings(**fields):
    return Settings(database_url="unused", jwt_secret="x" * 32, **fields)


@pytest.fixture
def certificate_path(tmp_path, system_clock):
    """A PEM file with a self-signed certificate for HOST, and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    encoding = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        encoding, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "server.pem"
    path.write_bytes(certificate.public_bytes(encoding) + key_bytes)
    return path


@pytest.fixture(params=["starttls", "tls"])
def mail_server(request, certificate_path):
    """Yields the server's settings fields and the list of messages that it receives."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    tls_option = "ssl_context" if request.param == "tls" else "tls_context"
    with MailListener(**{tls_option: tls_context}) as listener:
        yield listener.build_settings_fields(request.param), listener.messages


class SmsHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.requests.append((self.headers["Authorization"], body))
        self.send_response({"/send": 200, "/reject": 400, "/moved": 302}.get(self.path, 503))
        self.send_header("Location", "/send")
        self.end_headers()


@pytest.fixture
def sms_server():
    """Yields the server's URL and the list of (authorization, body) that it receives."""
    with HTTPServer((HOST, 0), SmsHandler) as server:
        server.requests = []
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield f"http://{HOST}:{server.server_port}", server.requests
        server.shutdown()


def test_mail_is_delivered_over_verified_tls(mail_server, certificate_path):
    fields, messages = mail_server
    sender = build_mail_sender(build_settings(**fields, smtp_ca_file=certificate_path))

    sender.send_mail("asha@example.com", "Due\nBcc: other@example.com", "₹1,180 is due.")

    [message] = messages
    assert (message["To"], message["Subject"]) == ("asha@example.com", "Due Bcc: other@example.com")
    assert message.get_content().strip() == "₹1,180 is due."


def test_mail_is_not_sent_to_an_untrusted_certificate(mail_server):
    fields, messages = mail_server

    with pytest.raises(DeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        build_mail_sender(build_settings(**fields)).send_mail("asha@example.com", "Code", "123456")

    assert messages == []


def test_sms_is_posted_as_json_with_the_configured_headers(sms_server):
    url, requests = sms_server
    settings = build_settings(
        sms_gateway_url=f"{url}/send", sms_gateway_headers={"Authorization": "Key 1"}
    )

    build_sms_gateway(settings).send_sms("+919825000000", 'Pay "$phone"')

    [(authorization, body)] = requests
    assert (authorization, json.loads(body)) == (
        "Key 1",
        {"to": "+919825000000", "message": 'Pay "$phone"'},
    )


def test_sms_is_posted_as_a_form_with_the_configured_fields(sms_server):
    url, requests = sms_server
    settings = build_settings(
        sms_gateway_url=f"{url}/send",
        sms_gateway_format="form",
        sms_gateway_fields={"numbers": "$phone_digits", "text": "$message"},
    )

    build_sms_gateway(settings).send_sms("+919825000000", "A & B")

    assert parse_qs(requests[0][1]) == {"numbers": ["919825000000"], "text": ["A & B"]}


def test_gateway_error_status_is_a_delivery_error(sms_server):
    url, _ = sms_server

    with pytest.raises(DeliveryError, match="replied: Service Unavailable"):
        build_sms_gateway(build_settings(sms_gateway_url=url)).send_sms("+919825000000", "Hello")


def test_gateway_redirect_is_not_followed(sms_server):
    settings = build_settings(sms_gateway_url=f"{sms_server[0]}/moved")

    with pytest.raises(DeliveryError, match="replied: Found"):
        build_sms_gateway(settings).send_sms("+919825000000", "Hello")


def test_gateway_status_400_is_a_permanent_rejection(sms_server):
    settings = build_settings(sms_gateway_url=f"{sms_server[0]}/reject")

    with pytest.raises(MessageRejectedError, match="replied: Bad Request"):
        build_sms_gateway(settings).send_sms("+919825000000", "Hello")


@pytest.mark.parametrize(
    "fields",
    [
        {"sms_gateway_url": "http://sms.example.com"},
        {"smtp_host": "mail.example.com", "smtp_from": "erp@example.com", "smtp_security": "none"},
        {"smtp_host": "mail.example.com"},
    ],
)
def test_unencrypted_or_incomplete_channel_settings_are_refused(fields):
    with pytest.raises(ValidationError):
        build_settings(**fields)

import socket
import sys

import pytest
import typer
from pydantic import ValidationError

from benchmarks.server_process import start_server
from dhuri.__main__ import require_free_port
from dhuri.main import create_app


def test_health_names_the_service(http):
    assert http.get("/health").json() == {"service": "dhuri", "status": "ok"}


@pytest.mark.parametrize("missing_name", ["DATABASE_URL", "JWT_SECRET"])
def test_server_refuses_to_start_without_a_required_setting(monkeypatch, missing_name):
    monkeypatch.setenv("DATABASE_URL", "mysql://root@127.0.0.1/dhuri")
    monkeypatch.setenv("JWT_SECRET", "x" * 32)
    monkeypatch.delenv(missing_name)

    with pytest.raises(ValidationError, match=missing_name.lower()):
        create_app()


@pytest.mark.skipif(sys.platform == "win32", reason="Gunicorn needs fork")
@pytest.mark.usefixtures("system_clock")
def test_serve_command_responds_from_a_forked_worker(settings, owner):
    with start_server(settings, worker_count=1) as server:
        response = server.http.get("/company", headers=owner.headers)

    assert response.json()["name"] == "Test Engineering"


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux workers use SO_REUSEPORT")
def test_port_of_a_running_server_is_not_shared():
    with (
        socket.create_server(("127.0.0.1", 0), reuse_port=True) as listener,
        pytest.raises(typer.BadParameter, match="already in use"),
    ):
        require_free_port(*listener.getsockname())

import os
import socket
import subprocess
import sys

import pytest
from pydantic import ValidationError

from benchmarks.server_process import start_server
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
@pytest.mark.usefixtures("system_clock")
def test_gunicorn_refuses_a_port_that_is_in_use_after_the_preload(settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "DATA_DIRECTORY": str(settings.data_directory),
    }
    command = [sys.executable, "-m", "gunicorn", "--config=python:dhuri.gunicorn_config"]

    with socket.create_server(("127.0.0.1", 0), reuse_port=True) as listener:
        command.append(f"--bind=127.0.0.1:{listener.getsockname()[1]}")
        result = subprocess.run(
            command, env=environment, capture_output=True, text=True, timeout=120, check=False
        )

    assert result.returncode == 1
    assert "Address already in use" in result.stderr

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

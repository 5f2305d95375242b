"""The Gunicorn settings of `python -m dhuri serve`."""

import socket
import sys
from typing import Any

from uvicorn_worker import UvicornWorker

from dhuri.core.interpreter import prepare_interpreter
from dhuri.core.request_logging import LOG_CONFIG


class ApiWorker(UvicornWorker):
    # An `/events` stream would otherwise delay a shutdown until its own deadline.
    CONFIG_KWARGS = UvicornWorker.CONFIG_KWARGS | {"timeout_graceful_shutdown": 8}


wsgi_app = "dhuri.main:create_app()"
worker_class = ApiWorker
# Workers fork from a process that has loaded the application, and share its memory.
preload_app = True
# Longer than Caddy's 2 minutes, so that the proxy never reuses a closing connection.
keepalive = 130
# Linux then spreads connections evenly. On a shared socket, one of four workers accepts half.
reuse_port = sys.platform == "linux"
control_socket_disable = True
logconfig_dict = LOG_CONFIG


def require_free_port(host: str, port: int) -> None:
    """Workers bind with SO_REUSEPORT, so they would share `port` with a running server."""
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        socket.create_server((host, port), family=family).close()
    except OSError as error:
        sys.exit(f"Cannot listen on port {port}: {error}")


def when_ready(arbiter: Any) -> None:
    prepare_interpreter()
    if reuse_port:
        # Checked just before the workers bind, because another server may start during the preload.
        require_free_port(*arbiter.address[0])
        # Gunicorn's own line names no address, because the arbiter has no socket.
        arbiter.log.info("Workers listen at: http://%s", arbiter.cfg.bind[0])

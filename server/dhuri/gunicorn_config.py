"""The Gunicorn settings of `python -m dhuri serve`."""

import sys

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


def when_ready(_: object) -> None:
    prepare_interpreter()

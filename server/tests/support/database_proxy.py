"""A TCP proxy to the test database that goes down, as a restarting database does."""

import math
import selectors
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from sqlalchemy import make_url


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with (
            suppress(OSError),
            socket.create_connection(self.server.database_address) as database,
            selectors.DefaultSelector() as selector,
        ):
            selector.register(self.request, selectors.EVENT_READ, database)
            selector.register(database, selectors.EVENT_READ, self.request)
            while self.forward_packet(selector.select()[0][0]):
                pass

    def forward_packet(self, key):
        source, destination = key.fileobj, key.data
        packet = source.recv(65536)
        if destination is self.request and packet:
            self.server.reply_count_until_outage -= 1
        if not packet or self.server.reply_count_until_outage < 0:
            return False
        destination.sendall(packet)
        return True


class DatabaseProxy(ThreadingTCPServer):
    """Forwards `reply_count_until_outage` replies, then drops the next and every connection."""

    daemon_threads = True
    reply_count_until_outage = math.inf

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = make_url(database_url)
        self.database_address = (url.host, url.port or 3306)
        host, port = self.server_address
        self.database_url = url.set(host=host, port=port).render_as_string(hide_password=False)


@contextmanager
def start_database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        Thread(target=proxy.serve_forever, args=(0.01,), daemon=True).start()
        yield proxy
        proxy.shutdown()

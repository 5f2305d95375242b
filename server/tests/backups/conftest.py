import pytest

from tests.backups.servers import start_empty_server


@pytest.fixture(scope="session")
def target(settings, tmp_path_factory):
    """A second server, with its own database and data directory."""
    with start_empty_server(settings, tmp_path_factory.mktemp("target")) as server:
        yield server

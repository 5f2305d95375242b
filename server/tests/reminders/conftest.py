import pytest

from tests.support.mail import MailListener
from tests.support.reminders import build_worker


@pytest.fixture
def mail_listener():
    with MailListener() as listener:
        yield listener


@pytest.fixture
def worker(owner, mail_listener):
    return build_worker(owner, mail_listener)

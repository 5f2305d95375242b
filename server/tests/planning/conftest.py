import pytest
import time_machine

from tests.planning.factories import parse_time
from tests.production.factories import create_machine


@pytest.fixture(autouse=True)
def set_clock():
    """Monday 7 January 2030, an hour before the default shift. It ticks, so ids stay ordered."""
    with time_machine.travel(parse_time("2030-01-07 08:00").timestamp()):
        yield


@pytest.fixture
def lathe(owner):
    return create_machine(owner, name="Lathe")


@pytest.fixture
def grinder(owner):
    return create_machine(owner, name="Grinder")

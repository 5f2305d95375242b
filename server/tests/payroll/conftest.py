import pytest


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to("2027-01-08T14:00:00+00:00", tick=True)

import pytest

from tests.hr.factories import create_employee


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """Friday 8 January 2027, 19:30 in India."""
    time_machine.move_to("2027-01-08T14:00:00+00:00", tick=True)


@pytest.fixture
def employee(owner):
    """Works 09:00 to 18:00 with Sundays off, as device user 7."""
    return create_employee(owner, device_user_id="7")

from datetime import date

from dev.server.demo.company import DemoCompany, get_relative_date
from dhuri.holidays.holidays import create_holiday
from dhuri.holidays.schemas import HolidayCreate

# (name, month, day, branch)
HOLIDAYS = [
    ("Uttarayan", 1, 14, "Rajkot plant"),
    ("Republic Day", 1, 26, None),
    ("Maharashtra Day", 5, 1, "Pune depot"),
    ("Independence Day", 8, 15, None),
    ("Gandhi Jayanti", 10, 2, None),
    ("Christmas", 12, 25, None),
]


def load_holidays(demo: DemoCompany) -> None:
    start, end = get_relative_date(-150), get_relative_date(365)
    for year in range(start.year, end.year + 1):
        for name, month, day, branch in HOLIDAYS:
            holiday = HolidayCreate(
                name=name, date=date(year, month, day), branch_id=demo.branch_ids.get(branch)
            )
            if start <= holiday.date <= end:
                demo.run_service(create_holiday, holiday)

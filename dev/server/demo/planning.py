from dev.server.demo.company import DemoCompany, get_relative_date
from dev.server.demo.document_entry import build_lines, enter_document
from dhuri.core.permissions import RoleKey
from dhuri.planning.scheduling import run_schedule
from dhuri.planning.schemas import ScheduleRun


def load_planning(demo: DemoCompany) -> None:
    """Add a sale that exceeds stock and a purchase that arrives late, then schedule the work."""
    lines = build_lines(demo, {"FG-HA4": 2200})
    enter_document(demo, "SO", 0, "Sagar Tractors", lines, promised_date=get_relative_date(24))
    lines = build_lines(demo, {"BO-CC30": 200})
    enter_document(demo, "PO", 0, "Sutlej Fasteners", lines, promised_date=get_relative_date(12))
    demo.run_service(run_schedule, ScheduleRun(), role=RoleKey.SUPERVISOR)

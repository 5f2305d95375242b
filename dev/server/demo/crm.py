"""Fictional leads at every stage, with activities, follow-ups and monthly targets."""

from dev.server.demo.company import DemoCompany, get_relative_date, get_relative_time
from dev.server.demo.document_entry import build_lines, enter_conversion, enter_document
from dhuri.core.months import get_month
from dhuri.core.permissions import RoleKey
from dhuri.crm.activities import create_activity
from dhuri.crm.leads import create_lead, update_lead
from dhuri.crm.schemas import ActivityCreate, LeadCreate, LeadUpdate, TargetSet
from dhuri.crm.targets import set_target

# (name, city, requirement, value, source, stage)
LEADS = [
    ("Sagar Tractors", "Rajkot", "Hubs for a new model", 480000, "existing_customer", "proposal"),
    ("Tungabhadra Tillers", "Hosapete", "400 brake drums a month", 620000, "exhibition", "new"),
    ("Chambal Trolleys", "Kota", "Axle shafts, trial lot", 145000, "marketplace", "new"),
    ("Vindhya Harvesters", "Bhopal", "Flange couplings", 310000, "referral", "qualified"),
    ("Mahi Agro Implements", "Anand", "Brackets to drawing", 86000, "website", "new"),
    ("Godavari Gears", "Nashik", "Yearly rate contract", 1250000, "field_visit", "qualified"),
    ("Deccan Pumps", "Pune", "Couplings for export", 275000, "existing_customer", "proposal"),
    ("Kutch Earthmovers", "Bhuj", "Wheel hub assemblies", 198000, "phone_enquiry", "new"),
    ("Satpura Spares", "Nagpur", "Dealer stock", 240000, "referral", "won"),
    ("Narmada Trailers", "Vadodara", "Trailer hubs", 165000, "existing_customer", "won"),
    ("Beas Farm Works", "Jalandhar", "Brake drums", 390000, "marketplace", "lost"),
    ("Palar Autoparts", "Vellore", "Axle shafts", 520000, "exhibition", "qualified"),
]
# (day offset, type, note)
FOLLOW_UPS = [
    (0, "call", "Ask if the rates are accepted"),
    (-2, "call", "Get the drawing and quantities"),
    (0, "whatsapp", "Send the catalogue"),
    (2, "meeting", "Show samples at their plant"),
    (-1, "email", "Send the test certificates"),
]
ACTIVITIES = [
    ("call", "Spoke to their purchase desk. They want a second source."),
    ("whatsapp", "Shared photos and the material specification."),
    ("meeting", "Visited the plant. Their quality team approved the sample."),
]
MONTHLY_TARGETS = {RoleKey.SALES: 900000, RoleKey.OWNER: 500000}


def load_crm(demo: DemoCompany) -> None:
    for index, (name, city, requirement, value, source, stage) in enumerate(LEADS):
        role = RoleKey.OWNER if index % 3 == 2 else RoleKey.SALES
        day_offset, follow_up_type, follow_up_note = FOLLOW_UPS[index % len(FOLLOW_UPS)]
        lead = LeadCreate(
            name=name,
            city=city,
            requirement=requirement,
            value=value,
            source=source,
            party_id=demo.party_ids.get(name),
            contact_name="Purchase desk",
            phone=f"98250003{index:02}",
            email=f"purchase@{name.split()[0].lower()}.example",
            expected_close=get_relative_date(10 + index * 3),
            next_follow_up=get_relative_time(day_offset, 11 + index / 2),
            follow_up_type=follow_up_type,
            follow_up_note=follow_up_note,
            at=get_relative_time(-16 - index),
        )
        demo.run_service(create_lead, lead, role=role)
        for step, (activity_type, note) in enumerate(ACTIVITIES[: 1 if stage == "new" else None]):
            logged_at = get_relative_time(-14 + step * 3)
            activity = ActivityCreate(lead_id=lead.id, type=activity_type, note=note, at=logged_at)
            demo.run_service(create_activity, activity, role=role)
        advance_lead(demo, lead, stage, role)

    for role, amount in MONTHLY_TARGETS.items():
        first_month = get_month(get_relative_date(-140))
        target = TargetSet(
            user_id=demo.callers[role].user_id, period=first_month, amount=amount, month_count=9
        )
        demo.run_service(set_target, target)


def advance_lead(demo: DemoCompany, lead: LeadCreate, stage: str, role: RoleKey) -> None:
    """A lead with a party reaches `stage` through its quotation and order."""
    if lead.party_id:
        lines = build_lines(demo, {"FG-HA4": 80})
        quotation = enter_document(demo, "QUOTE", -5, lead.name, lines, lead_id=lead.id)
        if stage == "won":
            enter_conversion(demo, quotation, "SO", -3, promised_date=get_relative_date(25))
    elif stage != "new":
        lost_reason = "A local foundry quoted 8% less" if stage == "lost" else ""
        change = LeadUpdate(stage=stage, lost_reason=lost_reason, at=get_relative_time(-6))
        demo.run_service(update_lead, lead.id, change, role=role)

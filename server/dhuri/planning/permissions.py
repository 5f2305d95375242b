from dhuri.production.permissions import SECTION, SUPERVISORS

MATERIAL_PLAN_VIEW = SECTION.define_permission(
    "material_plan.view", "See what to make and buy", SUPERVISORS
)
SCHEDULE_UPDATE = SECTION.define_permission(
    "schedule.update", "Schedule work on machines", SUPERVISORS
)

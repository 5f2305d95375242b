from tests.hr.factories import (
    build_roster,
    create_night_shift,
    import_punches,
    list_attendance,
    summarize_december,
)


def test_roster_for_past_days_pairs_their_punches_again(owner, employee):
    import_punches(owner, "7", "2026-12-01 21:55", "2026-12-02 06:05")
    roster = build_roster(employee, create_night_shift(owner), "2026-12-01", "2026-12-01")

    owner.post_json("/roster-entries", roster)

    assert list_attendance(owner, employee, "date", "worked_minutes", "late_minutes") == [
        ("2026-12-01", 490, 0)
    ]


def test_newer_roster_entry_overrides_the_weekly_offs_of_an_older_one(owner, employee):
    roster = build_roster(employee, create_night_shift(owner), "2026-12-01", "2026-12-31")

    for weekly_offs in ([], [6, 7]):
        owner.post_json("/roster-entries", roster | {"weekly_offs": weekly_offs})

    assert summarize_december(owner)[0].off_day_count == 8


def test_changing_the_usual_shift_leaves_past_days_on_the_old_shift(owner, employee):
    import_punches(owner, "7", "2026-12-01 09:00")
    owner.patch_json(f"/employees/{employee['id']}", {"shift_id": create_night_shift(owner)["id"]})

    import_punches(owner, "7", "2026-12-01 18:00")

    assert list_attendance(owner, employee, "date", "worked_minutes") == [("2026-12-01", 540)]


def test_shift_without_a_duration_is_refused(owner):
    response = owner.post("/shifts", {"name": "None", "start_time": "09:00", "end_time": "09:00"})

    assert list(response.json()["field_errors"]) == ["end_time"]

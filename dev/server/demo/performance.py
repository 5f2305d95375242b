"""Fictional goals and reviews."""

from dev.server.demo.company import DemoCompany, get_relative_date
from dev.server.demo.payroll import fetch_employee_ids
from dhuri.core.context import WriteContext
from dhuri.performance.goals import create_goal
from dhuri.performance.models import ReviewCriterion
from dhuri.performance.reviews import create_review, share_review
from dhuri.performance.schemas import GoalCreate, PerformanceReviewCreate

# (employee name, title, metric, target, progress)
GOALS = [
    ("Demo Employee", "Learn five new set-ups", "manual", 5, 3),
    ("Demo Employee", "Be here every working day", "attendance_pct", 96, 0),
    ("Demo Supervisor", "Keep rejection low", "rejection_pct", 2, 0),
    ("Imran Vora", "Come on time", "late_count", 3, 0),
]

# (employee name, a rating for each ReviewCriterion, strengths, improvements, is_shared)
REVIEWS = [
    ("Demo Employee", (5, 4, 4, 4, 5), "Checks every first piece", "Faster tool changes", True),
    ("Demo Supervisor", (4, 5, 4, 4, 3), "Keeps orders on time", "Insist on goggles", True),
    ("Imran Vora", (4, 3, 2, 4, 4), "A fine surface finish", "Tell us before a day off", False),
]


def load_performance(demo: DemoCompany) -> None:
    demo.run_service(add_goals_and_reviews)


def add_goals_and_reviews(context: WriteContext) -> None:
    employee_ids = fetch_employee_ids(context)
    for name, title, metric, target, progress in GOALS:
        goal = GoalCreate(
            employee_id=employee_ids[name],
            title=title,
            start_date=get_relative_date(-30),
            end_date=get_relative_date(60),
            metric=metric,
            target=target,
            progress=progress,
        )
        create_goal(context, goal)
    for name, ratings, strengths, improvements, is_shared in REVIEWS:
        review = PerformanceReviewCreate(
            employee_id=employee_ids[name],
            start_date=get_relative_date(-90),
            end_date=get_relative_date(-1),
            ratings=dict(zip(ReviewCriterion, ratings, strict=True)),
            strengths=strengths,
            improvements=improvements,
        )
        create_review(context, review)
        if is_shared:
            share_review(context, review.id)

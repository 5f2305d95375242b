from uuid import UUID

from dhuri.core.context import ReadContext
from dhuri.core.reports import Filter, Options, ReportParams
from dhuri.core.tenancy import User

# A phone's bar chart has room for this many names.
CHART_USER_COUNT = 4


def load_user_names(context: ReadContext) -> dict[UUID, str]:
    users = context.session.exec(context.select_rows(User).order_by(User.name))
    return {user.id: user.name for user in users}


def list_salesperson_options(context: ReadContext) -> Options:
    return {str(user_id): name for user_id, name in load_user_names(context).items()}


SALESPERSON_FILTER = Filter("choice", "user_id", "Salesperson", list_salesperson_options)


def get_chosen_user_id(params: ReportParams) -> UUID | None:
    choice = params.choices.get(SALESPERSON_FILTER.key)
    return UUID(choice) if choice else None

"""Plain-text templates with `{name}` placeholders."""

import re
from collections.abc import Collection, Mapping

from dhuri.core.errors import InvalidInputError
from dhuri.notifications.models import Channel
from dhuri.reminders.models import NotificationRule

TEMPLATE_FIELDS = ("subject_template", "body_template", "sms_template")
PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")
MAX_RENDERED_LENGTH = 10_000


def render_template(template: str, variables: Mapping[str, str]) -> str:
    """Substitute in one pass, so that a placeholder inside a value stays text."""
    text = PLACEHOLDER_PATTERN.sub(lambda match: variables.get(match[1], match[0]), template)
    return text.strip()[:MAX_RENDERED_LENGTH]


def render_message(
    rule: NotificationRule, variables: Mapping[str, str], channel: Channel | None = None
) -> tuple[str, str]:
    """Return (subject, body) for `channel`, or for the inbox."""
    body_template = rule.sms_template if channel == Channel.SMS else rule.body_template
    subject = " ".join(render_template(rule.subject_template, variables).split())
    return subject, render_template(body_template, variables)


def require_known_placeholders(template: str, names: Collection[str], field: str) -> None:
    for match in PLACEHOLDER_PATTERN.finditer(template):
        if match[1] not in names:
            choices = ", ".join(f"{{{name}}}" for name in sorted(names))
            raise InvalidInputError(f"{match[0]} cannot be filled in. Use {choices}.", field=field)

from dhuri.core.permissions import ADMINISTRATION

AUDIT_VIEW = ADMINISTRATION.define_permission("audit.view", "See the history of changes")

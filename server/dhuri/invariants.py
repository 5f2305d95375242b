"""Runs every domain's invariant checks for one company."""

from uuid import UUID

from sqlalchemy import Engine

from dhuri.core.caller import build_system_caller
from dhuri.core.transaction import open_read_context
from dhuri.domains import DOMAINS


def find_invariant_violations(engine: Engine, company_id: UUID) -> list[str]:
    with open_read_context(engine, build_system_caller(company_id)) as context:
        return [
            violation
            for domain in DOMAINS
            for check_invariant in domain.invariant_checks
            for violation in check_invariant(context)
        ]

"""What one server process is assembled from."""

from asyncio import Lock
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from threading import Event
from typing import Annotated
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import APIRouter, Depends, Request
from fastapi.routing import APIRoute
from sqlalchemy import Engine

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.messaging import MailSender, SmsGateway
from dhuri.core.reports import Report
from dhuri.core.settings import Settings


@dataclass(frozen=True)
class ScheduledJob:
    """Runs at start-up and then every `interval`, in one worker at a time.

    `run` derives what is due from stored state, so it catches up after an outage and is idempotent.
    """

    name: str
    interval: timedelta
    run: Callable[["Runtime"], object]


@dataclass(frozen=True)
class Domain:
    """What a domain package contributes to the server. Each declares one in `domain.py`."""

    routers: Sequence[APIRouter] = ()
    company_seeders: Sequence[Callable[[WriteContext], None]] = ()
    """Create the default rows of a new company."""
    invariant_checks: Sequence[Callable[[ReadContext], Iterable[str]]] = ()
    """Each yields a description of every violation that it finds."""
    reports: Sequence[Report] = ()
    scheduled_jobs: Sequence[ScheduledJob] = ()


def list_routes(domains: Sequence[Domain]) -> Iterator[APIRoute]:
    for domain in domains:
        for router in domain.routers:
            yield from (route for route in router.routes if isinstance(route, APIRoute))


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: Engine
    domains: Sequence[Domain]
    mail_sender: MailSender | None
    """None when the channel is not configured."""
    sms_gateway: SmsGateway | None
    write_locks: WeakValueDictionary[UUID, Lock] = field(default_factory=WeakValueDictionary)
    shutdown_event: Event = field(default_factory=Event)
    """Set when the server stops. A long job checks it between steps."""


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]

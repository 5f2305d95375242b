from dataclasses import replace
from datetime import timedelta
from threading import Event
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from dhuri.core.runtime import Domain, ScheduledJob
from dhuri.core.scheduler import acquire_named_lock, run_for_each_company, run_job, start_scheduler
from dhuri.main import create_app
from tests.support.clients import create_company


def build_job(run):
    return ScheduledJob(uuid4().hex, timedelta(hours=1), run)


def test_job_starts_with_the_server_and_is_signalled_at_shutdown(settings):
    started, stopped = Event(), Event()

    def run_until_shutdown(runtime):
        started.set()
        if runtime.shutdown_event.wait(timeout=30):
            stopped.set()

    app = create_app(settings.model_copy(update={"run_scheduled_jobs": True}))
    domain = Domain(scheduled_jobs=[build_job(run_until_shutdown)])
    app.state.runtime = replace(app.state.runtime, domains=[domain])

    with TestClient(app):
        assert started.wait(timeout=30)

    assert stopped.is_set()


def test_no_job_is_scheduled_when_the_setting_is_off(http):
    runtime = replace(http.app.state.runtime, domains=[Domain(scheduled_jobs=[build_job(print)])])

    scheduler = start_scheduler(runtime)
    jobs = scheduler.get_jobs()
    scheduler.shutdown()

    assert jobs == []


def test_job_is_skipped_while_another_worker_runs_it(http):
    runtime, calls = http.app.state.runtime, []
    job = build_job(calls.append)

    with acquire_named_lock(runtime.engine, job.name):
        run_job(runtime, job)
    run_job(runtime, job)

    assert len(calls) == 1


def test_failure_in_one_company_does_not_stop_the_others(http):
    failing_ids = {UUID(create_company(http).company_id) for _ in range(2)}
    visited_ids = set()

    def visit_company(_runtime, company_id):
        visited_ids.add(company_id)
        if company_id in failing_ids:
            raise RuntimeError("injected failure")

    run_for_each_company(http.app.state.runtime, visit_company)

    assert failing_ids <= visited_ids

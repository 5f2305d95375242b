"""The real server with fakes handed in, CORS for the browser preview, and routes for tests."""

import os
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.fakes import FakeMessageSender, SentMessage
from dev.server.logins import add_company_user, create_login
from dhuri.core.permissions import RoleKey
from dhuri.core.runtime import CurrentRuntime
from dhuri.core.settings import Settings
from dhuri.main import create_app
from dhuri.reminders.jobs import deliver_company_messages, queue_company_reminders

DATABASE_URL = os.environ.get("DATABASE_URL", "mysql://root@127.0.0.1:3306/dhuri_dev")
DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def create_dev_app(
    database_url: str = DATABASE_URL, data_directory: Path = DATA_DIRECTORY
) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        data_directory=data_directory,
        jwt_secret="development-secret-never-used-in-production",
        allow_signup=True,
    )
    sender = FakeMessageSender()
    app = create_app(settings, mail_sender=sender, sms_gateway=sender)
    app.include_router(build_test_router(sender))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(127\.0\.0\.1|localhost):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def build_test_router(sender: FakeMessageSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/messages")
    def list_sent_messages(recipient: str) -> list[SentMessage]:
        return [message for message in sender.messages if message.recipient == recipient]

    @router.post("/reminder-passes")
    def run_reminder_pass(runtime: CurrentRuntime, company_id: UUID) -> None:
        queue_company_reminders(runtime, company_id)
        deliver_company_messages(runtime, company_id)

    @router.post("/logins")
    def create_test_login(
        runtime: CurrentRuntime,
        email: str,
        company_id: UUID | None = None,
        role: RoleKey = RoleKey.OWNER,
    ) -> dict[str, UUID | None]:
        identity = create_login(runtime, f"Test {role.replace('_', ' ')}", email)
        return {"user_id": company_id and add_company_user(runtime, company_id, identity, role).id}

    return router

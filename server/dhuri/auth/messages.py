"""Sends a code by e-mail or SMS after the response, so that timing reveals nothing."""

import logging
from dataclasses import dataclass
from typing import Annotated

from fastapi import BackgroundTasks, Depends

from dhuri.auth.schemas import is_email
from dhuri.core.errors import ConflictError
from dhuri.core.messaging import DeliveryError
from dhuri.core.runtime import CurrentRuntime, Runtime

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MessageQueue:
    runtime: Runtime
    background_tasks: BackgroundTasks

    def has_channel(self, identifier: str) -> bool:
        return bool(self.runtime.mail_sender if is_email(identifier) else self.runtime.sms_gateway)

    def require_channel(self, identifier: str) -> None:
        if not self.has_channel(identifier):
            channel = "e-mail" if is_email(identifier) else "SMS"
            raise ConflictError(
                f"This server does not send {channel}. Ask your company's admin for a code.",
                code="channel_unavailable",
                field="identifier",
            )

    def enqueue_message(self, identifier: str, subject: str, body: str) -> None:
        """Nothing is sent if the request fails, or if the channel is not configured."""
        self.background_tasks.add_task(self.send_message, identifier, subject, body)

    def send_message(self, identifier: str, subject: str, body: str) -> None:
        try:
            if is_email(identifier) and self.runtime.mail_sender:
                self.runtime.mail_sender.send_mail(identifier, subject, body)
            elif not is_email(identifier) and self.runtime.sms_gateway:
                self.runtime.sms_gateway.send_sms(identifier, body)
        except DeliveryError as error:
            logger.error("code delivery failed: %s", error)


async def get_message_queue(
    runtime: CurrentRuntime, background_tasks: BackgroundTasks
) -> MessageQueue:
    return MessageQueue(runtime, background_tasks)


CurrentMessageQueue = Annotated[MessageQueue, Depends(get_message_queue)]

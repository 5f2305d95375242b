"""File content on disk. Call nothing here while holding the company lock."""

import os
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path
from typing import IO
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from dhuri.core.identifiers import generate_id
from dhuri.core.limits import MEGABYTE


@dataclass(frozen=True)
class FileStorage:
    data_directory: Path
    company_id: UUID

    def get_path(self, storage_id: UUID) -> Path:
        return self.data_directory / "attachments" / str(self.company_id) / str(storage_id)

    async def write_content(self, source: IO[bytes], storage_id: UUID | None = None) -> UUID:
        """Copy `source` to a new file, and return its storage_id once it is on disk."""
        storage_id = storage_id or generate_id()
        path = self.get_path(storage_id)
        await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
        try:
            async with aiofiles.open(path, "wb") as destination:
                while chunk := await run_in_threadpool(source.read, MEGABYTE):
                    await destination.write(chunk)
                await destination.flush()
                # The phone deletes its own copy when the upload is confirmed.
                await run_in_threadpool(os.fsync, destination.fileno())
        except OSError:
            self.remove_content(storage_id)
            raise
        return storage_id

    def remove_content(self, storage_id: UUID) -> None:
        self.get_path(storage_id).unlink(missing_ok=True)


async def stream_file(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as source:
        while chunk := await source.read(MEGABYTE):
            yield chunk

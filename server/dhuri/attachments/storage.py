"""File content on disk. Call nothing here while holding the company lock."""

import os
import shutil
from dataclasses import dataclass
from pathlib import Path
from typing import IO
from uuid import UUID

from dhuri.core.identifiers import generate_id


@dataclass(frozen=True)
class FileStorage:
    data_directory: Path
    company_id: UUID

    def get_path(self, storage_id: UUID) -> Path:
        return self.data_directory / "attachments" / str(self.company_id) / str(storage_id)

    def write_content(self, source: IO[bytes], storage_id: UUID | None = None) -> UUID:
        """Copy `source` to a new file, and return its storage_id once it is on disk."""
        storage_id = storage_id or generate_id()
        path = self.get_path(storage_id)
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        try:
            with path.open("wb") as destination:
                shutil.copyfileobj(source, destination)
                destination.flush()
                # The phone deletes its own copy when the upload is confirmed.
                os.fsync(destination.fileno())
        except OSError:
            self.remove_content(storage_id)
            raise
        return storage_id

    def remove_content(self, storage_id: UUID) -> None:
        self.get_path(storage_id).unlink(missing_ok=True)

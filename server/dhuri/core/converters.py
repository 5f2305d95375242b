"""Decodes an uploaded file in a child process, which isolates its memory use and crashes."""

import subprocess
import sys
from collections.abc import Mapping
from pathlib import Path
from signal import SIGABRT
from threading import BoundedSemaphore

from dhuri.core.errors import InvalidInputError, RateLimitError
from dhuri.core.process_limits import EXIT_TOO_LARGE, EXIT_UNREADABLE

TIMEOUT_SECONDS = 30
CONVERSION_SLOTS = BoundedSemaphore(2)
IMPORT_ROOT_DIRECTORY = Path(__file__).parents[2]


def run_converter(module_name: str, content: bytes, messages: Mapping[int, str]) -> bytes:
    """Pipe `content` through `module_name`. `messages` tells the user what an exit code means."""
    if not CONVERSION_SLOTS.acquire(blocking=False):
        raise RateLimitError("The server is reading other files. Try again in a moment.")
    try:
        return subprocess.run(
            [sys.executable, "-m", module_name],
            cwd=IMPORT_ROOT_DIRECTORY,
            input=content,
            capture_output=True,
            timeout=TIMEOUT_SECONDS,
            check=True,
        ).stdout
    except subprocess.TimeoutExpired as error:
        raise InvalidInputError(messages[EXIT_TOO_LARGE], field="file") from error
    except subprocess.CalledProcessError as error:
        # A library written in Rust aborts when an allocation fails.
        exit_code = EXIT_TOO_LARGE if error.returncode == -SIGABRT else error.returncode
        message = messages.get(exit_code, messages[EXIT_UNREADABLE])
        raise InvalidInputError(message, field="file") from error
    finally:
        CONVERSION_SLOTS.release()

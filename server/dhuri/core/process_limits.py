"""What a converter process shares with the server. A worker never imports a converter itself."""

import sys

if sys.platform == "linux":
    import resource

EXIT_UNREADABLE = 1
EXIT_TOO_LARGE = 10
EXIT_ENCRYPTED = 11
MAX_MEMORY_BYTES = 768 * 1024 * 1024


def limit_memory() -> None:
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))

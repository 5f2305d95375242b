from collections.abc import Sequence


def summarize_names(names: Sequence[str], max_listed_count: int = 3) -> str:
    """Return user-facing text such as "A, B, C and 4 more"."""
    listed_names = ", ".join(names[:max_listed_count])
    omitted_count = len(names) - max_listed_count
    return f"{listed_names} and {omitted_count} more" if omitted_count > 0 else listed_names

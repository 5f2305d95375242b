"""Company backups: the ZIP format, nightly copies and restore."""

"""Creates a company with its default rows."""

"""The Dhuri API server."""

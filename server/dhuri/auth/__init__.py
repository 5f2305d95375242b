"""Identities, sign-in and device sessions."""

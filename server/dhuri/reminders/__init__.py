"""Decides which reminders are due, and writes their text."""

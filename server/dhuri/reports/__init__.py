"""Runs the reports that domains declare, and holds those that span domains."""

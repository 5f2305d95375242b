"""Machines, their recurring maintenance and their breakdowns."""

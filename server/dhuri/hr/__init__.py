"""Employees, pay terms, shifts, attendance and leave."""

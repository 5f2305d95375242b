"""Payments and their allocation, expenses, and TDS deposits."""

"""Leads, their activities and follow-ups, and sales targets.

This package sits below `documents`, which reports quotations and orders to `progress`. The reports
that read invoices are in `sales_performance`.
"""

"""Customers, suppliers and subcontractors."""

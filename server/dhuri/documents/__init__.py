"""Quotations, orders, challans, invoices, bills, notes, requisitions and transfers."""

"""Ledgers, financial statements, ageing and TDS reports. It sits in the top layer."""

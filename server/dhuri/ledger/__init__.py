"""The chart of accounts and the double-entry ledger."""

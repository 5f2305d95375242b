"""Job cards in both directions, with their challans, bills and reports."""

"""Items, stock moves, valuation and counts."""

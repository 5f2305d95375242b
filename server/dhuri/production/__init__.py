"""BOMs, work orders and the shop floor."""

"""Location counts, bins and batch traces. The package sits directly above `inventory`."""

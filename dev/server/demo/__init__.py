"""A fictional auto-parts maker. Every name, number and address in this package is invented."""

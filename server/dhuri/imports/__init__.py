"""Converts uploaded files into rows of text, and imports master data and opening entries."""

"""Converts uploaded files that the app cannot read itself into rows of text."""

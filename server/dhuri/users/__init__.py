"""Manages a company's users, their roles, and the codes with which they join."""

"""The material plan and the machine schedule."""

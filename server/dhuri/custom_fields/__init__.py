"""The fields that a company adds to its records, and the validation of their values."""

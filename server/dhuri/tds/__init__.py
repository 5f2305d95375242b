"""Tax deducted at source: the dated rate table, and the deductions on bills and expenses."""

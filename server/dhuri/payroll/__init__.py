"""Payroll runs, payslips, statutory deductions, advances and salary payments."""

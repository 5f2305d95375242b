"""Company holidays, which scheduling, attendance and payroll treat as days off."""

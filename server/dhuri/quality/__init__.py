"""QC checklists and inspections of work orders, goods receipts and job cards."""

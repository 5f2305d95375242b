"""Reports that set targets against invoices, and that measure the sales team's leads."""

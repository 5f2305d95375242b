"""Files attached to any record, and the company's document library."""

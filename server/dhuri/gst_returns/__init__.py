"""GST registers and returns, GSTR-2B matching, and the files for the government portals."""

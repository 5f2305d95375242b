def read_cells(table, *keys):
    """Return a tuple of the values of `keys` for each row of a report."""
    return [tuple(row.get(key) for key in keys) for row in table["rows"]]

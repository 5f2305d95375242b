def read_cells(table, *keys):
    """Return a tuple of the values of `keys` for each row of a report."""
    return [tuple(row.get(key) for key in keys) for row in table["rows"]]


def fetch_report_pages(client, name, **params):
    pages = [client.get_json(f"/reports/{name}", **params)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(client.get_json(f"/reports/{name}", cursor=cursor, **params))
    return pages
